import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { api } from '../api/client';
import { ListCard, TaskLink, useOpenSheet } from '../design';
import { ScanSetupSheet } from '../scan/scan-setup-sheet';
import { SuggestionRow } from '../scan/suggestion-row';
import { useShortList } from '../words/use-short-list';
import type { Filter } from './use-findings';

type OfCategory = Pick<Filter, 'category'>;

function useStores(category: Filter['category']) {
  return api.findings.unscannedStores.useQuery().data?.filter((store) => store.category === category) ?? [];
}

/** Offers to add the folders of known tools that no location covers. They are not read before that. */
export function UnscannedStores({ category }: OfCategory) {
  const { t } = useLingui();
  const openSheet = useOpenSheet();
  const shortList = useShortList();
  const stores = useStores(category);
  const count = stores.length;
  if (count === 0) return null;
  return (
    <TaskLink
      icon={FolderPlus}
      title={t`${plural(count, { one: '# known folder is outside your locations', other: '# known folders are outside your locations' })}`}
      message={shortList([...new Set(stores.flatMap((store) => store.names))])}
      onPress={() => openSheet(ScanSetupSheet, { suggestions: <StoreList category={category} /> })}
    />
  );
}

function StoreList({ category }: OfCategory) {
  const { t } = useLingui();
  const shortList = useShortList();
  const stores = useStores(category);
  const add = api.findings.addStore.useMutation();
  if (stores.length === 0) return null;
  return (
    <ListCard title={t`Known folders`}>
      {stores.map(({ id, names, path }) => (
        <SuggestionRow
          key={id}
          icon={FolderPlus}
          name={shortList(names)}
          path={path}
          isBusy={add.isPending && add.variables.id === id}
          onAdd={() => add.mutate({ id })}
        />
      ))}
    </ListCard>
  );
}
