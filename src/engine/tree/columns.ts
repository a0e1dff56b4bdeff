import { pathBytes, pathFromBytes, type RawPath } from '../../model/path';
import type { Entry } from '../ports/files';
import { Flag } from './flags';
import { onDevice, stampOf } from './stamp';

type Column = Uint8Array | Uint16Array | Uint32Array | Float64Array;

/** Words in one row of `shared`: the node, the two halves of the storage's id, and its number of names. */
export const SHARED_ROW = 4;

const KIND_FLAGS = { file: 0, link: Flag.Link, special: Flag.Special };
const LAST_SECOND = 0xffffffff;

/** A run of rows as plain data, which can be sent to another thread. */
export type Rows = ReturnType<Columns['rows']>;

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

  name(row: number): RawPath {
    return pathFromBytes(this.names.subarray(this.nameStart(row), this.nameEnd[row]));
  }

  /** Adds a row of which only the name is known yet. */
  addName(parent: number, bytes: Uint8Array, start = 0, end = bytes.length): number {
    const row = this.count++;
    let at = this.nameStart(row);
    const nameEnd = at + end - start;
    if (row === this.parent.length || nameEnd > this.names.length) this.reserve(this.count, nameEnd);
    const { names } = this;
    for (let from = start; from < end; from++) names[at++] = bytes[from];
    this.nameEnd[row] = nameEnd;
    this.parent[row] = parent;
    this.flags[row] = Flag.Unsized;
    return row;
  }

  add(parent: number, entry: Entry): number {
    const row = this.addName(parent, pathBytes(entry.name));
    this.setEntry(row, entry);
    return row;
  }

  setFolder(row: number, flags: number, seconds: number, stamp: number): void {
    this.setFile(row, flags | Flag.Folder | Flag.Unread, seconds, stamp, 0, 0);
  }

  setFile(row: number, flags: number, seconds: number, stamp: number, size: number, length: number): void {
    this.flags[row] = flags;
    this.modified[row] = Math.min(Math.max(seconds, 0), LAST_SECOND);
    this.stamp[row] = stamp;
    this.size[row] = size;
    this.length[row] = length;
  }

  /** Notes that a file's bytes have other names. All of them give the same id. */
  share(row: number, idLow: number, idHigh: number, links: number): void {
    let at = this.sharedCount++ * SHARED_ROW;
    const shared = (this.shared = grown(this.shared, at + SHARED_ROW));
    shared[at++] = row;
    shared[at++] = idLow;
    shared[at++] = idHigh;
    shared[at] = links;
    this.flags[row] |= Flag.Shared;
  }

  setEntry(row: number, entry: Entry): void {
    const { kind, lengthBytes, modifiedSeconds } = entry;
    const low = Number(entry.inode & 0xffffffffn);
    const high = Number(entry.inode >> 32n);
    const flags = (entry.isMount ? Flag.Mount : 0) | (entry.isCloudOnly ? Flag.CloudOnly : 0);
    if (kind === 'folder') return this.setFolder(row, flags, modifiedSeconds, stampOf(low, high));
    const stamp = stampOf(low, high, lengthBytes, modifiedSeconds, entry.modifiedNanos);
    this.setFile(row, flags | KIND_FLAGS[kind], modifiedSeconds, stamp, entry.sizeBytes, lengthBytes);
    if (entry.links > 1) this.share(row, low, onDevice(high, entry.device ?? 0), entry.links);
  }

  /** Drops the rows from `count` on. They must be the ones that were sized last. */
  truncate(count: number): void {
    const { firstChild, childCount, size, length, modified, stamp, shared } = this;
    for (const column of [firstChild, childCount, size, length, modified, stamp])
      column.fill(0, count, this.count);
    while (this.sharedCount > 0 && shared[(this.sharedCount - 1) * SHARED_ROW] >= count) this.sharedCount--;
    this.count = count;
  }

  /** Views of the rows in use. */
  rows() {
    const { count } = this;
    return {
      count,
      parent: this.parent.subarray(0, count),
      firstChild: this.firstChild.subarray(0, count),
      childCount: this.childCount.subarray(0, count),
      nameEnd: this.nameEnd.subarray(0, count),
      names: this.names.subarray(0, this.nameStart(count)),
      size: this.size.subarray(0, count),
      length: this.length.subarray(0, count),
      modified: this.modified.subarray(0, count),
      stamp: this.stamp.subarray(0, count),
      flags: this.flags.subarray(0, count),
      shared: this.shared.subarray(0, this.sharedCount * SHARED_ROW),
    };
  }

  reserve(rows: number, nameBytes: number): void {
    if (nameBytes > this.names.length) this.names = grown(this.names, nameBytes);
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
