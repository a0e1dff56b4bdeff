import { baseName, parentPath, type RawPath } from '../../model/path';
import { TOP, type Tree } from '../tree/tree';

/** `tree.find` for many paths: it reads each folder's names once, however many of the paths lead through it. */
export function nodeFinder(tree: Tree): (path: RawPath) => number | undefined {
  const listings = new Map<number, Map<RawPath, number>>();

  function child(folder: number | undefined, name: RawPath): number | undefined {
    if (folder === undefined) return undefined;
    const listing =
      listings.get(folder) ?? new Map(tree.children(folder).map((node) => [tree.name(node), node]));
    listings.set(folder, listing);
    return listing.get(name);
  }

  const find = (path: RawPath): number | undefined =>
    child(TOP, path) ?? (path === '/' ? undefined : child(find(parentPath(path)), baseName(path)));
  return find;
}
