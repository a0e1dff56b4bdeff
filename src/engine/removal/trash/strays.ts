import { baseName, joinPath, parentPath, type RawPath } from '../../../model/path';
import { Problem } from '../../../model/problem';
import type { Core } from '../../core';
import { digest } from '../../digest';
import type { Snapshots } from '../../inventory/snapshots';
import { walk } from '../../scan/walk';
import { TOP } from '../../tree/tree';
import { itemsOf, type Item } from '../remover';
import type { Runs } from '../runs';
import { areFolders, wayTo } from '../sites';
import { dataTrashFolder, isTrashName, parseTrashName, trashName } from './names';
import { trashNodes } from './nodes';
import { placeFor } from './put-back';

/** Trash that no run looks after, because its journal was lost or it could not be put back. It is never purged. */
export class Strays {
  private readonly sightings = new Set<RawPath>();

  constructor(
    private readonly core: Core,
    private readonly snapshots: Snapshots,
    private readonly runs: Runs,
  ) {}

  /** Remembers what the current snapshot shows of the app trash. */
  noteSightings(): void {
    const inventory = this.snapshots.current;
    if (!inventory) return;
    const nodes = new Set(trashNodes(inventory, this.core.ports.device.dataFolder));
    for (const node of nodes) {
      const outermost = inventory.tree.lineage(node).find((step) => nodes.has(step));
      if (outermost === node) this.sightings.add(inventory.tree.path(node));
    }
  }

  async all() {
    const { ports } = this.core;
    const looks = (await this.suspects()).map((path) =>
      ports.files.stat(path).then(
        () => [path],
        () => [],
      ),
    );
    const { tree } = await walk((await Promise.all(looks)).flat(), ports);
    return tree.children(TOP).map((root) => {
      const path = tree.name(root);
      const name = (parseTrashName(baseName(path))?.ownName ?? baseName(path)) as RawPath;
      return { id: digest(path), path, name, sizeBytes: tree.size[root], isDir: tree.isFolder(root) };
    });
  }

  /** Gives the path that it has now. */
  async putBack(id: string): Promise<RawPath> {
    const stray = (await this.all()).find((candidate) => candidate.id === id);
    if (!stray) throw new Problem('unknown_item');
    const { files } = this.core.ports;
    const tag = parseTrashName(baseName(stray.path))?.tag;
    const known = this.items().find((item) => item.tag === tag);
    const to = known
      ? await placeFor(files, wayTo(known.site, parentPath(known.outcome.path)), baseName(known.outcome.path))
      : await placeFor(files, [await this.nearestVisibleFolder(stray.path)], stray.name);
    await files.rename(stray.path, to);
    if (known) await this.noteRestored(known, to);
    return to;
  }

  private items(): Item[] {
    return this.runs.all().flatMap(itemsOf);
  }

  private async suspects(): Promise<RawPath[]> {
    const { files, device } = this.core.ports;
    const paths = new Set([dataTrashFolder(device.dataFolder), ...this.sightings]);
    for (const run of this.runs.all()) {
      if (!run.outcomes.some(({ result, isAway }) => result === 'failed' && isAway)) continue;
      for (const { tag, site, outcome } of itemsOf(run).filter((item) => item.outcome.result === 'failed')) {
        paths.add(joinPath(parentPath(outcome.path), trashName(tag, outcome.path)));
        if (site.trashFolder) paths.add(site.trashFolder);
      }
    }
    for (const folder of [...paths].filter((path) => !parseTrashName(baseName(path)))) {
      paths.delete(folder);
      const listing = areFolders(files, [folder]).then((isFolder) => (isFolder ? files.list(folder) : []));
      for (const { name } of await listing.catch(() => []))
        if (isTrashName(name)) paths.add(joinPath(folder, name));
    }
    const tended = [...this.runs.active.values()].flatMap(({ record }) => itemsOf(record));
    const tags = new Set<string | undefined>(tended.map(({ tag }) => tag));
    return [...paths].filter((path) => !tags.has(parseTrashName(baseName(path))?.tag));
  }

  private async nearestVisibleFolder(path: RawPath): Promise<RawPath> {
    const { device } = this.core.ports;
    const folder = parentPath(path);
    if (isTrashName(baseName(folder))) return parentPath(folder);
    if (folder !== dataTrashFolder(device.dataFolder)) return folder;
    const volumeOf = (place: RawPath) => this.core.ports.files.volume(place).then(({ id }) => id);
    const volumeId = await volumeOf(folder);
    for (const place of [device.home, ...this.core.store.locations.all().map((location) => location.path)]) {
      if (place && (await volumeOf(place).catch(() => undefined)) === volumeId) return place;
    }
    throw new Problem('no_locations');
  }

  private async noteRestored({ outcome: restored }: Item, to: RawPath): Promise<void> {
    const putAt = to === restored.path ? undefined : to;
    const change = { result: 'restored', error: undefined, putAt, isAway: putAt !== undefined } as const;
    const runs = this.runs.all().filter(({ outcomes }) => outcomes.includes(restored));
    await this.core.store.runs.put(
      runs.map((run) => ({
        ...run,
        outcomes: run.outcomes.map((outcome) => (outcome === restored ? { ...outcome, ...change } : outcome)),
      })),
    );
  }
}
