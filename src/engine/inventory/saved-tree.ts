import * as v from 'valibot';
import { Count, sum } from '../../model/basics';
import { inSteps } from '../pace';
import type { Chunks } from '../store/chunks';
import { SHARED_ROW } from '../tree/columns';
import { TOP, Tree } from '../tree/tree';
import { Details } from './details';
import { loadFindings, saveFindings } from './saved-findings';

const FORMAT_VERSION = 1;
const SavedDetails = v.object({
  version: v.literal(FORMAT_VERSION),
  ...Details.entries,
  classification: v.omit(Details.entries.classification, ['marks', 'findings']),
  findingCount: Count,
});

const COLUMNS = [
  'parent',
  'firstChild',
  'childCount',
  'nameEnd',
  'names',
  'size',
  'length',
  'modified',
  'stamp',
  'flags',
  'shared',
] as const;

/** The filled part of a column, in the machine's byte order, which is little-endian on every platform here. */
function bytesOf(tree: Tree, name: (typeof COLUMNS)[number]): Uint8Array {
  const rows =
    name === 'names'
      ? tree.nameStart(tree.count)
      : name === 'shared'
        ? tree.sharedCount * SHARED_ROW
        : tree.count;
  const { buffer, byteOffset, BYTES_PER_ELEMENT } = tree[name];
  return new Uint8Array(buffer, byteOffset, rows * BYTES_PER_ELEMENT);
}

export function savedBytes(tree: Tree): number {
  return sum(COLUMNS, (name) => bytesOf(tree, name).length);
}

export async function saveTree(
  chunks: Chunks,
  snapshotId: string,
  tree: Tree,
  { roots, classification: { marks, findings, ...classification } }: Details,
): Promise<void> {
  for (const name of COLUMNS) await chunks.write(snapshotId, name, bytesOf(tree, name));
  await chunks.write(snapshotId, 'marks', new Uint8Array(marks.buffer));
  await saveFindings(chunks, snapshotId, findings);
  await chunks.writeJson(snapshotId, 'details', {
    version: FORMAT_VERSION,
    roots,
    classification,
    findingCount: findings.length,
  });
}

/** Gives nothing if a part is missing, as when the disk was too full for it. The tree is not tallied yet. */
export async function loadTree(
  chunks: Chunks,
  snapshotId: string,
): Promise<{ tree: Tree; details: Details } | undefined> {
  const details = await chunks.readJson(snapshotId, 'details');
  const marks = await chunks.read(snapshotId, 'marks');
  if (!details || !marks) return undefined;
  const tree = new Tree();
  for (const name of COLUMNS) {
    const bytes = await chunks.read(snapshotId, name);
    if (!bytes) return undefined;
    Object.assign(tree, { [name]: Reflect.construct(tree[name].constructor, [bytes.buffer]) as unknown });
  }
  tree.count = tree.parent.length;
  tree.sharedCount = tree.shared.length / SHARED_ROW;
  const saved = v.parse(SavedDetails, details);
  const findings = await loadFindings(chunks, snapshotId, saved.findingCount);
  if (!findings) return undefined;
  const classification = { ...saved.classification, findings, marks: new Uint16Array(marks.buffer) };
  return { tree, details: { ...saved, classification } };
}

/** SQLite does not notice damage inside a chunk. Rows that are no tree could make a walk over them endless. */
export function shapeChecks({
  count,
  parent,
  firstChild,
  childCount,
  nameEnd,
  names,
}: Tree): Generator<void> {
  return inSteps(count, (from, to) => {
    for (let node = from; node < to; node++) {
      const folder = parent[node];
      const first = firstChild[node];
      const isInFolder =
        node === TOP ||
        (folder < node && node >= firstChild[folder] && node < firstChild[folder] + childCount[folder]);
      const hasOwnChildren =
        childCount[node] === 0 ||
        (first > node && parent[first] === node && parent[first + childCount[node] - 1] === node);
      const isNamed = nameEnd[node] <= names.length && (node === TOP || nameEnd[node] > nameEnd[node - 1]);
      if (!isInFolder || !hasOwnChildren || !isNamed) throw new Error('The saved tree is damaged');
    }
  });
}
