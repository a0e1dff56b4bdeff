import type { Place } from '../../../engine/ports/device';
import { baseName, pathText, rawPath } from '../../../model/path';

/** A desktop needs no grant: the path is the location's uri. */
export function place(kind: Place['kind'], folder: string): Place {
  const path = rawPath(folder);
  return { kind, name: pathText(baseName(path)), path, grant: () => Promise.resolve(folder) };
}
