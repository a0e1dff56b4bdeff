import { chmodSync } from 'node:fs';
import fc from 'fast-check';
import { build, buildBinary } from 'plist';
import { describe, expect, it } from 'vitest';
import { leftoverGroups } from '../../src/engine/apps/listing';
import { HOME, scanDisk } from '../classify/disk';
import { MB } from '../support/folder';
import { bundle, cacheOf, CACHES, SUPPORT, supportOf } from './fixtures';

const ID = 'org.example.ledger';
const DATA = `${SUPPORT}/${ID}`;
const agent = (program) => build({ ProgramArguments: [program, '--quiet'] });

async function scan(files, options) {
  const disk = await scanDisk(files, options);
  return {
    ...disk,
    leftovers: disk.offered.filter((name) => disk.finding(name).category === 'leftover'),
    groups: leftoverGroups(disk.inventory),
    gap: disk.inventory.classification.appListGap,
  };
}

describe('the files of a removed app', () => {
  it('are one group, found in every place, each with its kind and evidence', async () => {
    const UUID = '0A1B2C3D-0000-4000-8000-123456789ABC';
    const expected = {
      [DATA]: ['user_data', 'id'],
      [`${SUPPORT}/Ledger`]: ['user_data', 'name'],
      [`Library/Containers/${ID}.Share`]: ['user_data', 'id'],
      [`Library/Containers/${UUID}`]: ['user_data', 'id'],
      [`Library/Group Containers/AB12CD34EF.${ID}`]: ['user_data', 'group'],
      [`${CACHES}/${ID}`]: ['cache', 'id'],
      [`${CACHES}/ORG.example.Ledger.ShipIt`]: ['cache', 'id'],
      'Library/Logs/Ledger': ['logs', 'name'],
      [`Library/Preferences/${ID}.plist`]: ['settings', 'id'],
      [`Library/Preferences/ByHost/${ID}.${UUID}.plist`]: ['settings', 'id'],
      [`Library/Saved Application State/${ID}.savedState`]: ['settings', 'id'],
      [`Library/HTTPStorages/${ID}.binarycookies`]: ['sign_ins', 'id'],
      [`Library/LaunchAgents/${ID}.sync.plist`]: ['login_item', 'program'],
    };
    const disk = await scan({
      ...Object.fromEntries(
        Object.keys(expected).map((name) => [/(plist|cookies)$/.test(name) ? name : `${name}/x`, 'x']),
      ),
      [`Library/Containers/${UUID}/.com.apple.containermanagerd.metadata.plist`]: build({
        MCMMetadataIdentifier: ID,
      }),
      [`Library/LaunchAgents/${ID}.sync.plist`]: agent('/Applications/Ledger.app/Contents/MacOS/sync'),
      ...bundle('/Applications/Other.app', 'net.elsewhere.other'),
    });
    const told = disk.leftovers.map((name) => {
      const { kind, evidence } = disk.finding(name).belonging;
      return [name, [kind, evidence]];
    });
    expect(Object.fromEntries(told)).toEqual(expected);
    expect(disk.groups).toMatchObject([{ name: 'Ledger', detail: ID, standing: 'removed' }]);
    expect(disk.risk(`${CACHES}/${ID}`)).toEqual({ risk: 'medium', riskReason: 'leftover' });
    expect(disk.inventory.categorySums.leftover).toBe(disk.inventory.snapshot.totalBytes);
  });

  it('are high risk where they hold a document or a wallet', async () => {
    const disk = await scan({
      [`Library/Containers/${ID}/Data/Documents/taxes.txt`]: 'x',
      [`${DATA}/wallet.dat`]: 'x',
      [`Library/WebKit/${ID}/store.db-wal`]: 'x',
    });
    expect(disk.risk(`Library/Containers/${ID}`)).toMatchObject({ riskDetail: 'Data/Documents/taxes.txt' });
    expect(disk.risk(DATA)).toMatchObject({ risk: 'high', riskDetail: 'wallet.dat' });
    expect(disk.risk(`Library/WebKit/${ID}`).risk).toBe('medium');
  });

  it('stay a cache if a cache is all there is, until Applications is scanned', async () => {
    const files = { ...cacheOf(ID), '/Applications/': null };
    expect((await scan(files)).finding(`${CACHES}/${ID}`).category).toBe('cache');
    expect((await scan(files, { locations: ['/'] })).leftovers).toEqual([`${CACHES}/${ID}`]);
  });

  it('are found although a copy lies in the Trash or in a backup', async () => {
    const disk = await scan({
      ...supportOf(ID),
      ...supportOf('Household Book'),
      ...bundle('.Trash/Household Book.app', ID),
      ...bundle('Backups.backupdb/Mac/Applications/Ledger.app', ID),
    });
    expect(disk.leftovers).toEqual([`${SUPPORT}/Household Book`, DATA]);
    expect(disk.groups).toMatchObject([{ name: 'Household Book' }]);
  });

  it('are told from those of installed apps, however alike the ids are', async () => {
    const names = fc.uniqueArray(fc.stringMatching(/^[ab]{1,3}$/), { minLength: 2, maxLength: 8 });
    const property = fc.asyncProperty(names, fc.nat(7), async (all, count) => {
      const idOf = (name) => `org.example.${name}`;
      const apps = all
        .slice(0, count)
        .map((name) => bundle(`/Applications/${name}.app`, idOf(name.toUpperCase())));
      const disk = await scan(Object.assign({}, ...apps, ...all.map((name) => supportOf(idOf(name)))));
      expect(disk.leftovers).toEqual(
        all
          .slice(count)
          .map((name) => `${SUPPORT}/${idOf(name)}`)
          .sort(),
      );
    });
    await fc.assert(property, { numRuns: 12, seed: 5 });
  });
});

