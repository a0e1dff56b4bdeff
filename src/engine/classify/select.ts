import { TOP, type Tree } from '../tree/tree';
import { Patterns, type OnMatch } from './patterns';

const AT_ANY_DEPTH = '**/';
const compiled = new Map<string, Patterns<null>>();

/** The folder `levels` above a node, or `TOP` if that is outside the node's location. */
export function above(tree: Tree, node: number, levels: number): number {
  return levels === 0 || node === TOP ? node : above(tree, tree.parent[node], levels - 1);
}

/** The nodes that one of the rules' patterns matches in a folder. */
export function select(tree: Tree, folder: number, pattern: string): number[] {
  let patterns = compiled.get(pattern);
  if (!patterns)
    compiled.set(pattern, (patterns = new Patterns<null>().add(pattern.replace(AT_ANY_DEPTH, ''), null)));
  const nodes: number[] = [];
  const collect: OnMatch<null> = (_, node) => nodes.push(node);
  if (!pattern.startsWith(AT_ANY_DEPTH)) patterns.matchIn(tree, folder, collect);
  else tree.visit(folder, (node) => void (tree.isFolder(node) && patterns.matchIn(tree, node, collect)));
  return nodes;
}

export function holds(tree: Tree, folder: number, pattern: string): boolean {
  return select(tree, folder, pattern).length > 0;
}

/** Finder's own file does not count. */
export function holdsOnly(tree: Tree, folder: number, pattern: string): boolean {
  return new Set(select(tree, folder, `{${pattern},.DS_Store}`)).size === tree.childCount[folder];
}
