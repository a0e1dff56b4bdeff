import { useLingui } from '@lingui/react/macro';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { api } from '../api/client';
import { Column, Icon, NameText, ProgressBar, Row, Spinner, Text } from '../design';
import { useFormat } from '../language/use-format';
import { useVolumes } from '../overview/use-volumes';
import { percentOf } from '../scan/stages';

/** The foot of the sidebar: a scan that is running, and how full the first volume is. */
export function SidebarStatus({ showsScan }: { showsScan: boolean }) {
  const { t } = useLingui();
  const format = useFormat();
  const progress = api.scan.progress.useQuery().data;
  const volume = useVolumes().find(({ totalBytes }) => totalBytes > 0);
  if (!volume) return null;
  const [free, total] = [format.size(volume.freeBytes), format.size(volume.totalBytes)];
  const percent = progress && format.percent(percentOf(progress) / 100);
  return (
    <Column gap={8} style={{ paddingHorizontal: 20, paddingVertical: 16 }}>
      {showsScan && percent ? (
        <Row gap={8} style={{ marginBottom: 8 }}>
          <Spinner />
          <Text color="text2" tabular>{t`Scanning · ${percent}`}</Text>
        </Row>
      ) : null}
      <Row gap={8}>
        <Icon icon={HardDrive} />
        <NameText name={volume.name} weight={500} />
      </Row>
      <ProgressBar
        label={t`Space in use`}
        percent={(100 * volume.usedBytes) / (volume.totalBytes || 1)}
        height={4}
        color="control"
      />
      <Text variant="caption" color="text3">{t`${free} free of ${total}`}</Text>
    </Column>
  );
}
