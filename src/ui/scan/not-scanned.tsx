import { useLingui } from '@lingui/react/macro';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { Button, EmptyState } from '../design';
import { useGo } from '../navigation/use-go';
import { useScan } from './use-scan';

/** Fills a page that has nothing to show before the first scan. */
export function NotScanned() {
  const { t } = useLingui();
  const scan = useScan();
  const go = useGo();
  return scan.isRunning ? (
    <EmptyState
      icon={ScanSearch}
      title={t`A scan is running`}
      message={t`This page fills in as soon as the sizes are known.`}
    >
      <Button label={t`See its progress`} onPress={() => go('overview')} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={ScanSearch}
      title={t`Not scanned yet`}
      message={t`Scan a location to see what is in it. A scan only reads.`}
    >
      <Button kind="primary" icon={FolderPlus} label={t`Add a location and scan`} onPress={scan.setUp} />
    </EmptyState>
  );
}
