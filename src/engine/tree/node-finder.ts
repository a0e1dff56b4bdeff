import { remembered } from '../../model/basics';
import { baseName, parentPath, type RawPath } from '../../model/path';
import { TOP, type Tree } from './tree';

/** `tree.find` for many paths: it reads each folder's names once, however many of the paths lead through it. */
export function nodeFinder(tree: Tree): (path: RawPath) => number | undefined {
  const listings = new Map<number, Map<RawPath, number>>();
  const list = (folder: number) => new Map(tree.children(folder).map((node) => [tree.name(node), node]));

  function child(folder: number | undefined, name: RawPath): number | undefined {
    return folder === undefined ? undefined : remembered(listings, folder, list).get(name);
  }

  const find = (path: RawPath): number | undefined =>
    child(TOP, path) ?? (path === '/' ? undefined : child(find(parentPath(path)), baseName(path)));
  return find;
}
