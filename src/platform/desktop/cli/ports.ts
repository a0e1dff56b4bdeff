import type { ScanPorts } from '../../../engine/ports';
import { nodeClock as clock } from '../clock';
import { desktopDevice } from '../device/device';
import { nodeFiles } from '../files/node-files';
import { APP_NAME, dataFolderOf } from '../host/launch-settings';
import { bulkComparer } from '../readers/bulk-comparer';
import { bulkReader } from '../readers/bulk-reader';
import type { WorkerPool } from '../workers/pool';

/** What a scan needs, and nothing that could save. */
export async function commandPorts(pool: WorkerPool): Promise<ScanPorts> {
  const files = nodeFiles();
  const device = await desktopDevice(dataFolderOf(APP_NAME));
  return { files, folderReader: bulkReader(pool), comparer: bulkComparer(pool), clock, device };
}
