import type { Entry } from '../ports/files';
import { stampOf } from '../tree/stamp';

/** Most files that differ do so at once, so a comparison looks at this much of each before it goes on. */
export const HEAD_BYTES = 4096;

/** Whether an entry is still the regular file that a walk gave this stamp. */
export function isAsScanned(entry: Entry, stamp: number): boolean {
  const { kind, inode, lengthBytes, modifiedSeconds, modifiedNanos } = entry;
  const [low, high] = [Number(inode & 0xffffffffn), Number(inode >> 32n)];
  return kind === 'file' && stampOf(low, high, lengthBytes, modifiedSeconds, modifiedNanos) === stamp;
}

export function identityOf({ device, inode }: Entry): string | undefined {
  return inode === 0n ? undefined : `${device}:${inode}`;
}
