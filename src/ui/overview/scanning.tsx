import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ScanProgress } from '../../model/scan-progress';
import { api } from '../api/client';
import { Card, Column, Note, PathText, ProgressBar, Row, Screen, Text, useLayout } from '../design';
import { useFormat } from '../language/use-format';
import { StageList } from '../scan/stage-list';
import { percentOf } from '../scan/stages';
import { StopButton } from '../scan/stop-button';
import { useLocationName } from '../scan/use-location-name';

export function Scanning() {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const progress = api.scan.progress.useQuery().data;
  const stop = (
    <Column gap={12}>
      <StopButton large />
      <Text variant="caption" color="text3" center>{t`Stopping keeps what has been scanned so far.`}</Text>
    </Column>
  );
  return (
    <Screen narrow footer={!isWide && stop}>
      {progress && <ProgressCard progress={progress} />}
      {progress && <StageList progress={progress} />}
      <Column style={{ margin: 4 }}>
        <Note icon={Lock}>{t`The scan only reads. Your files are not changed.`}</Note>
      </Column>
      {isWide && <Row justify="center">{stop}</Row>}
    </Screen>
  );
}

function ProgressCard({ progress }: { progress: ScanProgress }) {
  const { t } = useLingui();
  const { type } = useLayout();
  const format = useFormat();
  const nameOf = useLocationName();
  const all = api.locations.list.useQuery().data ?? [];
  const locations = format.list(
    all.filter((one) => one.enabled && one.accessState === 'granted').map(nameOf),
  );
  const sized = format.count(progress.filesSized);
  const total = progress.filesTotal;
  return (
    <Card gap={12}>
      <Text color="text2" weight={500} level={2} numberOfLines={2}>
        {progress.isStopped ? t`The scan was stopped` : t`Scanning ${locations}`}
      </Text>
      <Row wrap align="baseline" justify="space-between" style={{ columnGap: 12 }}>
        <Text variant="display" tabular>
          {format.percent(percentOf(progress) / 100)}
        </Text>
        {total > 0 && (
          <Text variant="caption" color="text2" tabular>
            {progress.isEstimate
              ? t`${plural(total, { one: `${sized} of about # file`, other: `${sized} of about # files` })}`
              : t`${plural(total, { one: `${sized} of # file`, other: `${sized} of # files` })}`}
          </Text>
        )}
      </Row>
      <ProgressBar label={t`Scan progress`} percent={percentOf(progress)} />
      <Column aria-hidden style={{ minHeight: type.caption.lineHeight }}>
        <PathText path={progress.currentPath} variant="caption" muted />
      </Column>
    </Card>
  );
}
