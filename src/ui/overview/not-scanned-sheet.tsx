import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Cloud from 'lucide-react-native/icons/cloud';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Layers from 'lucide-react-native/icons/layers';
import { api, FROM_OUTSIDE } from '../api/client';
import { Command } from '../clean/command';
import { Button, Note, Pending, Sheet, TaskCard } from '../design';
import { useFormat } from '../language/use-format';
import { useGo } from '../navigation/use-go';
import { PhoneLimits } from '../scan/phone-limits';
import { useScan } from '../scan/use-scan';
import type { Volume } from './use-volumes';

export function NotScannedSheet({ volume, onClose }: { volume: Volume; onClose: () => void }) {
  const { t } = useLingui();
  const format = useFormat();
  const go = useGo();
  const scan = useScan();
  const query = api.overview.notScanned.useQuery({ volumeId: volume.id }, FROM_OUTSIDE);
  const {
    coversVolume,
    blockedCount = 0,
    excludedCount = 0,
    purgeableBytes = 0,
    hasSnapshots,
  } = query.data ?? {};
  const [size, purgeable] = [format.size(volume.notScannedBytes), format.size(purgeableBytes)];
  const leaveFor = (next: () => void) => () => {
    onClose();
    next();
  };
  const permissions = <Button label={t`Open Permissions`} onPress={leaveFor(() => go('permissions'))} />;
  return (
    <Sheet
      title={t`Not scanned`}
      headline={t`${size} is in use, but was not seen`}
      width={640}
      onClose={onClose}
    >
      {!query.data && <Pending query={query} />}
      {coversVolume === false && (
        <TaskCard
          icon={FolderPlus}
          title={t`Folders outside your locations`}
          message={t`A scan reads only the folders that you have added.`}
        >
          <Button label={t`Add location`} onPress={leaveFor(scan.setUp)} />
        </TaskCard>
      )}
      {blockedCount > 0 && (
        <TaskCard
          icon={FolderLock}
          title={t`${plural(blockedCount, { one: '# blocked folder', other: '# blocked folders' })}`}
          message={t`The size of a folder is unknown until you grant access to it.`}
        >
          {permissions}
        </TaskCard>
      )}
      {excludedCount > 0 && (
        <TaskCard
          icon={FolderMinus}
          title={t`${plural(excludedCount, { one: '# excluded folder', other: '# excluded folders' })}`}
          message={t`Take an exclusion back to have the next scan read that folder.`}
        >
          {permissions}
        </TaskCard>
      )}
      {purgeableBytes > 0 && (
        <TaskCard
          icon={Cloud}
          title={t`About ${purgeable} is purgeable`}
          message={t`macOS frees it by itself when it needs room, so Finder counts it as available. Some of it can be files that were scanned. There is nothing to do.`}
        />
      )}
      {hasSnapshots && (
        <>
          <TaskCard
            icon={Layers}
            title={t`Time Machine’s local snapshots`}
            message={t`They hold on to deleted files for about a day, and macOS does not tell their size. They go by themselves.`}
          />
          <Command label={t`To remove them now`} command="tmutil deletelocalsnapshots /" />
        </>
      )}
      <TaskCard
        icon={HardDrive}
        title={t`The system itself`}
        message={t`The file system’s own records and reserve, swap, and system volumes take space that no folder shows.`}
      />
      <PhoneLimits />
      <Note>{t`None of this counts as reclaimable.`}</Note>
    </Sheet>
  );
}
