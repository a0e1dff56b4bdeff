import { execFile } from 'node:child_process';
import { Problem } from '../../../model/problem';

/** What one of the system's own tools prints, a character for each byte. */
export function systemOutput(tool: string, toolArguments: string[], locale = 'C'): Promise<string> {
  const options = {
    encoding: 'latin1',
    env: { ...process.env, LC_ALL: locale },
    maxBuffer: 2 ** 28,
    timeout: 30_000,
  } as const;
  return new Promise((resolve, reject) =>
    execFile(tool, toolArguments, options, (error, output) => {
      // lsof ends with 1 whenever some process was closed to it.
      if (!error || error.code === 1) resolve(output);
      else reject(new Problem('io_error', { path: tool }, { cause: error }));
    }),
  );
}
