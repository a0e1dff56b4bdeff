import { useLingui } from '@lingui/react/macro';
import { api } from '../api/client';
import { notify, useOpenSheet } from '../design';
import { RemedySheet } from './remedy-sheet';
import type { Task } from './use-tasks';

/** "Grant access". Where that does not open the folder, it says what would. */
export function useGrant() {
  const { t } = useLingui();
  const openSheet = useOpenSheet();
  const grant = api.permissions.grant.useMutation({
    onSuccess: ({ isGranted }) => isGranted && notify(t`Access granted.`),
  });
  function ask(task: Task) {
    grant.mutate(
      { id: task.id },
      {
        onSuccess: ({ isGranted }) => isGranted || openSheet(RemedySheet, { task, onRetry: () => ask(task) }),
      },
    );
  }
  return { ask, isBusy: grant.isPending };
}
