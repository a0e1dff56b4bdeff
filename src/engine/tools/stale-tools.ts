import { parentPath, type RawPath } from '../../model/path';
import { toolAt } from '../../model/tool';
import type { Inventory } from '../inventory/inventory';
import { storageOf } from './storage';

/** What reading `paths` again comes to. A tool is asked for all its objects, and their storage is read with it. */
export function withStaleTools({ roots, tree }: Inventory, paths: readonly RawPath[]) {
  const names = new Set<string | undefined>(paths.map(toolAt));
  const tools = roots.filter(({ path }) => names.has(path));
  const storage = storageOf(tools)
    .map(({ onDisk }) => onDisk)
    .filter((path) => (tree.find(path) ?? tree.find(parentPath(path))) !== undefined);
  return {
    roots: roots.map((root) => (tools.includes(root) ? { ...root, listing: undefined } : root)),
    stale: [...paths.filter((path) => !toolAt(path)), ...tools.map(({ path }) => path), ...storage],
  };
}
