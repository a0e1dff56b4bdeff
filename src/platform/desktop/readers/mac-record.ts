import type { Columns } from '../../../engine/tree/columns';
import { Flag } from '../../../engine/tree/flags';
import { onDevice, stampOf } from '../../../engine/tree/stamp';
import type { Reply } from './reply';

/** Where each group's bits are, in a request and in a record's set of returned attributes alike. */
const GROUP = { common: 4, folder: 12, file: 16, extended: 20 };
const HEADER_BYTES = 24;
const GROUP_COUNT = 5;
const RETURNED_ATTRIBUTES = 0x80000000;

/** In the order of a record, where the error comes before the name despite its higher bit. */
const FIELDS = [
  { name: 'error', group: GROUP.common, bit: 0x20000000, bytes: 4 },
  { name: 'name', group: GROUP.common, bit: 0x1, bytes: 8 },
  { name: 'device', group: GROUP.common, bit: 0x2, bytes: 4 },
  { name: 'type', group: GROUP.common, bit: 0x8, bytes: 4 },
  { name: 'modified', group: GROUP.common, bit: 0x400, bytes: 16 },
  { name: 'flags', group: GROUP.common, bit: 0x40000, bytes: 4 },
  { name: 'inode', group: GROUP.common, bit: 0x2000000, bytes: 8 },
  { name: 'mountStatus', group: GROUP.folder, bit: 0x4, bytes: 4 },
  { name: 'links', group: GROUP.file, bit: 0x1, bytes: 4 },
  { name: 'size', group: GROUP.file, bit: 0x4, bytes: 8 },
  { name: 'length', group: GROUP.file, bit: 0x200, bytes: 8 },
  { name: 'privateSize', group: GROUP.extended, bit: 0x8, bytes: 8 },
  { name: 'cloneId', group: GROUP.extended, bit: 0x100, bytes: 8 },
  { name: 'extendedFlags', group: GROUP.extended, bit: 0x200, bytes: 8 },
] as const;
type Field = (typeof FIELDS)[number]['name'];

const TYPE = { file: 1, folder: 2, link: 5 };
const FILE_FLAG = {
  immutable: 0x2 | 0x20000,
  appendOnly: 0x4 | 0x40000,
  firmlink: 0x800000,
  dataless: 0x40000000,
};
const MOUNT_POINT_OR_TRIGGER = 0x1 | 0x2;
const MAY_SHARE_BLOCKS = 0x1;

/** A `struct attrlist`. */
export function attributeRequest(wanted: {
  errors: boolean;
  clones: boolean;
  privateSize?: boolean;
}): Uint8Array {
  const words = Uint32Array.of(GROUP_COUNT, RETURNED_ATTRIBUTES, 0, 0, 0, 0);
  for (const { name, group, bit } of FIELDS) {
    if (name === 'privateSize' && !wanted.privateSize) continue;
    if (name === 'error' ? wanted.errors : group !== GROUP.extended || wanted.clones) words[group / 4] |= bit;
  }
  return new Uint8Array(words.buffer);
}

/** Reads one record after another. A record holds only the fields that its own header names. */
export class MacRecord {
  /** Where each field is, or 0 if the record lacks it. */
  private readonly places = Object.fromEntries(FIELDS.map(({ name }) => [name, 0])) as Record<Field, number>;

  constructor(private readonly reply: Reply) {}

  /** Moves to the record at `start`, and gives the start of the next. */
  moveTo(start: number): number {
    let at = start + HEADER_BYTES;
    for (const { name, group, bit, bytes } of FIELDS) {
      const isPresent = this.reply.i32(start + group) & bit;
      this.places[name] = isPresent ? at : 0;
      if (isPresent) at += bytes;
    }
    return start + this.reply.i32(start);
  }

  get hasName(): boolean {
    return this.places.name > 0;
  }

  get errno(): number {
    return this.word('error');
  }

  get privateBytes(): number | undefined {
    return this.places.privateSize ? this.long('privateSize') : undefined;
  }

  addName(rows: Columns, parent: number): number {
    const { bytes } = this.reply;
    const start = this.places.name + this.word('name');
    return rows.addName(parent, bytes, start, bytes.indexOf(0, start));
  }

  /** A firmlink's record describes the link, not the folder that it leads to. */
  get isFirmlink(): boolean {
    return (this.word('flags') & FILE_FLAG.firmlink) !== 0;
  }

  describe(rows: Columns, row: number): void {
    const { places } = this;
    const type = this.word('type');
    const low = this.word('inode');
    const high = this.word('inode', 1);
    // Before 1970, a Mac counts the nanoseconds backwards. Stamps go by those that count forwards.
    const borrowed = Number(this.word('modified', 2) < 0);
    const seconds = this.long('modified') - borrowed;
    const nanos = this.word('modified', 2) + borrowed * 1e9;
    let flags = this.word('flags') & FILE_FLAG.dataless ? Flag.CloudOnly : 0;
    if (this.word('flags') & (FILE_FLAG.immutable | FILE_FLAG.appendOnly)) flags |= Flag.Locked;

    if (type === TYPE.folder) {
      if (this.word('mountStatus') & MOUNT_POINT_OR_TRIGGER) flags |= Flag.Mount;
      return rows.setFolder(row, flags, seconds, stampOf(low, high));
    }
    if (type !== TYPE.file) flags |= type === TYPE.link ? Flag.Link : Flag.Special;
    const length = this.long('length');
    const stamp = stampOf(low, high, length, seconds, nanos);
    rows.setFile(row, flags, seconds, stamp, places.size ? this.long('size') : length, length);

    const links = this.word('links') || 1;
    const id = this.long('cloneId') ? 'cloneId' : 'inode';
    if (links > 1 || this.word('extendedFlags') & MAY_SHARE_BLOCKS) {
      rows.share(row, this.word(id), onDevice(this.word(id, 1), this.word('device')), links);
    }
  }

  private word(field: Field, index = 0): number {
    return this.places[field] && this.reply.i32(this.places[field] + 4 * index);
  }

  private long(field: Field): number {
    return this.places[field] && this.reply.i64(this.places[field]);
  }
}
