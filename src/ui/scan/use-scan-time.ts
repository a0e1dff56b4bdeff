import { useLingui } from '@lingui/react/macro';
import { scanTimeOf, type SnapshotTimes } from '../../model/snapshot';
import { useFormat } from '../language/use-format';

export function useScanTime(snapshot: SnapshotTimes): string {
  const { t } = useLingui();
  const format = useFormat();
  const scannedAt = scanTimeOf(snapshot);
  const [day, time] = [format.date(scannedAt), format.time(scannedAt)];
  return format.isToday(scannedAt) ? t`Scanned today at ${time}` : t`Scanned ${day} at ${time}`;
}
