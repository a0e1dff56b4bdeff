import type { LeftOutReason } from '../../model/duplicate-group';
import type { RawPath } from '../../model/path';

/** How far some files are known to be alike. A comparison starts at 0, with an empty hash. */
export interface Reached {
  offset: number;
  /** Of the content before `offset`. */
  hash: string;
}

export interface CompareJob extends Reached {
  /** Each with the stamp that it must still have. */
  files: { path: RawPath; stamp: number }[];
  length: number;
}

export interface Reading extends Reached {
  /** Tells apart files that are alike up to `offset`, and have been seen to differ after it. */
  ahead?: string;
  /** Equal for two paths to one file. A phone cannot tell. */
  identity?: string;
}

export type Readings = (Reading | LeftOutReason)[];

/** Reads files of one length a stretch further. */
export interface Comparer {
  jobsAtOnce: number;
  /** Answers for each file. Those with equal readings are still alike, and at least one gets further or fails. */
  advance(job: CompareJob, signal: AbortSignal): Promise<Readings>;
}
