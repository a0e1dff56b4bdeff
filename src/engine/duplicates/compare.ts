import { groupBy, sum } from '../../model/basics';
import { fileProblemOf } from '../../model/problem';
import { keepBusy, untilStopped } from '../jobs';
import type { Comparer, Reached, Reading, Readings } from '../ports/comparer';
import type { Tree } from '../tree/tree';
import type { Comparison } from './comparison';

interface Alike extends Reached {
  nodes: number[];
}

export interface CompareOptions {
  signal?: AbortSignal;
  /** Gets the share of the bytes that have been read or ruled out, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/**
 * Splits each set of files of one length until those that are left together are identical. A file is read
 * only while another is like it. Of two paths to one file, the first stands for it. Stopping keeps what was found.
 */
export async function compare(
  tree: Tree,
  sets: readonly number[][],
  comparer: Comparer,
  { signal, onProgress }: CompareOptions = {},
): Promise<Omit<Comparison, 'status'>> {
  const result: Omit<Comparison, 'status'> = { matches: [], leftOut: [] };
  const bytesAhead = ({ nodes, offset }: Alike) => nodes.length * (tree.length[nodes[0]] - offset);
  // The longest work is taken first, so that all cores finish together.
  const waiting = sets
    .map((nodes): Alike => ({ nodes, offset: 0, hash: '' }))
    .sort((a, b) => bytesAhead(a) - bytesAhead(b));
  const totalBytes = sum(waiting, bytesAhead);
  let settledBytes = 0;

  function split({ nodes }: Alike, readings: Readings): Alike[] {
    const distinct = new Map<string | number, Reading & { node: number }>();
    readings.forEach((reading, at) => {
      const node = nodes[at];
      if (typeof reading === 'string') result.leftOut.push({ node, reason: reading });
      else if (!distinct.has(reading.identity ?? node))
        distinct.set(reading.identity ?? node, { ...reading, node });
    });
    return [...groupBy(distinct.values(), ({ offset, hash, ahead }) => `${offset} ${hash} ${ahead}`).values()]
      .filter((part) => part.length > 1)
      .map((part) => ({ nodes: part.map(({ node }) => node), offset: part[0].offset, hash: part[0].hash }));
  }

  async function advance(set: Alike, stop: AbortSignal): Promise<void> {
    const { nodes, offset, hash } = set;
    const named = nodes.map((node) => ({ path: tree.path(node), stamp: tree.stamp[node] }));
    const readings = await comparer
      .advance({ files: named, length: tree.length[nodes[0]], offset, hash }, stop)
      .catch((error: unknown) => nodes.map(() => fileProblemOf(error)));
    if (stop.aborted) return;
    const parts = split(set, readings);
    for (const part of parts) {
      if (bytesAhead(part) > 0) waiting.push(part);
      else result.matches.push({ hash: part.hash, nodes: part.nodes, fileCount: 1 });
    }
    settledBytes += bytesAhead(set) - sum(parts, bytesAhead);
    onProgress?.(settledBytes / totalBytes);
  }

  await untilStopped(signal, ({ signal: stop }) =>
    keepBusy(comparer.jobsAtOnce, () => {
      const set = stop.aborted ? undefined : waiting.pop();
      return set && advance(set, stop);
    }),
  );
  return result;
}
