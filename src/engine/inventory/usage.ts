import { groupBy, sum } from '../../model/basics';
import { perCategory, type CategorySums } from '../../model/category';
import type { Ports } from '../ports';
import type { Volume } from '../ports/files';
import type { Inventory } from './inventory';

export interface VolumeUsage extends Volume {
  usedBytes: number;
  scannedBytes: number;
  notScannedBytes: number;
  categorySums: CategorySums;
}

/** One used/free bar for each scanned volume, with today's free space. Before any scan, the device's own. */
export async function volumeUsage(
  inventory: Inventory | undefined,
  { files, device }: Ports,
): Promise<VolumeUsage[]> {
  if (!inventory) return [usageOf(await files.volume(device.home ?? device.dataFolder), [])];
  const roots = inventory.roots.map((root, index) => ({
    ...root,
    sums: inventory.categories.rootSums[index],
  }));
  return Promise.all(
    [...groupBy(roots, (root) => root.volume.id).values()].map(async (group) => {
      const [{ path, volume }] = group;
      // The path of an unplugged disk is gone, or leads to another volume.
      const today = await files.volume(path).catch(() => undefined);
      return usageOf(
        today?.id === volume.id ? today : volume,
        group.map((root) => root.sums),
      );
    }),
  );
}

function usageOf(volume: Volume, rootSums: CategorySums[]): VolumeUsage {
  const categorySums = perCategory((category) => sum(rootSums, (sums) => sums[category]));
  const scannedBytes = sum(Object.values(categorySums), (bytes) => bytes);
  const usedBytes = volume.totalBytes - volume.freeBytes;
  return {
    ...volume,
    usedBytes,
    scannedBytes,
    notScannedBytes: Math.max(0, usedBytes - scannedBytes),
    categorySums,
  };
}
