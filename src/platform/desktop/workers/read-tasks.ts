import type { Batch, ListJob, SizeJob } from '../../../engine/ports/folder-reader';
import { BatchWriter } from '../../../engine/scan/batch';
import { isFenced } from '../../../engine/scan/fence';
import { Flag, NOT_ENTERED } from '../../../engine/tree/flags';
import { problemOfError } from '../files/errors';
import type { Lister } from '../readers/lister';
import { cName, NO_FOLDER, openChild, openFolder, thenClose, type OpenFolder } from '../readers/open-folder';

/** Bounds the descriptors that a job holds open. What lies deeper is left for another job. */
export const DEEPEST = 32;
const ITSELF = Buffer.from('.\0');

/** Used for every job of this thread, so an answer holds only until the next job starts. */
const batch = new BatchWriter();

/** Reads depth first, until it has about `budget` rows. */
export function listFolders(job: ListJob, lister: Lister): Batch {
  const lastRow = batch.startListing(job).count + job.budget;

  function read(row: number, open: () => OpenFolder, depth: number): void {
    const first = batch.count;
    try {
      thenClose(open(), (folder) => {
        // The rest of a huge folder is sized by all the workers together.
        lister.list(folder, batch, row, first + job.budget);
        const sized = Math.min(batch.count, first + job.budget);
        const anyFailed = sizeRows(folder, first, sized, lister);
        // A folder that can be listed but not searched denies every entry. That is one problem, not many.
        if (anyFailed) thenClose(openChild(folder, folder.path, ITSELF), () => undefined);
        batch.endFolder(row, first);
        if (depth < DEEPEST) readSubfolders(folder, first, sized, depth + 1);
      });
    } catch (error) {
      batch.dropFrom(first);
      batch.problems.set(row, problemOfError(error));
    }
  }

  function readSubfolders(parent: OpenFolder, from: number, to: number, depth: number): void {
    for (let row = from; row < to && batch.count < lastRow; row++) {
      if ((batch.flags[row] & (Flag.Folder | NOT_ENTERED)) !== Flag.Folder) continue;
      const path = batch.pathIn(parent.path, row);
      if (!isFenced(job.fence, path)) read(row, () => openChild(parent, path, cName(batch, row)), depth);
    }
  }

  for (let row = 0; row < job.folders.length && batch.count < lastRow; row++) {
    read(row, () => openFolder(job.folders[row]), 0);
  }
  return batch.finish();
}

export function sizeEntries(job: SizeJob, lister: Lister): Batch {
  const { count } = batch.startSizing(job);
  try {
    thenClose(job.folder ? openFolder(job.folder) : NO_FOLDER, (folder) =>
      sizeRows(folder, 0, count, lister),
    );
  } catch (error) {
    for (let row = 0; row < count; row++) batch.problems.set(row, problemOfError(error));
  }
  return batch.finish();
}

/** Tells whether any failed. */
function sizeRows(folder: OpenFolder, from: number, to: number, lister: Lister): boolean {
  const problemsBefore = batch.problems.size;
  for (let row = from; row < to; row++) {
    try {
      if (batch.flags[row] & Flag.Unsized) lister.size(folder, batch, row);
    } catch (error) {
      batch.problems.set(row, problemOfError(error));
    }
  }
  return batch.problems.size > problemsBefore;
}
