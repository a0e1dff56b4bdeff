import { api } from '../api/client';
import { Pending, Screen } from '../design';
import { useScan } from '../scan/use-scan';
import { FirstLaunch } from './first-launch';
import { ScanResult } from './scan-result';
import { Scanning } from './scanning';

export function OverviewScreen() {
  const current = api.overview.current.useQuery();
  const { isRunning } = useScan();
  // A scan becomes the current snapshot once it is classified, and looks for duplicates after that.
  if (isRunning && current.data?.snapshot.status !== 'running') return <Scanning />;
  if (current.data) return <ScanResult {...current.data} />;
  if (current.data === null) return <FirstLaunch />;
  return (
    <Screen>
      <Pending query={current} />
    </Screen>
  );
}
