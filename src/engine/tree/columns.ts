import { pathBytes } from '../../model/path';
import type { Entry } from '../ports/files';
import { Flag } from './flags';
import { stampOf } from './stamp';

type Column = Uint8Array | Uint16Array | Uint32Array | Float64Array;

/** Words in one row of `shared`: the node, the two halves of the storage's id, and its number of names. */
export const SHARED_ROW = 4;

const KIND_FLAGS = { file: 0, folder: Flag.Folder | Flag.Unread, link: Flag.Link, special: Flag.Special };

/** Rows of files and folders, one typed array per field. Arrays may be longer than `count`. */
export class Columns {
  count = 0;
  parent = new Uint32Array(64);
  /** A folder's children are the `childCount` rows from `firstChild`. They come after it. */
  firstChild = new Uint32Array(64);
  childCount = new Uint32Array(64);
  /** A row's name ends here in `names`, and starts where the row before it ends. */
  nameEnd = new Uint32Array(64);
  names = new Uint8Array(1024);
  /** Bytes on disk. */
  size = new Float64Array(64);
  length = new Float64Array(64);
  /** Seconds since 1970. */
  modified = new Uint32Array(64);
  stamp = new Uint32Array(64);
  flags = new Uint16Array(64);
  sharedCount = 0;
  shared = new Uint32Array(64);

  nameStart(row: number): number {
    return row === 0 ? 0 : this.nameEnd[row - 1];
  }

  add(parent: number, entry: Entry): number {
    const row = this.count++;
    const nameStart = this.nameStart(row);
    this.reserve(this.count, nameStart + entry.name.length);
    this.names.set(pathBytes(entry.name), nameStart);
    this.nameEnd[row] = nameStart + entry.name.length;
    this.parent[row] = parent;
    this.size[row] = entry.sizeBytes;
    this.length[row] = entry.lengthBytes;
    this.modified[row] = Math.min(Math.max(entry.modifiedSeconds, 0), 0xffffffff);
    this.flags[row] =
      KIND_FLAGS[entry.kind] | (entry.isMount ? Flag.Mount : 0) | (entry.isCloudOnly ? Flag.CloudOnly : 0);
    const inodeLow = Number(entry.inode & 0xffffffffn);
    const inodeHigh = Number(entry.inode >> 32n);
    if (entry.kind === 'folder') {
      this.stamp[row] = stampOf(inodeLow, inodeHigh);
      return row;
    }
    this.stamp[row] = stampOf(
      inodeLow,
      inodeHigh,
      entry.lengthBytes,
      entry.modifiedSeconds,
      entry.modifiedNanos,
    );
    if (entry.links > 1) {
      this.flags[row] |= Flag.Shared;
      this.shared = grown(this.shared, (this.sharedCount + 1) * SHARED_ROW);
      this.shared.set([row, inodeLow, inodeHigh, entry.links], this.sharedCount++ * SHARED_ROW);
    }
    return row;
  }

  reserve(rows: number, nameBytes: number): void {
    this.names = grown(this.names, nameBytes);
    if (rows <= this.parent.length) return;
    this.parent = grown(this.parent, rows);
    this.firstChild = grown(this.firstChild, rows);
    this.childCount = grown(this.childCount, rows);
    this.nameEnd = grown(this.nameEnd, rows);
    this.size = grown(this.size, rows);
    this.length = grown(this.length, rows);
    this.modified = grown(this.modified, rows);
    this.stamp = grown(this.stamp, rows);
    this.flags = grown(this.flags, rows);
  }
}

function grown<Kind extends Column>(column: Kind, needed: number): Kind {
  if (needed <= column.length) return column;
  const larger = new (column.constructor as new (length: number) => Kind)(
    Math.max(needed, column.length * 2),
  );
  larger.set(column);
  return larger;
}