describe('an app counts as installed', () => {
  const outer = bundle('/Applications/Suite.app', 'net.elsewhere.suite');
  const inSuite = (path) => ({ ...outer, ...bundle(`/Applications/Suite.app/Contents/${path}`, ID) });
  const cases = {
    'in Applications, with a copy in the Trash': {
      ...bundle('/Applications/A.app', ID),
      ...bundle('.Trash/A.app', ID),
    },
    'in a vendor’s folder': bundle('/Applications/Vendor/Tools/A.app', ID),
    'in Downloads': bundle('Downloads/A.app', ID),
    'on another disk': bundle('/Volumes/Spare/A.app', ID),
    'behind a link': {
      ...bundle('/opt/store/A.app', ID),
      '/Applications/A.app': { link: '../opt/store/A.app' },
    },
    'with a binary Info.plist': {
      '/Applications/A.app/Contents/Info.plist': buildBinary({ CFBundleIdentifier: ID }),
    },
    'as a wrapped iPhone app': {
      '/Applications/A.app/Wrapper/A.app/Info.plist': build({ CFBundleIdentifier: ID }),
    },
    'as a login item of another app': inSuite('Library/LoginItems/A.app'),
    'as a service in a framework': inSuite('Frameworks/Kit.framework/XPCServices/A.xpc'),
    'as an audio plug-in': bundle('/Library/Audio/Plug-Ins/Components/A.component', ID),
    'in its Setapp edition': bundle('/Applications/Setapp/A.app', `${ID}-setapp`),
    'in a Pro edition': bundle('/Applications/A.app', `${ID}.pro`),
    'under a new id': bundle('/Applications/Ledger.app', 'net.buyer.books'),
    'as a command-line tool': { '.cargo/bin/ledger': 'x' },
  };
  it.each(Object.entries(cases))('%s, whether or not that is scanned', async (_, files) => {
    for (const locations of [['.'], ['/']]) {
      const disk = await scan(
        { ...files, ...supportOf(ID), ...supportOf('org.example.gone') },
        { locations },
      );
      expect(disk.leftovers).toEqual([`${SUPPORT}/org.example.gone`]);
      expect(disk.gap).toBeUndefined();
    }
  });
});

describe('nothing is a leftover', () => {
  it('that only looks orphaned', async () => {
    const names = ['com.apple.helpd', 'org.sparkle-project.Sparkle.Autoupdate', 'com.google.Keystone.Agent'];
    const disk = await scan({
      ...Object.assign({}, ...[...names, 'Sketchpad', 'Google', 'mkcert', 'node.v18.1'].map(supportOf)),
      ...Object.fromEntries(names.map((name) => [`Library/Preferences/${name}.plist`, 'x'])),
      ...supportOf('com.bitwarden.desktop'),
      'Library/Preferences/com.bitwarden.desktop.plist': 'x',
      'Library/Group Containers/group.org.example.shared/x': 'x',
      'Library/Autosave Information/org.example.writer/draft': 'x',
      '.config/org.example.tool/settings': 'x',
      'Documents/org.example.notes/a.txt': 'x',
      'snap/holiday/a.jpg': 'x',
      [`${SUPPORT}/org.example.link`]: { link: '../../Documents' },
      'Applications/': null,
    });
    expect(disk.leftovers).toEqual([]);
  });

  it('that another app of the vendor may share', async () => {
    const disk = await scan({
      ...supportOf(ID),
      [`Library/Group Containers/group.${ID}/x`]: 'x',
      ...bundle('/Applications/Draw.app', 'org.example.draw'),
    });
    expect(disk.leftovers).toEqual([DATA]);
  });

  it('that starts a program in a folder that cannot be read', async () => {
    const disk = await scan(
      {
        'Library/LaunchAgents/org.example.guard.plist': agent(
          '/Library/Guard/Guard.app/Contents/MacOS/agent',
        ),
        '/Library/LaunchDaemons/org.example.guard.plist': agent('/Library/Guard/agent'),
        '/Library/Guard/agent': 'x',
      },
      { locations: ['/'], prepare: (home) => chmodSync(`${home}/../../Library/Guard`, 0) },
    );
    expect(disk.offered).toEqual([]);
  });

  it('while Applications cannot be read', async () => {
    for (const locations of [['.'], ['/']]) {
      const disk = await scan(
        { ...supportOf(ID), '/Applications/': null },
        { locations, prepare: (home) => chmodSync(`${home}/../../Applications`, 0) },
      );
      expect(disk.leftovers).toEqual([]);
      expect(disk.gap).toEqual({ cause: 'unreadable', path: '/Applications' });
    }
  });

  it.each([
    ['cut short', build({ CFBundleIdentifier: ID }).slice(0, -30)],
    ['damaged binary', buildBinary({ CFBundleIdentifier: ID }).subarray(0, 40)],
    ['empty', ''],
    ['huge', build({ CFBundleIdentifier: ID, Padding: 'x'.repeat(2 * MB) })],
    ['not a dictionary', build(['a'])],
    ['without a usable id', build({ CFBundleIdentifier: 7 })],
  ])('while an app’s Info.plist is %s', async (_, content) => {
    const disk = await scan({ ...supportOf(ID), 'Applications/A.app/Contents/Info.plist': content });
    expect(disk.leftovers).toEqual([]);
    expect(disk.gap).toEqual({ cause: 'unreadable', path: `${HOME}/Applications/A.app` });
  });
});

