import { pathText, type RawPath } from '../../../model/path';
import { Problem } from '../../../model/problem';
import { problemOfError } from './errors';

/** Turns a system's error in work on `path` into a `Problem`. */
export async function attempt<Result>(path: RawPath, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw new Problem(problemOfError(error), { path: pathText(path) }, { cause: error });
  }
}
