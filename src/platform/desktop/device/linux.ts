import { readFile } from 'node:fs/promises';
import { parentPath, pathText, type RawPath } from '../../../model/path';
import { mountPointOf } from '../files/mounts';
import type { System } from './device';
import { hasDisplay } from './display';
import { place } from './place';
import { firstInstalled, run } from './run';

const SYSTEM_MOUNT = /^\/($|(boot|dev|efi|etc|nix|snap|usr|var|run(?!\/media))(\/|$))/;

export function linux(home: string): System {
  const picker = hasDisplay() ? firstInstalled(['zenity', 'kdialog']) : undefined;
  return {
    platform: 'linux',
    places: async () =>
      volumesIn(await readFile('/proc/self/mounts', 'utf8')).map((folder) => place('volume', folder)),
    ...(picker && { pickFolder: (startAt) => pickFolder(picker, startAt ? pathText(startAt) : home) }),
    ...(hasDisplay() && { reveal }),
  };
}

/** Opening the item itself would run it, or the program that it belongs to. */
async function reveal(path: RawPath): Promise<void> {
  // Loaded only now, since the scan command starts sooner without it.
  const { default: open } = await import('open');
  await open(folderUrl(parentPath(path)));
}

/** The disks in a mount table, less those of the system. */
export function volumesIn(mounts: string): string[] {
  const folders = [...mounts.matchAll(/^\/dev\/\S+ (\S+)/gm)].map(([, escaped]) => mountPointOf(escaped));
  return [...new Set(folders)].filter((folder) => !SYSTEM_MOUNT.test(folder));
}

async function pickFolder(picker: string, startAt: string): Promise<string | undefined> {
  const args = picker.endsWith('zenity')
    ? ['--file-selection', '--directory', `--filename=${startAt}/`]
    : ['--getexistingdirectory', startAt];
  try {
    return await run(picker, args);
  } catch (error) {
    const isCancelled = (error as { code?: unknown }).code === 1;
    if (isCancelled) return undefined;
    throw error;
  }
}

/** Unlike an argument, a URL can carry a name that is not valid UTF-8. */
function folderUrl(folder: RawPath): string {
  return `file://${folder.replace(/[^\w/.-]/g, (byte) => `%${Buffer.from(byte, 'latin1').toString('hex')}`)}/`;
}
