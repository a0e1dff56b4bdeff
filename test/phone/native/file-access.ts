import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import { documentAt, treeUriOf, uriOf } from './document-providers';
import { mapOffThread, nativeError, nativeMethod, nativeMethods, phone, PLACES, readRange } from './phone';

const isContent = (address) => address.startsWith('content://');
const itemAt = (address) => (isContent(address) ? documentAt(address) : { path: address });
const real = (address) => phone.real(itemAt(address).path);

/** DocumentFile logs whatever goes wrong, and gives a default. */
function orElse(fallback, query) {
  try {
    return query();
  } catch {
    return fallback;
  }
}

function statFile({ tree, path }, realPath = phone.real(path)) {
  const stats = orElse(undefined, () => fs.lstatSync(realPath));
  return {
    filename: stats ? path.slice(path.lastIndexOf('/') + 1) : null,
    lastModified: Math.floor(stats?.mtimeMs ?? 0),
    path: tree ? uriOf(tree, path) : path,
    size: stats?.size ?? 0,
    type: stats?.isDirectory() ? 'directory' : 'file',
  };
}

function contents(address, ...range) {
  const { path } = itemAt(address);
  try {
    const bytes = readRange(phone.real(path), ...range);
    phone.opened.push(path);
    return bytes;
  } catch ({ code, syscall }) {
    const message =
      code === 'ENOENT'
        ? `Missing file for ${basename(path)} at ${path}`
        : `${syscall} failed: ${code} (error)`;
    throw nativeError('EUNSPECIFIED', message);
  }
}

function renameDocument(from, wanted) {
  const { name, ext } = parse(wanted.replace(/["*/:<>?\\|\p{Cc}]/gu, '_'));
  let to = join(dirname(from), name + ext);
  for (let number = 1; fs.existsSync(to); number++) to = join(dirname(from), `${name} (${number})${ext}`);
  fs.renameSync(from, to);
}

const succeeds = (work) => orElse(false, () => (work(), true));

/** The Android side of react-native-file-access. */
export const FileAccess = {
  getConstants: () => ({ MainBundleDir: PLACES.android.app }),
  ...nativeMethods({
    exists: (address) => succeeds(() => fs.lstatSync(real(address))),
    stat(address) {
      if (!succeeds(() => fs.lstatSync(real(address))))
        throw nativeError('ENOENT', `'${address}' does not exist.`);
      return statFile(itemAt(address));
    },
    statDir(address) {
      const names = orElse([], () => (phone.failingQueries-- > 0 ? [] : fs.readdirSync(real(address))));
      if (names.length === 0) return [];
      const [{ tree, path }, folder] = [itemAt(address), real(address)];
      return mapOffThread(names, (name) => statFile({ tree, path: `${path}/${name}` }, `${folder}/${name}`));
    },
    readFileChunk(address, offset, length) {
      const padded = Buffer.alloc(length);
      contents(address, offset, length).copy(padded);
      return padded.toString('base64');
    },
    hash: (address, algorithm) => createHash(algorithm).update(contents(address)).digest('hex'),
    df() {
      const { bavail, blocks, bsize } = fs.statfsSync(phone.real(phone.app));
      return { internal_free: bavail * bsize, internal_total: blocks * bsize };
    },
    mkdir(path) {
      if (fs.existsSync(real(path))) throw nativeError('EEXIST', `'${path}' already exists.`);
      fs.mkdirSync(real(path), { recursive: true });
    },
    mv(source, name) {
      if (!succeeds(() => renameDocument(real(source), name))) throw nativeError('ERR', 'Failed to rename.');
    },
    unlink(address) {
      if (!succeeds(() => fs.rmSync(real(address), { recursive: true })))
        throw nativeError('ERR', 'Failed to unlink.');
    },
  }),
};

/** The folder picker of expo-file-system on Android. */
export const requestDirectoryPermissionsAsync = nativeMethod('pickDirectory', (initialUri) => {
  phone.pickerOpenedAt = initialUri;
  const folder = phone.picks.shift();
  if (!folder) return { granted: false };
  phone.grants.add(folder);
  return { granted: true, directoryUri: treeUriOf(folder) };
});
