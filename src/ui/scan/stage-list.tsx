import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { SCAN_STAGES, type ScanProgress, type ScanStage } from '../../model/scan-progress';
import { Card, Icon, Pair, Row, Spinner, Text, useLayout, useTheme } from '../design';
import { useFormat } from '../language/use-format';
import { STAGE_NAMES } from './stages';

export function StageList({ progress }: { progress: ScanProgress }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const format = useFormat();
  const found = progress.isEstimate ? progress.filesSized : progress.filesTotal;
  const size = format.size(progress.bytesSized);
  const results: Partial<Record<ScanStage, string>> =
    found === 0
      ? {}
      : {
          enumerate: t`${plural(found, { one: '# file found', other: '# files found' })}`,
          size: t`${size} measured`,
        };
  const done = t({ message: 'Done', context: 'scan stage' });
  const reached = SCAN_STAGES.indexOf(progress.stage);

  return (
    <Card role="list" style={{ paddingVertical: 0 }}>
      {SCAN_STAGES.map((stage, index) => {
        // Files are sized as they are found, so the first two stages overlap.
        const isActive =
          index === reached || (progress.stage === 'size' && index < reached && progress.isEstimate);
        const isWaiting = index > reached;
        return (
          <Row
            key={stage}
            role="listitem"
            accessible
            gap={12}
            style={{
              minHeight: isWide ? 48 : 56,
              borderTopWidth: index > 0 ? 1 : 0,
              borderColor: colors.border,
            }}
          >
            {isActive ? (
              <Spinner size={22} />
            ) : (
              <Icon
                icon={isWaiting ? CircleDashed : CircleCheck}
                size={22}
                color={isWaiting ? 'control' : 'text2'}
              />
            )}
            <Pair grow>
              <Text weight={isActive ? 600 : 400} color={isWaiting ? 'text3' : 'text'}>
                {t(STAGE_NAMES[stage])}
              </Text>
              <Text
                variant="caption"
                tabular
                weight={isActive ? 500 : 400}
                color={isActive ? 'link' : 'text3'}
              >
                {isWaiting ? t`Waiting` : (results[stage] ?? (isActive ? t`In progress` : done))}
              </Text>
            </Pair>
          </Row>
        );
      })}
    </Card>
  );
}
