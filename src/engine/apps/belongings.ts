import type { App, InstalledApp } from '../../model/app';
import { groupBy } from '../../model/basics';
import { isWithin, type RawPath } from '../../model/path';
import type { AppIndex } from './app-index';
import { diskOf } from './app-list';
import type { DataEntry } from './entries';
import { vendorOf } from './keys';

/** The files of each app. One that several apps use is listed under each, and names them all. */
export function belongingsOf(entries: readonly DataEntry[], index: AppIndex, ownHome: RawPath | undefined) {
  const homes = [...new Set(entries.map(({ home }) => home))];
  const isFor = (home: RawPath | undefined, app: App) => homesOf(app, homes, ownHome).includes(home);
  const isOwn = (app: App) => isFor(ownHome, app);
  const files = entries.flatMap((entry) => {
    const { node, home, system, kind, isGuarded } = entry;
    const claim = index.claimOn(entry);
    if (!claim || isGuarded) return [];
    const { owners, sharers, keys } = claim;
    const users = [...owners, ...sharers].filter((app) => isOwn(app) || isFor(home, app));
    const keptBy = { system, home, keys, paths: [...new Set(users.map(({ path }) => path))] };
    return owners.flatMap((app) => {
      if (!app.id || !isFor(home, app)) return [];
      const isOfHelper =
        claim.evidence === 'id' && app.helperIds.some((id) => id !== app.id && keys.includes(id));
      // Another vendor's helper is also in apps that were not found.
      if (isOfHelper && vendorOf(entry.key) !== vendorOf(app.id)) return [];
      const evidence = isOfHelper ? 'helper' : claim.evidence;
      const belonging = { appId: app.id, appName: app.name, isLeftover: false, kind, evidence, keptBy };
      return [{ app, file: { node, belonging } }];
    });
  });
  const byApp = groupBy(files, ({ app }) => app);
  return { isOwn, of: (app: App): InstalledApp['files'] => byApp.get(app)?.map(({ file }) => file) ?? [] };
}

/** An app in a home, or on another Mac's disk, has its data there. Any other has it in the user's own home. */
function homesOf({ path }: App, homes: RawPath[], own: RawPath | undefined): (RawPath | undefined)[] {
  const around = homes.filter((home) => isWithin(path, home)).sort((a, b) => b.length - a.length);
  if (around.length > 0) return [around[0]];
  const onItsDisk = homes.filter((home) => {
    const disk = diskOf(home);
    return disk && disk !== '/' && isWithin(path, disk);
  });
  return onItsDisk.length > 0 ? onItsDisk : [own];
}
