import { remembered } from '../../model/basics';
import type { Finding } from '../../model/finding';
import { ancestorsOf, comparable, joinPath, pathText, type RawPath } from '../../model/path';
import { rulesOfKind } from '../../model/path-rule';
import type { Refusal } from '../../model/refusal';
import { toolAt } from '../../model/tool';
import { STANDARD_FOLDERS } from '../../rules/refused';
import type { Categories } from '../classify/categories';
import { expand } from '../classify/glob';
import { Mark } from '../classify/marks';
import type { Core } from '../core';
import type { Inventory } from '../inventory/inventory';
import { keptInTools, storageOf } from '../tools/storage';
import { Flag } from '../tree/flags';
import { TOP } from '../tree/tree';
import { Guarded } from './guarded';
import { isRoot, isSystemPath } from './system-paths';

export type RefusalTest = (node: number) => Refusal | undefined;

/** Each recount makes new categories, which so stand for one state of a snapshot. */
const lastTests = new WeakMap<Categories, { rules: string; test: RefusalTest }>();

/**
 * Gives the one test of what may not be removed. It is the same function, and keeps its answers, until the
 * snapshot, the locations or the "Always keep" paths change, so ask for it anew in each request.
 */
export function refusalsOf(inventory: Inventory, core: Pick<Core, 'ports' | 'store'>): RefusalTest {
  const rules = JSON.stringify([core.store.pathRules.all(), core.store.locations.all()]);
  const last = lastTests.get(inventory.categories);
  if (last?.rules === rules) return last.test;
  const judge = judgeBy(inventory, core);
  const answers = new Map<number, Refusal | undefined>();
  const test = (node: number) => remembered(answers, node, judge);
  lastTests.set(inventory.categories, { rules, test });
  return test;
}

function judgeBy(inventory: Inventory, { ports, store }: Pick<Core, 'ports' | 'store'>): RefusalTest {
  const { tree, classification, findings } = inventory;
  const { home, dataFolder } = ports.device;
  const library = home && comparable(joinPath(home, 'Library'));
  const keptPaths = rulesOfKind(store.pathRules, 'keep').map(({ path }) => path);
  const locationPaths = [...inventory.roots, ...store.locations.all()].map(({ path }) => path);

  const granted = new Set(store.locations.all().map(({ path }) => path));
  const hasLostRoots = inventory.roots.some(({ path }) => !granted.has(path));

  const guarded = new Guarded()
    .add('standard_folder', 'themselves', standardFoldersOf(inventory, home))
    .add('location', 'themselves', locationPaths)
    .add('live_state', 'withContents', classification.liveState)
    .add('app_data', 'withContents', [dataFolder])
    .add('always_keep', 'withContents', [...keptPaths, ...keptInTools(inventory.roots, keptPaths)]);
  const toolStorage = new Guarded().add(
    'tool_managed',
    'withContents',
    storageOf(inventory.roots).map(({ onDisk }) => onDisk),
  );
  const credentials = new Guarded().add('credentials', 'withContents', classification.credentials);

  return (node) => {
    const raw = tree.path(node);
    if (node === TOP || isRoot(raw)) return { code: 'root' };
    if (isSystemPath(raw, home)) return { code: 'system' };
    if (hasLostRoots && !granted.has(inventory.rootOf(node).path)) return { code: 'location_removed' };
    const path = comparable(raw);
    const finding = findings.at(node);
    // A profile may name a tool's logs or cache beside its credentials.
    const refusal = guarded.covering(path) ?? (finding?.about ? undefined : credentials.covering(path));
    if (refusal) return refusal;
    if (tree.isFolder(node) && ancestorsOf(path)[0] === library) return { code: 'standard_folder' };
    if (classification.marks[node] & Mark.InPackage) return { code: 'inside_package' };
    if (toolAt(raw) && !finding) return { code: 'root' };
    if (finding?.isRunning) return { code: 'running' };
    if (finding && isToolManaged(finding))
      return { code: 'tool_managed', command: finding.about?.cleanCommand };
    return (
      guarded.heldBy(path) ??
      credentials.heldBy(path) ??
      heldToolData(inventory, node) ??
      toolStorage.covering(path) ??
      toolStorage.heldBy(path) ??
      unseen(inventory, node)
    );
  };
}

const isToolManaged = ({ category, about }: Finding) => category === 'dev' && about?.isReportOnly;

function heldToolData({ tree, findings }: Inventory, node: number): Refusal | undefined {
  const held = findings.within(node).find(isToolManaged);
  return held && { code: 'tool_managed', path: pathText(tree.path(held.node)) };
}

export function standardFoldersOf({ classification }: Inventory, home?: RawPath): RawPath[] {
  const own = home ? [home, ...STANDARD_FOLDERS.flatMap(expand).map((name) => joinPath(home, name))] : [];
  return [...own, ...classification.standardFolders];
}

function unseen({ tree }: Inventory, node: number): Refusal | undefined {
  if (tree.has(node, Flag.Mount)) return { code: 'mount' };
  if (tree.has(node, Flag.CloudOnly)) return { code: 'cloud_only' };
  return tree.has(node, Flag.Incomplete) ? { code: 'not_seen_whole' } : undefined;
}
