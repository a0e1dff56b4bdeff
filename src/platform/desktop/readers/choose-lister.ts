import { constants } from 'node:os';
import { BatchWriter } from '../../../engine/scan/batch';
import { Flag, NOT_REGULAR_FILE } from '../../../engine/tree/flags';
import type { RawPath } from '../../../model/path';
import { errnoOf } from '../files/errors';
import type { Lister } from './lister';
import { openFolder, thenClose } from './open-folder';
import { referenceLister } from './reference-lister';

/**
 * The lister for each job: the fast one, if this system has it and it reads `sample` as the reference does.
 * The reference also stands in on a volume that does not support the fast calls.
 */
export function chooseLister(makeFast: () => Lister, sample: RawPath): () => Lister {
  try {
    const fast = makeFast();
    if (digest(fast, sample) !== digest(referenceLister(), sample)) return referenceLister;
    const lister = { list: orReference(fast, 'list'), size: orReference(fast, 'size') };
    return () => lister;
  } catch {
    return referenceLister;
  }
}

function orReference(fast: Lister, method: keyof Lister): Lister[typeof method] {
  const read = fast[method].bind(fast);
  return (folder, batch, row) => {
    try {
      read(folder, batch, row);
    } catch (error) {
      if (errnoOf(error) !== constants.errno.ENOTSUP) throw error;
      referenceLister()[method](folder, batch, row);
    }
  };
}

function digest(lister: Lister, path: RawPath): string {
  return thenClose(openFolder(path), (folder) => {
    const rows = new BatchWriter();
    lister.list(folder, rows, 0);
    const lines = Array.from({ length: rows.count }, (_, row) => {
      if (rows.flags[row] & Flag.Unsized) lister.size(folder, rows, row);
      return [
        rows.name(row),
        rows.flags[row] & (NOT_REGULAR_FILE | Flag.Mount),
        rows.size[row],
        rows.stamp[row],
      ].join();
    });
    return lines.sort().join('/');
  });
}
