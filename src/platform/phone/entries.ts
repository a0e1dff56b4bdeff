import type { Entry, Files, Volume } from '../../engine/ports/files';
import { pathBytes, pathText, type RawPath } from '../../model/path';
import { fileProblemOf, Problem, type FileProblem } from '../../model/problem';

const ENTRIES_AT_ONCE = 1000;

/** A phone tells neither the space on disk, nor which names share a file. */
export function phoneEntry(name: RawPath, kind: Entry['kind'], length: number, modifiedMs: number): Entry {
  const bytes = kind === 'file' ? length : 0;
  const modifiedSeconds = Math.floor(modifiedMs / 1000);
  const modifiedNanos = (modifiedMs - modifiedSeconds * 1000) * 1_000_000;
  return {
    name,
    kind,
    sizeBytes: bytes,
    lengthBytes: bytes,
    modifiedSeconds,
    modifiedNanos,
    inode: 0n,
    links: 1,
  };
}

/** A camera folder comes as one reply with many thousands of items, so the screen gets a turn in between. */
export async function entriesOf<Item>(items: Item[], entryOf: (item: Item) => Entry): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const item of items) {
    if (entries.push(entryOf(item)) % ENTRIES_AT_ONCE === 0) await new Promise((go) => setTimeout(go, 0));
  }
  return entries;
}

/** No library gives the capacity of any storage but the phone's own. */
export function unmeasuredVolume(id: string, name: string): Volume {
  return { id, name, totalBytes: 0, freeBytes: 0 };
}

export function bytesOfBase64(text: string): Uint8Array {
  return pathBytes(atob(text) as RawPath);
}

export function problemAt(path: RawPath, code: FileProblem, cause?: unknown): Problem {
  return new Problem(code, { path: pathText(path) }, { cause });
}

export function exists(files: Files, path: RawPath): Promise<boolean> {
  return files.stat(path).then(
    () => true,
    (error: unknown) => {
      if (fileProblemOf(error) !== 'missing') throw error;
      return false;
    },
  );
}

/** The libraries would follow a link, wait on a pipe, or start a download. */
export async function localFile(files: Files, path: RawPath): Promise<Entry> {
  const entry = await files.stat(path);
  if (entry.kind !== 'file') throw problemAt(path, 'io_error');
  if (entry.isCloudOnly) throw problemAt(path, 'cloud_only');
  return entry;
}
