import koffi, { type KoffiFunc } from 'koffi';
import { constants } from 'node:os';
import type { RawPath } from '../../../model/path';
import { systemError } from './errors';

export const IS_MAC = process.platform === 'darwin';
export const AT_FDCWD = IS_MAC ? -2 : -100;
export const AT_SYMLINK_NOFOLLOW = IS_MAC ? 0x20 : 0x100;

// The process's own symbols serve for glibc and musl alike.
const libc = koffi.load(IS_MAC ? '/usr/lib/libSystem.B.dylib' : null);

/** Binds a C function that gives a negative number when it fails. Throws if this system has none. */
export function bind<Arguments extends unknown[]>(prototype: string) {
  return libc.func(prototype) as KoffiFunc<(...values: Arguments) => number>;
}

/** Spares a hot call the look-up of a buffer. Keep the buffer for as long as its address is used. */
export const addressOf = (bytes: Uint8Array): number => Number(koffi.address(bytes));

/** The error of the bound function that has just failed. */
export const lastErrno = (): number => koffi.errno();

/** Makes a call until no signal interrupts it, and throws its error. */
export function checked(call: () => number): number {
  for (;;) {
    const result = call();
    if (result >= 0) return result;
    const errno = lastErrno();
    if (errno !== constants.errno.EINTR) throw systemError(errno);
  }
}

const MATERIALIZE_DATALESS_FILES = 3;
const WHOLE_PROCESS = 0;
const OFF = 1;

/** From now on a read of a cloud placeholder fails, where it would have started a download. */
export function forbidDownloads(): void {
  if (!IS_MAC) return;
  const setPolicy = bind<[number, number, number]>('int setiopolicy_np(int, int, int)');
  checked(() => setPolicy(MATERIALIZE_DATALESS_FILES, WHOLE_PROCESS, OFF));
}

const CLONE_FILES = 0x400;
const unshare = IS_MAC ? undefined : bind<[number]>('int unshare(int)');

/**
 * Gives this thread its own table of descriptors, which Linux then need not lock. A refusal does no harm.
 * It is not for a thread that purges: glibc's `fchmodat` looks for descriptors in the main thread's table.
 */
export function keepOwnDescriptors(): void {
  unshare?.(CLONE_FILES);
}

export function cString(path: RawPath): Buffer {
  return Buffer.from(`${path}\0`, 'latin1');
}
