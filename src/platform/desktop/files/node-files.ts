import { createHash } from 'node:crypto';
import { constants } from 'node:fs';
import { access, lstat, mkdir, open, opendir, readdir, stat, type FileHandle } from 'node:fs/promises';
import type { Entry, Files } from '../../../engine/ports/files';
import { baseName, joinPath, parentPath, pathText, rawPath, type RawPath } from '../../../model/path';
import { Problem } from '../../../model/problem';
import { WorkerPool } from '../workers/pool';
import { attempt } from './attempt';
import { diskPath, entryOf } from './entry';
import { problemOfError } from './errors';
import { forbidDownloads } from './libc';
import { knownMounts } from './mounts';
import { purge } from './purge';
import { renameNoReplace } from './rename';
import { realPath, volumeOf } from './volumes';

const STATS_AT_ONCE = 256;

export function nodeFiles(): Files {
  forbidDownloads();
  // A pool of its own, so that a purge never waits behind a scan that is stuck.
  const pool = new WorkerPool();
  return {
    resolve: (uri) => attempt(rawPath(uri), () => resolve(rawPath(uri))),
    list: (folder) => attempt(folder, () => list(folder)),
    stat: (path) => attempt(path, () => entryAt(path)),
    read: (path, offset, length) => attempt(path, () => read(path, offset, length)),
    readBase64: (path, offset, length) =>
      attempt(path, async () => Buffer.from(await read(path, offset, length)).toString('base64')),
    hash: (path) => attempt(path, () => inFile(path, sha256)),
    volume: (path) => attempt(path, () => volumeOf(path)),
    makeFolder: (path) => attempt(path, () => mkdir(diskPath(path), 0o700)),
    rename: (from, to) => attempt(from, () => renameNoReplace(from, to)),
    purge: (path, onProgress) => purge(pool, path, onProgress),
  };
}

async function resolve(typed: RawPath): Promise<RawPath> {
  const path = await realPath(typed);
  await (await opendir(diskPath(path))).close();
  await access(diskPath(path), constants.X_OK);
  return path;
}

let lastMounts: Map<RawPath, string> | undefined;

/** Reading the table costs several times a `stat`, so the calls that end together share one reading. */
function mountsOfThisTurn(): Map<RawPath, string> {
  if (!lastMounts) setImmediate(() => (lastMounts = undefined));
  return (lastMounts ??= knownMounts());
}

async function entryAt(path: RawPath, mounts?: Map<RawPath, string>): Promise<Entry> {
  const stats = await lstat(diskPath(path), { bigint: true });
  const entry = entryOf(baseName(path), stats);
  if (entry.kind !== 'folder') return entry;
  const above = await stat(diskPath(parentPath(path)), { bigint: true });
  return { ...entry, isMount: above.dev !== stats.dev || (mounts ?? mountsOfThisTurn()).has(path) };
}

async function list(folder: RawPath): Promise<Entry[]> {
  const names = await readdir(diskPath(folder), 'latin1');
  const mounts = knownMounts();
  const entries: Entry[] = [];
  const add = async (name: string) => {
    try {
      entries.push(await entryAt(joinPath(folder, name), mounts));
    } catch (error) {
      if (problemOfError(error) !== 'missing') throw error;
    }
  };
  while (names.length > 0) await Promise.all(names.splice(-STATS_AT_ONCE).map(add));
  return entries;
}

async function inFile<Result>(
  path: RawPath,
  work: (file: FileHandle, size: number) => Promise<Result>,
): Promise<Result> {
  const notRegular = () => new Problem('io_error', { path: pathText(path) });
  // Opening a pipe or a device has effects of its own. The flags cover one that is put there after this look.
  if (!(await lstat(diskPath(path))).isFile()) throw notRegular();
  const file = await open(diskPath(path), constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK);
  try {
    const stats = await file.stat();
    if (!stats.isFile()) throw notRegular();
    return await work(file, stats.size);
  } finally {
    await file.close();
  }
}

function read(path: RawPath, offset: number, length: number): Promise<Uint8Array> {
  return inFile(path, async (file, size) => {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    let filled = 0;
    while (filled < bytes.length) {
      const { bytesRead } = await file.read(bytes, filled, bytes.length - filled, offset + filled);
      if (bytesRead === 0) break;
      filled += bytesRead;
    }
    return bytes.subarray(0, filled);
  });
}

async function sha256(file: FileHandle): Promise<string> {
  const digest = createHash('sha256');
  for await (const chunk of file.createReadStream()) digest.update(chunk as Buffer);
  return digest.digest('hex');
}
