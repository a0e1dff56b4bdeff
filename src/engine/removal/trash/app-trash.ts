import { remembered } from '../../../model/basics';
import type { Site } from '../../../model/cleanup-run';
import type { Objection } from '../../../model/obstacle';
import { baseName, joinPath, parentPath, type RawPath } from '../../../model/path';
import { fileProblemOf, Problem } from '../../../model/problem';
import type { RemovalPorts, ScanPorts } from '../../ports';
import type { Files } from '../../ports/files';
import { walk } from '../../scan/walk';
import { Columns } from '../../tree/columns';
import { fingerprint } from '../../tree/fingerprint';
import { TOP } from '../../tree/tree';
import { Turns } from '../../turns';
import { measureFreed } from '../freed';
import type { Item, Remover } from '../remover';
import type { Reserve } from '../reserve';
import { areFolders, entryAt, isAttached, wayTo } from '../sites';
import { isTrashName, trashName } from './names';
import { placeFor } from './put-back';

/** Files and folders wait for their purge under a hidden name: in the site's trash folder, or where they lie. */
export class AppTrash implements Remover {
  private readonly files: Files;
  private readonly looks = new Map<RawPath | Site, Promise<boolean>>();
  /** Items that need a new folder or another name go one by one, so that they do not compete for it. */
  private readonly detours = new Turns();

  constructor(
    private readonly ports: ScanPorts & RemovalPorts,
    private readonly reserve: Reserve,
  ) {
    this.files = ports.files;
  }

  canReach(site: Site): Promise<boolean> {
    return this.shareLook(site, () => isAttached(this.files, site));
  }

  async stage(item: Item): Promise<Objection | undefined> {
    // Items are checked in batches. This last look covers the time that the ones before it took to move.
    const seen = new Columns();
    const row = seen.add(TOP, await this.files.stat(item.outcome.path));
    if (seen.stamp[row] !== item.outcome.stamp) return { error: 'changed' };
    await this.hide(item);
    return undefined;
  }

  async locate({ tag, outcome: { path }, site }: Item): Promise<RawPath | undefined> {
    for (const way of [...(site.trashFolder ? [[site.trashFolder]] : []), wayTo(site, parentPath(path))]) {
      const place = joinPath(way[way.length - 1], trashName(tag, path));
      if ((await entryAt(this.files, place)) && (await areFolders(this.files, way))) return place;
    }
    return undefined;
  }

  restore({ outcome, site }: Item, from: RawPath, announce: (to: RawPath) => Promise<void>): Promise<void> {
    const { path, putAt, leftBytes } = outcome;
    const way = wayTo(site, parentPath(path));
    return this.reserve.spendOn(async () => {
      const [isOpen, occupant] = await Promise.all([areFolders(this.files, way), entryAt(this.files, path)]);
      if (isOpen && !occupant && !putAt && leftBytes === undefined) return this.files.rename(from, path);
      return this.detours.take(async () => {
        // What a failed purge left never gets the item's own name, under which a program would take it for whole.
        const to = await placeFor(this.files, way, baseName(path), leftBytes === undefined ? 1 : 2);
        if (to !== (outcome.putAt ?? path)) await announce(to);
        await this.files.rename(from, to);
      });
    });
  }

  purge(_item: Item, at: RawPath, onProgress: (filesDeleted: number) => void): Promise<void> {
    // A copy-on-write file system needs room even to delete.
    return this.reserve.spendOn(() => this.files.purge(at, onProgress));
  }

  async measure(places: RawPath[]): Promise<number> {
    const { tree } = await walk(places, this.ports);
    return measureFreed(tree, tree.children(TOP), this.ports);
  }

  async exists(_item: Item, path: RawPath): Promise<boolean> {
    return (await entryAt(this.files, path)) !== undefined;
  }

  async examine({ outcome }: Item, path: RawPath) {
    if (!(await entryAt(this.files, path))) return undefined;
    const { tree, problems } = await walk([path], this.ports);
    const [root] = tree.children(TOP);
    const problem = problems.get(root);
    if (problem) throw new Problem(problem);
    return { isWhole: fingerprint(tree, root) === outcome.print, sizeBytes: tree.size[root] };
  }

  async tidy({ trashFolder }: Site): Promise<void> {
    if (!trashFolder || !isTrashName(baseName(trashFolder))) return;
    if (!(await areFolders(this.files, [trashFolder]))) return;
    if ((await this.files.list(trashFolder)).length === 0) await this.files.purge(trashFolder);
  }

  private async hide({ tag, outcome: { path }, site: { trashFolder } }: Item): Promise<void> {
    const name = trashName(tag, path);
    try {
      if (trashFolder && (await this.isUsable(trashFolder))) {
        return await this.files.rename(path, joinPath(trashFolder, name));
      }
    } catch (error) {
      // Renaming in place asks for less: no new folder, and no right to write to a read-only one.
      fileProblemOf(error);
    }
    await this.reserve.spendOn(() => this.files.rename(path, joinPath(parentPath(path), name)));
  }

  private isUsable(trashFolder: RawPath): Promise<boolean> {
    return this.shareLook(trashFolder, async () => {
      const entry = await entryAt(this.files, trashFolder);
      if (!entry) await this.files.makeFolder(trashFolder);
      return !entry || entry.kind === 'folder';
    });
  }

  /** Items that ask the same question at the same time get one answer. */
  private shareLook(subject: RawPath | Site, look: () => Promise<boolean>): Promise<boolean> {
    return remembered(this.looks, subject, () => look().finally(() => this.looks.delete(subject)));
  }
}
