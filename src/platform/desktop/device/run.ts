import { execFile, type ExecFileOptions } from 'node:child_process';
import { promisify } from 'node:util';
import which from 'which';

const exit = new AbortController();
/** Ends the programs that still run, such as an open picker. */
export const endPrograms = () => exit.abort();
process.once('exit', endPrograms);

/** Runs a program without a shell, and gives what it printed less the last line break. */
export async function run(
  program: string,
  args: string[],
  options: Pick<ExecFileOptions, 'cwd' | 'env' | 'timeout' | 'maxBuffer'> & { encoding?: 'latin1' } = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: '/',
    encoding: 'utf8',
    ...options,
    signal: exit.signal,
  });
  return stdout.replace(/\n$/, '');
}

export function firstInstalled(programs: string[]): string | undefined {
  return programs.map((program) => which.sync(program, { nothrow: true })).find((found) => found !== null);
}
