import { useLingui } from '@lingui/react/macro';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { Snapshot } from '../../model/snapshot';
import { api } from '../api/client';
import { TaskCard } from '../design';
import { useProblemSentence } from '../words/use-problem-text';

export function UnfinishedScan() {
  const { t } = useLingui();
  const last = api.overview.lastScan.useQuery().data;
  const shown = api.overview.current.useQuery().data?.snapshot;
  const cause = useCause(last?.failure);
  if (last?.status !== 'stopped' && last?.status !== 'failed') return null;
  const withoutResult = shown
    ? t`These figures are from the scan before it.`
    : t`It ended before it had a result. Nothing was changed.`;
  const result =
    last.id === shown?.id
      ? t`These figures cover only what it had read. Scan again to see everything.`
      : withoutResult;
  return (
    <TaskCard
      icon={CircleStop}
      title={last.status === 'stopped' ? t`The scan was stopped` : t`The scan did not finish`}
      message={[cause, result].filter(Boolean).join('\n')}
    />
  );
}

function useCause(failure: Snapshot['failure']): string | undefined {
  const { t } = useLingui();
  const sentenceOf = useProblemSentence();
  if (failure?.code === 'fault') {
    const cause = failure.message;
    return t`Something went wrong: ${cause}`;
  }
  return failure?.code === 'interrupted'
    ? t`The app ended while it was scanning.`
    : failure && sentenceOf(failure.code);
}
