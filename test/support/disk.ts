import { createHash } from 'node:crypto';
import fs from 'node:fs';

/**
 * Everything at and below `root`, read without the engine: a description of each entry by its relative path.
 * Paths have one character for each byte. The root itself is ''.
 */
export function readDisk(root) {
  const entries = {};
  function read(relative) {
    const path = Buffer.concat([Buffer.from(root), Buffer.from(relative && `/${relative}`, 'latin1')]);
    const stats = fs.lstatSync(path);
    const mode = (stats.mode & 0o7777).toString(8);
    if (stats.isSymbolicLink()) entries[relative] = `link ${fs.readlinkSync(path)}`;
    else if (stats.isDirectory()) {
      entries[relative] = `folder ${mode}`;
      for (const name of fs.readdirSync(path, 'latin1')) read(relative ? `${relative}/${name}` : name);
    } else
      entries[relative] = `file ${mode} ${createHash('sha1').update(fs.readFileSync(path)).digest('hex')}`;
  }
  read('');
  return entries;
}

export const isAtOrBelow = (path, folder) => path === folder || path.startsWith(`${folder}/`);

/** The part of a `readDisk` result at and below `folder`, as if it had been read from there. */
export function partOf(disk, folder) {
  const inside = Object.entries(disk).filter(([path]) => isAtOrBelow(path, folder));
  return Object.fromEntries(inside.map(([path, entry]) => [path.slice(folder.length + 1), entry]));
}

export function without(disk, folders) {
  const outside = Object.entries(disk).filter(
    ([path]) => !folders.some((folder) => isAtOrBelow(path, folder)),
  );
  return Object.fromEntries(outside);
}
