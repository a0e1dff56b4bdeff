import { isWithin, joinPath, type RawPath } from '../../model/path';
import { Columns } from './columns';
import { Flag } from './flags';

/** The nameless folder above all locations. Its children are the locations, named by their whole paths. */
export const TOP = 0;

/**
 * The nodes of one snapshot. A node is a row number. After `tally`, a folder's `size`, `length`, `fileCount`
 * and `modified` cover everything in it. Removed nodes keep their rows, and no method here leads to them.
 */
export class Tree extends Columns {
  /** The removed items, as of the last `tally`. */
  leftOut: readonly number[] = [];
  fileCount = new Uint32Array(0);
  /** For a shared file, a number that all the names of its bytes have in common. */
  storage = new Uint32Array(0);
  /** By that number, how many of the names are still on the disk, in the tree or outside it. */
  namesLeft = new Uint32Array(0);
  /** The items of a long list or a plan mostly share their folder with the one before. */
  private lastFolder?: { node: number; path: RawPath };

  has(node: number, flags: number): boolean {
    return (this.flags[node] & flags) !== 0;
  }

  isFolder(node: number): boolean {
    return this.has(node, Flag.Folder);
  }

  /** Where the other volumes are that the scan did not enter. */
  mounts(): RawPath[] {
    const paths: RawPath[] = [];
    this.visit(TOP, (node) => {
      if (this.has(node, Flag.Mount)) paths.push(this.path(node));
      return this.has(node, Flag.Incomplete);
    });
    return paths.sort();
  }

  /** The bytes that the node adds to its parent. */
  bytes(node: number): number {
    return this.has(node, Flag.Uncounted | Flag.Removed) ? 0 : this.size[node];
  }

  isNamed(node: number, name: string): boolean {
    const start = this.nameStart(node);
    if (this.nameEnd[node] - start !== name.length) return false;
    for (let at = 0; at < name.length; at++) if (this.names[start + at] !== name.charCodeAt(at)) return false;
    return true;
  }

  /** The nodes from the location down to `node`. */
  lineage(node: number): number[] {
    const nodes = [];
    for (let at = node; at !== TOP; at = this.parent[at]) nodes.push(at);
    return nodes.reverse();
  }

  path(node: number): RawPath {
    const folder = this.parent[node];
    if (folder === TOP) return this.name(node);
    if (this.lastFolder?.node !== folder)
      this.lastFolder = {
        node: folder,
        path: this.lineage(folder)
          .map((step) => this.name(step))
          .reduce(joinPath),
      };
    return joinPath(this.lastFolder.path, this.name(node));
  }

  children(folder: number): number[] {
    const nodes = [];
    const end = this.firstChild[folder] + this.childCount[folder];
    for (let node = this.firstChild[folder]; node < end; node++) {
      if (!this.has(node, Flag.Removed)) nodes.push(node);
    }
    return nodes;
  }

  child(folder: number, name: string): number | undefined {
    const end = this.firstChild[folder] + this.childCount[folder];
    for (let node = this.firstChild[folder]; node < end; node++) {
      if (this.isNamed(node, name) && !this.has(node, Flag.Removed)) return node;
    }
    return undefined;
  }

  /** The node at a relative path below `folder`, compared byte for byte. */
  below(folder: number, relativePath: string): number | undefined {
    let node: number | undefined = folder;
    for (const name of relativePath.split('/')) if (name && node !== undefined) node = this.child(node, name);
    return node;
  }

  find(path: RawPath): number | undefined {
    // A location on another volume can lie below the path of another location.
    const [location] = this.children(TOP)
      .filter((node) => isWithin(path, this.name(node)))
      .sort((a, b) => this.name(b).length - this.name(a).length);
    return location === undefined ? undefined : this.below(location, path.slice(this.name(location).length));
  }

  /** Whether `node` is `folder` or lies below it. */
  isWithin(node: number, folder: number): boolean {
    let at = node;
    while (at > folder) at = this.parent[at];
    return at === folder;
  }

  /** Visits `start` and everything below it, parents first. Returning `false` skips a folder's contents. */
  visit(start: number, visitor: (node: number) => boolean | void): void {
    const folders = visitor(start) === false ? [] : [start];
    for (let folder = folders.pop(); folder !== undefined; folder = folders.pop()) {
      const end = this.firstChild[folder] + this.childCount[folder];
      for (let node = this.firstChild[folder]; node < end; node++) {
        if (!this.has(node, Flag.Removed) && visitor(node) !== false && this.childCount[node] > 0)
          folders.push(node);
      }
    }
  }
}
