import { isWithin, parentPath, type RawPath } from '../../model/path';
import type { ScanPorts } from '../ports';
import { Flag } from '../tree/flags';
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
  leaveOutInnerRoots(grafted.tree);
  tally(grafted.tree);
  const problems = [...fresh.problems].map(([node, problem]) => [grafted.placeOf[node], problem] as const);
  const isPresent = (node: number) => node !== TOP && !grafted.tree.has(node, Flag.Removed);
  return { ...fresh, tree: grafted.tree, problems: new Map(problems.filter(([node]) => isPresent(node))) };
}

/** A path that the tree lacks is read with the nearest folder above it that the tree has. */
function nearestNode(tree: Tree, path: RawPath): number | undefined {
  return tree.find(path) ?? (path === '/' ? undefined : nearestNode(tree, parentPath(path)));
}

/** A location behind a closed folder is a root of its own, and must not count twice once that folder opens. */
function leaveOutInnerRoots(tree: Tree): void {
  const roots = tree.children(TOP);
  for (const outer of roots) {
    const start = tree.name(outer);
    for (const path of roots.map((root) => tree.name(root))) {
      const again = path !== start && isWithin(path, start) && tree.below(outer, path.slice(start.length));
      if (again && !tree.has(again, Flag.Mount))
        tree.visit(again, (node) => void (tree.flags[node] |= Flag.Unsized));
    }
  }
}
