import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Database from 'lucide-react-native/icons/database';
import Folder from 'lucide-react-native/icons/folder';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { api, FROM_OUTSIDE } from '../api/client';
import { ListCard, ListRow } from '../design';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { useTasks } from '../permissions/use-tasks';
import { useScan } from '../scan/use-scan';

export function FoldersCard() {
  const { t } = useLingui();
  const format = useFormat();
  const go = useGo();
  const scan = useScan();
  const { total } = useTasks();
  const locations = api.locations.list.useQuery().data;
  const kept = api.keep.list.useQuery().data;
  const ownBytes = api.reports.ownBytes.useQuery(undefined, FROM_OUTSIDE).data;
  const countOf = (list?: unknown[]) => (list?.length ? format.count(list.length) : undefined);
  return (
    <ListCard title={t`Folders`}>
      <ListRow icon={Folder} title={t`Locations`} value={countOf(locations)} onPress={scan.setUp} />
      <ListRow
        icon={KeyRound}
        title={t`Permissions`}
        action={total > 0 ? t`${plural(total, { one: '# task', other: '# tasks' })}` : undefined}
        onPress={() => go('permissions')}
      />
      <ListRow icon={Lock} title={t`Always keep`} value={countOf(kept)} onPress={() => go('alwaysKeep')} />
      <ListRow
        icon={Database}
        title={t`This app’s own data`}
        detail={t`Snapshots, reports and History`}
        value={ownBytes === undefined ? undefined : format.size(ownBytes)}
        onPress={() => go('reports')}
      />
    </ListCard>
  );
}
