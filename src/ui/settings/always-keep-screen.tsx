import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import { api } from '../api/client';
import { EmptyState, Pending, Screen } from '../design';
import { PathRuleList } from './path-rule-list';

export function AlwaysKeepScreen() {
  const { t } = useLingui();
  const kept = api.keep.list.useQuery();
  const remove = api.keep.remove.useMutation();
  return (
    <Screen narrow>
      {!kept.data && <Pending query={kept} />}
      {kept.data?.length === 0 && (
        <EmptyState
          icon={Lock}
          title={t`Nothing is marked yet`}
          message={t`Choose “Always keep” in the menu of any file or folder, and no plan can take it.`}
        />
      )}
      <PathRuleList
        caption={t`No plan can take these, or a folder that holds one of them.`}
        icon={Lock}
        rules={kept.data ?? []}
        undoLabel={t`Stop keeping`}
        onUndo={(id) => remove.mutate({ id })}
      />
    </Screen>
  );
}
