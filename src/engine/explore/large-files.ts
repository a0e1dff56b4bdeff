import * as v from 'valibot';
import { Count, DAY_MS } from '../../model/basics';
import { FileKind, fileKindOf } from '../../model/file-kind';
import type { PageRequest } from '../../model/page';
import type { Inventory } from '../inventory/inventory';
import { NOT_REGULAR_FILE } from '../tree/flags';
import { TOP } from '../tree/tree';
import { bytesOf, pageBySize } from './largest';

export const LargeFilter = v.object({
  kind: v.optional(FileKind),
  /** Only files untouched for this long. */
  minAgeDays: v.optional(Count, 0),
});
export type LargeFilter = v.InferOutput<typeof LargeFilter>;

/** The files at or above the threshold, whatever their category, split by whether they pass the filter. */
export function largeNodes(
  { tree, clock, largeThresholdBytes }: Inventory,
  { kind, minAgeDays }: LargeFilter,
) {
  const latestSeconds = minAgeDays ? (clock.now() - minAgeDays * DAY_MS) / 1000 : Infinity;
  const shown: number[] = [];
  const hidden: number[] = [];
  tree.visit(TOP, (node) => {
    // A smaller folder cannot hold one.
    if (tree.bytes(node) < largeThresholdBytes) return false;
    if (tree.has(node, NOT_REGULAR_FILE)) return true;
    const passes = tree.modified[node] <= latestSeconds && (!kind || fileKindOf(tree.name(node)) === kind);
    (passes ? shown : hidden).push(node);
    return false;
  });
  return { shown, hidden };
}

export function largeFiles(inventory: Inventory, request: LargeFilter & PageRequest) {
  const { shown, hidden } = largeNodes(inventory, request);
  return {
    ...pageBySize(inventory, shown, request),
    totalBytes: bytesOf(inventory.tree, shown),
    hidden: { count: hidden.length, sizeBytes: bytesOf(inventory.tree, hidden) },
    thresholdBytes: inventory.largeThresholdBytes,
  };
}
