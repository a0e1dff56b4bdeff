import { closeSync, constants, lstatSync, openSync, readSync } from 'node:fs';
import { createRequire } from 'node:module';
import type * as Xxhash from '@node-rs/xxhash';
import { HEAD_BYTES, identityOf, isAsScanned } from '../../../engine/duplicates/as-scanned';
import type { CompareJob, Reading, Readings } from '../../../engine/ports/comparer';
import type { LeftOutReason } from '../../../model/duplicate-group';
import type { RawPath } from '../../../model/path';
import { diskPath, entryOf } from '../files/entry';
import { problemOfError } from '../files/errors';
import { addressOf } from '../files/libc';

/** Two steps fit in a core's own cache. Stored hashes depend on it. */
const STEP_BYTES = 128 * 1024;
const PAGE_BYTES = 4096;
const JOB_BYTES = 64 * 1024 * 1024;
/** A job's other files are opened anew for each step. */
const MOST_OPEN = 8;
/** A pipe that is put in a file's place must not block the thread. */
const READ_ONLY = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK;

/** Some processors copy at a third of their speed to an address that is just past the start of a page. */
const memory = Buffer.allocUnsafeSlow(2 * STEP_BYTES + PAGE_BYTES);
const aligned = memory.subarray(PAGE_BYTES - (addressOf(memory) % PAGE_BYTES));
let xxhash: typeof Xxhash | undefined;

/**
 * Seeded with the hash of the steps before, so that any thread can carry on from there. It is XXH64, since
 * this library's XXH3 is several times slower.
 */
function hashOn(before: bigint, step: Uint8Array): bigint {
  // Loaded late, since most threads only ever list folders.
  xxhash ??= createRequire(import.meta.filename)('@node-rs/xxhash') as typeof Xxhash;
  return xxhash.xxh64(step, before);
}

const hex = (hash: bigint) => hash.toString(16).padStart(16, '0');
const stepsOf = (size: number) => ({
  lead: aligned.subarray(0, size),
  other: aligned.subarray(STEP_BYTES, STEP_BYTES + size),
});
const WHOLE_STEPS = stepsOf(STEP_BYTES);

/** One file of a job, until it has its answer. */
class Source {
  answer?: Reading | LeftOutReason;
  private descriptor?: number;

  constructor(
    private readonly path: RawPath,
    private readonly stamp: number,
  ) {}

  /** Tells whether it could fill `step`. If not, the file has its answer. */
  read(step: Buffer, offset: number): boolean {
    try {
      this.descriptor ??= openSync(diskPath(this.path), READ_ONLY);
      for (let filled = 0; filled < step.length && !this.answer;) {
        const count = readSync(this.descriptor, step, filled, step.length - filled, offset + filled);
        if (count === 0) this.answer = 'changed';
        filled += count;
      }
    } catch (error) {
      this.answer = problemOfError(error);
    }
    return !this.answer;
  }

  /** What was read counts only if the path still leads to the file that was scanned. */
  finish(reading: Reading): void {
    try {
      const entry = entryOf(this.path, lstatSync(diskPath(this.path), { bigint: true }));
      this.answer = isAsScanned(entry, this.stamp) ? { ...reading, identity: identityOf(entry) } : 'changed';
    } catch (error) {
      this.answer = problemOfError(error);
    }
  }

  close(): void {
    if (this.descriptor !== undefined) closeSync(this.descriptor);
    this.descriptor = undefined;
  }
}

/**
 * Reads the files side by side, and compares each step with the first file's. One that differs stops before
 * that step, to be compared again with those that differ in the same way. So no match rests on a hash.
 */
export function compareFiles({ files, length, offset, hash: before }: CompareJob): Readings {
  const sources = files.map(({ path, stamp }) => new Source(path, stamp));
  const isHead = offset === 0 && length > STEP_BYTES;
  const end = isHead ? HEAD_BYTES : Math.min(length, offset + JOB_BYTES / files.length);
  let hash = BigInt(`0x0${before}`);
  let alike = sources;
  do {
    const size = isHead ? HEAD_BYTES : Math.min(STEP_BYTES, length - offset);
    const { lead, other } = size === STEP_BYTES ? WHOLE_STEPS : stepsOf(size);
    const still: Source[] = [];
    for (const source of alike) {
      const isLead = still.length === 0;
      if (source.read(isLead ? lead : other, offset)) {
        if (isLead || other.equals(lead)) still.push(source);
        else source.finish({ offset, hash: hex(hash), ahead: hex(hashOn(hash, other)) });
      }
      if (source.answer || still.length > MOST_OPEN) source.close();
    }
    alike = still;
    hash = hashOn(hash, lead);
    offset += size;
  } while (offset < end && alike.length > 1);

  for (const source of alike) {
    source.close();
    source.finish({ offset, hash: hex(hash) });
  }
  return sources.map(({ answer = 'io_error' }) => answer);
}
