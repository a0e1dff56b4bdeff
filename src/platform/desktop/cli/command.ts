import { parseArgs } from 'node:util';
import { Problem, type ProblemCode } from '../../../model/problem';
import { displayName } from '../../../ui/words/names';
import type { WorkerPool } from '../workers/pool';
import { jsonOf } from './json';
import { scanFolders } from './scan-folders';
import { summaryOf } from './summary';

const USAGE = `Usage: npm run scan -- FOLDER... [--json] [--no-duplicates]

Shows what fills the folders. It removes and saves nothing.

  --json           Print the result as JSON. Use "npm run -s" to leave out npm's own lines.
  --no-duplicates  Do not compare the contents of files.
`;

const CAUSES: Partial<Record<ProblemCode, string>> = {
  missing: 'there is no such folder',
  not_folder: 'it is not a folder',
  permission: 'you do not have permission to read it',
  sandbox: 'the system does not allow it. On a Mac, give your terminal Full Disk Access',
  link_loop: 'its links form a loop',
  name_too_long: 'the path is too long',
  cloud_only: 'it is only in the cloud',
  path_not_absolute: 'the path is empty',
};

const EXIT = { failed: 1, misused: 2 };

class Failure extends Error {
  constructor(
    readonly exitCode: number,
    message: string,
  ) {
    super(message.trimEnd());
  }
}

export async function runCommand(args: string[], pool: WorkerPool): Promise<void> {
  try {
    await scanAndPrint(args, pool);
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    console.error(error.message);
    process.exitCode = error.exitCode;
  } finally {
    pool.dismiss();
  }
}

async function scanAndPrint(args: string[], pool: WorkerPool): Promise<void> {
  const { values, positionals } = parse(args);
  if (values.help) return print(USAGE);
  if (positionals.length === 0) throw new Failure(EXIT.misused, `Name a folder to scan.\n\n${USAGE}`);

  const result = await scanFolders(positionals, !values['no-duplicates'], pool).catch((error: unknown) => {
    if (!(error instanceof Problem)) throw error;
    const path = displayName(String(error.details.path ?? positionals.join('", "')));
    throw new Failure(EXIT.failed, `Cannot scan "${path}": ${CAUSES[error.code] ?? 'it could not be read'}.`);
  });
  await print(values.json ? jsonOf(result) : summaryOf(result));
  // Ending by the signal tells the shell of the interruption, and waits for no thread that is stuck.
  if (result.inventory.snapshot.status === 'stopped')
    process.removeAllListeners('SIGINT').kill(process.pid, 'SIGINT');
}

function parse(args: string[]) {
  const flag = { type: 'boolean' } as const;
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: { json: flag, 'no-duplicates': flag, help: { ...flag, short: 'h' } },
    });
  } catch (error) {
    throw new Failure(EXIT.misused, `${displayName((error as Error).message.split('. ')[0])}.\n\n${USAGE}`);
  }
}

/** A reader that has seen enough, as `head` does, is no failure. */
function print(text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    process.stdout.on('error', (error: NodeJS.ErrnoException) => {
      if (error.code === 'EPIPE') resolve();
      else reject(new Failure(EXIT.failed, `Cannot write the result: ${error.message}`));
    });
    process.stdout.write(text, (error) => error ?? resolve());
  });
}
