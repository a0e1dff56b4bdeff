import { keepPreviousData } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { api, type Inputs, type Outputs, PAGED } from '../api/client';
import { type Checked, itemsOf, type Press } from '../design';
import { useKeys } from '../navigation/use-keys';
import { usePlan } from '../plan/use-plan';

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
  const checkedCount = allIds.filter(plan.has).length;
  const allChecked: Checked = checkedCount > 0 && (checkedCount === allIds.length || 'mixed');
  const checkAll = (isChecked: boolean) => plan.set(allIds, isChecked);
  const anchorId = useRef<string>(undefined);

  function check(file: LargeFile, isChecked: boolean, { shift }: Press) {
    const listed = itemsOf(files);
    const at = listed.findIndex(({ id }) => id === file.id);
    const from = shift ? listed.findIndex(({ id }) => id === anchorId.current) : -1;
    const range = from < 0 ? [file] : listed.slice(Math.min(at, from), Math.max(at, from) + 1);
    anchorId.current = file.id;
    plan.set(
      range.flatMap(({ id, refusal }) => (refusal ? [] : id)),
      isChecked,
    );
  }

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
