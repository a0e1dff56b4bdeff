import * as v from 'valibot';
import { Id } from '../../model/basics';
import { PageRequest } from '../../model/page';
import type { Core } from '../core';
import { find } from '../explore/find';
import { childrenOf, folderToShow, mapOf } from '../explore/folder';
import { inspect } from '../explore/inspect';
import { largeFiles, LargeFilter, largeNodes } from '../explore/large-files';
import type { Inventory } from '../inventory/inventory';
import { refusalsOf } from '../refusals/refusals';
import { Flag } from '../tree/flags';
import { onSnapshot, router } from './procedure';

/** No file system has longer names. */
const NameQuery = v.pipe(v.string(), v.maxLength(255));

/** Gives what a screen must know to offer a node for the plan: its refusal, and the folders that would take it along. */
export function offerOf(context: Core & { inventory: Inventory }) {
  const { inventory } = context;
  const refusalOf = refusalsOf(inventory, context);
  return (node: number) => ({
    refusal: refusalOf(node),
    folderIds: inventory.tree.lineage(node).map((step) => inventory.idOf(inventory.tree.parent[step])),
  });
}

export const exploreRouter = router({
  map: onSnapshot
    .input(v.object({ snapshotId: v.optional(Id), folderId: v.optional(Id) }))
    .query(async ({ ctx, input }) => {
      const inventory = input.snapshotId ? await ctx.snapshots.view(input.snapshotId) : ctx.inventory;
      return mapOf(inventory, folderToShow(inventory, input.folderId));
    }),

  children: onSnapshot.input(v.object({ folderId: Id, ...PageRequest.entries })).query(({ ctx, input }) => {
    const { older } = ctx.snapshots;
    const inventory = older?.rowOf(input.folderId) === undefined ? ctx.inventory : older;
    return childrenOf(inventory, folderToShow(inventory, input.folderId), input);
  }),

  /** `null` once the node is removed, or a new scan has replaced it. */
  inspect: onSnapshot.input(v.object({ nodeId: Id })).query(({ ctx, input }) => {
    const { inventory } = ctx;
    const node = inventory.rowOf(input.nodeId);
    if (node === undefined || inventory.tree.has(node, Flag.Removed)) return null;
    return { ...inspect(inventory, node), ...offerOf(ctx)(node) };
  }),

  largeFiles: onSnapshot
    .input(v.object({ ...LargeFilter.entries, ...PageRequest.entries }))
    .query(({ ctx, input }) => {
      const { inventory } = ctx;
      const offer = offerOf(ctx);
      const page = largeFiles(inventory, input);
      const items = page.items.map((file) => ({ ...file, ...offer(inventory.nodeOf(file.id)) }));
      return { ...page, items };
    }),

  /** What "Select all" takes: the listed files that may be removed. */
  largeFileIds: onSnapshot.input(LargeFilter).query(({ ctx, input }) => {
    const { inventory } = ctx;
    const refusalOf = refusalsOf(inventory, ctx);
    return largeNodes(inventory, input).shown.flatMap((node) =>
      refusalOf(node) ? [] : inventory.idOf(node),
    );
  }),

  find: onSnapshot
    .input(v.object({ text: NameQuery, ...PageRequest.entries }))
    .query(({ ctx, input }) => find(ctx.inventory, input.text, input)),
});
