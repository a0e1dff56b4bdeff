import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { isAtOrBelow } from '../../support/disk';
import { mapOffThread, nativeError, nativeMethods, phone, PLACES, readRange } from './phone';

const READ_ERRORS = { ENOENT: 260, EACCES: 257, EPERM: 257, ENAMETOOLONG: 258 };
const WRITE_ERRORS = { ENOENT: 4, EACCES: 513, EPERM: 513, ENAMETOOLONG: 514, EEXIST: 516, ENOSPC: 640 };
const [REGULAR, DIRECTORY] = ['NSURLFileResourceTypeRegular', 'NSURLFileResourceTypeDirectory'];

const cocoa =
  (numbers, unknown) =>
  (work) =>
  async (...values) => {
    try {
      return await work(...values);
    } catch (error) {
      throw error.syscall ? nativeError(`NSCocoaErrorDomain:${numbers[error.code] ?? unknown}`) : error;
    }
  };
const reading = cocoa(READ_ERRORS, 256);
const writing = cocoa(WRITE_ERRORS, 512);
const systemError = (code) => Object.assign(nativeError(code), { syscall: 'sandbox' });

/** APFS finds a name in either Unicode normal form. */
function stored(path) {
  if (!/[^ -~]/.test(path) || fs.existsSync(path)) return path;
  const [composed, decomposed] = ['NFC', 'NFD'].map((form) =>
    join(stored(dirname(path)), basename(path).normalize(form)),
  );
  return fs.existsSync(decomposed) ? decomposed : composed;
}

function real(given, scopes = phone.scopes) {
  const path = given.replace(/^\/var\//, '/private/var/');
  if (![phone.app, ...scopes].some((scope) => isAtOrBelow(path, scope))) throw systemError('EPERM');
  return stored(phone.real(path));
}

function attributes(stats) {
  const type = stats.isFile() ? REGULAR : stats.isDirectory() ? DIRECTORY : 'N/A';
  const size = stats.isDirectory() ? 64 : stats.size;
  return { ctime: stats.birthtimeMs / 1000, mtime: stats.mtimeMs / 1000, size, type };
}

function resolveBookmark(bookmark) {
  const inode = Number(atob(bookmark));
  const folder = [...phone.grants].find(
    (grant) => fs.statSync(phone.real(grant), { throwIfNoEntry: false })?.ino === inode,
  );
  if (!folder) throw nativeError('NSCocoaErrorDomain:4');
  if (phone.bookmarksOpenPlainPaths) phone.scopes.add(folder);
  return folder;
}

function contents(path, ...range) {
  if (!fs.existsSync(real(path))) throw nativeError('ENOENT');
  phone.opened.push(path);
  return readRange(real(path), ...range);
}

const sandbox = PLACES.ios.app.replace('/private', '');

/** The iOS side of @dr.pogodin/react-native-fs. */
export const ReactNativeFs = {
  getConstants: () => ({
    FileTypeRegular: REGULAR,
    FileTypeDirectory: DIRECTORY,
    LibraryDirectoryPath: `${sandbox}/Library`,
    TemporaryDirectoryPath: `/private${sandbox}/tmp/`,
  }),
  ...nativeMethods({
    readDir: reading(async (given) => {
      const bookmark = /^bookmark:\/\/(.*)/.exec(given)?.[1];
      const path = bookmark ? resolveBookmark(bookmark) : given;
      const folder = real(path, bookmark ? [path] : undefined);
      const items = await mapOffThread(fs.readdirSync(folder), (storedName) => {
        const name = storedName.normalize('NFC');
        try {
          return { name, path: `${path}/${name}`, ...attributes(fs.lstatSync(`${folder}/${storedName}`)) };
        } catch {
          return undefined;
        }
      });
      return items.filter(Boolean);
    }),
    stat: reading((path) => attributes(fs.lstatSync(real(path)))),
    read(path, length, position) {
      try {
        return contents(path, position, length || undefined).toString('base64');
      } catch (error) {
        throw error.syscall ? nativeError('EISDIR', 'EISDIR: Could not open file for reading') : error;
      }
    },
    hash: reading((path, algorithm) => createHash(algorithm).update(contents(path)).digest('hex')),
    mkdir: writing((path, { NSURLIsExcludedFromBackupKey }) => {
      fs.mkdirSync(real(path), { recursive: true });
      if (NSURLIsExcludedFromBackupKey) phone.notBackedUp = real(path);
    }),
    moveFile: writing((from, to) => {
      if (fs.lstatSync(real(to), { throwIfNoEntry: false })) throw systemError('EEXIST');
      if (isAtOrBelow(from, phone.card) === isAtOrBelow(to, phone.card))
        return fs.renameSync(real(from), real(to));
      fs.cpSync(real(from), real(to), { recursive: true });
      fs.rmSync(real(from), { recursive: true });
    }),
    unlink: writing((path) => {
      // This test follows a link.
      if (!fs.existsSync(real(path))) throw nativeError('ENOENT');
      fs.rmSync(real(path), { recursive: true });
    }),
  }),
};

/** The iOS side of @react-native-documents/picker. Like a real one, its bookmark follows a folder that moves. */
export const RNDocumentPicker = nativeMethods({
  pickDirectory({ requestLongTermAccess }) {
    const folder = phone.picks.shift();
    if (!folder) throw nativeError('OPERATION_CANCELED');
    phone.scopes.add(folder);
    const uri = `file://${folder.split('/').map(encodeURIComponent).join('/')}/`;
    const stats = fs.statSync(phone.real(folder), { throwIfNoEntry: false });
    if (!requestLongTermAccess || !stats) return { uri };
    phone.grants.add(folder);
    return { uri, bookmarkStatus: 'success', bookmark: btoa(String(stats.ino)) };
  },
});
