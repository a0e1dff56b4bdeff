import { createCipheriv, createHash } from 'node:crypto';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, MB } from '../../src/model/basics';
import { apps } from './apps';
import { developerData } from './developer';
import type { SampleFile } from './layout';
import { personal } from './personal';
import { projects } from './projects';

const ZEROS = new Uint8Array(MB);

/** Writes a developer's Mac home in small: real files, back-dated, with something for every screen. */
export async function writeSampleHome(home: string): Promise<void> {
  const files = [...developerData(home), ...projects, ...apps, ...personal];
  for (const { path: name, content } of files) {
    const file = path.join(home, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, typeof content === 'string' ? content : noise(content.seed ?? name, content.bytes));
  }
  const now = Date.now();
  for (const [name, daysOld] of ages(files)) {
    const time = new Date(now - daysOld * DAY_MS);
    await utimes(path.join(home, name), time, time);
  }
}

/** A cipher's stream is the quickest seeded noise, and no file system can compress it. */
function* noise(seed: string, bytes: number): Generator<Uint8Array> {
  const cipher = createCipheriv(
    'aes-256-ctr',
    createHash('sha256').update(seed).digest(),
    ZEROS.subarray(0, 16),
  );
  for (let left = bytes; left > 0; left -= ZEROS.length) yield cipher.update(ZEROS.subarray(0, left));
}

/** The age of each file and folder. A folder is as old as the newest file in it. */
function ages(files: SampleFile[]): Map<string, number> {
  const days = new Map<string, number>();
  for (const { path: file, daysOld } of files) {
    for (let name = file; name !== '.'; name = path.dirname(name)) {
      days.set(name, Math.min(daysOld, days.get(name) ?? Infinity));
    }
  }
  return days;
}
