import { groupBy } from '../../model/basics';
import { joinPath, pathBytes, rawPath, type RawPath } from '../../model/path';
import { objectIdIn, type ToolObject } from '../../model/tool';
import { Flag } from '../tree/flags';
import { mix } from '../tree/stamp';
import type { Tree } from '../tree/tree';

const LABEL_LIMIT = 80;

export const shortLabel = ({ label }: ToolObject) => label.replace(/\s+/g, ' ').slice(0, LABEL_LIMIT);

/** A name can have no slash. The id comes last, so that a path leads to its object whatever that is called by then. */
function nameOf(object: ToolObject): RawPath {
  const { id, label } = object;
  return rawPath(label === id ? id : `${shortLabel(object).replace(/\S*\/ ?/g, '')} ${id}`);
}

export const pathOf = (root: RawPath, object: ToolObject) =>
  joinPath(root, `${object.kind}/${nameOf(object)}`);

/** The `objectKey` of the object at a path. */
export function keyAt(path: RawPath): string {
  const [, kind, name = ''] = path.split('/');
  return `${kind}/${objectIdIn(name)}`;
}

export function stampOfObject({ version }: ToolObject): number {
  return pathBytes(rawPath(version)).reduce(mix, 1) >>> 0;
}

/** Fills a tool's location with a folder for each kind. Objects are special files, which nothing opens. */
export function addObjects(tree: Tree, root: number, objects: readonly ToolObject[]): void {
  function fill(folder: number, names: RawPath[]): number[] {
    tree.flags[folder] = Flag.Folder;
    tree.firstChild[folder] = tree.count;
    tree.childCount[folder] = names.length;
    return names.map((name) => tree.addName(folder, pathBytes(name)));
  }

  const kinds = groupBy(objects, ({ kind }) => kind);
  const folders = fill(root, [...kinds.keys()].map(rawPath));
  [...kinds.values()].forEach((ofKind, at) => {
    const nodes = fill(folders[at], ofKind.map(nameOf));
    ofKind.forEach((object, index) => {
      const { modifiedSeconds, sizeBytes } = object;
      tree.setFile(nodes[index], Flag.Special, modifiedSeconds, stampOfObject(object), sizeBytes, sizeBytes);
    });
  });
}
