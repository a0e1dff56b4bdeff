import type { Belonging } from '../../model/app';
import { groupBy } from '../../model/basics';
import type { Objection } from '../../model/obstacle';
import { ancestorsOf, type RawPath } from '../../model/path';
import { Lookups } from '../classify/lookups';
import type { Core } from '../core';
import type { Check } from '../removal/verdict';
import { AppList } from './app-list';
import { readBundles } from './bundle';
import { Disk } from './disk';
import { idsOf } from './keys';

const isAmong = (items: ReadonlySet<RawPath>, path: RawPath) =>
  [path, ...ancestorsOf(path)].some((step) => items.has(step));

/** The apps that keep an item, and that go in the same run, as one of `items` or inside one. */
export function appsGoingWith(belonging: Belonging | undefined, items: ReadonlySet<RawPath>) {
  return belonging?.keptBy?.paths.filter((path) => isAmong(items, path));
}

/**
 * An app's data stays while any app that owns it does. This must be the last check: it counts on the other
 * candidates going, since nothing has objected to them.
 */
export function hasLostItsApp({ ports, store }: Core): Check {
  return async (candidates) => {
    const disk = new Disk(ports, new Lookups(ports));
    const going = new Set(candidates.map(({ outcome }) => outcome.path));
    // Once an app is in the app trash, what is at its path is a new one.
    const aboutToMove = new Set(candidates.map(({ at }) => at));
    const stays = (path: RawPath) => !isAmong(aboutToMove, path);
    const dependants = candidates.flatMap((candidate) => {
      const { keptBy, isLeftover } = candidate.outcome.belonging ?? {};
      return keptBy ? [{ ...candidate, ...keptBy, isLeftover }] : [];
    });

    const objections = new Map<number, Objection>();
    for (const group of groupBy(dependants, ({ system, home }) => system + home).values()) {
      const list = await AppList.of(disk, group[0].system, group[0].home);
      const seen = group[0].system === 'mac' ? store.seenApps.all().map(({ app }) => app) : [];
      const places = [...list.bundles, ...seen.map(({ path }) => path)];
      const bundles = await readBundles(disk, places.filter(stays), seen);
      // Where a seen app no longer is, there is no id to read.
      const there = bundles.map(({ app }) => app).filter(({ id, path }) => id ?? list.bundles.has(path));
      const apps = [...there, ...list.registered];
      const taken = new Set(apps.flatMap((app) => [...idsOf(app), ...app.names]));
      const isUnsure = list.gap?.cause === 'unreadable' || bundles.some(({ isUnreadable }) => isUnreadable);

      for (const { index, at, outcome, keys, paths, isLeftover } of group) {
        const looks = await Promise.all(paths.filter(stays).map((path) => disk.lookups.stat(path)));
        const comesBack = at !== outcome.path && outcome.goesWith?.some((app) => !isAmong(going, app));
        if (comesBack || looks.some((entry) => entry !== 'missing') || keys.some((key) => taken.has(key)))
          objections.set(index, { error: 'app_installed' });
        else if (isLeftover && isUnsure) objections.set(index, { error: 'apps_unknown' });
      }
    }
    return candidates.map(({ index }) => objections.get(index));
  };
}
