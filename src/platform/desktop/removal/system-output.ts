import { Problem } from '../../../model/problem';
import { run } from '../device/run';

/** What one of the system's own tools prints, a character for each byte. */
export async function systemOutput(tool: string, toolArguments: string[], locale = 'C'): Promise<string> {
  const env = { ...process.env, LC_ALL: locale };
  try {
    return await run(tool, toolArguments, { encoding: 'latin1', env, maxBuffer: 2 ** 28, timeout: 30_000 });
  } catch (cause) {
    const { code, stdout = '' } = cause as { code?: unknown; stdout?: string };
    // lsof ends with 1 whenever some process was closed to it.
    if (code === 1) return stdout;
    throw new Problem('io_error', { path: tool }, { cause });
  }
}
