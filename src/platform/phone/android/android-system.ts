import { StorageAccessFramework } from 'expo-file-system/legacy';
import { BackHandler } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import type { Place } from '../../../engine/ports/device';
import { joinPath, pathText, rawPath, type RawPath } from '../../../model/path';
import type { PhoneSystem } from '../system';
import { androidFiles } from './android-files';
import { Documents } from './documents';
import { failAt } from './errors';
import { DATA_FOLDER, isLocal, pickerUriOf, SHARED_STORAGE, shortPath } from './storage';

/** Android grants neither the storage root, nor `Download` itself, nor `Android/data` and `Android/obb`. */
const GRANTABLE = ['DCIM', 'Pictures', 'Movies', 'Music', 'Documents', 'Android/media'];

/** Back first closes what Escape would, such as the inspector. Failing that, navigation takes it. */
const BACK = { key: 'Escape', command: false, shift: false, alt: false, repeat: false, typing: false };

/** This picker takes lasting access too, and unlike the one used on iOS it can open at a folder. */
async function pickFolder(startAt?: RawPath): Promise<string | undefined> {
  const request = StorageAccessFramework.requestDirectoryPermissionsAsync(startAt && pickerUriOf(startAt));
  const answer = await request.catch(failAt(startAt ?? SHARED_STORAGE));
  return answer.granted ? answer.directoryUri : undefined;
}

function placeOf(name: string): Place {
  const path = joinPath(SHARED_STORAGE, name);
  return { kind: 'folder', name, path, grant: () => pickFolder(path) };
}

export function androidSystem(deviceName: string): PhoneSystem {
  const documents = new Documents();
  return {
    files: androidFiles(documents, deviceName),
    device: {
      platform: 'android',
      dataFolder: DATA_FOLDER,
      places: () => Promise.resolve(GRANTABLE.map(placeOf)),
      pickFolder,
    },
    screens: {
      onKey(handler) {
        const listener = BackHandler.addEventListener('hardwareBackPress', () => handler(BACK));
        return () => listener.remove();
      },
      shortPath,
      thumbnail: (path) => (isLocal(rawPath(path)) ? documents.find(rawPath(path)) : undefined),
    },
    async prepareDataFolder() {
      const folder = pathText(DATA_FOLDER);
      if (!(await FileSystem.exists(folder))) await FileSystem.mkdir(folder).catch(failAt(DATA_FOLDER));
      return `file://${folder}`;
    },
  };
}
