import { constants } from 'node:os';
import { BatchWriter } from '../../../engine/scan/batch';
import { Flag } from '../../../engine/tree/flags';
import { pathBytes, type RawPath } from '../../../model/path';
import type { FileProblem } from '../../../model/problem';
import { errnoOf, problemOfError, systemError } from '../files/errors';
import { AT_SYMLINK_NOFOLLOW, bind, IS_MAC, lastErrno } from '../files/libc';
import type { Lister } from '../readers/lister';
import { cName, descend, openChild, openFolder, thenClose, type OpenFolder } from '../readers/open-folder';
import { DEEPEST } from './read-tasks';

export interface PurgeJob {
  /** The folder that holds the item. Below it, no link is followed. */
  base: RawPath;
  /** The way down from there to the folder that holds `names`. */
  inside: RawPath[];
  names: RawPath[];
}

export interface Purged {
  deleted: number;
  problem?: FileProblem;
  /** What the job did not get to. */
  left: PurgeJob[];
  /** What can be finished once that is gone. */
  last?: PurgeJob;
}

const ENTRIES_PER_JOB = 1000;
const AT_REMOVEDIR = IS_MAC ? 0x80 : 0x200;
const OWNER_ONLY = 0o700;
const { EACCES, EISDIR, ENOENT, EPERM, EXDEV } = constants.errno;

const unlinkat = bind<[number, Uint8Array, number]>('int unlinkat(int, const void *, int)');
const fchmod = bind<[number, number]>('int fchmod(int, uint)');
const fchmodat = bind<[number, Uint8Array, number, number]>('int fchmodat(int, const void *, uint, int)');

/** Deletes by name within an open folder, so a link that is put in a folder's place leads it nowhere. */
export function purgeEntries({ base, inside, names }: PurgeJob, lister: Lister): Purged {
  const result: Purged = { deleted: 0, left: [] };
  const rows = new BatchWriter();
  const way = [...inside];
  let tried = 0;

  /** Gives the error's number, or 0. Only the item's own folders are made writable. */
  function unlink({ descriptor }: OpenFolder, row: number, flags: number): number {
    const attempt = () => (unlinkat(descriptor, cName(rows, row), flags) < 0 ? lastErrno() : 0);
    const errno = attempt();
    if (errno !== EACCES || way.length === 0 || fchmod(descriptor, OWNER_ONLY) < 0) return errno;
    return attempt();
  }

  function enter(parent: OpenFolder, row: number): OpenFolder {
    const open = () => openChild(parent, rows.pathIn(parent.path, row), cName(rows, row));
    try {
      return open();
    } catch (error) {
      if (errnoOf(error) !== EACCES) throw error;
      fchmodat(parent.descriptor, cName(rows, row), OWNER_ONLY, AT_SYMLINK_NOFOLLOW);
      return open();
    }
  }

  /** A Mac lists only a folder that can be searched too. */
  function list(folder: OpenFolder, row: number): void {
    try {
      lister.list(folder, rows, row);
    } catch (error) {
      if (errnoOf(error) !== EACCES || fchmod(folder.descriptor, OWNER_ONLY) < 0) throw error;
      lister.list(folder, rows, row);
    }
  }

  function remove(parent: OpenFolder, row: number): void {
    const refusal = unlink(parent, row, 0);
    if (refusal === 0) return void result.deleted++;
    if (refusal !== EISDIR && refusal !== EPERM) throw systemError(refusal);
    if (rows.flags[row] & Flag.Unsized) lister.size(parent, rows, row);
    if (!(rows.flags[row] & Flag.Folder)) throw systemError(refusal);
    if (rows.flags[row] & Flag.Mount) throw systemError(EXDEV);

    const leftBefore = result.left.length;
    thenClose(enter(parent, row), (folder) => {
      const first = rows.count;
      list(folder, row);
      way.push(rows.name(row));
      removeAll(folder, first, rows.count);
      way.pop();
    });
    if (result.left.length > leftBefore) {
      if (row < names.length) (result.last ??= { base, inside, names: [] }).names.push(names[row]);
      return;
    }
    const errno = unlink(parent, row, AT_REMOVEDIR);
    if (errno) throw systemError(errno);
  }

  function removeAll(folder: OpenFolder, from: number, to: number): void {
    let row = from;
    for (; row < to && tried++ < ENTRIES_PER_JOB && way.length - inside.length < DEEPEST; row++) {
      try {
        remove(folder, row);
      } catch (error) {
        if (errnoOf(error) !== ENOENT) result.problem ??= problemOfError(error);
      }
    }
    if (row === to) return;
    const rest = Array.from({ length: to - row }, (_, index) => rows.name(row + index));
    result.left.push({ base, inside: [...way], names: rest });
  }

  for (const name of names) rows.addName(0, pathBytes(name));
  try {
    const folder = descend(openFolder(base, { followLink: true }), inside);
    thenClose(folder, () => removeAll(folder, 0, names.length));
  } catch (error) {
    result.problem = problemOfError(error);
  }
  return result;
}
