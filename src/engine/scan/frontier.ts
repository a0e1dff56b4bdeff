import { mix } from '../tree/stamp';

/** Until many folders have been read at a depth, its average leans towards this many made-up, busy ones. */
const ASSUMED = { count: 6, files: 20, folders: 2 };
/** A few folders hold most of a disk, and a sample tends to miss them. This share of the tree allows for one. */
const UNSEEN_GIANT = 0.2;
/** A guess doubles at each level of a long, thin chain, and must not run away. */
const MOST_BELOW_ONE = 1_000_000;

interface Level {
  /** The folders at this depth that no job has taken, shuffled so that the first are a fair sample. */
  queue: number[];
  /** How many are not read yet, with those that a job has. */
  unread: number;
  read: number;
  /** What the read ones hold directly. */
  files: number;
  folders: number;
  /** How many were read because a job was given them, and all the rows that those jobs found. */
  given: number;
  rows: number;
}

/**
 * The folders that a walk has still to read, and an estimate of the files below them: a folder is taken to be
 * like those read so far at its depth. The shallowest go first, since they are where a guess can be most wrong.
 */
export class Frontier {
  private readonly levels: Level[] = [];
  private turn = 0;

  level(depth: number): Level {
    while (this.levels.length <= depth)
      this.levels.push({ queue: [], unread: 0, read: 0, files: 0, folders: 0, given: 0, rows: 0 });
    return this.levels[depth];
  }

  add(folder: number, depth: number): void {
    const level = this.level(depth);
    const { queue } = level;
    const place = (mix(1, folder) >>> 1) % (queue.length + 1);
    queue.push(place < queue.length ? queue[place] : folder);
    queue[place] = folder;
    level.unread++;
  }

  /** Takes folders for about `budget` rows, going by the jobs before, and leaves some for the other `jobs`. */
  take(budget: number, jobs: number): { depth: number; folders: number[] } | undefined {
    // A larger job samples the depths below its folders by itself. Jobs of one folder must take turns at that.
    const goesDeep = budget === 1 && this.turn++ % 2 === 1;
    const depth = this.levels[goesDeep ? 'findLastIndex' : 'findIndex'](({ queue }) => queue.length > 0);
    if (depth < 0) return undefined;
    const { queue, given, rows } = this.levels[depth];
    const enough = Math.min((budget * (given + 1)) / (rows + budget), budget);
    // A job that is much smaller would cost more to send than to do.
    const count = Math.max(enough / jobs, Math.min(enough, queue.length / jobs));
    return { depth, folders: queue.splice(-Math.ceil(count)) };
  }

  /** About how many files are below the unread folders. It is 0 only when there are no such folders. */
  filesToCome(filesFound: number): number {
    let each = 0;
    let total = 0;
    for (let depth = this.levels.length - 1; depth >= 0; depth--) {
      const level = this.levels[depth];
      each = filesBelowOne(each, level);
      if (level.unread > 0)
        total += level.unread * (each + (UNSEEN_GIANT * filesFound) / (level.read + level.unread));
    }
    return Math.ceil(total);
  }
}

/** The files below one folder of a level, from the files below one folder of the next. */
function filesBelowOne(belowNext: number, { read, files, folders }: Level): number {
  const assumed = ASSUMED.count * (ASSUMED.files + ASSUMED.folders * belowNext);
  return Math.min((files + folders * belowNext + assumed) / (read + ASSUMED.count), MOST_BELOW_ONE);
}
