import { ancestorsOf, comparable, isWithin, type RawPath } from '../../model/path';
import { NOT_SYSTEM, ROOTS, SYSTEM_PATHS } from '../../rules/refused';
import { expand } from '../classify/glob';

const setOf = (patterns: string[]) => new Set(patterns.flatMap((pattern) => expand(pattern.toLowerCase())));
const [roots, system, notSystem] = [[ROOTS], SYSTEM_PATHS, NOT_SYSTEM].map(setOf);

export function isRoot(path: RawPath): boolean {
  return roots.has(comparable(path));
}

export function isSystemPath(raw: RawPath, home?: RawPath): boolean {
  const path = comparable(raw);
  const ancestors = ancestorsOf(path);
  if (!system.has(ancestors.at(-2) ?? path) || ancestors.some((folder) => notSystem.has(folder)))
    return false;
  // A build account's home, such as /var/lib/jenkins, is its own. A daemon's, such as /usr/sbin, is not.
  return !(home && ancestorsOf(home).length >= 3 && isWithin(raw, home));
}
