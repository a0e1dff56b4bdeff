import type { App, AppListGap, InstalledApp } from '../../model/app';
import { groupBy } from '../../model/basics';
import type { Finding } from '../../model/finding';
import type { RawPath } from '../../model/path';
import { Findings } from '../classify/findings';
import type { Search } from '../classify/search';
import { AppIndex } from './app-index';
import { AppList } from './app-list';
import { belongingsOf } from './belongings';
import { readBundles, type Bundle } from './bundle';
import { Disk } from './disk';
import { dataEntriesIn } from './entries';
import { leftoversAmong } from './leftovers';
import { scannedBundles } from './scanned-bundles';
import { whereabouts } from './whereabouts';

interface FoundApps {
  apps: InstalledApp[];
  leftovers: Finding[];
  appListGap?: AppListGap;
}

/** The installed apps with their files, and what removed apps have left. `matches` are the profiles' findings. */
export async function findApps(
  search: Search,
  homes: readonly RawPath[],
  matches: readonly Finding[],
  seenApps: readonly App[],
): Promise<FoundApps> {
  const { tree, ports, lookups } = search;
  const disk = new Disk(ports, lookups, tree);
  const inHomes = (await Promise.all(homes.map((home) => dataEntriesIn(search, home)))).flat();
  const entries = [...new Map(inHomes.map((entry) => [entry.node, entry])).values()];
  const scopes = await Promise.all(
    [...groupBy(entries, ({ system, home }) => system + home).values()].map(async (own) => {
      const [{ system, home }] = own;
      const list = await AppList.of(disk, system, home);
      if (system === 'mac') await list.searchVolumes();
      return { system, list, own };
    }),
  );

  const fates = await Promise.all(
    (entries.length > 0 ? seenApps : []).map(
      async ({ path }) => (await disk.patiently(whereabouts(lookups, path))) ?? 'absent',
    ),
  );
  const seenAs = (fate: (typeof fates)[number]) => seenApps.filter((_, index) => fates[index] === fate);
  const scanned = new Map((await scannedBundles(search)).map((bundle) => [bundle.path, bundle]));
  const roleOf = ({ app }: Bundle) => scanned.get(app.path)?.role ?? 'app';
  const paths = [
    ...scanned.keys(),
    ...scopes.flatMap(({ list }) => [...list.bundles]),
    ...seenAs('here').map(({ path }) => path),
  ];
  const bundles = await readBundles(disk, paths, seenApps);
  const present = bundles.filter((bundle) => roleOf(bundle) !== 'trashed').map(({ app }) => app);
  const trashed = bundles.filter((bundle) => roleOf(bundle) === 'trashed').map(({ app }) => app);
  const proper = bundles.filter((bundle) => roleOf(bundle) === 'app');
  const unreadable = proper.find(({ isUnreadable }) => isUnreadable);

  const known = {
    absent: new AppIndex(seenAs('absent')),
    former: new AppIndex([...trashed, ...seenAs('gone')]),
    matches: new Findings(tree, matches),
  };
  const leftovers = [];
  for (const { system, list, own } of scopes) {
    if (system === 'mac' && unreadable) list.gap = { cause: 'unreadable', path: unreadable.app.path };
    const installed = new AppIndex([...(system === 'mac' ? present : []), ...list.registered]);
    leftovers.push(await leftoversAmong(search, own, { ...known, list, installed }));
  }

  const onMacs = scopes.filter(({ system }) => system === 'mac');
  const belongings = belongingsOf(
    onMacs.flatMap(({ own }) => own),
    new AppIndex([...present, ...seenAs('absent'), ...onMacs.flatMap(({ list }) => list.registered)]),
    ports.device.home,
  );
  const gapOf = (cause: AppListGap['cause']) =>
    scopes.find(({ list }) => list.gap?.cause === cause)?.list.gap;
  return {
    apps: proper.map(({ app }) => {
      const node = scanned.get(app.path)?.node;
      return { app, node, isOwn: belongings.isOwn(app), files: node === undefined ? [] : belongings.of(app) };
    }),
    leftovers: leftovers.flat(),
    appListGap: gapOf('unreadable') ?? gapOf('not_scanned'),
  };
}