describe('without a list of installed apps', () => {
  const OTHER = '/Volumes/Old/Users/kim';
  const files = {
    [`${OTHER}/${DATA}/book.db`]: 'x',
    [`${OTHER}/${CACHES}/${ID}/x`]: 'x',
    [`${OTHER}/${SUPPORT}/org.example.lately/x`]: { content: 'x', daysOld: 80 },
    ...bundle('/Volumes/Old/Applications/Other.app', 'net.elsewhere.other'),
  };

  it('folders untouched for 90 days are listed apart, at high risk', async () => {
    const disk = await scan(files, { locations: [OTHER] });
    expect(disk.leftovers).toEqual([`${OTHER}/${DATA}`]);
    expect(disk.risk(`${OTHER}/${DATA}`)).toEqual({ risk: 'high', riskReason: 'app_may_be_installed' });
    expect(disk.groups).toMatchObject([{ standing: 'uncertain' }]);
    expect(disk.gap).toEqual({ cause: 'not_scanned', path: '/Volumes/Old/Applications' });
  });

  it('scanning that disk’s Applications settles it', async () => {
    const disk = await scan(files, { locations: ['/Volumes/Old'] });
    expect(disk.leftovers.map((name) => disk.risk(name).risk)).toEqual(['medium', 'medium', 'medium']);
  });

  it('a phone lists folders with an app’s id, and guesses none from a name', async () => {
    const MEDIA = '/storage/emulated/0/Android/media';
    const disk = await scan(
      { [`${MEDIA}/com.example.reel/a.bin`]: 'x', [`${MEDIA}/Reel/a.bin`]: 'x' },
      { locations: [MEDIA], platform: 'android', home: undefined },
    );
    expect(disk.leftovers).toEqual([`${MEDIA}/com.example.reel`]);
    expect(disk.risk(`${MEDIA}/com.example.reel`).riskReason).toBe('app_may_be_installed');
  });
});

describe('on Linux', () => {
  const flatpak = (name) => ({ [`.var/app/org.example.${name}/data/x`]: 'x' });
  const snap = (name) => ({ [`snap/${name}/common/x`]: 'x' });
  const extra = {
    '/etc/flatpak/installations.d/extra.conf': '[Installation "extra"]\nPath=/mnt/big/flatpak\n',
  };

  it('Flatpak and Snap data is left over when no installation has the app', async () => {
    const disk = await scan({
      ...Object.assign({}, ...['Gone', 'System', 'User', 'Extra'].map(flatpak), snap('gone'), snap('here')),
      ...extra,
      '/var/lib/flatpak/app/org.example.System/': null,
      '.local/share/flatpak/app/org.example.User/': null,
      '/mnt/big/flatpak/app/org.example.Extra/': null,
      '.local/share/flatpak/overrides/org.example.Gone': 'x',
      '.local/share/flatpak/overrides/global': 'x',
      '/snap/here/': null,
    });
    expect(disk.leftovers).toEqual([
      '.local/share/flatpak/overrides/org.example.Gone',
      '.var/app/org.example.Gone',
      'snap/gone',
    ]);
    expect(disk.risk('snap/gone').risk).toBe('medium');
  });

  it('Flatpak data is uncertain while an installation’s disk is absent', async () => {
    const disk = await scan({ ...flatpak('Extra'), ...extra });
    expect(disk.risk('.var/app/org.example.Extra').riskReason).toBe('app_may_be_installed');
  });
});
