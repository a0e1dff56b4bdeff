import { useLingui } from '@lingui/react/macro';
import { Button } from '../design';
import { useGo } from '../navigation/use-go';
import { useTasks } from '../permissions/use-tasks';
import { useScan } from './use-scan';

/** A folder is unread because it is blocked, or because the scan ended before it. */
export function UnreadRemedy() {
  const { t } = useLingui();
  const go = useGo();
  const scan = useScan();
  return useTasks().total > 0 ? (
    <Button label={t`See blocked paths`} onPress={() => go('permissions')} />
  ) : (
    <Button label={t`Scan again`} busy={scan.isStarting || scan.isRunning} onPress={scan.again} />
  );
}
