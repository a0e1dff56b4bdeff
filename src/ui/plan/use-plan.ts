import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { remembered } from '../../model/basics';
import { isOfSnapshot, rowIn } from '../../model/node-id';
import { api, type Inputs, type Outputs, problemOf } from '../api/client';
import { useSend } from '../api/use-send';
import { notify, useOpenSheet } from '../design';
import { useProblemText } from '../words/use-problem-text';
import { useRefusalText } from '../words/use-refusal-text';
import { UnfinishedScanSheet } from './unfinished-scan-sheet';

export type Plan = Outputs['plan']['current'];
export type PlanItem = Outputs['plan']['items']['items'][number];
type Choice = Inputs['plan']['add'];

// Every row of a list may ask, and a plan can hold many thousands of items.
const rowSets = new WeakMap<Plan, Set<number>>();

/** Whether a node is in the plan, and the way to put nodes in or take them out. */
export function usePlan() {
  const { t } = useLingui();
  const current = api.plan.current.useQuery().data;
  const askOrTell = useScanConfirmation();
  const refusalText = useRefusalText();
  const send = useSend();

  function tell({ refused, addedCount }: Outputs['plan']['add']) {
    const count = refused.length;
    if (count === 1 && addedCount === 0) notify(refusalText(refused[0].refusal));
    else if (count > 0)
      notify(
        t`${plural(count, { one: '# protected item was left out.', other: '# protected items were left out.' })}`,
      );
    else if (addedCount === 0) notify(t`Already in the plan.`);
  }

  function choose(choice: Choice, isPlanned: boolean) {
    send(
      ({ plan }) => (isPlanned ? plan.add.mutate(choice).then(tell) : plan.remove.mutate(choice)),
      (error) => askOrTell(error, () => choose(choice, isPlanned)),
    );
  }

  return {
    has: (id: string) =>
      current !== undefined &&
      isOfSnapshot(id, current.snapshotId) &&
      remembered(rowSets, current, ({ rows }) => new Set(rows)).has(rowIn(id)),
    choose,
    set(this: void, nodeIds: string[], isPlanned: boolean) {
      if (nodeIds.length > 0) choose({ nodeIds }, isPlanned);
    },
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
