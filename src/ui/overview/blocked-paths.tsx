import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import { api } from '../api/client';
import { Button, TaskCard, TaskLink, useLayout } from '../design';
import { useGo } from '../navigation/use-go';
import { useGrant } from '../permissions/use-grant';
import { useTasks } from '../permissions/use-tasks';
import { useInlinePath } from '../words/use-inline-path';
import { useShortList } from '../words/use-short-list';

export function BlockedPaths() {
  const { t } = useLingui();
  const { isWide } = useLayout();
  const go = useGo();
  const { tasks, total } = useTasks();
  const inlinePath = useInlinePath();
  const paths = useShortList()(
    tasks.map((task) => inlinePath(task.path)),
    total,
  );
  const grant = useGrant();
  const exclude = api.permissions.exclude.useMutation();
  if (total === 0) return null;

  const text = {
    icon: FolderLock,
    title: t`${plural(total, { one: '# folder could not be read', other: '# folders could not be read' })}`,
  };
  if (!isWide) return <TaskLink {...text} message={paths} onPress={() => go('permissions')} />;
  return (
    <TaskCard
      {...text}
      message={
        tasks.some(({ reason }) => reason === 'io_error' || reason === 'too_large')
          ? paths
          : t`${plural(total, {
              one: `${paths} needs your permission. Until then it counts as Not scanned.`,
              other: `${paths} need your permission. Until then they count as Not scanned.`,
            })}`
      }
    >
      <Button kind="quiet" label={t`Exclude from target`} onPress={() => exclude.mutate({})} />
      <Button
        label={t`Grant access`}
        busy={grant.isBusy}
        onPress={() =>
          total === 1 && tasks[0].reason !== 'too_large' ? grant.ask(tasks[0]) : go('permissions')
        }
      />
    </TaskCard>
  );
}
