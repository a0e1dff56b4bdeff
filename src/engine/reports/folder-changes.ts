import { sum } from '../../model/basics';
import type { Category } from '../../model/category';
import { baseName, byPath, joinPath, pathText, type RawPath } from '../../model/path';
import type { Outline } from './outline';

/** A folder is named when it accounts for this share of all the growing and shrinking. */
const NOTABLE_SHARE = 0.02;
/** A folder that only one outline has counts as empty in the other, if that is right to within a tenth. */
const FLOORS_TO_COUNT = 10;

export interface FolderChange {
  path: string;
  name: string;
  category: Category;
  earlierBytes: number;
  laterBytes: number;
  changeBytes: number;
  /** Its figures leave out folders inside it that are named on their own. */
  isRest: boolean;
}

interface Folder {
  path: RawPath;
  parent?: RawPath;
  sizeBytes: number;
  category: Category;
}

/**
 * The most specific folders that explain the difference between two scans, largest change first. No byte is in
 * two of them. Only what both scans cover is compared.
 */
export function folderChanges(earlier: Outline, later: Outline): FolderChange[] {
  const pairs = pairsOf(earlier, later);
  const notableBytes = Math.max(
    1,
    NOTABLE_SHARE * sum(pairs, (pair) => Math.abs(pair.laterBytes - pair.earlierBytes)),
  );
  const changes: FolderChange[] = [];
  for (const { path, parent, category, earlierBytes, laterBytes, isRest } of pairs.reverse()) {
    const changeBytes = laterBytes - earlierBytes;
    const isNotable = Math.abs(changeBytes) >= notableBytes;
    if (isNotable)
      changes.push({
        path: pathText(path),
        name: pathText(baseName(path)),
        category,
        earlierBytes,
        laterBytes,
        changeBytes,
        isRest,
      });
    if (!parent) continue;
    parent.isRest ||= isNotable || isRest;
    parent.earlierBytes += isNotable ? 0 : earlierBytes;
    parent.laterBytes += isNotable ? 0 : laterBytes;
  }
  return changes.sort((a, b) => Math.abs(b.changeBytes) - Math.abs(a.changeBytes) || byPath(a, b));
}

interface Pair extends Pick<FolderChange, 'category' | 'earlierBytes' | 'laterBytes' | 'isRest'> {
  path: RawPath;
  parent?: Pair;
}

/** Each folder with its bytes in both scans, less those of the pairs inside it. Parents come first. */
function pairsOf(earlier: Outline, later: Outline): Pair[] {
  const [before, after] = [foldersOf(earlier), foldersOf(later)];
  const pairs = new Map<RawPath | undefined, Pair>();
  const folders = [...new Map([...before, ...after]).values()].sort((a, b) => a.path.length - b.path.length);
  for (const folder of folders) {
    const { path, category } = folder;
    const [was, is] = [before.get(path), after.get(path)];
    const parent = pairs.get(folder.parent);
    const floorBytes = (was ? later : earlier).floorBytes;
    if (!(was && is) && (!parent || folder.sizeBytes < FLOORS_TO_COUNT * floorBytes)) continue;
    const [earlierBytes, laterBytes] = [was?.sizeBytes ?? 0, is?.sizeBytes ?? 0];
    pairs.set(path, { path, parent, category, earlierBytes, laterBytes, isRest: false });
    if (!parent) continue;
    parent.earlierBytes -= earlierBytes;
    parent.laterBytes -= laterBytes;
  }
  return [...pairs.values()];
}

function foldersOf(outline: Outline): Map<RawPath, Folder> {
  const folders: Folder[] = [];
  for (const [parentIndex, name, sizeBytes, category] of outline.folders) {
    const parent = folders[parentIndex]?.path;
    folders.push({ path: parent ? joinPath(parent, name) : name, parent, sizeBytes, category });
  }
  return new Map(folders.map((folder) => [folder.path, folder]));
}
