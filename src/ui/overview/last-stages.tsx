import { useLingui } from '@lingui/react/macro';
import { api } from '../api/client';
import { Card, Column, ProgressBar, Row, Text } from '../design';
import { useFormat } from '../language/use-format';
import { percentOf } from '../scan/stages';
import { StopButton } from '../scan/stop-button';

/** The stages that go on while the result can be browsed. */
export function LastStages() {
  const { t } = useLingui();
  const format = useFormat();
  const progress = api.scan.progress.useQuery().data;
  if (!progress) return null;
  const percent = format.percent(percentOf(progress) / 100);
  return (
    <Card subtle style={{ paddingVertical: 14 }}>
      <Row gap={16}>
        <Column grow gap={8}>
          <Row wrap style={{ columnGap: 8 }}>
            <Text weight={600} tabular>
              {progress.stage === 'duplicates'
                ? t`Looking for duplicates · ${percent}`
                : t`Finishing the scan`}
            </Text>
            <Text variant="caption" color="text2">{t`You can already look through the rest.`}</Text>
          </Row>
          <ProgressBar label={t`Scan progress`} percent={percentOf(progress)} height={4} />
        </Column>
        <StopButton />
      </Row>
    </Card>
  );
}
