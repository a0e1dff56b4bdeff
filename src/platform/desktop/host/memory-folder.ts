import { existsSync } from 'node:fs';
import { lstat, mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { run } from '../device/run';

const IS_MAC = process.platform === 'darwin';
/** 512 MB, of which only what is written takes memory. */
const MAC_SECTORS = 2 ** 20;

/** A private folder that needs no room on any disk. It outlasts this process, but not a restart of the computer. */
export function memoryFolder(name: string) {
  const folder = path.join(IS_MAC ? tmpdir() : '/dev/shm', name);

  /** Anyone can make a name in /dev/shm. */
  async function isOwn(): Promise<boolean> {
    const stats = await lstat(folder).catch(() => undefined);
    return Boolean(stats?.isDirectory()) && stats?.uid === process.getuid?.();
  }

  return {
    path: folder,
    holds: async (file: string) => (await isOwn()) && existsSync(path.join(folder, file)),
    async make(): Promise<void> {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      if (!(await isOwn())) throw new Error(`${folder} belongs to someone else`);
      if (!IS_MAC || (await lstat(folder)).dev !== (await lstat(path.dirname(folder))).dev) return;
      const device = (await run('hdiutil', ['attach', '-nomount', `ram://${MAC_SECTORS}`])).trim();
      try {
        await run('newfs_hfs', [device]);
        await run('mount', ['-t', 'hfs', '-o', 'nobrowse', device, folder]);
      } catch (error) {
        await run('hdiutil', ['detach', device]);
        throw error;
      }
    },
    async remove(): Promise<void> {
      if (IS_MAC) await run('hdiutil', ['detach', '-force', folder]);
      // The window's browser may still be writing its profile.
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
