import { constants, fstatSync } from 'node:fs';
import type { Columns } from '../../../engine/tree/columns';
import { joinPath, type RawPath } from '../../../model/path';
import { AT_FDCWD, bind, checked, cString } from '../files/libc';

export interface OpenFolder {
  descriptor: number;
  path: RawPath;
  device: number;
}

/** Where a name is a whole path. */
export const NO_FOLDER: OpenFolder = { descriptor: AT_FDCWD, path: '' as RawPath, device: 0 };

/** A Mac's PATH_MAX, which is lower than Linux's. */
const LONGEST_PATH = 1023;
const FOLDER = constants.O_RDONLY | constants.O_DIRECTORY;

// The variadic mode is left out, since nothing is created.
const openat = bind<[number, Uint8Array, number]>('int openat(int, const void *, int)');
const close = bind<[number]>('int close(int)');
/** A root's name is its whole path. This is more than any system takes. */
export const LONGEST_NAME = 8192;
const sharedName = new Uint8Array(LONGEST_NAME);

/** A row's name for a C function. It holds until the next call. */
export function cName(rows: Columns, row: number, scratch = sharedName): Uint8Array {
  const { names } = rows;
  const start = rows.nameStart(row);
  // What is cut off here is still too long for the system, which refuses it.
  const length = Math.min(rows.nameEnd[row] - start, scratch.length - 1);
  for (let at = 0; at < length; at++) scratch[at] = names[start + at];
  scratch[length] = 0;
  return scratch;
}

/** Opens a folder at a path of any length. */
export function openFolder(path: RawPath, { followLink = false } = {}): OpenFolder {
  const head = (
    path.length > LONGEST_PATH ? path.slice(0, path.lastIndexOf('/', LONGEST_PATH)) : path
  ) as RawPath;
  const flags = followLink ? FOLDER : FOLDER | constants.O_NOFOLLOW;
  const descriptor = checked(() => openat(AT_FDCWD, cString(head), flags));
  const folder = { descriptor, path: head, device: 0 };
  try {
    folder.device = fstatSync(descriptor).dev;
  } catch (error) {
    closeFolder(folder);
    throw error;
  }
  return descend(folder, path.slice(head.length).split('/').slice(1) as RawPath[]);
}

/** Never follows a link. */
export function openChild(parent: OpenFolder, path: RawPath, name: Uint8Array): OpenFolder {
  const descriptor = checked(() => openat(parent.descriptor, name, FOLDER | constants.O_NOFOLLOW));
  return { descriptor, path, device: parent.device };
}

/** Goes down from `start` a name at a time, and closes each folder that it leaves. */
export function descend(start: OpenFolder, names: readonly RawPath[]): OpenFolder {
  return names.reduce(
    (parent, name) => thenClose(parent, () => openChild(parent, joinPath(parent.path, name), cString(name))),
    start,
  );
}

export function thenClose<Result>(folder: OpenFolder, work: (folder: OpenFolder) => Result): Result {
  try {
    return work(folder);
  } finally {
    closeFolder(folder);
  }
}

function closeFolder(folder: OpenFolder): void {
  if (folder !== NO_FOLDER) close(folder.descriptor);
}
