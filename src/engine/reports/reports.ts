import * as v from 'valibot';
import { pathText } from '../../model/path';
import { Problem } from '../../model/problem';
import type { Report } from '../../model/report';
import type { Core } from '../core';
import type { Inventory } from '../inventory/inventory';
import type { Snapshots } from '../inventory/snapshots';
import { TOP } from '../tree/tree';
import { Turns } from '../turns';
import { haveSameLocations } from './compare';
import { folderChanges, type FolderChange } from './folder-changes';
import { NO_OUTLINE, Outline, outlineOf } from './outline';

const TOP_FOLDERS = 20;

/** One report for each finished scan. They stay until the user deletes them. */
export class Reports {
  private readonly turns = new Turns();

  constructor(
    private readonly core: Core,
    private readonly snapshots: Snapshots,
  ) {}

  /** Newest first. */
  all(): Report[] {
    return this.core.store.reports.all().sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }

  require(id: string): Report {
    const report = this.core.store.reports.get(id);
    if (!report) throw new Problem('unknown_item');
    return report;
  }

  add(inventory: Inventory): Promise<void> {
    const { store, ports } = this.core;
    const { id: snapshotId, startedAt, ...figures } = inventory.snapshot;
    const id = ports.device.newId();
    const outline = outlineOf(inventory);
    const saved = store.reports.put({
      ...figures,
      id,
      snapshotId,
      createdAt: startedAt,
      locations: inventory.roots.map(({ path }) => pathText(path)).sort(),
      largeThresholdBytes: inventory.largeThresholdBytes,
      categorySums: inventory.categorySums,
      topFolders: topFoldersOf(inventory),
    });
    return this.turns.take(() => saved.then(() => store.chunks.writeJson(id, 'outline', outline)));
  }

  /** Resolves when no report is being written. */
  idle(): Promise<void> {
    return this.turns.idle();
  }

  async remove(id: string): Promise<void> {
    await this.core.store.reports.remove(id);
    await this.snapshots.prune();
    this.core.changes.next('all');
  }

  async folderChanges(earlier: Report, later: Report): Promise<FolderChange[]> {
    return folderChanges(await this.outline(earlier), await this.outline(later));
  }

  /** The last report and the one before it of the same locations, if both scans ran to their end. */
  lastPair(): { earlier: Report; later: Report } | undefined {
    const ranToEnd = ({ status }: Report) => status === 'completed' || status === 'partial';
    const [later, ...older] = this.all();
    const earlier = older.find((report) => ranToEnd(report) && haveSameLocations(report, later));
    return earlier && ranToEnd(later) ? { earlier, later } : undefined;
  }

  /** A full disk may have had no room for it, and a damaged one may have lost it. */
  private async outline({ id }: Report): Promise<Outline> {
    await this.idle();
    const saved = await this.core.store.chunks.readJson(id, 'outline').catch(() => undefined);
    return v.parse(v.fallback(Outline, NO_OUTLINE), saved);
  }
}

/** The largest folders directly in the locations. A location without any stands for itself. */
function topFoldersOf({ tree }: Inventory): Report['topFolders'] {
  return tree
    .children(TOP)
    .flatMap((location) => {
      const folders = tree.children(location).filter((node) => tree.isFolder(node) && tree.bytes(node) > 0);
      return folders.length > 0 ? folders : location;
    })
    .sort((a, b) => tree.bytes(b) - tree.bytes(a))
    .slice(0, TOP_FOLDERS)
    .map((node) => ({ path: pathText(tree.path(node)), sizeBytes: tree.bytes(node) }));
}
