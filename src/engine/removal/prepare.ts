import { dateTime } from '../../model/basics';
import type { CleanupRun, Outcome, Site } from '../../model/cleanup-run';
import type { Obstacle } from '../../model/obstacle';
import { pathText } from '../../model/path';
import { fileProblemOf } from '../../model/problem';
import { appsGoingWith } from '../apps/has-lost-its-app';
import { aboutItem, aliasOf, isSynced, programsOf } from '../classify/item';
import type { Core } from '../core';
import { keepersFor } from '../duplicates/keepers';
import type { Root } from '../inventory/details';
import type { Inventory } from '../inventory/inventory';
import { refusalsOf } from '../refusals/refusals';
import { fingerprint } from '../tree/fingerprint';
import { Flag } from '../tree/flags';
import { TOP, type Tree } from '../tree/tree';
import type { PlanEntry } from './plan';
import { dataTrashFolder, locationTrashFolder } from './trash/names';

function holdsShared(tree: Tree, item: number): boolean {
  let isShared = false;
  tree.visit(item, (node) => !(isShared ||= tree.has(node, Flag.Shared)));
  return isShared;
}

/** The plan as a run that needs no snapshot. Dry Run checks this value, and Run carries it out. */
export async function prepareRun(
  core: Core,
  inventory: Inventory,
  planId: string,
  entries: readonly PlanEntry[],
): Promise<CleanupRun> {
  const { files, device, clock } = core.ports;
  const { tree } = inventory;
  const id = device.newId();
  const roots = [...new Set(entries.map(({ node }) => inventory.rootOf(node)))];
  const locationAt = ({ path }: Root) =>
    core.store.locations.all().find((location) => location.path === path);
  const refusalOf = refusalsOf(inventory, core);
  const nodes = entries.map(({ node }) => node);
  const paths = new Set(nodes.map((node) => tree.path(node)));
  const { keepers, isSpared } = keepersFor(inventory, nodes, core.store.runs.all());

  function obstacleTo({ node, isCopy }: PlanEntry): Obstacle | undefined {
    if (refusalOf(node)) return 'refused';
    if (isSpared(node)) return 'last_copy';
    return isCopy && !keepers.has(node) ? 'no_keeper' : undefined;
  }

  const outcomes = entries.map((entry): Outcome => {
    const { node, sizeBytes, belonging } = entry;
    const error = obstacleTo(entry);
    const root = inventory.rootOf(node);
    return {
      nodeId: inventory.idOf(node),
      path: tree.path(node),
      alias: aliasOf(inventory, node),
      site: roots.indexOf(root),
      category: inventory.categoryOf(node),
      restoreCommand: aboutItem(inventory, node)?.restoreCommand,
      owners: programsOf(inventory, node).concat(belonging?.isLeftover === false ? belonging.appId : []),
      sizeBytes,
      fileCount: tree.fileCount[node],
      isShared: holdsShared(tree, node) || undefined,
      stamp: tree.stamp[node],
      print: fingerprint(tree, node),
      keepers: keepers.get(node),
      belonging,
      goesWith: appsGoingWith(belonging, paths),
      ...(error && { result: 'skipped', error }),
    };
  });

  const dataVolumeId = await files.volume(device.dataFolder).then((volume) => volume.id, fileProblemOf);

  function trashFolderOf({ path, volume }: Root) {
    if (device.platform === 'android') return undefined;
    if (volume.id === dataVolumeId) return dataTrashFolder(device.dataFolder);
    return isSynced(inventory, tree.child(TOP, path) ?? TOP) ? undefined : locationTrashFolder(path, id);
  }

  const siteOf = (root: Root): Site => ({
    uri: root.listing?.address ?? locationAt(root)?.uri ?? pathText(root.path),
    path: root.path,
    volumeId: root.volume.id,
    trashFolder: trashFolderOf(root),
  });

  const startedAt = dateTime(clock.now());
  return { id, planId, state: 'moving', startedAt, freedBytes: 0, sites: roots.map(siteOf), outcomes };
}
