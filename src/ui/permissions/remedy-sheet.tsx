import { useLingui } from '@lingui/react/macro';
import { api } from '../api/client';
import { useDevice } from '../api/use-device';
import { Button, PathText, Sheet, Text } from '../design';
import { PhoneLimits } from '../scan/phone-limits';
import type { Task } from './use-tasks';

interface RemedySheetProps {
  task: Task;
  onRetry: () => void;
  onClose: () => void;
}

export function RemedySheet({ task, onRetry, onClose }: RemedySheetProps) {
  const { t } = useLingui();
  const { platform } = useDevice();
  const appName = api.permissions.fullDiskAccess.useQuery().data?.appName ?? '';
  const exclude = api.permissions.exclude.useMutation({ onSuccess: onClose });
  const remedies: Record<Task['remedy'], string> = {
    pick_again: t`Choose this same folder in the picker. If it is on a card or a drive, connect that first.`,
    full_disk_access: t`In System Settings › Privacy & Security › Full Disk Access, switch on ${appName}. Then start it again.`,
    change_permissions:
      platform === 'macos'
        ? t`Your account may not read this folder, so choosing it again cannot help. Its owner or an administrator can let you in: in Finder, choose Get Info, then Sharing & Permissions.`
        : t`Your account may not read this folder, so choosing it again cannot help. Its owner or an administrator can let you in by changing its permissions, in a file manager or with chmod.`,
    check_disk: t`Check that its disk or server is connected and answers, and that the folder has not been moved.`,
  };
  return (
    <Sheet
      title={t`This folder is still closed`}
      onClose={onClose}
      footer={
        <>
          <Button label={t`Exclude from target`} onPress={() => exclude.mutate({ ids: [task.id] })} />
          <Button
            kind="primary"
            label={t`Try again`}
            onPress={() => {
              onClose();
              onRetry();
            }}
          />
        </>
      }
    >
      <PathText path={task.path} wraps />
      <Text color="text2">{remedies[task.remedy]}</Text>
      <PhoneLimits />
    </Sheet>
  );
}
