import type { Belonging, InstalledApp, Owner } from '../../model/app';
import { groupBy, sum } from '../../model/basics';
import { pathText, type RawPath } from '../../model/path';
import type { Inventory } from '../inventory/inventory';
import { Flag } from '../tree/flags';

interface AppFile {
  node: number;
  belonging: Belonging;
  /** Another app that uses it, and is not about to go. */
  sharedWith?: RawPath;
}

/** An app, installed or suspected, with all that belongs to it. */
export interface AppGroup {
  id: string;
  name: string;
  /** Its version, or its id if that is all that is known of it. */
  detail?: string;
  standing: 'installed' | 'removed' | 'uncertain';
  sizeBytes: number;
  files: AppFile[];
}

export function ownerOf({ appName, isLeftover, kind, evidence }: Belonging): Owner {
  return { appName, isLeftover, kind, evidence };
}

function sized({ tree }: Inventory, files: AppFile[]) {
  return {
    files: files.sort((a, b) => tree.bytes(b.node) - tree.bytes(a.node)),
    sizeBytes: sum(files, ({ node }) => tree.bytes(node)),
  };
}

/** Largest first, with those whose app may still be installed at the end. */
export function leftoverGroups(inventory: Inventory): AppGroup[] {
  const leftovers = inventory.findings
    .all()
    .flatMap(({ node, belonging, groupKey = '', isUnproven }) =>
      belonging ? [{ node, belonging, groupKey, isUnproven }] : [],
    );
  const groups = [...groupBy(leftovers, ({ groupKey }) => groupKey)].map(([id, files]): AppGroup => {
    const [{ belonging, isUnproven }] = files;
    const standing = isUnproven ? 'uncertain' : 'removed';
    return { id, name: belonging.appName, detail: belonging.appId, standing, ...sized(inventory, files) };
  });
  const rankOf = ({ standing }: AppGroup) => Number(standing === 'uncertain');
  return groups.sort((a, b) => rankOf(a) - rankOf(b) || b.sizeBytes - a.sizeBytes);
}

/** Each has its bundle's id. An app that was removed since the scan is listed for as long as it has files. */
export function installedGroups(inventory: Inventory, plannedIds: readonly string[]): AppGroup[] {
  const { tree } = inventory;
  const planned = new Set(plannedIds);
  const isThere = (node: number) => !tree.has(node, Flag.Removed);
  const apps = listedApps(inventory);
  const leaving = apps.filter(({ node }) => !isThere(node) || planned.has(inventory.idOf(node)));
  const leavingPaths = new Set(leaving.map(({ app }) => app.path));

  return apps.flatMap(({ app: { id, name, version, path }, node, files }): AppGroup[] => {
    const bundle: AppFile = {
      node,
      belonging: {
        appId: id ?? pathText(path),
        appName: name,
        isLeftover: false,
        kind: 'app',
        evidence: 'id',
      },
    };
    const data = files.map((file) => ({
      ...file,
      sharedWith: file.belonging.keptBy?.paths.find((other) => other !== path && !leavingPaths.has(other)),
    }));
    const present = [bundle, ...data].filter((file) => isThere(file.node));
    if (present.every(({ sharedWith }) => sharedWith)) return [];
    const standing = isThere(node) ? 'installed' : 'removed';
    return [{ id: inventory.idOf(node), name, detail: version, standing, ...sized(inventory, present) }];
  });
}

export function listedApps({ classification }: Inventory): Required<InstalledApp>[] {
  return classification.apps.flatMap(({ node, ...app }) => (node === undefined ? [] : [{ ...app, node }]));
}
