import { isWithin, type RawPath } from '../../model/path';
import { toolAt } from '../../model/tool';
import type { Root } from '../inventory/details';
import type { Files } from '../ports/files';

export interface ScanLocation {
  id: string;
  /** Resolved. */
  path: RawPath;
}

/** Folds locations that repeat another, or lie inside another on its volume, into one root. */
export async function rootsOf(locations: readonly ScanLocation[], files: Files): Promise<Root[]> {
  const roots: Root[] = [];
  for (const { id, path } of [...locations].sort((a, b) => a.path.length - b.path.length)) {
    const volume = await files.volume(path);
    const outer = roots.find((root) => isWithin(path, root.path) && root.volume.id === volume.id);
    if (outer) outer.locationIds.push(id);
    else roots.push({ path, locationIds: [id], volume });
  }
  // A volume is asked about through its first root, which had better be a folder.
  return [...roots.filter(({ path }) => !toolAt(path)), ...roots.filter(({ path }) => toolAt(path))];
}
