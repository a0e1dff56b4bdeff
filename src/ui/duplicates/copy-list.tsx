import { useLingui } from '@lingui/react/macro';
import { api, PAGED } from '../api/client';
import { Button, Column, itemsOf, Pending, type Press, RADIUS, useLayout } from '../design';
import { usePlan } from '../plan/use-plan';
import { useRange } from '../plan/use-range';
import { displayName } from '../words/names';
import { CopyRow, INSET } from './copy-row';
import type { Copy, Group } from './use-duplicates';

/** An open group's keeper and extra copies. A checked copy is in the plan. */
export function CopyList({ group }: { group: Group }) {
  const { t } = useLingui();
  const { isRoomy } = useLayout();
  const plan = usePlan();
  const query = api.duplicates.copies.useInfiniteQuery({ groupId: group.id, limit: 25 }, PAGED);
  const keep = api.duplicates.keep.useMutation();
  const copies = itemsOf(query);
  const rangeTo = useRange(copies);
  const name = displayName(group.keeper.name);

  function check(copy: Copy, isChecked: boolean, press: Press) {
    const ids = rangeTo(copy, press).flatMap(({ id, isKeeper, refusal }) => (isKeeper || refusal ? [] : id));
    plan.set(ids, isChecked);
  }

  return (
    <Column
      role="group"
      aria-label={t`Copies of ${name}`}
      style={{
        margin: INSET,
        marginTop: 0,
        marginStart: isRoomy ? 52 : INSET,
        borderRadius: RADIUS.button,
        gap: isRoomy ? 0 : 2,
        overflow: 'hidden',
      }}
    >
      {!query.data && <Pending query={query} />}
      {copies.map((copy) => (
        <CopyRow
          key={copy.id}
          copy={copy}
          group={group}
          isPlanned={plan.has(copy.id)}
          isInPlannedFolder={copy.folderIds.some(plan.has)}
          onCheck={check}
          onKeep={() => keep.mutate({ nodeId: copy.id })}
        />
      ))}
      {query.hasNextPage && (
        <Button
          kind="link"
          label={t`Show more copies`}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Column>
  );
}
