import type { RawPath } from '../../../model/path';
import type { Inventory } from '../../inventory/inventory';
import { dataTrashFolder, TRASH_PREFIX } from './names';

/** The app trash, as far as a scan came across it. */
export function trashNodes({ tree }: Inventory, dataFolder: RawPath): number[] {
  const folder = tree.find(dataTrashFolder(dataFolder));
  const nodes = folder === undefined ? [] : tree.children(folder);
  const { count, names, nameEnd } = tree;
  const firstByte = TRASH_PREFIX.charCodeAt(0);
  for (let node = 1; node < count; node++) {
    const start = nameEnd[node - 1];
    if (names[start] !== firstByte) continue;
    let at = 1;
    while (names[start + at] === TRASH_PREFIX.charCodeAt(at)) at++;
    if (at === TRASH_PREFIX.length && start + at <= nameEnd[node]) nodes.push(node);
  }
  return nodes;
}
