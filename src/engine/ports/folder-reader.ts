import type { RawPath } from '../../model/path';
import type { FileProblem } from '../../model/problem';
import type { Fence } from '../scan/fence';
import type { Rows } from '../tree/columns';

export interface Batch {
  rows: Rows;
  /** The rows that could not be sized or listed. */
  problems: Map<number, FileProblem>;
}

export interface ListJob {
  folders: RawPath[];
  fence: Fence;
  /** About how many rows to read. */
  budget: number;
}

export interface SizeJob {
  /** Without a folder, each name is a whole path. */
  folder?: RawPath;
  names: Uint8Array;
  nameEnd: Uint32Array;
}

/** Reads the disk for a walk, many entries at a time. What a job leaves undone goes into later ones. */
export interface FolderReader {
  jobsAtOnce: number;
  /** The largest budget that suits it. */
  rowsPerJob: number;
  /**
   * The first rows stand for the job's folders, and the rest are what is in them, at any depth. At least
   * the first folder is tried. Folders that were not reached stay `Unread`, and entries `Unsized`.
   */
  list(job: ListJob, signal: AbortSignal): Promise<Batch>;
  /** Gives one row for each name. */
  size(job: SizeJob, signal: AbortSignal): Promise<Batch>;
}
