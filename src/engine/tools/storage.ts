import { comparable, isWithin, type RawPath } from '../../model/path';
import { objectKey, toolAt, type ToolListing } from '../../model/tool';
import type { Root } from '../inventory/details';
import type { Inventory } from '../inventory/inventory';
import { Flag } from '../tree/flags';
import { TOP, type Tree } from '../tree/tree';
import { keyAt, pathOf } from './object-nodes';

/** Each place on a disk where a tool keeps objects, with the part of the tool's location that lies there. */
export function storageOf(roots: readonly Root[]): { onDisk: RawPath; inTool: RawPath }[] {
  return roots.flatMap(({ path, listing }) => [
    ...(listing?.storedIn ?? []).map((onDisk) => ({ onDisk, inTool: path })),
    ...(listing?.objects ?? []).flatMap((object) =>
      object.storedAs ? [{ onDisk: object.storedAs, inTool: pathOf(path, object) }] : [],
    ),
  ]);
}

/** The parts of the tools' locations that kept paths cover: by their storage, or under an earlier name. */
export function keptInTools(roots: readonly Root[], kept: readonly RawPath[]): RawPath[] {
  const places = kept.map(comparable);
  const keys = new Set(kept.filter(toolAt).map(keyAt));
  const overlaps = (path: string) => places.some((place) => isWithin(path, place) || isWithin(place, path));
  return [
    ...storageOf(roots).flatMap(({ onDisk, inTool }) => (overlaps(comparable(onDisk)) ? [inTool] : [])),
    ...roots.flatMap(({ path, listing }) =>
      (listing?.objects ?? []).flatMap((object) =>
        keys.has(objectKey(object)) ? [pathOf(path, object)] : [],
      ),
    ),
  ];
}

/** An object's bytes count under its tool alone, even if the scan saw them on the disk too. It can be repeated. */
export function countOnce(tree: Tree, root: number, listing: ToolListing): void {
  for (const object of listing.objects) {
    if (object.storedAs) takeOver(tree, object.storedAs, tree.find(pathOf(tree.name(root), object)));
  }
  const holders = listing.storedIn.flatMap((path) => seenAt(tree, path));
  if (holders.some((node) => tree.has(node, Flag.Remainder))) return;
  listing.wholeBytes = Object.fromEntries(holders.map((node) => [tree.path(node), tree.bytes(node)]));
  takeFrom(tree, holders, root);
}

/** The size that a node was scanned with, if a tool's objects have been taken off it. */
export function wholeBytesOf({ tree, roots }: Inventory, node: number): number | undefined {
  if (!tree.has(node, Flag.Remainder)) return undefined;
  return roots.map(({ listing }) => listing?.wholeBytes?.[tree.path(node)]).find(Boolean);
}

/** The node at a path, or else the locations that lie inside it. */
function seenAt(tree: Tree, path: RawPath): number[] {
  const node = tree.find(path);
  if (node !== undefined) return [node];
  return tree.children(TOP).filter((location) => tree.name(location).startsWith(`${path}/`));
}

/** The object stands in for its file or folder, with the size and age that the scan measured there. */
function takeOver(tree: Tree, path: RawPath, object: number | undefined): void {
  const { size, length, modified, flags, parent } = tree;
  const node = tree.find(path);
  if (object !== undefined && node !== undefined && !tree.has(node, Flag.Incomplete)) {
    size[object] = tree.bytes(node);
    length[object] = length[node];
    modified[object] = Math.max(modified[object], modified[node]);
  }
  for (const seen of seenAt(tree, path))
    tree.visit(seen, (part) => void (parent[part] !== TOP && (flags[part] |= Flag.Unsized)));
}

/** Nothing tells which file has which object, so the largest, as a disk image is, gives up its bytes first. */
function takeFrom(tree: Tree, holders: number[], root: number): void {
  const { size, length, flags } = tree;
  let owed = filesIn(tree, root).reduce((bytes, object) => bytes + size[object], 0);
  if (owed === 0) return;
  for (const holder of holders) flags[holder] |= Flag.Remainder;
  for (const file of holders.flatMap((holder) => filesIn(tree, holder)).sort((a, b) => size[b] - size[a])) {
    const taken = Math.min(owed, tree.bytes(file));
    if (taken === 0) continue;
    size[file] -= taken;
    length[file] = Math.max(0, length[file] - taken);
    flags[file] |= Flag.Remainder;
    owed -= taken;
  }
}

function filesIn(tree: Tree, start: number): number[] {
  const files: number[] = [];
  tree.visit(start, (node) => void (tree.isFolder(node) || files.push(node)));
  return files;
}
