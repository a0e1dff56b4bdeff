import type { Clock } from './clock';
import type { Comparer } from './comparer';
import type { Database } from './database';
import type { Device } from './device';
import type { Files } from './files';
import type { FolderReader } from './folder-reader';
import type { Journals } from './journals';
import type { PaymentProvider } from './payment-provider';
import type { Programs } from './programs';
import type { Removability } from './removability';
import type { Secrets } from './secrets';
import type { Tcp } from './tcp';
import type { Telemetry } from './telemetry';
import type { Tools } from './tool';

/** What a scan needs from outside. */
export interface ScanPorts {
  files: Files;
  /** Where there is none, a walk reads through `files`, on the engine's own thread. */
  folderReader?: FolderReader;
  /** Where there is none, a scan goes by hashes and a removal by bytes, both through `files`. */
  comparer?: Comparer;
  tools?: Tools;
  clock: Clock;
  device: Pick<Device, 'platform' | 'home' | 'dataFolder' | 'variables' | 'newId' | 'fullDiskAccess'>;
}

/** What a removal needs beside those. A phone's system answers neither of the optional questions. */
export interface RemovalPorts {
  journals: Journals;
  removability?: Removability;
  programs?: Programs;
}

/** The purchase server, or what stands in for it. Nothing else leaves the device. */
export interface Services {
  payments: PaymentProvider;
  telemetry: Telemetry;
  /** The key that entitlement tokens are checked with, in PEM. */
  publicKey: string;
}

/** Everything that the engine needs from outside. An entry point hands it in. */
export interface Ports extends ScanPorts, RemovalPorts, Services {
  device: Device;
  database: Database;
  secrets: Secrets;
  tcp: Tcp;
}
