import { api, problemOf } from '../api/client';
import { notify, useOpenSheet } from '../design';
import { useProblemText } from '../words/use-problem-text';
import { ScanSetupSheet } from './scan-setup-sheet';

/** The ways into a scan. */
export function useScan() {
  const openSheet = useOpenSheet();
  const problemText = useProblemText();
  const setUp = () => openSheet(ScanSetupSheet, {});
  const start = api.scan.start.useMutation({
    onError: (error) => (problemOf(error)?.code === 'no_locations' ? setUp() : notify(problemText(error))),
  });
  // Selecting spares the caller a render for each step of progress.
  const isRunning = api.scan.progress.useQuery(undefined, { select: Boolean }).data === true;
  return { isRunning, isStarting: start.isPending, setUp, again: () => start.mutate() };
}
