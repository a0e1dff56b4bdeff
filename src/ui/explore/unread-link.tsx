import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import { Icon, Pressable, RADIUS, Text, useLayout } from '../design';
import { useGo } from '../navigation/use-go';
import { useTasks } from '../permissions/use-tasks';

/** Says that blocked paths may hide more, and leads to them. */
export function UnreadLink() {
  const { t } = useLingui();
  const { isTouch, target } = useLayout();
  const go = useGo();
  const { total } = useTasks();
  const label = t`${plural(total, { one: '# folder not read', other: '# folders not read' })}`;
  if (total === 0) return null;
  return (
    <Pressable
      label={label}
      onPress={() => go('permissions')}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: isTouch ? target : 24,
        borderRadius: RADIUS.badge,
      }}
    >
      <Icon icon={FolderLock} size={14} color="link" />
      <Text variant="caption" color="link">
        {label}
      </Text>
    </Pressable>
  );
}
