import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api, type Outputs, PAGED } from '../api/client';
import { notify } from '../design';
import { useScanConfirmation } from '../plan/use-plan';
import { dotted } from '../words/counts';

export type Listing = Outputs['duplicates']['list'];
export type Group = Listing['items'][number];
export type Copy = Outputs['duplicates']['copies']['items'][number];

/** The first group starts open. Groups go by their hash, so they stay as they are through a new scan. */
export function useDuplicates() {
  const groups = api.duplicates.list.useInfiniteQuery({ limit: 50 }, PAGED);
  const listing = groups.data?.pages[0];
  const [opened, setOpened] = useState<Record<string, boolean | undefined>>({});
  const isOpen = ({ hash }: Group) => opened[hash] ?? hash === listing?.items[0].hash;
  const toggle = (group: Group) => setOpened({ ...opened, [group.hash]: !isOpen(group) });
  return { groups, listing, isOpen, toggle };
}

/** Marks the low-risk extra copies, and says what it left. */
export function useMarkAll() {
  const { t } = useLingui();
  const askOrTell = useScanConfirmation();
  const markAll = api.duplicates.markAll.useMutation({
    onError: (error): void => askOrTell(error, () => markAll.mutate()),
    onSuccess: ({ markedCount, riskyCount, noGainCount, protectedCount }) =>
      notify(
        dotted(
          t`${plural(markedCount, { one: '# low-risk copy marked', other: '# low-risk copies marked' })}`,
          riskyCount > 0 &&
            t`${plural(riskyCount, {
              one: '# copy of medium or high risk left for you to check',
              other: '# copies of medium or high risk left for you to check',
            })}`,
          noGainCount > 0 &&
            t`${plural(noGainCount, {
              one: '# copy left that would free nothing',
              other: '# copies left that would free nothing',
            })}`,
          protectedCount > 0 &&
            t`${plural(protectedCount, { one: '# protected copy left', other: '# protected copies left' })}`,
        ),
      ),
  });
  return markAll;
}
