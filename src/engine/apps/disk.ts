import { parentPath, type RawPath } from '../../model/path';
import { isLack, type Lack, type Lookups } from '../classify/lookups';
import type { ScanPorts } from '../ports';
import { within } from '../ports/clock';
import type { Entry } from '../ports/files';
import { Flag, NOT_ENTERED } from '../tree/flags';
import { nodeFinder } from '../tree/node-finder';
import type { Tree } from '../tree/tree';

/** Long enough for a sleeping disk to spin up. */
const PATIENCE_MS = 10_000;

type Listed = Pick<Entry, 'name' | 'kind'>;

/** The disk, as the search for apps sees it. A folder that the scan has listed is not listed again. */
export class Disk {
  readonly nodeAt: (path: RawPath) => number | undefined;

  constructor(
    readonly ports: ScanPorts,
    readonly lookups: Lookups,
    private readonly tree?: Tree,
  ) {
    this.nodeAt = tree ? nodeFinder(tree) : () => undefined;
  }

  async list(folder: RawPath): Promise<Listed[] | Lack> {
    return this.scanned(folder) ?? this.lookups.list(folder);
  }

  /** For a path that may lead to a network share, which never answers once its server is gone. */
  patiently<Answer>(question: Promise<Answer>): Promise<Answer | undefined> {
    return within(this.ports.clock, PATIENCE_MS, question);
  }

  /** Whether the scan went into this folder. */
  isRead(folder: RawPath): boolean {
    const node = this.nodeAt(folder);
    return node !== undefined && !this.tree?.has(node, Flag.Unread | NOT_ENTERED);
  }

  /** For a folder whose contents are a help, and not a need. */
  async namesIn(folder: RawPath): Promise<RawPath[]> {
    const entries = await this.list(folder);
    return isLack(entries) ? [] : entries.map(({ name }) => name);
  }

  private scanned(folder: RawPath): Listed[] | 'missing' | undefined {
    const { tree } = this;
    let path = folder;
    let node = this.nodeAt(path);
    while (node === undefined && path !== '/') node = this.nodeAt((path = parentPath(path)));
    if (!tree || node === undefined || tree.has(node, Flag.Link | Flag.Incomplete | NOT_ENTERED))
      return undefined;
    if (path !== folder) return 'missing';
    return tree.children(node).map((child) => ({
      name: tree.name(child),
      kind: tree.isFolder(child) ? 'folder' : tree.has(child, Flag.Link) ? 'link' : 'file',
    }));
  }
}
