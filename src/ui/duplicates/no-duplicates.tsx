import { useLingui } from '@lingui/react/macro';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { SMALLEST_DUPLICATE } from '../../model/duplicate-group';
import { Button, EmptyState, Pending } from '../design';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { useTasks } from '../permissions/use-tasks';
import { useScan } from '../scan/use-scan';
import type { Listing } from './use-duplicates';

/** Why the list is empty, and what to do about it. */
export function NoDuplicates({ status }: Pick<Listing, 'status'>) {
  const { t } = useLingui();
  const smallest = useFormat().size(SMALLEST_DUPLICATE);
  const go = useGo();
  const scan = useScan();
  const tasks = useTasks();

  if (status === 'running')
    return (
      <EmptyState
        icon={ScanSearch}
        title={t`Comparing files`}
        message={t`Files of the same size are being read. This page fills in when that is done.`}
      />
    );
  if (status === 'stopped')
    return (
      <EmptyState
        icon={ScanSearch}
        title={t`Not scanned yet`}
        message={t`The last scan ended before it had compared the files.`}
      >
        <Button kind="primary" label={t`Scan again`} busy={scan.isStarting} onPress={scan.again} />
      </EmptyState>
    );
  if (!tasks.query.data) return <Pending query={tasks.query} />;
  return tasks.total > 0 ? (
    <EmptyState
      icon={FolderLock}
      title={t`Locations blocked`}
      message={t`Some folders could not be read, and the rest hold no duplicates.`}
    >
      <Button kind="primary" label={t`See blocked paths`} onPress={() => go('permissions')} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={CopyCheck}
      title={t`No duplicates found`}
      message={t`Your own files of ${smallest} or more were compared. Files that belong to an app, a repository or a tool were not.`}
    >
      <Button label={t`Scan more locations`} onPress={scan.setUp} />
    </EmptyState>
  );
}
