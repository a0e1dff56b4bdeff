import { useLingui } from '@lingui/react/macro';
import type { Snapshot } from '../../model/snapshot';
import { useFormat } from '../language/use-format';

export function useScanTime({
  startedAt,
  finishedAt = startedAt,
}: Pick<Snapshot, 'startedAt' | 'finishedAt'>): string {
  const { t } = useLingui();
  const format = useFormat();
  const [day, time] = [format.date(finishedAt), format.time(finishedAt)];
  return format.isToday(finishedAt) ? t`Scanned today at ${time}` : t`Scanned ${day} at ${time}`;
}
