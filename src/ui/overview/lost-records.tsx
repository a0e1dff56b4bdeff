import { useLingui } from '@lingui/react/macro';
import SaveOff from 'lucide-react-native/icons/save-off';
import { api } from '../api/client';
import { Button, TaskCard } from '../design';

export function LostRecords() {
  const { t } = useLingui();
  const hasLost = api.overview.hasLostRecords.useQuery().data;
  const dismiss = api.overview.dismissLostRecords.useMutation();
  if (!hasLost) return null;
  return (
    <TaskCard
      icon={SaveOff}
      title={t`This app’s own records were damaged`}
      message={t`Your files were not touched, but locations, History and “Always keep” marks may be missing. Check Settings before you clean.`}
    >
      <Button label={t`Dismiss`} onPress={() => dismiss.mutate()} />
    </TaskCard>
  );
}
