import { LibraryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { isWithin, pathText, rawPath, type RawPath } from '../../../model/path';

/** An update moves the app's container, so stored paths name the data folder by an alias that stays. */
export const DATA_FOLDER = rawPath('/Mac Storage Cleaner');
export const OWN_STORAGE = 'device';

const APP_CONTAINER =
  /^(\/private\/var\/mobile|.*\/CoreSimulator\/Devices\/[^/]+\/data)\/Containers\/(Shared\/AppGroup|Data\/Application)\/[^/]+(\/File Provider Storage(?=\/))?/;
const MOUNT = /^\/private\/var\/mobile\/Library\/LiveFiles\/([^/]+)\/([^/]+)/;
const ICLOUD_DRIVE = /^.*?\/Library\/Mobile Documents(\/com~apple~CloudDocs)?/;
const PROVIDER = /^.*?\/Library\/CloudStorage\/([^/]+)/;
const ATTACHED_DRIVES = 'com.apple.filesystems.userfsd';

interface Storage {
  id: string;
  name: string;
  /** Whether files can be read without a download. iOS gives the libraries no other sign of that. */
  isLocal: boolean;
}

export function storageOf(path: RawPath): Storage {
  const text = pathText(path);
  if (isWithin(path, DATA_FOLDER) || APP_CONTAINER.test(text))
    return { id: OWN_STORAGE, name: '', isLocal: true };
  const mount = MOUNT.exec(text);
  if (mount) return { id: mount[0], name: mount[2], isLocal: mount[1] === ATTACHED_DRIVES };
  const icloud = ICLOUD_DRIVE.exec(text);
  if (icloud) return { id: icloud[0], name: 'iCloud Drive', isLocal: false };
  const [id = '/', name = '/'] = PROVIDER.exec(text) ?? [];
  return { id, name, isLocal: false };
}

/** The path as the Files app shows it, without the system's folders and ids above. */
export function shortPath(text: string): string {
  const { id, name } = storageOf(rawPath(text));
  if (id !== OWN_STORAGE) return text.startsWith(id) ? name + text.slice(id.length) : text;
  return text.replace(APP_CONTAINER, '').slice(1);
}

export function nativePath(path: RawPath): string {
  return (isWithin(path, DATA_FOLDER) ? `${LibraryDirectoryPath}/Application Support` : '') + pathText(path);
}

/** `/var` is a link to `/private/var`, and iOS gives either. Listings give names in composed form. */
export function enginePath(native: string): RawPath {
  return rawPath(
    native
      .replace(/^\/var\//, '/private/var/')
      .replace(/\/$/, '')
      .normalize('NFC'),
  );
}
