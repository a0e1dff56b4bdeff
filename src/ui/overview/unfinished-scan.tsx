import { useLingui } from '@lingui/react/macro';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { api } from '../api/client';
import { TaskCard } from '../design';

export function UnfinishedScan() {
  const { t } = useLingui();
  const last = api.overview.lastScan.useQuery().data;
  const shown = api.overview.current.useQuery().data?.snapshot;
  if (last?.status !== 'stopped' && last?.status !== 'failed') return null;
  const withoutResult = shown
    ? t`These figures are from the scan before it.`
    : t`It ended before it had a result. Nothing was changed.`;
  return (
    <TaskCard
      icon={CircleStop}
      title={last.status === 'stopped' ? t`The scan was stopped` : t`The scan did not finish`}
      message={
        last.id === shown?.id
          ? t`These figures cover only what it had read. Scan again to see everything.`
          : withoutResult
      }
    />
  );
}
