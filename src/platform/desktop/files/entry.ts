import type { BigIntStats } from 'node:fs';
import type { Entry } from '../../../engine/ports/files';
import type { RawPath } from '../../../model/path';

export const BLOCK_BYTES = 512;
const NANOS = 1_000_000_000n;

/** Node reads a string as UTF-8, so it must be given the bytes. */
export function diskPath(path: RawPath): Buffer {
  return Buffer.from(path, 'latin1');
}

export function entryOf(name: RawPath, stats: BigIntStats): Entry {
  const isFolder = stats.isDirectory();
  // Before 1970 too, the nanoseconds count forwards from a whole second.
  const nanos = ((stats.mtimeNs % NANOS) + NANOS) % NANOS;
  return {
    name,
    kind: isFolder ? 'folder' : stats.isFile() ? 'file' : stats.isSymbolicLink() ? 'link' : 'special',
    sizeBytes: isFolder ? 0 : Number(stats.blocks) * BLOCK_BYTES,
    lengthBytes: isFolder ? 0 : Number(stats.size),
    modifiedSeconds: Number((stats.mtimeNs - nanos) / NANOS),
    modifiedNanos: Number(nanos),
    inode: BigInt.asUintN(64, stats.ino),
    device: Number(stats.dev),
    links: Number(stats.nlink),
  };
}
