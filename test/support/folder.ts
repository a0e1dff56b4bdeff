import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

export const MB = 1_000_000;

export function makeScratch() {
  return fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'msc-test-')));
}

export function removeScratch(folder) {
  try {
    fs.rmSync(folder, { recursive: true });
  } catch {
    // Slower, but they get into closed folders and below the longest path.
    execFileSync('chmod', ['-R', 'u+rwX', folder]);
    execFileSync('rm', ['-rf', folder]);
  }
}

/**
 * Writes files below `root`, and back-dates them and their folders by 100 days.
 * A value is the file's text or bytes, its size (with content like no other file's), `{ link }` for a symbolic
 * link, `{ hardLink }` for another name of an earlier file, or `{ content, daysOld }`.
 * A path that ends in `/` is an empty folder.
 */
export function writeFiles(root, files) {
  const ages = new Map();
  for (const [name, value] of Object.entries(files)) {
    const path = join(root, name);
    const { link, hardLink, content = value, daysOld = 100 } = value ?? {};
    fs.mkdirSync(name.endsWith('/') ? path : dirname(path), { recursive: true });
    if (typeof link === 'string') fs.symlinkSync(link, path);
    else if (hardLink) fs.linkSync(join(root, hardLink), path);
    else if (typeof content === 'number') fs.writeFileSync(path, Buffer.alloc(content, `${name}\n`));
    else if (!name.endsWith('/')) fs.writeFileSync(path, content);
    for (let folder = dirname(path); folder.length >= root.length; folder = dirname(folder))
      ages.set(folder, 100);
    ages.set(path, daysOld);
  }
  for (const [path, days] of ages) {
    const time = new Date(Date.now() - days * 86_400_000);
    fs.lutimesSync(path, time, time);
  }
}

/** The space that files take, counted without the engine. Hard links count once. */
export function bytesOnDisk(path, seen = new Set()) {
  const stats = fs.lstatSync(path, { bigint: true });
  if (stats.isDirectory())
    return fs.readdirSync(path).reduce((total, name) => total + bytesOnDisk(join(path, name), seen), 0);
  if (seen.has(stats.ino)) return 0;
  seen.add(stats.ino);
  return Number(stats.blocks) * 512;
}
