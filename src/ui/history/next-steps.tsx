import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { api } from '../api/client';
import { Button, notify, Row, useOpenSheet } from '../design';
import { useGo } from '../navigation/use-go';
import { PlanSheet } from '../plan/plan-sheet';
import { useScanConfirmation } from '../plan/use-plan';
import type { Run } from './use-run-words';

/** What can be done about the items that a run skipped, failed on or put back. */
export function NextSteps({ run }: { run: Run }) {
  const { t } = useLingui();
  const go = useGo();
  const openSheet = useOpenSheet();
  const askOrTell = useScanConfirmation();
  const review = api.runs.reviewAgain.useMutation({
    onError: (error, input): void => askOrTell(error, () => review.mutate(input)),
    onSuccess: ({ addedCount }) =>
      addedCount > 0
        ? openSheet(PlanSheet, {})
        : notify(t`Nothing to add: these items are gone, protected or already in the plan.`),
  });
  const { skipped, failed, restored } = run.receipt;
  const count = skipped.count + failed.count + restored.count;
  return (
    <Row wrap justify="space-between" style={{ columnGap: 24, paddingVertical: 4 }}>
      <Button
        kind="link"
        chevron
        label={t`${plural(count, { one: 'Review # item again', other: 'Review # items again' })}`}
        busy={review.isPending}
        onPress={() => review.mutate({ runId: run.id })}
      />
      {run.obstacles.some(({ error }) => error === 'sandbox') && (
        <Button kind="link" chevron label={t`Grant access`} onPress={() => go('permissions')} />
      )}
    </Row>
  );
}
