import net from 'node:net';
import type { Ports, Services } from '../../../engine/ports';
import { nodeClock } from '../clock';
import { openDatabase } from '../database';
import { desktopDevice } from '../device/device';
import { fileSecrets } from '../device/file-secrets';
import { nodeFiles } from '../files/node-files';
import { bulkComparer } from '../readers/bulk-comparer';
import { bulkReader } from '../readers/bulk-reader';
import { nodeRemovalPorts } from '../removal';

/** All that the engine needs on a desktop but the services, which each entry chooses. */
export async function desktopPorts(dataFolder: string): Promise<Omit<Ports, keyof Services>> {
  return {
    files: nodeFiles(),
    folderReader: bulkReader(),
    comparer: bulkComparer(),
    ...nodeRemovalPorts(dataFolder),
    clock: nodeClock,
    device: await desktopDevice(dataFolder),
    secrets: fileSecrets(dataFolder),
    tcp: net,
    database: openDatabase(dataFolder),
  };
}
