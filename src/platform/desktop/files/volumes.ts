import { lstat, readdir, readFile, readlink, realpath, statfs } from 'node:fs/promises';
import type { Volume } from '../../../engine/ports/files';
import { remembered } from '../../../model/basics';
import { baseName, isWithin, joinPath, parentPath, pathText, type RawPath } from '../../../model/path';
import { run } from '../device/run';
import { diskPath } from './entry';
import { IS_MAC } from './libc';
import { knownMounts, MAC_DATA_VOLUME } from './mounts';

const statOf = (path: RawPath) => lstat(diskPath(path), { bigint: true });

/** The path without links. What a Mac shows in two places gets the path that Finder uses. */
export async function realPath(path: RawPath): Promise<RawPath> {
  const real = (await realpath(diskPath(path), 'latin1')) as RawPath;
  if (!IS_MAC || !isWithin(real, MAC_DATA_VOLUME)) return real;
  const usual = (real.slice(MAC_DATA_VOLUME.length) || '/') as RawPath;
  const other = await statOf(usual).catch(() => undefined);
  return usual === '/' || other?.ino === (await statOf(real)).ino ? usual : real;
}

/** A volume is known by its mount point, since device numbers change across restarts. */
export async function volumeOf(path: RawPath): Promise<Volume & { id: RawPath }> {
  const mounts = knownMounts();
  const folder = await realPath((await statOf(path)).isDirectory() ? path : parentPath(path));
  const [{ dev }, space] = await Promise.all([statOf(folder), statfs(diskPath(folder))]);
  let top = folder;
  while (top !== '/' && !mounts.has(top) && (await statOf(parentPath(top))).dev === dev)
    top = parentPath(top);
  return {
    id: top,
    spaceId: IS_MAC ? await macContainer(top, dev) : mounts.get(top),
    name: top === '/' ? await (systemName ??= findSystemName().catch(() => '/')) : pathText(baseName(top)),
    totalBytes: space.blocks * space.bsize,
    freeBytes: space.bavail * space.bsize,
  };
}

let systemName: Promise<string> | undefined;

async function findSystemName(): Promise<string> {
  if (!IS_MAC) return /^NAME="?([^"\n]+)/m.exec(await readFile('/etc/os-release', 'utf8'))?.[1] ?? '/';
  for (const entry of await readdir('/Volumes', { withFileTypes: true })) {
    if (entry.isSymbolicLink() && (await readlink(`/Volumes/${entry.name}`)) === '/') return entry.name;
  }
  return '/';
}

const containers = new Map<string, Promise<string | undefined>>();

function macContainer(top: RawPath, device: bigint): Promise<string | undefined> {
  return remembered(containers, joinPath(top, String(device)), () =>
    run('/sbin/mount', []).then(
      (mounts) => apfsContainer(mounts, pathText(top)),
      () => undefined,
    ),
  );
}

/** Reads lines such as `/dev/disk3s1s1 on / (apfs, sealed, local)`. */
export function apfsContainer(mountOutput: string, mountPoint: string): string | undefined {
  const volumes = [...mountOutput.matchAll(/^\/dev\/(disk\d+)\S* on (.+) \(apfs[,)]/gm)];
  return volumes.find(([, , path]) => path === mountPoint)?.[1];
}
