import { useLingui } from '@lingui/react/macro';
import FileX from 'lucide-react-native/icons/file-x';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Trash from 'lucide-react-native/icons/trash';
import { CATEGORIES } from '../../model/category';
import { api } from '../api/client';
import {
  Button,
  Cell,
  Column,
  EmptyState,
  Line,
  PathText,
  Pending,
  Row,
  Screen,
  Sheet,
  SideBySide,
  Swatch,
  Table,
  Text,
  useLayout,
  useOpenSheet,
} from '../design';
import { useFormat } from '../language/use-format';
import { useGo, usePageParams } from '../navigation/use-go';
import { CATEGORY_NAMES } from '../words/categories';
import { dotted, filesText } from '../words/counts';
import { SNAPSHOT_STATUSES } from '../words/snapshot-statuses';
import { ExportButtons } from './export-buttons';
import { useReports, type SavedReport } from './use-reports';

export function ReportScreen() {
  const { t } = useLingui();
  const go = useGo();
  const { id } = usePageParams();
  const query = useReports();
  const report = query.data?.find((candidate) => candidate.id === id);
  if (report) return <Report report={report} />;
  return (
    <Screen>
      {query.data ? (
        <EmptyState icon={FileX} title={t`This report was deleted`}>
          <Button label={t`Saved Reports`} onPress={() => go('reports')} />
        </EmptyState>
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}

function Report({ report }: { report: SavedReport }) {
  const { t } = useLingui();
  const format = useFormat();
  const go = useGo();
  const openSheet = useOpenSheet();
  const { isWide, hasLargeText } = useLayout();
  const style = !isWide && { flexGrow: 1 };
  const { id, categorySums, totalBytes } = report;
  const scanned = format.size(totalBytes);
  return (
    <Screen
      subtitle={dotted(
        format.dateTime(report.createdAt),
        t(filesText(report.fileCount)),
        t(SNAPSHOT_STATUSES[report.status]),
      )}
    >
      <Column gap={4}>
        <Text variant="figure" level={2}>{t`${scanned} scanned`}</Text>
        {report.locations.map((path) => (
          <PathText key={path} path={path} muted />
        ))}
      </Column>
      <Row wrap gap={8}>
        {report.hasTree && (
          <Button
            icon={LayoutDashboard}
            label={t`Open snapshot`}
            style={style}
            onPress={() => go('diskMap', { snapshot: report.snapshotId })}
          />
        )}
        <ExportButtons reportId={id} style={style} />
        <Button
          icon={Trash}
          label={t`Delete report`}
          style={style}
          onPress={() => openSheet(DeleteSheet, { id })}
        />
      </Row>
      <SideBySide>
        <Table title={t`Categories`}>
          {[...CATEGORIES]
            .sort((a, b) => categorySums[b] - categorySums[a])
            .map((category) => (
              <Line key={category}>
                <Swatch category={category} />
                <Text grow>{t(CATEGORY_NAMES[category])}</Text>
                {!hasLargeText && (
                  <Cell color="text3">{format.percent(categorySums[category] / (totalBytes || 1))}</Cell>
                )}
                <Cell weight={600}>{format.size(categorySums[category])}</Cell>
              </Line>
            ))}
        </Table>
        <Table title={t`Top folders`}>
          {report.topFolders.map(({ path, sizeBytes }, index) => (
            <Line key={index}>
              <PathText path={path} grow />
              <Cell weight={600}>{format.size(sizeBytes)}</Cell>
            </Line>
          ))}
        </Table>
      </SideBySide>
    </Screen>
  );
}

function DeleteSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useLingui();
  const go = useGo();
  const remove = api.reports.remove.useMutation({
    onSuccess() {
      onClose();
      go('reports');
    },
  });
  return (
    <Sheet
      title={t`Delete this report?`}
      width={420}
      onClose={onClose}
      footer={
        <>
          <Button label={t`Cancel`} onPress={onClose} />
          <Button
            kind="primary"
            label={t`Delete report`}
            busy={remove.isPending}
            onPress={() => remove.mutate({ id })}
          />
        </>
      }
    >
      <Text color="text2">{t`You will no longer be able to open or compare it. Your files are not touched.`}</Text>
    </Sheet>
  );
}
