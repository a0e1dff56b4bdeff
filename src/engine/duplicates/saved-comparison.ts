import * as v from 'valibot';
import type { Chunks } from '../store/chunks';
import { Comparison } from './comparison';

const PART = 'comparison';
const FORMAT_VERSION = 1;
const Saved = v.object({ version: v.literal(FORMAT_VERSION), comparison: Comparison });

export function saveComparison(chunks: Chunks, snapshotId: string, comparison: Comparison): Promise<void> {
  const saved = JSON.stringify({ version: FORMAT_VERSION, comparison });
  return chunks.write(snapshotId, PART, new TextEncoder().encode(saved));
}

/** Gives nothing if the app ended before the comparison did. */
export async function loadComparison(chunks: Chunks, snapshotId: string): Promise<Comparison | undefined> {
  const bytes = await chunks.read(snapshotId, PART);
  return bytes && v.parse(Saved, JSON.parse(new TextDecoder().decode(bytes))).comparison;
}
