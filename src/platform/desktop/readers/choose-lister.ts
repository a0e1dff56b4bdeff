import { BatchWriter } from '../../../engine/scan/batch';
import { Flag, NOT_REGULAR_FILE } from '../../../engine/tree/flags';
import type { RawPath } from '../../../model/path';
import type { Lister } from './lister';
import { openFolder, thenClose } from './open-folder';
import { referenceLister } from './reference-lister';

/** The lister for each job: the fast one, if this system has it and it reads `sample` as the reference does. */
export function chooseLister(makeFast: () => Lister, sample: RawPath): () => Lister {
  try {
    const fast = makeFast();
    return digest(fast, sample) === digest(referenceLister(), sample) ? () => fast : referenceLister;
  } catch {
    return referenceLister;
  }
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
