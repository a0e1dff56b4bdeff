import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { api, type Inputs, type Outputs, PAGED } from '../api/client';
import { checkedOf, itemsOf, type Press } from '../design';
import { useLasting } from '../design/use-lasting';
import { useKeys } from '../navigation/use-keys';
import { usePlan } from '../plan/use-plan';
import { useRange } from '../plan/use-range';

export type LargeFile = Outputs['explore']['largeFiles']['items'][number];
export type LargeFilter = Inputs['explore']['largeFileIds'];

/** A checked file is in the plan. Everything goes by id, so no filter or new order can shift a choice. */
export function useLargeFiles() {
  const plan = usePlan();
  const [filter, setFilter] = useState<LargeFilter>({});
  const files = api.explore.largeFiles.useInfiniteQuery(filter, {
    ...PAGED,
    placeholderData: keepPreviousData,
  });
  const allIds = api.explore.largeFileIds.useQuery(filter).data ?? [];
  const allChecked = checkedOf(allIds.filter(plan.has).length, allIds.length);
  const checkAll = (isChecked: boolean) => plan.set(allIds, isChecked);
  const rangeTo = useRange(itemsOf(files));

  const check = useLasting((file: LargeFile, isChecked: boolean, press: Press) => {
    plan.set(
      rangeTo(file, press).flatMap(({ id, refusal }) => (refusal ? [] : id)),
      isChecked,
    );
  });

  useKeys(({ key, command, typing }) => {
    const isSelectAll = key === 'a' && command && !typing;
    if (isSelectAll) checkAll(allChecked !== true);
    return isSelectAll;
  });

  return {
    files,
    filter,
    setFilter,
    check,
    allChecked,
    checkAll,
    canCheckAll: allIds.length > 0,
    isPlanned: plan.has,
  };
}
