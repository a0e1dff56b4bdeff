import { SMALLEST_DUPLICATE } from '../../model/duplicate-group';
import type { RawPath } from '../../model/path';
import { fileProblemOf } from '../../model/problem';
import type { CompareJob, Comparer, Reached, Readings } from '../ports/comparer';
import type { Files } from '../ports/files';
import { mix } from '../tree/stamp';
import { HEAD_BYTES, identityOf, isAsScanned } from './as-scanned';

/**
 * Compares through `files`: by the first bytes, and then by the SHA-256 of all of them. A phone hashes in
 * native code, but hands bytes to JavaScript only as base64, which is far too slow for a video.
 */
export function hashingComparer(files: Files): Comparer {
  async function readOn(path: RawPath, { offset, length }: CompareJob): Promise<Reached> {
    if (offset > 0 || length < SMALLEST_DUPLICATE) return { offset: length, hash: await files.hash(path) };
    const head = await files.read(path, 0, HEAD_BYTES);
    return { offset: HEAD_BYTES, hash: String(head.reduce(mix, 1)) };
  }

  return {
    jobsAtOnce: 2,
    async advance(job, signal) {
      const readings: Readings = [];
      for (const { path, stamp } of job.files) {
        if (signal.aborted) break;
        try {
          const reached = await readOn(path, job);
          const entry = await files.stat(path);
          readings.push(isAsScanned(entry, stamp) ? { ...reached, identity: identityOf(entry) } : 'changed');
        } catch (error) {
          readings.push(fileProblemOf(error));
        }
      }
      return readings;
    },
  };
}
