import { FileSystem, type FileStat } from 'react-native-file-access';
import type { Entry, Files } from '../../../engine/ports/files';
import { baseName, isWithin, joinPath, parentPath, pathText, type RawPath } from '../../../model/path';
import {
  bytesOfBase64,
  entriesOf,
  exists,
  localFile,
  phoneEntry,
  problemAt,
  unmeasuredVolume,
} from '../entries';
import type { Documents } from './documents';
import { failAt, hiddenProblem } from './errors';
import { DATA_FOLDER, isLocal, SHARED_STORAGE } from './storage';

/** The provider silently shortens a longer name, and replaces these characters. */
const LONGEST_NAME = 255;
const REPLACED_IN_NAMES = /[\0-\x1f"*:<>?\\|\x7f]/;

const isOwnData = (path: RawPath) => isWithin(path, DATA_FOLDER);
const isOnDevice = (path: RawPath) => isLocal(path) || isOwnData(path);

function entryOf(name: RawPath, { type, size, lastModified }: FileStat, isReadable: boolean): Entry {
  const entry = phoneEntry(name, type === 'directory' ? 'folder' : 'file', size, lastModified);
  if (type === 'file' && !isReadable) entry.isCloudOnly = true;
  return entry;
}

function isSameItem(a: Entry, b: Entry): boolean {
  return (['kind', 'lengthBytes', 'modifiedSeconds'] as const).every((key) => a[key] === b[key]);
}

/** Granted folders through the Storage Access Framework, and the data folder by its plain path. */
export function androidFiles(documents: Documents, deviceName: string): Files {
  const addressOf = (path: RawPath) => (isOwnData(path) ? pathText(path) : documents.uriOf(path));
  // Opening another provider's document could download it.
  const causeAt = async (path: RawPath) => (isLocal(path) ? hiddenProblem(addressOf(path)) : undefined);

  async function statOf(path: RawPath): Promise<FileStat> {
    return FileSystem.stat(addressOf(path)).catch(async (error: unknown) => {
      throw problemAt(path, (await causeAt(path)) ?? 'missing', error);
    });
  }

  /** An address that the library cannot read stands for the whole granted folder, so it is read back first. */
  async function changeableAddress(path: RawPath): Promise<string> {
    if (!isOnDevice(path)) throw problemAt(path, 'cloud_only');
    const item = await statOf(path);
    if (documents.isGrantedFolder(path) || item.path !== addressOf(path)) throw problemAt(path, 'sandbox');
    return item.path;
  }

  const files: Files = {
    resolve: (uri) => documents.open(uri),

    async list(folder) {
      const address = addressOf(folder);
      const read = () => FileSystem.statDir(address).catch(failAt(folder));
      // An item whose own query failed has no name.
      const isWhole = (items: FileStat[]) => items.every((item) => item.filename);
      let items = await read();
      if (items.length === 0 || !isWhole(items)) {
        if ((await statOf(folder)).type !== 'directory') throw problemAt(folder, 'not_folder');
        const problem = await causeAt(folder);
        if (problem) throw problemAt(folder, problem);
        items = await read();
        if (!isWhole(items)) throw problemAt(folder, 'io_error');
      }
      const nameOf = documents.namer(folder, address);
      const isReadable = isOnDevice(folder);
      return entriesOf(items, (item) => entryOf(nameOf(item), item, isReadable));
    },

    stat: async (path) => entryOf(baseName(path), await statOf(path), isOnDevice(path)),

    read: (path, offset, length) => files.readBase64(path, offset, length).then(bytesOfBase64),

    async readBase64(path, offset, length) {
      // The library fills whatever lies past the end with zeros.
      const available = Math.min(length, (await localFile(files, path)).lengthBytes - offset);
      if (available <= 0) return '';
      return FileSystem.readFileChunk(addressOf(path), offset, available, 'base64').catch(failAt(path));
    },

    async hash(path) {
      await localFile(files, path);
      return FileSystem.hash(addressOf(path), 'SHA-256').catch(failAt(path));
    },

    async volume(path) {
      if (isOwnData(path) || isWithin(path, SHARED_STORAGE)) {
        const space = await FileSystem.df().catch(failAt(path));
        // Both draw on one disk, but nothing can be renamed from one to the other.
        const id = isOwnData(path) ? 'app' : 'primary';
        const [totalBytes, freeBytes] = [space.internal_total, space.internal_free];
        return { id, spaceId: 'device', name: deviceName, totalBytes, freeBytes };
      }
      await statOf(path);
      const cardOrProvider = pathText(path).split('/')[2];
      return unmeasuredVolume(cardOrProvider, cardOrProvider);
    },

    async makeFolder(path) {
      // Nothing could be moved into a new folder in a granted one.
      if (!isOwnData(path)) throw problemAt(path, 'sandbox');
      if (await exists(files, path)) throw problemAt(path, 'exists');
      await statOf(parentPath(path));
      await FileSystem.mkdir(addressOf(path)).catch(failAt(path));
    },

    async rename(from, to) {
      const [folder, name] = [parentPath(to), baseName(to)];
      // Every library moves a document to another folder by copying it.
      if (parentPath(from) !== folder || isOwnData(from)) throw problemAt(from, 'other_volume');
      if (name.length > LONGEST_NAME) throw problemAt(to, 'name_too_long');
      // The old name counts too, since Undo could not give it back.
      if (REPLACED_IN_NAMES.test(name + baseName(from))) throw problemAt(from, 'io_error');
      const address = await changeableAddress(from);
      const item = await files.stat(from);
      if (await exists(files, to)) throw problemAt(to, 'exists');
      await FileSystem.mv(address, pathText(name)).catch(failAt(from));

      // If the name was taken in the meantime, the provider has put a number in it without saying so.
      const arrived = await files.stat(to).catch(() => item);
      if (isSameItem(item, arrived)) return;
      const numbered = (await files.list(folder)).find(
        (entry) => entry.name.replace(/ \(\d+\)(?=(\.[^.]*)?$)/, '') === name && isSameItem(item, entry),
      );
      if (!numbered) return;
      await files.rename(joinPath(folder, numbered.name), from);
      throw problemAt(to, 'exists');
    },

    async purge(path) {
      if (await exists(files, path))
        await FileSystem.unlink(await changeableAddress(path)).catch(failAt(path));
    },
  };
  return files;
}
