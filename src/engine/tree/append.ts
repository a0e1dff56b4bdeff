import { SHARED_ROW, type Columns, type Rows } from './columns';
import { Flag } from './flags';

/** Adds what was found in `folders`, for which the first rows stand. The other rows become new nodes. */
export function appendListings(tree: Columns, folders: readonly number[], rows: Rows): void {
  const first = tree.count;
  const shift = first - folders.length;
  const nameShift = tree.nameStart(first);
  tree.count = rows.count + shift;
  tree.reserve(tree.count, nameShift + rows.names.length);
  tree.names.set(rows.names, nameShift);

  const { parent, firstChild, childCount, nameEnd, flags } = tree;
  folders.forEach((node, row) => {
    if (!(rows.flags[row] & Flag.Unread)) flags[node] &= ~Flag.Unread;
    firstChild[node] = rows.firstChild[row] + shift;
    childCount[node] = rows.childCount[row];
  });
  for (let row = folders.length; row < rows.count; row++) {
    const above = rows.parent[row];
    parent[row + shift] = above < folders.length ? folders[above] : above + shift;
    nameEnd[row + shift] = rows.nameEnd[row] + nameShift;
    if (rows.childCount[row] === 0) continue;
    firstChild[row + shift] = rows.firstChild[row] + shift;
    childCount[row + shift] = rows.childCount[row];
  }
  copySizes(tree, first, rows, folders.length);
}

/** Copies what sizing found out, from `firstRow` on, to the nodes from `firstNode` on. */
export function copySizes(tree: Columns, firstNode: number, rows: Rows, firstRow = 0): void {
  for (const field of ['size', 'length', 'modified', 'stamp', 'flags'] as const) {
    tree[field].set(rows[field].subarray(firstRow), firstNode);
  }
  const { shared } = rows;
  for (let at = 0; at < shared.length; at += SHARED_ROW) {
    tree.share(shared[at] - firstRow + firstNode, shared[at + 1], shared[at + 2], shared[at + 3]);
  }
}
