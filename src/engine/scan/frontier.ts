/** What a folder is taken to hold at a depth where none has been read yet. */
const FIRST_GUESS = 100;

interface Level {
  /** The folders at this depth that no job has taken. */
  queue: number[];
  /** How many are not read yet, with those that a job has. */
  unread: number;
  read: number;
  /** What the read ones hold directly. */
  files: number;
  folders: number;
}

/**
 * The folders that a walk has still to read, and an estimate of the files below them: a folder is taken to be
 * like those read so far at its depth. The shallowest go first, since they are where a guess can be most wrong.
 */
export class Frontier {
  private readonly levels: Level[] = [];

  level(depth: number): Level {
    while (this.levels.length <= depth)
      this.levels.push({ queue: [], unread: 0, read: 0, files: 0, folders: 0 });
    return this.levels[depth];
  }

  add(folder: number, depth: number): void {
    this.level(depth).queue.push(folder);
    this.level(depth).unread++;
  }

  /** Takes folders that hold about `files` files, and leaves a fair part for the other `jobs`. */
  take(files: number, jobs: number): { depth: number; folders: number[] } | undefined {
    const depth = this.levels.findIndex(({ queue }) => queue.length > 0);
    if (depth < 0) return undefined;
    const { queue } = this.levels[depth];
    const count = Math.ceil(Math.min(files / (this.estimate(depth).each + 1), queue.length / jobs));
    return { depth, folders: queue.splice(-count) };
  }

  /** The files below one folder at `depth`, and below all the unread ones from that depth down. */
  estimate(depth = 0): { each: number; all: number; unread: number } {
    const total = { each: 0, all: 0, unread: 0 };
    for (let at = this.levels.length - 1; at >= depth; at--) {
      const { unread, read, files, folders } = this.levels[at];
      total.each = read === 0 ? FIRST_GUESS : (files + folders * total.each) / read;
      total.all += unread * total.each;
      total.unread += unread;
    }
    return total;
  }
}
