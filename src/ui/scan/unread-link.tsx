import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import { GapLink } from '../items/gap-link';
import { useGo } from '../navigation/use-go';
import { useTasks } from '../permissions/use-tasks';

/** Says that blocked paths may hide more, and leads to them. */
export function UnreadLink() {
  const { t } = useLingui();
  const go = useGo();
  const { total } = useTasks();
  const label = t`${plural(total, { one: '# folder not read', other: '# folders not read' })}`;
  return total > 0 && <GapLink icon={FolderLock} label={label} onPress={() => go('permissions')} />;
}
