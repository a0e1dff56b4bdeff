import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { scratch } from './app';

const run = (tool, ...values) => execFileSync(tool, values, { stdio: 'pipe' });

/** A real ext4 volume in a scratch folder. Where none can be mounted the test is skipped, but never in CI. */
export function mountVolume({ skip }, megabytes = 32) {
  const folder = scratch({ 'volume/': '', image: '' });
  const [image, path] = [join(folder, 'image'), join(folder, 'volume')];
  let isPlugged = false;
  const volume = {
    path,
    plug() {
      run('mount', '-o', 'loop', image, path);
      isPlugged = true;
    },
    unplug() {
      if (isPlugged) run('umount', '--lazy', path);
      isPlugged = false;
    },
    /** Takes every last free block. */
    fill() {
      for (const bytes of [2 ** 20, 2 ** 14, 512]) {
        try {
          for (;;) fs.appendFileSync(join(path, 'filler'), Buffer.alloc(bytes), { flush: true });
        } catch (error) {
          if (error.code !== 'ENOSPC') throw error;
        }
      }
    },
  };
  try {
    fs.truncateSync(image, megabytes * 2 ** 20);
    run('mkfs.ext4', '-q', '-m', '0', image);
    volume.plug();
  } catch (error) {
    if (process.env.CI) throw error;
    skip('This machine cannot mount a volume.');
  }
  onTestFinished(volume.unplug);
  fs.rmdirSync(join(path, 'lost+found'));
  return volume;
}
