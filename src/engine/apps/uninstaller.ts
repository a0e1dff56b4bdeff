import type { Obstacle } from '../../model/obstacle';
import type { RawPath } from '../../model/path';
import { Problem } from '../../model/problem';
import { Lookups } from '../classify/lookups';
import type { Engine } from '../engine';
import type { Ports } from '../ports';
import { refusalsOf } from '../refusals/refusals';
import { runningOwners } from '../removal/running-owners';
import { Flag } from '../tree/flags';
import type { Tree } from '../tree/tree';
import { installedGroups, listedApps } from './listing';
import { whereabouts } from './whereabouts';

/** What keeps an app from being moved. It is `missing` once the user has removed it by other means. */
async function obstacleTo(
  ports: Ports,
  tree: Tree,
  app: number,
  folders = [tree.path(app)],
): Promise<Obstacle | undefined> {
  const fate = await whereabouts(new Lookups(ports), tree.path(app));
  if (fate !== 'here') return fate === 'gone' ? 'missing' : 'disk_absent';
  return tree.has(app, Flag.Locked) ? 'locked' : ports.removability?.obstacle(tree.path(app), folders);
}

/** How each app stands now, whatever the scan saw. */
export async function appStates({ snapshots, ports }: Engine) {
  const inventory = snapshots.require();
  const apps = listedApps(inventory).filter(({ node }) => !inventory.tree.has(node, Flag.Removed));
  const runningAmong = await runningOwners(ports);
  return Promise.all(
    apps.map(async ({ app, node }) => ({
      id: inventory.idOf(node),
      isRunning: runningAmong([app.id ?? app.name]) !== undefined,
      obstacle: await obstacleTo(ports, inventory.tree, node),
    })),
  );
}

/** Puts an app in the plan, with those of its files that are named. Without the app, none of them could go. */
export async function planUninstall(engine: Engine, appId: string, nodeIds: readonly string[]) {
  const { snapshots, removal, ports } = engine;
  const inventory = snapshots.require();
  const { tree } = inventory;
  const group = installedGroups(inventory, removal.plan.record.itemIds).find(({ id }) => id === appId);
  if (!group) throw new Problem('unknown_item');

  if (group.standing === 'installed') {
    const app = inventory.nodeOf(appId);
    const folders: RawPath[] = [];
    tree.visit(app, (node) => void (tree.isFolder(node) && folders.push(tree.path(node))));
    const obstacle = await obstacleTo(ports, tree, app, folders);
    if (obstacle === 'missing') await snapshots.edit(() => inventory.removed.add(app));
    else if (obstacle || refusalsOf(inventory, engine)(app)) throw new Problem('app_immovable');
  }

  const wanted = new Set([appId, ...nodeIds]);
  const files = group.files.filter(
    ({ node, sharedWith }) =>
      wanted.has(inventory.idOf(node)) && !sharedWith && !tree.has(node, Flag.Removed),
  );
  return removal.edit((plan) =>
    plan.add(
      files.map(({ node }) => inventory.idOf(node)),
      new Map(files.map(({ node, belonging }) => [tree.path(node), belonging])),
    ),
  );
}
