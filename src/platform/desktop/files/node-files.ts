import { constants, type BigIntStats } from 'node:fs';
import * as fs from 'node:fs/promises';
import type { Entry, Files } from '../../../engine/ports/files';
import { baseName, joinPath, pathText, rawPath, type RawPath } from '../../../model/path';
import { Problem } from '../../../model/problem';
import { errnoOf, problemOfErrno } from './errors';

const bytes = (path: RawPath) => Buffer.from(path, 'latin1');

export async function attempt<Result>(path: RawPath, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw new Problem(problemOfErrno(errnoOf(error)), { path: pathText(path) }, { cause: error });
  }
}

function entryOf(name: RawPath, stats: BigIntStats): Entry {
  const isFolder = stats.isDirectory();
  return {
    name,
    kind: isFolder ? 'folder' : stats.isFile() ? 'file' : stats.isSymbolicLink() ? 'link' : 'special',
    sizeBytes: isFolder ? 0 : Number(stats.blocks) * 512,
    lengthBytes: isFolder ? 0 : Number(stats.size),
    modifiedSeconds: Number(stats.mtimeNs / 1_000_000_000n),
    modifiedNanos: Number(stats.mtimeNs % 1_000_000_000n),
    inode: stats.ino,
    links: Number(stats.nlink),
  };
}

export function nodeFiles(): Files {
  const stat = (path: RawPath) =>
    attempt(path, async () => entryOf(baseName(path), await fs.lstat(bytes(path), { bigint: true })));
  return {
    stat,
    resolve: (uri) =>
      attempt(rawPath(uri), async () => {
        const path = (await fs.realpath(uri, 'latin1')) as RawPath;
        await (await fs.opendir(bytes(path))).close();
        return path;
      }),
    list: (folder) =>
      attempt(folder, async () =>
        Promise.all((await fs.readdir(bytes(folder), 'latin1')).map((name) => stat(joinPath(folder, name)))),
      ),
    read: (path, offset, length) =>
      attempt(path, async () => {
        const file = await fs.open(bytes(path), constants.O_NOFOLLOW | constants.O_NONBLOCK);
        try {
          const buffer = new Uint8Array(Math.max(0, Math.min(length, (await file.stat()).size - offset)));
          return buffer.subarray(0, (await file.read(buffer, 0, buffer.length, offset)).bytesRead);
        } finally {
          await file.close();
        }
      }),
    volume: (path) =>
      attempt(path, async () => {
        const [{ dev }, space] = await Promise.all([fs.lstat(bytes(path)), fs.statfs(bytes(path))]);
        return {
          id: String(dev),
          name: '/',
          totalBytes: space.blocks * space.bsize,
          freeBytes: space.bavail * space.bsize,
        };
      }),
    makeFolder: (path) => attempt(path, () => fs.mkdir(bytes(path), 0o700)),
    rename: (from, to) =>
      attempt(from, async () => {
        if (await fs.lstat(bytes(to)).catch(() => undefined))
          throw new Problem('exists', { path: pathText(to) });
        await fs.rename(bytes(from), bytes(to));
      }),
    purge: (path) => attempt(path, () => fs.rm(bytes(path), { recursive: true })),
  };
}
