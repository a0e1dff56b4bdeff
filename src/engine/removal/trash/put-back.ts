import { joinPath, parentPath, type RawPath } from '../../../model/path';
import type { Files } from '../../ports/files';
import { entryAt } from '../sites';
import { numberedName } from './names';

/**
 * A free path for something called `name` at the end of `way`. Folders that are gone are made again. Where a
 * file or a link has taken a folder's place, the way ends early. A taken name gets a number.
 */
export async function placeFor(
  files: Files,
  way: RawPath[],
  name: string,
  firstNumber = 1,
): Promise<RawPath> {
  let folder = parentPath(way[0]);
  for (const step of way) {
    const entry = await entryAt(files, step);
    if (entry && entry.kind !== 'folder') break;
    if (!entry) await files.makeFolder(step);
    folder = step;
  }
  for (let number = firstNumber; ; number++) {
    const path = joinPath(folder, numberedName(name, number));
    if (!(await entryAt(files, path))) return path;
  }
}
