import { constants } from 'node:fs';
import * as fs from 'node:fs/promises';
import type { Removability } from '../../../engine/ports/removability';
import type { Obstacle } from '../../../model/obstacle';
import { baseName, joinPath, parentPath, pathText, type RawPath } from '../../../model/path';
import { diskPath } from '../files/entry';
import { problemOfError } from '../files/errors';
import { volumeOf } from '../files/volumes';
import { systemOutput } from './system-output';

const STICKY = 0o1000;
const FOLDERS_AT_ONCE = 256;
const CAN_CHANGE = constants.W_OK | constants.X_OK;

/** Removing a name is up to the folder that holds it, so `access` on the item itself would say nothing. */
export function nodeRemovability(user = process.geteuid?.()): Removability {
  /** In a sticky folder such as /tmp, only an entry's owner or the folder's may remove it. */
  async function holdsOthers(folder: RawPath, names?: string[]): Promise<boolean> {
    const { mode, uid } = await fs.lstat(diskPath(folder));
    if (!(mode & STICKY) || uid === user || user === 0) return false;
    for (const name of names ?? (await fs.readdir(diskPath(folder), 'latin1'))) {
      if ((await fs.lstat(diskPath(joinPath(folder, name)))).uid !== user) return true;
    }
    return false;
  }

  /** The purge makes the user's own folders writable. It cannot do that to anyone else's. */
  async function cannotBeEmptied(folder: RawPath): Promise<boolean> {
    if ((await fs.lstat(diskPath(folder))).uid === user) return false;
    return fs.access(diskPath(folder), CAN_CHANGE).then(
      () => holdsOthers(folder),
      async () => (await fs.readdir(diskPath(folder))).length > 0,
    );
  }

  async function obstacle(item: RawPath, folders: readonly RawPath[]): Promise<Obstacle | undefined> {
    await fs.access(diskPath(parentPath(item)), CAN_CHANGE);
    if (await holdsOthers(parentPath(item), [baseName(item)])) return 'other_owner';
    // macOS will not rename a folder that cannot be written to, not even where it lies.
    if (process.platform === 'darwin' && folders.length > 0) await fs.access(diskPath(item), constants.W_OK);
    for (let at = 0; at < folders.length; at += FOLDERS_AT_ONCE) {
      const stuck = await Promise.all(folders.slice(at, at + FOLDERS_AT_ONCE).map(cannotBeEmptied));
      if (stuck.includes(true)) return 'other_owner';
    }
    return undefined;
  }

  return {
    obstacle: (item, folders) => obstacle(item, folders).catch(problemOfError),
    async hasSnapshots(folder) {
      if (process.platform !== 'darwin') return false;
      const { id: mountPoint } = await volumeOf(folder);
      return namesSnapshots(
        await systemOutput('/usr/bin/tmutil', ['listlocalsnapshots', pathText(mountPoint)]),
      );
    },
  };
}

/** The heading of tmutil's list is in the user's language. The names are not. */
export function namesSnapshots(listing: string): boolean {
  return /^com\.apple\.TimeMachine\./m.test(listing);
}
