import type { Clock } from './clock';
import type { Database } from './database';
import type { Device } from './device';
import type { Files } from './files';
import type { Secrets } from './secrets';

/** What a scan needs from outside. */
export interface ScanPorts {
  files: Files;
  clock: Clock;
  device: Pick<Device, 'platform' | 'home' | 'dataFolder' | 'variables' | 'newId' | 'fullDiskAccess'>;
}

/** Everything that the engine needs from outside. An entry point hands it in. */
export interface Ports extends ScanPorts {
  device: Device;
  database: Database;
  secrets: Secrets;
}
