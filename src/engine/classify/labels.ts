import { baseName, pathText, resolvePath } from '../../model/path';
import { runtimeName } from '../../model/tool';
import type { Tree } from '../tree/tree';
import { expand, WILDCARD } from './glob';
import { isLack } from './lookups';
import { readPropertyList, valueAt } from './property-list';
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
  for (const file of record ? expand(record.file) : []) {
    const path = resolvePath(tree.path(node), file);
    if (!record?.names) {
      const answer = await lookups.text(path);
      return isLack(answer) ? [] : [answer.text.trim()];
    }
    const values = await readPropertyList(lookups, path);
    const names = record.names
      .map((key) => valueAt(values, key))
      .filter((value) => typeof value === 'string');
    if (names.length > 0) return names;
  }
  return [];
}

function readable(value: string): string {
  return runtimeName(value.replace(/^\/.*\/|\.(xcodeproj|xcworkspace)$/g, ''));
}
