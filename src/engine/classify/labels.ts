import { baseName, pathText } from '../../model/path';
import type { Tree } from '../tree/tree';
import { WILDCARD } from './glob';
import { isLack, resolvePath } from './lookups';
import { readPropertyList } from './property-list';
import type { Search } from './search';
import type { Candidate } from './survey';

const LABEL_LIMIT = 120;

export const nameOf = (tree: Tree, node: number) => pathText(baseName(tree.name(node)));

/** The names in an item's path that its pattern left open, such as a tool and its version. */
export function openNames(tree: Tree, { node, globs }: Candidate): string[] {
  const names = pathText(tree.path(node)).split('/');
  return globs.flatMap((glob, index) => (WILDCARD.test(glob) ? (names.at(index - globs.length) ?? []) : []));
}

/** The name that a person knows an item by. */
export async function labelOf(search: Search, candidate: Candidate): Promise<string> {
  const recorded = (await recordedNames(search, candidate)).map(readable).join(' · ');
  // Xcode adds a hash of the project's path to its name.
  const fromPath = openNames(search.tree, candidate)
    .join(' ')
    .replace(/-[a-z]{28}$/, '');
  return (recorded || fromPath || candidate.profile.name || nameOf(search.tree, candidate.node)).slice(
    0,
    LABEL_LIMIT,
  );
}

async function recordedNames(
  { tree, lookups }: Search,
  { node, profile: { record } }: Candidate,
): Promise<string[]> {
  if (!record) return [];
  const path = resolvePath(tree.path(node), record.file);
  if (!record.names) {
    const file = await lookups.text(path);
    return isLack(file) ? [] : [file.text.trim()];
  }
  const values = await readPropertyList(lookups, path);
  return record.names.map((key) => values?.[key]).filter((value) => typeof value === 'string');
}

function readable(value: string): string {
  return value
    .replace(/^\/.*\/|\.(xcodeproj|xcworkspace)$/g, '')
    .replace(/^com\.apple\.CoreSimulator\.SimRuntime\.(\w+)-(\d+)-(\d+)$/, '$1 $2.$3');
}
