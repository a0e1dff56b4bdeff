import { useLingui } from '@lingui/react/macro';
import { api } from '../api/client';
import { Button, Column, Text } from '../design';
import type { PlanItem } from '../plan/use-plan';
import { displayName } from '../words/names';
import { useShortList } from '../words/use-short-list';

type Item = Pick<PlanItem, 'id'> & Partial<PlanItem>;

/** Under an item that stays because it is or holds a duplicate's last copy: why, and the way on. */
export function LastCopyNote({ item }: { item: Item }) {
  return item.objection?.error === 'last_copy' && <Explanation {...item} />;
}

function Explanation({ id, lastCopies }: Item) {
  const { t } = useLingui();
  const shortList = useShortList();
  const leave = api.plan.leaveLastCopies.useMutation();
  const names = lastCopies?.count
    ? shortList(lastCopies.names.map(displayName), lastCopies.count)
    : undefined;
  if (!names || !lastCopies?.hasRest)
    return (
      <Text variant="caption" color="text2">
        {t`The other copies are being removed. Once they are gone, you can remove this too.`}
      </Text>
    );
  return (
    <Column gap={6} align="flex-start" style={{ paddingVertical: 4, paddingEnd: 12 }}>
      <Text variant="caption" color="text2">
        {t`Without this folder, no copy of ${names} would be left. Remove the rest of it now, and what remains afterwards if you wish.`}
      </Text>
      <Button
        label={t`Keep one copy, plan the rest`}
        busy={leave.isPending}
        onPress={() => leave.mutate({ nodeId: id })}
      />
    </Column>
  );
}
