import { isWithin, type RawPath } from '../../model/path';
import { rulesOfKind } from '../../model/path-rule';
import type { Core } from '../core';
import type { Root } from './details';

/** What is known of the used space on a volume that the scan did not see. None of it is reclaimable here. */
export async function notScannedOn(
  volumeId: string,
  scanned: readonly Root[],
  blocked: readonly { path: RawPath }[],
  { ports, store }: Core,
) {
  const roots = scanned.filter(({ volume }) => volume.id === volumeId).map(({ path }) => path);
  const isOnVolume = ({ path }: { path: RawPath }) => roots.some((root) => isWithin(path, root));
  const [first] = roots;
  // A system tool that does not answer leaves its part unexplained.
  const [purgeableBytes = 0, hasSnapshots = false] = await Promise.all([
    first && ports.device.purgeableBytes?.(first).catch(() => undefined),
    first && ports.removability?.hasSnapshots(first).catch(() => undefined),
  ]);
  const tops = await Promise.all(
    roots.map((root) =>
      ports.files.stat(root).then(
        ({ isMount }) => isMount || root === '/',
        () => false,
      ),
    ),
  );
  return {
    coversVolume: tops.includes(true),
    blockedCount: blocked.filter(isOnVolume).length,
    excludedCount: rulesOfKind(store.pathRules, 'exclude').filter(isOnVolume).length,
    purgeableBytes,
    hasSnapshots,
  };
}
