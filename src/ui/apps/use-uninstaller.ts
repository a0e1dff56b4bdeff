import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { api, FROM_OUTSIDE, PAGED } from '../api/client';
import { usePlan, useScanConfirmation } from '../plan/use-plan';
import type { AppFile, AppGroup } from './groups';

export function useUninstaller() {
  const plan = usePlan();
  const askOrTell = useScanConfirmation();
  const [sort, setSort] = useState<'size' | 'name'>('size');
  const query = api.apps.installed.useInfiniteQuery(
    { sort },
    { ...PAGED, placeholderData: keepPreviousData },
  );
  const states = api.apps.states.useQuery(undefined, {
    ...FROM_OUTSIDE,
    enabled: Boolean(query.data?.pages[0].total),
  });
  const add = api.apps.plan.useMutation({
    onError: (error, input): void => {
      void states.refetch();
      askOrTell(error, () => add.mutate(input));
    },
  });

  function check(group: AppGroup, files: AppFile[], isChecked: boolean) {
    const nodeIds = files.map(({ id }) => id);
    if (isChecked) add.mutate({ appId: group.id, nodeIds });
    else plan.set(nodeIds, false);
  }

  const stateOf = (group: AppGroup) => states.data?.find(({ id }) => id === group.id);
  return { query, sort, setSort, stateOf, check };
}
