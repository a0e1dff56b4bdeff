import { ancestorsOf, type RawPath } from '../../model/path';
import type { Programs } from '../ports/programs';

/** Every path that is open in another program, or holds one that is, with that program's name. */
export async function pathsInUse(programs: Programs | undefined): Promise<Map<RawPath, string>> {
  const users = new Map<RawPath, string>();
  for (const { program, path } of (await programs?.openPaths()) ?? []) {
    if (users.has(path)) continue;
    for (const holder of [path, ...ancestorsOf(path)]) users.set(holder, program);
  }
  return users;
}
