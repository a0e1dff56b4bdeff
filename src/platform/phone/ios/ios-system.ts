import { mkdir } from '@dr.pogodin/react-native-fs';
import { rawPath, type RawPath } from '../../../model/path';
import type { PhoneSystem } from '../system';
import { pickFolder } from './bookmarks';
import { failAt } from './errors';
import { iosFiles } from './ios-files';
import { DATA_FOLDER, nativePath, shortPath, storageOf } from './storage';

const fileUrl = (path: RawPath) => `file://${nativePath(path).split('/').map(encodeURIComponent).join('/')}`;

export function iosSystem(deviceName: string): PhoneSystem {
  return {
    files: iosFiles(deviceName),
    device: {
      platform: 'ios',
      dataFolder: DATA_FOLDER,
      // An app learns of no folder before it is picked, so there is none at which the picker could open.
      places: () => Promise.resolve([]),
      pickFolder,
    },
    screens: {
      hasOneModal: true,
      shortPath,
      thumbnail: (path) => (storageOf(rawPath(path)).isLocal ? fileUrl(rawPath(path)) : undefined),
    },
    async prepareDataFolder() {
      await mkdir(nativePath(DATA_FOLDER), { NSURLIsExcludedFromBackupKey: true }).catch(failAt(DATA_FOLDER));
      return fileUrl(DATA_FOLDER);
    },
  };
}
