import { ancestorsOf, comparable, isWithin, type RawPath } from '../../model/path';
import { NOT_SYSTEM, ROOTS, SYSTEM_PATHS } from '../../rules/refused';
import { expand } from '../classify/glob';

const expanded = (patterns: string[]) => patterns.flatMap((pattern) => expand(pattern.toLowerCase()));
const [roots, system] = [[ROOTS], SYSTEM_PATHS].map((patterns) => new Set(expanded(patterns)));
const notSystem = new RegExp(`^(${expanded(NOT_SYSTEM).join('|').replaceAll('*', '[^/]+')})/`);

export function isRoot(path: RawPath): boolean {
  return roots.has(comparable(path));
}

export function isSystemPath(raw: RawPath, home?: RawPath): boolean {
  const path = comparable(raw);
  if (!system.has(ancestorsOf(path).at(-2) ?? path) || notSystem.test(path)) return false;
  // A build account's home, such as /var/lib/jenkins, is its own. A daemon's, such as /usr/sbin, is not.
  return !(home && ancestorsOf(home).length >= 3 && isWithin(raw, home));
}
