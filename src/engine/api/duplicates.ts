import * as v from 'valibot';
import { Id, sum } from '../../model/basics';
import { pageOf, PageRequest } from '../../model/page';
import { pathText } from '../../model/path';
import { Problem } from '../../model/problem';
import { copyOffersOf, isEasyGain } from '../duplicates/copy-offers';
import type { Group } from '../duplicates/groups';
import { KeeperChoice, sharesStorage } from '../duplicates/keeper-choice';
import { decidingFolders, groupRow, inPathOrder, leftOutRows } from '../duplicates/rows';
import type { Engine } from '../engine';
import type { Inventory } from '../inventory/inventory';
import { offerOf } from './explore';
import { onSnapshot, procedure, router } from './procedure';

/** The group of the node with this id. A group's own id is that of one of its nodes, which may be removed. */
function groupWith(inventory: Inventory, id: string): Group {
  const { matches, groups } = inventory.duplicates;
  const node = inventory.rowOf(id);
  const match = node === undefined ? undefined : matches.of(node);
  const group = match && groups.get(match);
  if (!group) throw new Problem('unknown_item');
  return group;
}

const canKeep = ({ findings }: Inventory, group: Group, node: number) =>
  node === group.keeper || (!group.staysWithFolder && !findings.at(node));

/** A marked copy that becomes a keeper leaves the plan, before any run can start. */
function choose({ removal, snapshots }: Engine, choiceFor: (inventory: Inventory) => KeeperChoice) {
  return removal.edit(async (plan) => {
    await snapshots.edit((inventory) => (inventory.keeperChoice = choiceFor(inventory)));
    await plan.revise();
  });
}

export const duplicatesRouter = router({
  list: onSnapshot.input(PageRequest).query(({ ctx: { inventory, scans }, input }) => {
    const { duplicates, comparison, keeperChoice } = inventory;
    const groups = [...duplicates.groups.values()];
    return {
      ...pageOf(groups, input, (group) => groupRow(inventory, group)),
      extraCount: duplicates.extraCopies.size,
      wastedBytes: sum(groups, (group) => group.wastedBytes),
      // A scan that fails never ends its comparison.
      status: comparison.status === 'running' && !scans.progress ? 'stopped' : comparison.status,
      rule: { age: keeperChoice.age, folder: keeperChoice.folder && pathText(keeperChoice.folder) },
    };
  }),

  /** Oldest first, whichever is the keeper, so that no row moves when that changes. */
  copies: onSnapshot.input(v.object({ groupId: Id, ...PageRequest.entries })).query(({ ctx, input }) => {
    const { inventory } = ctx;
    const { tree, duplicates } = inventory;
    const group = groupWith(inventory, input.groupId);
    const offer = offerOf(ctx);
    const nodes = inPathOrder(tree, [group.keeper, ...group.extras]);
    nodes.sort((a, b) => tree.modified[a] - tree.modified[b]);
    return pageOf(nodes, input, (node) => ({
      ...inventory.record(node),
      ...offer(node),
      isKeeper: node === group.keeper,
      canKeep: canKeep(inventory, group, node),
      sharesStorage: sharesStorage(tree, node),
      freesBytes: duplicates.extraCopies.get(node)?.freesBytes ?? 0,
    }));
  }),

  leftOut: onSnapshot
    .input(PageRequest)
    .query(({ ctx, input }) => pageOf(leftOutRows(ctx.inventory), input, (row) => row)),

  /** What the rule "inside a folder" can choose from. */
  folders: onSnapshot
    .input(v.object({ text: v.pipe(v.string(), v.maxLength(4096)), ...PageRequest.entries }))
    .query(({ ctx: { inventory }, input }) =>
      pageOf(decidingFolders(inventory, input.text), input, ({ node, path, groupCount }) => ({
        id: inventory.idOf(node),
        path: pathText(path),
        groupCount,
      })),
    ),

  keep: procedure.input(v.object({ nodeId: Id })).mutation(({ ctx, input }) =>
    choose(ctx, (inventory) => {
      const { tree, keeperChoice } = inventory;
      const node = inventory.nodeOf(input.nodeId);
      const group = groupWith(inventory, input.nodeId);
      if (!canKeep(inventory, group, node)) throw new Problem('unknown_item');
      const rivals = new Set(group.match.nodes.map((copy) => tree.path(copy)));
      const others = keeperChoice.picked.filter((path) => !rivals.has(path));
      return { ...keeperChoice, picked: [...others, tree.path(node)] };
    }),
  ),

  /** Chooses the keepers of all groups, those that were picked one by one too. */
  keepBy: procedure
    .input(v.object({ age: KeeperChoice.entries.age, folderId: v.optional(Id) }))
    .mutation(({ ctx, input: { age, folderId } }) =>
      choose(ctx, (inventory) => ({
        age,
        folder: folderId === undefined ? undefined : inventory.tree.path(inventory.nodeOf(folderId)),
        picked: [],
      })),
    ),

  /** Adds the low-risk extra copies to the plan, and counts the others by why they were left. */
  markAll: procedure.mutation(({ ctx }) =>
    ctx.removal.edit(async (plan) => {
      const inventory = ctx.snapshots.require();
      const extraCount = inventory.duplicates.extraCopies.size;
      const offers = await copyOffersOf(inventory, ctx);
      const marked = offers.filter(isEasyGain);
      const riskyCount = offers.filter(({ risk }) => risk !== 'low').length;
      await plan.add(marked.map(({ node }) => inventory.idOf(node)));
      return {
        markedCount: marked.length,
        riskyCount,
        noGainCount: offers.length - marked.length - riskyCount,
        protectedCount: extraCount - offers.length,
      };
    }),
  ),
});
