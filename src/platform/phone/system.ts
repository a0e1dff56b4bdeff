import type { Device } from '../../engine/ports/device';
import type { Files } from '../../engine/ports/files';
import type { Platform } from '../../ui/platform';

/** All that differs between iOS and Android. */
export interface PhoneSystem {
  files: Files;
  device: Pick<Device, 'platform' | 'dataFolder' | 'places' | 'pickFolder'>;
  screens: Pick<Platform, 'thumbnail' | 'shortPath' | 'hasOneModal' | 'onKey'>;
  /** Makes the data folder, keeps it out of backups, and gives its `file:` address. */
  prepareDataFolder(): Promise<string>;
}
