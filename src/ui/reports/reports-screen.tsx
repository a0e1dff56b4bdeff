import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useState } from 'react';
import { Button, ListCard, ListRow, Pending, Screen } from '../design';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { NotScanned } from '../scan/not-scanned';
import { dotted, filesText } from '../words/counts';
import { SNAPSHOT_STATUSES } from '../words/snapshot-statuses';
import { UsageChart } from './usage-chart';
import { useReports, type SavedReport } from './use-reports';

const PAGE = 30;

export function ReportsScreen() {
  const { t } = useLingui();
  const query = useReports();
  const [shown, setShown] = useState(PAGE);
  const reports = query.data;
  if (!reports?.length) return <Screen>{reports ? <NotScanned /> : <Pending query={query} />}</Screen>;
  const count = reports.length;
  return (
    <Screen subtitle={t`${plural(count, { one: '# report', other: '# reports' })}`}>
      <UsageChart reports={reports} />
      <ListCard caption={t`Every scan saves a report. The last few also keep their whole Disk Map.`}>
        {reports.slice(0, shown).map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
      </ListCard>
      {count > shown && <Button label={t`Show older reports`} onPress={() => setShown(shown + PAGE)} />}
    </Screen>
  );
}

function ReportRow({ report }: { report: SavedReport }) {
  const { t } = useLingui();
  const format = useFormat();
  const go = useGo();
  return (
    <ListRow
      icon={FileChartColumn}
      title={format.dateTime(report.createdAt)}
      detail={dotted(
        t(SNAPSHOT_STATUSES[report.status]),
        t(filesText(report.fileCount)),
        report.hasTree && t`Snapshot kept`,
      )}
      value={format.size(report.totalBytes)}
      onPress={() => go('report', { id: report.id })}
    />
  );
}
