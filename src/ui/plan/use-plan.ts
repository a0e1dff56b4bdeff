import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { api, type Outputs, problemOf } from '../api/client';
import { useSend } from '../api/use-send';
import { notify, useOpenSheet } from '../design';
import { useProblemText } from '../words/use-problem-text';
import { useRefusalText } from '../words/use-refusal-text';
import { UnfinishedScanSheet } from './unfinished-scan-sheet';

export type Plan = Outputs['plan']['current'];
export type PlanItem = Outputs['plan']['items']['items'][number];

const NO_IDS: readonly string[] = [];

// Every row of a list may ask, and a plan can hold many thousands of items.
const sets = new WeakMap<readonly string[], Set<string>>();

/** Whether a node is in the plan, and the way to put nodes in or take them out. */
export function usePlan() {
  const { t } = useLingui();
  const itemIds = api.plan.current.useQuery(undefined, { select: (plan) => plan.itemIds }).data ?? NO_IDS;
  const planned = sets.get(itemIds) ?? new Set(itemIds);
  sets.set(itemIds, planned);

  const askOrTell = useScanConfirmation();
  const refusalText = useRefusalText();
  const send = useSend();

  function tell({ refused, addedCount }: Outputs['plan']['add'], askedCount: number) {
    const count = refused.length;
    if (count > 0 && askedCount === 1) notify(refusalText(refused[0].refusal));
    else if (count > 0)
      notify(
        t`${plural(count, { one: '# protected item was left out.', other: '# protected items were left out.' })}`,
      );
    else if (addedCount === 0 && askedCount > 0) notify(t`Already in the plan.`);
  }

  function add(nodeIds: string[]) {
    send(
      async ({ plan }) => tell(await plan.add.mutate({ nodeIds }), nodeIds.length),
      (error) => askOrTell(error, () => add(nodeIds)),
    );
  }

  return {
    has: (id: string) => planned.has(id),
    set: (nodeIds: string[], isPlanned: boolean) =>
      isPlanned ? add(nodeIds) : send(({ plan }) => plan.remove.mutate({ nodeIds })),
  };
}

/** Handles a refused change to the plan: it asks about an unfinished scan and tries again, or tells the cause. */
export function useScanConfirmation() {
  const openSheet = useOpenSheet();
  const problemText = useProblemText();
  return (error: unknown, retry: () => void) => {
    const problem = problemOf(error);
    if (problem?.code !== 'scan_unconfirmed') return notify(problemText(error));
    const { snapshotId, status } = problem.details;
    openSheet(UnfinishedScanSheet, {
      snapshotId: String(snapshotId),
      hasFailed: status === 'failed',
      onConfirmed: retry,
    });
  };
}
