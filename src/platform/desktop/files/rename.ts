import { lstat, mkdir, open, rename, rmdir, unlink } from 'node:fs/promises';
import { constants } from 'node:os';
import type { RawPath } from '../../../model/path';
import { diskPath } from './entry';
import { systemError } from './errors';
import { AT_FDCWD, bind, cString, IS_MAC, lastErrno } from './libc';

const { EINVAL, ENOSYS, ENOTSUP } = constants.errno;
const NO_REPLACE = IS_MAC ? 0x4 : 0x1;

const renameAt = bindRename();

/** Gives nothing where the C library lacks the call, as musl does. */
function bindRename() {
  try {
    return bind<[number, Buffer, number, Buffer, number]>(
      `int ${IS_MAC ? 'renameatx_np' : 'renameat2'}(int, const void *, int, const void *, uint)`,
    );
  } catch {
    return undefined;
  }
}

/** Unlike Node's `rename`, it fails if something is at `to`. */
export async function renameNoReplace(from: RawPath, to: RawPath): Promise<void> {
  if (!renameAt) return claimThenRename(from, to);
  const errno = await new Promise<number>((resolve, reject) =>
    renameAt.async(
      AT_FDCWD,
      cString(from),
      AT_FDCWD,
      cString(to),
      NO_REPLACE,
      (error: Error | null, result: number) =>
        error ? reject(error) : resolve(result < 0 ? lastErrno() : 0),
    ),
  );
  if ([EINVAL, ENOSYS, ENOTSUP].includes(errno)) await claimThenRename(from, to);
  else if (errno) throw systemError(errno);
}

/**
 * For NFS, exFAT and others that lack the flag: makes an empty item at `to`, which fails if the name is taken,
 * and replaces only that.
 */
export async function claimThenRename(from: RawPath, to: RawPath): Promise<void> {
  const [source, target] = [diskPath(from), diskPath(to)];
  const isFolder = (await lstat(source)).isDirectory();
  await (isFolder ? mkdir(target, 0o700) : (await open(target, 'wx', 0o600)).close());
  try {
    await rename(source, target);
  } catch (error) {
    // A network volume can report a failure for a rename that it made.
    await lstat(source);
    await (isFolder ? rmdir : unlink)(target);
    throw error;
  }
}
