import type { Site } from '../../model/cleanup-run';
import { ancestorsOf, isWithin, type RawPath } from '../../model/path';
import { fileProblemOf, isAbsence } from '../../model/problem';
import type { Entry, Files } from '../ports/files';

/** What is at `path`, if anything. "Cannot look" is not "nothing there", and rejects. */
export async function entryAt(files: Files, path: RawPath): Promise<Entry | undefined> {
  try {
    return await files.stat(path);
  } catch (error) {
    if (isAbsence(error)) return undefined;
    throw error;
  }
}

/** The folders from the location down to `folder`. */
export function wayTo(site: Site, folder: RawPath): RawPath[] {
  return [folder, ...ancestorsOf(folder)].filter((step) => isWithin(step, site.path)).reverse();
}

/** Whether each of these is a folder, and not a link to one. */
export async function areFolders(files: Files, paths: RawPath[]): Promise<boolean> {
  const entries = await Promise.all(paths.map((path) => entryAt(files, path)));
  return entries.every((entry) => entry?.kind === 'folder');
}

/** Tells a disk that was unplugged, or a grant that was revoked, from a location that was deleted. */
export async function isAttached(files: Files, site: Site): Promise<boolean> {
  try {
    // On a phone, this regains access after a restart.
    await files.resolve(site.uri).catch(fileProblemOf);
    for (const folder of [site.path, ...ancestorsOf(site.path)]) {
      if (await entryAt(files, folder)) return (await files.volume(folder)).id === site.volumeId;
    }
  } catch (error) {
    fileProblemOf(error);
  }
  return false;
}

/** Free space on the sites' volumes together, if all of them answer. */
export async function freeBytesAt(files: Files, sites: readonly Site[]): Promise<number | undefined> {
  let total = 0;
  for (const site of new Map(sites.map((site) => [site.volumeId, site])).values()) {
    const volume = await files.volume(site.path).catch(fileProblemOf);
    if (typeof volume === 'string') return undefined;
    total += volume.freeBytes;
  }
  return total;
}
