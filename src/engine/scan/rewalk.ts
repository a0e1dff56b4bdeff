import { parentPath, type RawPath } from '../../model/path';
import type { ScanPorts } from '../ports';
import { graft } from '../tree/graft';
import { tally } from '../tree/tally';
import { TOP, type Tree } from '../tree/tree';
import { walk, type Walk, type WalkOptions } from './walk';

/** A copy of `tree` in which `paths` are read from the disk again. What is gone from the disk is left out. */
export async function rewalk(
  tree: Tree,
  paths: readonly RawPath[],
  ports: ScanPorts,
  options: WalkOptions,
): Promise<Walk> {
  const nodes = new Set(paths.flatMap((path) => nearestNode(tree, path) ?? []));
  const stale = [...nodes].filter(
    (node) => !tree.lineage(tree.parent[node]).some((above) => nodes.has(above)),
  );
  const fresh = await walk(
    stale.map((node) => tree.path(node)),
    ports,
    options,
  );

  const freshRoots = fresh.tree.children(TOP);
  const isGone = (node: number, index: number) =>
    tree.parent[node] !== TOP && fresh.problems.get(freshRoots[index]) === 'missing';
  const replacements = new Map(
    stale.map((node, index) => [node, isGone(node, index) ? undefined : freshRoots[index]]),
  );
  const grafted = graft(tree, fresh.tree, replacements);
  tally(grafted.tree);
  const problems = [...fresh.problems].map(([node, problem]) => [grafted.placeOf[node], problem] as const);
  return { ...fresh, tree: grafted.tree, problems: new Map(problems.filter(([node]) => node !== TOP)) };
}

/** A path that the tree lacks is read with the nearest folder above it that the tree has. */
function nearestNode(tree: Tree, path: RawPath): number | undefined {
  return tree.find(path) ?? (path === '/' ? undefined : nearestNode(tree, parentPath(path)));
}
