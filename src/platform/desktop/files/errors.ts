import { constants } from 'node:os';
import { getSystemErrorName } from 'node:util';
import type { FileProblem } from '../../../model/problem';

const { errno } = constants;

const PROBLEMS: Record<number, FileProblem | undefined> = {
  [errno.ENOENT]: 'missing',
  [errno.ENOTDIR]: 'not_folder',
  [errno.EACCES]: 'permission',
  // On a Mac, EACCES comes from the owner and mode, and EPERM from privacy protection.
  [errno.EPERM]: 'sandbox',
  [errno.EEXIST]: 'exists',
  [errno.ENOTEMPTY]: 'exists',
  [errno.ENOSPC]: 'no_space',
  [errno.EDQUOT]: 'no_space',
  [errno.EROFS]: 'read_only',
  [errno.EXDEV]: 'other_volume',
  [errno.EBUSY]: 'busy',
  [errno.ETXTBSY]: 'busy',
  [errno.ELOOP]: 'link_loop',
  [errno.ENAMETOOLONG]: 'name_too_long',
  [errno.EDEADLK]: 'cloud_only',
};

export function problemOfErrno(code: number): FileProblem {
  return PROBLEMS[code] ?? 'io_error';
}

/** An error like those of `node:fs`, for a call that Node did not make. */
export function systemError(code: number): Error {
  const name = getSystemErrorName(-code);
  return Object.assign(new Error(name), { errno: -code, code: name });
}

/** The number of a failed system call. Any other error is a fault of the program, and is thrown on. */
export function errnoOf(error: unknown): number {
  const code = (error as NodeJS.ErrnoException | undefined)?.errno;
  if (typeof code !== 'number') throw error;
  return Math.abs(code);
}

export function problemOfError(error: unknown): FileProblem {
  return problemOfErrno(errnoOf(error));
}
