import { ancestorsOf, isWithin, type RawPath } from '../../model/path';
import { toolAt } from '../../model/tool';
import type { Root } from '../inventory/details';
import { pacer } from '../pace';
import type { ScanPorts } from '../ports';
import type { Files } from '../ports/files';
import { isFenced } from './fence';
import { listingReader } from './listing-reader';
import { privacyOf } from './privacy';

export interface ScanLocation {
  id: string;
  /** Resolved. */
  path: RawPath;
}

/** Folds locations that repeat another, or that a walk of another comes to, into one root. */
export async function rootsOf(
  locations: readonly ScanLocation[],
  ports: ScanPorts,
  excluded: ReadonlySet<RawPath> = new Set(),
): Promise<Root[]> {
  const roots: Root[] = [];
  const byIdentity = new Map<string, Root>();
  for (const { id, path } of [...locations].sort((a, b) => a.path.length - b.path.length)) {
    const [volume, identity] = await Promise.all([ports.files.volume(path), identityOf(path, ports.files)]);
    const outer = roots.findLast((root) => isWithin(path, root.path) && root.volume.id === volume.id);
    const root: Root =
      byIdentity.get(identity) ??
      (outer && (await leadsTo(outer.path, path, ports, excluded))
        ? outer
        : { path, locationIds: [], volume });
    if (root.locationIds.push(id) === 1) roots.push(root);
    byIdentity.set(identity, root);
  }
  // A volume is asked about through its first root, which had better be a folder.
  return [...roots.filter(({ path }) => !toolAt(path)), ...roots.filter(({ path }) => toolAt(path))];
}

/** A bind mount gives one folder two paths. */
async function identityOf(path: RawPath, files: Files): Promise<string> {
  const entry = toolAt(path) ? undefined : await files.stat(path);
  return entry?.inode ? `${entry.device}:${entry.inode}` : path;
}

/** Whether a walk opens every folder between the two. */
async function leadsTo(
  outer: RawPath,
  inner: RawPath,
  ports: ScanPorts,
  excluded: ReadonlySet<RawPath>,
): Promise<boolean> {
  const reader = ports.folderReader ?? listingReader(ports.files, pacer(ports.clock));
  const { guarded: fence } = await privacyOf(ports.device);
  for (const folder of ancestorsOf(inner)
    .filter((above) => above.length > outer.length)
    .reverse()) {
    if (excluded.has(folder) || isFenced(fence, folder)) return false;
    const { problems } = await reader.list(
      { folders: [folder], fence, budget: 1 },
      new AbortController().signal,
    );
    if (problems.has(0)) return false;
  }
  return true;
}
