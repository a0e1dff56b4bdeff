import { lstatSync, readdirSync } from 'node:fs';
import { Flag } from '../../../engine/tree/flags';
import { diskPath, entryOf } from '../files/entry';
import { knownMounts } from '../files/mounts';
import type { Lister } from './lister';
import { NO_FOLDER } from './open-folder';

/** Plain `node:fs`, which the fast listers are held to. It knows the mounts as they are when it is made. */
export function referenceLister(): Lister {
  const mounts = knownMounts();
  return {
    list(folder, batch, parent) {
      for (const name of readdirSync(diskPath(folder.path), 'buffer')) batch.addName(parent, name);
    },
    size(folder, batch, row) {
      const path = batch.pathIn(folder.path, row);
      // A look at a dead network mount never returns.
      if (folder !== NO_FOLDER && mounts.has(path)) return batch.setFolder(row, Flag.Mount, 0, 0);
      const entry = entryOf(path, lstatSync(diskPath(path), { bigint: true }));
      entry.isMount = entry.kind === 'folder' && entry.device !== folder.device;
      batch.setEntry(row, entry);
    },
  };
}
