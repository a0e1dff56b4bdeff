import * as fs from '@dr.pogodin/react-native-fs';
import { getFreeDiskStorageAsync, getTotalDiskCapacityAsync } from 'expo-file-system/legacy';
import type { Entry, Files } from '../../../engine/ports/files';
import { baseName, parentPath, rawPath, type RawPath } from '../../../model/path';
import {
  bytesOfBase64,
  entriesOf,
  exists,
  localFile,
  phoneEntry,
  problemAt,
  unmeasuredVolume,
} from '../entries';
import { Bookmarks } from './bookmarks';
import { failAt } from './errors';
import { nativePath, OWN_STORAGE, storageOf } from './storage';

/** What older file providers leave in the place of a file that is not downloaded. */
const PLACEHOLDER = /^\..+\.icloud$/s;

function entryOf(name: RawPath, item: fs.ReadDirResItemT | fs.StatResultT, isLocal: boolean): Entry {
  // The library does not say what else an item is. Apps can make links, and seldom anything else.
  const kind = item.isFile() ? 'file' : item.isDirectory() ? 'folder' : 'link';
  const entry = phoneEntry(name, kind, item.size, item.mtime?.getTime() ?? 0);
  if (kind === 'file' && (!isLocal || PLACEHOLDER.test(name))) entry.isCloudOnly = true;
  return entry;
}

/** A provider's folder may be changed only through its file coordinator, which the library does not use. */
function changeablePath(path: RawPath): string {
  if (!storageOf(path).isLocal) throw problemAt(path, 'cloud_only');
  return nativePath(path);
}

export function iosFiles(deviceName: string): Files {
  const bookmarks = new Bookmarks();
  const files: Files = {
    resolve: (uri) => bookmarks.open(uri),

    async list(folder) {
      const { isLocal } = storageOf(folder);
      const items = await fs.readDir(nativePath(folder)).catch(async (error: { code?: string }) => {
        // Foundation has no code of its own for this.
        if ((await files.stat(folder)).kind !== 'folder') throw problemAt(folder, 'not_folder');
        return failAt(folder)(error);
      });
      return entriesOf(items, (item) => entryOf(rawPath(item.name), item, isLocal));
    },

    async stat(path) {
      const item = await fs.stat(nativePath(path)).catch(failAt(path));
      return entryOf(baseName(path), item, storageOf(path).isLocal);
    },

    read: (path, offset, length) => files.readBase64(path, offset, length).then(bytesOfBase64),

    async readBase64(path, offset, length) {
      await localFile(files, path);
      // To the library a length of 0 means all the rest.
      if (length === 0) return '';
      return fs.read(nativePath(path), length, offset, 'base64').catch(failAt(path));
    },

    async hash(path) {
      await localFile(files, path);
      return fs.hash(nativePath(path), 'sha256').catch(failAt(path));
    },

    async volume(path) {
      const { id, name } = storageOf(path);
      if (id !== OWN_STORAGE) return files.stat(path).then(() => unmeasuredVolume(id, name));
      // This counts the space that iOS would free on demand, as the Settings app does.
      const space = Promise.all([getTotalDiskCapacityAsync(), getFreeDiskStorageAsync()]);
      const [totalBytes, freeBytes] = await space.catch(failAt(path));
      return { id, name: deviceName, totalBytes, freeBytes };
    },

    async makeFolder(path) {
      // The library accepts a folder that is there already, and makes the missing ones above it.
      if (await exists(files, path)) throw problemAt(path, 'exists');
      await files.stat(parentPath(path));
      await fs.mkdir(changeablePath(path)).catch(failAt(path));
    },

    async rename(from, to) {
      // Between volumes Foundation would copy.
      if (storageOf(from).id !== storageOf(to).id) throw problemAt(from, 'other_volume');
      if (await exists(files, to)) throw problemAt(to, 'exists');
      await fs.moveFile(changeablePath(from), changeablePath(to)).catch(failAt(from));
    },

    async purge(path) {
      const native = changeablePath(path);
      if (!(await exists(files, path))) return;
      const { kind } = await files.stat(path);
      await (kind === 'link' ? removeLink(native) : fs.unlink(native)).catch(failAt(path));
    },
  };
  return files;
}

/** The library takes a link that leads nowhere for a missing file, but removes it with a folder around it. */
async function removeLink(link: string): Promise<void> {
  const wrapper = `${fs.TemporaryDirectoryPath}/link-${Math.random()}`;
  await fs.mkdir(wrapper);
  await fs.moveFile(link, `${wrapper}/link`);
  await fs.unlink(wrapper);
}
