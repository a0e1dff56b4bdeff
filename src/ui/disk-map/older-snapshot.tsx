import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import type { Snapshot } from '../../model/snapshot';
import { Button, Column, TaskCard } from '../design';
import { useFormat } from '../language/use-format';
import { useGo, usePageParams } from '../navigation/use-go';
import { useReports, type SavedReport } from '../reports/use-reports';

/** The report of the older snapshot that the page was opened on, if its tree is still kept. */
export function useOlderReport(current: Snapshot): SavedReport | undefined {
  const { snapshot } = usePageParams();
  return useReports().data?.find(
    ({ snapshotId, hasTree }) => hasTree && snapshotId === snapshot && snapshotId !== current.id,
  );
}

export function OlderSnapshotNote({ report }: { report: SavedReport }) {
  const { t } = useLingui();
  const format = useFormat();
  const go = useGo();
  return (
    <Column style={{ marginTop: 12 }}>
      <TaskCard
        icon={Eye}
        title={t`An older snapshot, read-only`}
        message={format.dateTime(report.createdAt)}
      >
        <Button label={t`Show the latest scan`} onPress={() => go('diskMap', {})} />
      </TaskCard>
    </Column>
  );
}
