import { quickselect } from 'd3-array';
import { pageOf, type PageRequest } from '../../model/page';
import type { Inventory } from '../inventory/inventory';
import type { Tree } from '../tree/tree';
import { gapOf } from './gap';

type Nodes = number[] | Uint32Array;

/** Nobody reads a longer list in order, and comparing its names would take most of the time. */
const MOST_SORTED_BY_NAME = 20_000;

/** Largest first, then by name, then by row. No two nodes tie, so pages that are cut one by one fit together. */
function bySize(tree: Tree, count: number) {
  const { names, nameEnd } = tree;
  return (a: number, b: number): number => {
    const larger = tree.bytes(b) - tree.bytes(a);
    if (larger !== 0 || count > MOST_SORTED_BY_NAME) return larger || a - b;
    let atA = tree.nameStart(a);
    let atB = tree.nameStart(b);
    for (; atA < nameEnd[a] && atB < nameEnd[b]; atA++, atB++) {
      if (names[atA] !== names[atB]) return names[atA] - names[atB];
    }
    return nameEnd[a] - atA - (nameEnd[b] - atB) || a - b;
  };
}

/** Moves into `nodes[start..end]` what a full sort would put there, in time that grows only with their number. */
function sortRange(tree: Tree, nodes: Nodes, start: number, end: number): void {
  // d3's types say that a comparator gets any primitive, whatever the array holds.
  const order = bySize(tree, nodes.length) as (a: unknown, b: unknown) => number;
  if (end < nodes.length) quickselect(nodes, end, 0, nodes.length - 1, order);
  if (start > 0) quickselect(nodes, start, 0, Math.min(end, nodes.length) - 1, order);
  const range = nodes.slice(start, end).sort(order);
  range.forEach((node, index) => (nodes[start + index] = node));
}

export function bytesOf(tree: Tree, nodes: readonly number[]): number {
  return nodes.reduce((bytes, node) => bytes + tree.bytes(node), 0);
}

/** One page of `nodes`, largest first. It reorders them. */
export function pageBySize(inventory: Inventory, nodes: Nodes, request: PageRequest) {
  sortRange(inventory.tree, nodes, request.cursor, request.cursor + request.limit);
  return pageOf(nodes, request, (node) => ({ ...inventory.record(node), gap: gapOf(inventory, node) }));
}

/** A folder's largest children of at least `minBytes`, and what all the others come to. */
export function largestChildren(tree: Tree, folder: number, limit: number, minBytes = 0) {
  const children = tree.children(folder);
  const large = children.filter((node) => tree.bytes(node) >= minBytes);
  sortRange(tree, large, 0, limit);
  const nodes = large.slice(0, limit);
  const count = children.length - nodes.length;
  return { nodes, rest: { count, sizeBytes: count && tree.bytes(folder) - bytesOf(tree, nodes) } };
}
