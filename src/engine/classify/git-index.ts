import { pathFromBytes, type RawPath } from '../../model/path';
import type { Pace } from '../pace';

// The layout is that of gitformat-index(5).
const SIGNATURE = 0x44495243;
const SPLIT_EXTENSION = 0x6c696e6b;
const HEADER_BYTES = 12;
const STAT_BYTES = 40;
const EXTENDED_FLAG = 0x4000;
const NAME_LENGTH = 0xfff;
const ENTRIES_PER_STEP = 512;
/** SHA-1 and SHA-256. The file does not say which, but only one of them lets it be read to its end. */
const HASH_SIZES = [20, 32];

export interface GitIndex {
  /** From the top of the work tree. A folder that a sparse checkout leaves out ends in a slash. */
  paths: RawPath[];
  /** The name of the file that holds the rest of a split index. */
  sharedIndex?: string;
}

/** Gives nothing for a damaged index, or for a version that is not known. */
export async function readGitIndex(bytes: Uint8Array, pace: Pace): Promise<GitIndex | undefined> {
  for (const hashSize of HASH_SIZES) {
    const index = await new IndexReader(bytes, hashSize).read(pace);
    if (index) return index;
  }
  return undefined;
}

class IndexReader {
  private readonly view: DataView;
  /** Where the closing checksum starts. */
  private readonly end: number;
  private at = HEADER_BYTES;
  private version = 0;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly hashSize: number,
  ) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.end = bytes.length - hashSize;
  }

  async read(pace: Pace): Promise<GitIndex | undefined> {
    const { view, end } = this;
    if (end < HEADER_BYTES || view.getUint32(0) !== SIGNATURE) return undefined;
    this.version = view.getUint32(4);
    if (this.version < 2 || this.version > 4) return undefined;

    const index: GitIndex = { paths: [] };
    for (let left = view.getUint32(8); left > 0; left--) {
      const path = this.entry(index.paths.at(-1) ?? '');
      if (path === undefined) return undefined;
      index.paths.push(path);
      if (left % ENTRIES_PER_STEP === 0) await pace();
    }
    for (; this.at + 8 <= end; this.at += 8 + view.getUint32(this.at + 4)) {
      if (view.getUint32(this.at) !== SPLIT_EXTENSION) continue;
      const hash = this.bytes.subarray(this.at + 8, this.at + 8 + this.hashSize);
      const digits = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0'));
      if (hash.some(Boolean)) index.sharedIndex = `sharedindex.${digits.join('')}`;
    }
    return this.at === end ? index : undefined;
  }

  private entry(previous: string): RawPath | undefined {
    const start = this.at;
    const flagsAt = start + STAT_BYTES + this.hashSize;
    if (flagsAt + 2 > this.end) return undefined;
    const flags = this.view.getUint16(flagsAt);
    this.at = flagsAt + (flags & EXTENDED_FLAG ? 4 : 2);

    // Version 4 writes only how a path differs from the one before it, and pads nothing.
    const keptLength = this.version === 4 ? previous.length - this.number() : 0;
    const nameEnd = this.bytes.indexOf(0, this.at);
    const length = keptLength + nameEnd - this.at;
    if (keptLength < 0 || nameEnd < 0 || length !== (flags & NAME_LENGTH)) return undefined;
    const path = previous.slice(0, keptLength) + pathFromBytes(this.bytes.subarray(this.at, nameEnd));
    this.at = this.version === 4 ? nameEnd + 1 : start + ((nameEnd - start + 8) & ~7);
    return path as RawPath;
  }

  private number(): number {
    let value = this.bytes[this.at] & 0x7f;
    while (this.bytes[this.at++] & 0x80) value = (value + 1) * 0x80 + (this.bytes[this.at] & 0x7f);
    return value;
  }
}
