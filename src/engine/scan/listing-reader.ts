import { fileProblemOf } from '../../model/problem';
import { inSteps, takeSteps, type Pace } from '../pace';
import type { Files } from '../ports/files';
import type { FolderReader } from '../ports/folder-reader';
import { BatchWriter } from './batch';

/** Reads one folder a job through `files`, on the engine's own thread. */
export function listingReader(files: Files, pace: Pace): FolderReader {
  return {
    jobsAtOnce: 4,
    rowsPerJob: 1,

    async list(job) {
      const batch = new BatchWriter().startListing(job);
      const first = batch.count;
      try {
        const entries = await files.list(job.folders[0]);
        const add = (from: number, to: number) =>
          entries.slice(from, to).forEach((entry) => batch.add(0, entry));
        await pace();
        await takeSteps(inSteps(entries.length, add), pace);
        batch.endFolder(0, first);
      } catch (error) {
        batch.problems.set(0, fileProblemOf(error));
      }
      return batch.finish();
    },

    async size(job) {
      const batch = new BatchWriter().startSizing(job);
      for (let row = 0; row < batch.count; row++) {
        await files.stat(batch.pathIn(job.folder, row)).then(
          (entry) => batch.setEntry(row, entry),
          (error) => batch.problems.set(row, fileProblemOf(error)),
        );
      }
      return batch.finish();
    },
  };
}
