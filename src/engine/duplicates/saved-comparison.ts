import * as v from 'valibot';
import type { Chunks } from '../store/chunks';
import { Comparison } from './comparison';

const PART = 'comparison';
const FORMAT_VERSION = 1;
const Saved = v.object({ version: v.literal(FORMAT_VERSION), comparison: Comparison });

export function saveComparison(chunks: Chunks, snapshotId: string, comparison: Comparison): Promise<void> {
  return chunks.writeJson(snapshotId, PART, { version: FORMAT_VERSION, comparison });
}

/** Gives nothing if the app ended before the comparison did. */
export async function loadComparison(chunks: Chunks, snapshotId: string): Promise<Comparison | undefined> {
  const saved = await chunks.readJson(snapshotId, PART);
  return saved === undefined ? undefined : v.parse(Saved, saved).comparison;
}
