import * as v from 'valibot';
import { Finding } from '../../model/finding';
import type { Chunks } from '../store/chunks';

/** Few enough for a phone to write or check between two frames. */
const FINDINGS_PER_PART = 500;
const Part = v.array(Finding);

export async function saveFindings(chunks: Chunks, snapshotId: string, findings: Finding[]): Promise<void> {
  for (let from = 0; from < findings.length; from += FINDINGS_PER_PART) {
    await chunks.writeJson(snapshotId, `findings${from}`, findings.slice(from, from + FINDINGS_PER_PART));
  }
}

export async function loadFindings(
  chunks: Chunks,
  snapshotId: string,
  count: number,
): Promise<Finding[] | undefined> {
  const findings = [];
  for (let from = 0; from < count; from += FINDINGS_PER_PART) {
    const part = await chunks.readJson(snapshotId, `findings${from}`);
    if (!part) return undefined;
    findings.push(...v.parse(Part, part));
  }
  return findings;
}
