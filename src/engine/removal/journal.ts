import * as v from 'valibot';
import { Count } from '../../model/basics';
import { CleanupRun, type Outcome } from '../../model/cleanup-run';
import type { Journals } from '../ports/journals';
import { Turns } from '../turns';
import type { Reserve } from './reserve';

const VERSION = 1;
const SUFFIX = '.journal';

/** A write that runs out of space wastes what it did write, so it must be small beside a piece of the reserve. */
const LINE_BYTES = 64 * 1024;

type Change = [index: number, change: Partial<Outcome>];

/** What changed in some items. The last line of a write adds the run's own fields, such as its new state. */
const Line = v.object({
  version: v.literal(VERSION),
  run: v.optional(v.looseObject({})),
  changes: v.array(v.tuple([Count, v.looseObject({})])),
});
const Json = v.pipe(v.string(), v.parseJson());
const NewerLine = v.object({ version: v.pipe(v.number(), v.gtValue(VERSION)) });

export const journalName = (runId: string) => runId + SUFFIX;

export async function journaledRunIds(journals: Journals): Promise<string[]> {
  const names = await journals.names();
  return names.filter((name) => name.endsWith(SUFFIX)).map((name) => name.slice(0, -SUFFIX.length));
}

/** The run as of the journal's last whole line. A line that a crash cut short was never acted on. */
export function replay(text: string): CleanupRun | 'damaged' | 'newer' {
  const lines = text.split('\n').map((line) => v.safeParse(Json, line).output);
  if (lines.some((line) => v.is(NewerLine, line))) return 'newer';
  let run = {};
  const outcomes: object[] = [];
  for (const line of lines.filter((line) => v.is(Line, line))) {
    run = line.run ?? run;
    for (const [index, change] of line.changes) {
      if (index > outcomes.length) return 'damaged';
      outcomes[index] = { ...outcomes[index], ...change };
    }
  }
  const replayed = v.safeParse(CleanupRun, { ...run, outcomes });
  return replayed.success ? replayed.output : 'damaged';
}

const asAscii = (json: string) =>
  json.replace(/[^ -~]/g, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);

function firstLineOf(changes: readonly Change[]): Change[] {
  let count = 0;
  for (let bytes = 0; count < changes.length && bytes < LINE_BYTES; count++) {
    bytes += asAscii(JSON.stringify(changes[count])).length;
  }
  return changes.slice(0, count);
}

/** The record of one run that recovery goes by. */
export class Journal {
  private unwritten: Change[];
  private readonly turns = new Turns();

  constructor(
    private readonly run: CleanupRun,
    private readonly journals: Journals,
    private readonly reserve: Reserve,
    isStarted: boolean,
  ) {
    this.unwritten = isStarted ? [] : [...run.outcomes.entries()];
  }

  change(index: number, change: Partial<Outcome>): void {
    Object.assign(this.run.outcomes[index], change);
    this.unwritten.push([index, change]);
  }

  /** Resolves once the run, as it is now, would outlast a crash. */
  write(): Promise<void> {
    return this.turns.take(async () => {
      for (let isLast = false; !isLast;) {
        const changes = firstLineOf(this.unwritten);
        isLast = changes.length === this.unwritten.length;
        const run = isLast ? { ...this.run, outcomes: undefined } : undefined;
        // The line break comes first, so that it also ends whatever a failed write left behind.
        const line = `\n${asAscii(JSON.stringify({ version: VERSION, run, changes }))}`;
        await this.reserve.spendOn(() => this.journals.append(journalName(this.run.id), line));
        this.unwritten.splice(0, changes.length);
      }
    });
  }
}
