import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import { api, FROM_OUTSIDE } from '../api/client';
import { Button, TaskCard } from '../design';

/** Explains a Mac's Full Disk Access for as long as it is missing. */
export function FullDiskAccess() {
  const { t } = useLingui();
  const access = api.permissions.fullDiskAccess.useQuery(undefined, FROM_OUTSIDE).data;
  const open = api.permissions.openFullDiskAccess.useMutation();
  if (!access || access.isGranted) return null;
  const { appName } = access;
  return (
    <TaskCard
      icon={KeyRound}
      title={t`Give ${appName} Full Disk Access`}
      message={t`Without it, macOS hides Mail, Messages, Safari and the Trash, and may ask about other folders one by one. You can still scan: what stays closed is listed afterwards.`}
    >
      <Button label={t`Open System Settings`} onPress={() => open.mutate()} />
    </TaskCard>
  );
}
