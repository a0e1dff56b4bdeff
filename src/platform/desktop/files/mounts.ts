import { readFileSync } from 'node:fs';
import { rawPath, type RawPath } from '../../../model/path';
import { IS_MAC } from './libc';

/** Firmlinks show its folders below `/` as well, and it has the same device number as `/`. */
export const MAC_DATA_VOLUME = rawPath('/System/Volumes/Data');

/**
 * The mount points that a change of device number may not show, such as bind mounts, each with its file
 * system's id. Reading them touches no mount, so it cannot hang.
 */
export function knownMounts(): Map<RawPath, string> {
  if (IS_MAC) return new Map([[MAC_DATA_VOLUME, '/']]);
  const lines = readFileSync('/proc/self/mountinfo', 'latin1').split('\n').filter(Boolean);
  return new Map(
    lines.map((line) => {
      const [, , fileSystem, , escaped] = line.split(' ');
      return [mountPointOf(escaped) as RawPath, fileSystem];
    }),
  );
}

/** A mount table writes spaces, line breaks and backslashes in octal. */
export function mountPointOf(field: string): string {
  return field.replace(/\\([0-7]{3})/g, (_, octal: string) => String.fromCharCode(parseInt(octal, 8)));
}
