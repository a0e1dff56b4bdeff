import { joinPath, type RawPath } from '../../model/path';
import type { FileProblem } from '../../model/problem';
import type { Batch, ListJob, SizeJob } from '../ports/folder-reader';
import { Columns } from '../tree/columns';
import { Flag } from '../tree/flags';

const NO_NAME = new Uint8Array(0);

/** The answer to one job of a `FolderReader`, while it is being written. */
export class BatchWriter extends Columns {
  readonly problems = new Map<number, FileProblem>();

  startListing({ folders }: ListJob): this {
    this.dropFrom(0);
    for (let row = 0; row < folders.length; row++) this.setFolder(this.addName(0, NO_NAME), 0, 0, 0);
    return this;
  }

  startSizing({ names, nameEnd }: SizeJob): this {
    this.dropFrom(0);
    this.count = nameEnd.length;
    this.reserve(this.count, names.length);
    this.names.set(names);
    this.nameEnd.set(nameEnd);
    this.parent.fill(0, 0, this.count);
    this.flags.fill(Flag.Unsized, 0, this.count);
    return this;
  }

  pathIn(folder: RawPath | undefined, row: number): RawPath {
    return folder ? joinPath(folder, this.name(row)) : this.name(row);
  }

  /** Makes the rows from `first` on the whole contents of `folder`. */
  endFolder(folder: number, first: number): void {
    this.firstChild[folder] = first;
    this.childCount[folder] = this.count - first;
    this.flags[folder] &= ~Flag.Unread;
  }

  dropFrom(first: number): void {
    for (const row of this.problems.keys()) if (row >= first) this.problems.delete(row);
    this.truncate(first);
  }

  finish(): Batch {
    return { rows: this.rows(), problems: this.problems };
  }
}
