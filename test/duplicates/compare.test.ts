import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { basename, resolve } from 'node:path';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { tally } from '../../src/engine/tree/tally';
import { groupBy } from '../../src/model/basics';
import { DuplicateGroup } from '../../src/model/duplicate-group';
import { filesWith } from '../removal/fixtures';
import { openApp, scratch } from '../support/app';
import { bytesOnDisk, MB } from '../support/folder';
import { bindMount, canMount } from '../support/mounts';
import {
  aged,
  album,
  COMPARERS,
  comparerWith,
  content,
  groupsOf,
  scanned,
  withByteChanged,
} from './fixtures';

const leftOutOf = async (app) =>
  (await app.api.duplicates.leftOut({})).items.map(({ path, reason }) => `${basename(path)} ${reason}`);

describe.each(COMPARERS)('comparing %s', (_, options) => {
  it('finds two identical files, with their hash and what they waste', async () => {
    const film = content('film', 5 * MB);
    const app = await scanned(
      { 'a.mov': { content: film, daysOld: 200 }, 'a copy.mov': film, 'b.mov': 5 * MB },
      options,
    );
    const { items, total, extraCount, wastedBytes } = await app.api.duplicates.list({});
    const size = bytesOnDisk(app.path('a.mov'));
    expect([total, extraCount, wastedBytes]).toEqual([1, 1, size]);
    expect(v.parse(DuplicateGroup, items[0])).toMatchObject({
      fileIds: [app.id('a.mov'), app.id('a copy.mov')],
      keepId: app.id('a.mov'),
    });
    expect(items[0].hash).toMatch(/^[\da-f]{16,}$/);
    expect(app.record('a copy.mov')).toMatchObject({
      hash: items[0].hash,
      category: 'duplicate',
      risk: 'low',
    });
    expect(app.inventory().categorySums.duplicate).toBe(size);
  });

  it('groups exactly as a plain comparison of the bytes does', async () => {
    const base = content('0123456789abcdef', MB + 1);
    // The ends of a file, and both sides of each place where one read ends and the next begins.
    const place = fc.oneof(fc.constantFrom(0, 4095, 4096, 135_167, 135_168, MB - 2), fc.nat(MB - 2));
    const file = fc.tuple(fc.constantFrom(MB, MB, MB, MB + 1, MB - 1), fc.subarray([0, 1]));
    const trees = fc.asyncProperty(
      fc.tuple(place, place),
      fc.array(file, { maxLength: 14, size: 'max' }),
      async (places, kinds) => {
        const files = kinds.map(([length, changes], at) => [
          `file-${at}`,
          changes.reduce((bytes, change) => withByteChanged(bytes, places[change]), base.subarray(0, length)),
        ]);
        const large = files.filter(([, bytes]) => bytes.length >= MB);
        const expected = [
          ...groupBy(large, ([, bytes]) => large.find(([, other]) => other.equals(bytes))).values(),
        ]
          .filter((group) => group.length > 1)
          .map((group) => group.map(([name]) => name).sort());
        const app = await scanned(Object.fromEntries(files), options);
        expect((await groupsOf(app)).map((group) => group.sort()).sort()).toEqual(expected.sort());
        await app.close();
        fs.rmSync(app.home, { recursive: true });
      },
    );
    await fc.assert(trees, { numRuns: Number(process.env.TREES ?? 12) });
  }, 300_000);

  it('counts a hard link as no copy, and keeps the file that has one', async () => {
    const files = {
      a: aged(10),
      b: { hardLink: 'a', daysOld: 10 },
      c: aged(50),
      x: 2 * MB,
      y: { hardLink: 'x' },
    };
    const app = await scanned(files, options);
    expect(await groupsOf(app)).toEqual([['a', 'c']]);
    expect((await app.api.duplicates.list({})).wastedBytes).toBe(bytesOnDisk(app.path('c')));

    await app.api.duplicates.keep({ nodeId: app.id('c') });
    expect((await app.api.duplicates.list({})).wastedBytes).toBe(0);
    expect(await app.api.duplicates.markAll()).toMatchObject({ markedCount: 0, noGainCount: 1 });
  });

  it('sees one file in repeated, nested and linked locations', async () => {
    const app = await openApp({ 'pics/trip/a.jpg': MB, mirror: { link: 'pics' } }, options);
    await app.scan('pics', 'pics', 'pics/trip', 'mirror');
    expect(await groupsOf(app)).toEqual([]);
  });

  it.runIf(canMount)('sees one file in a folder that is mounted twice', async () => {
    const app = await openApp({ 'card/pics/a.jpg': MB, 'mirror/': null }, options);
    bindMount(app.path('card/pics'), app.path('mirror'));
    await app.scan('card', 'mirror');
    expect(await groupsOf(app)).toEqual([]);
  });

  it('leaves out and names a file that is unreadable, has grown or has vanished', async () => {
    const names = ['a', 'b', 'closed', 'gone', 'grown', 'shrunk'];
    const app = await openApp(Object.fromEntries(names.map((name) => [name, content('song')])), options);
    fs.chmodSync(app.path('closed'), 0);
    app.engine.snapshots.replaced.subscribe(() => {
      fs.rmSync(app.path('gone'));
      fs.appendFileSync(app.path('grown'), '!');
      fs.truncateSync(app.path('shrunk'), 10);
    });
    await app.scan();
    expect(await groupsOf(app)).toEqual([['a', 'b']]);
    expect(await leftOutOf(app)).toEqual([
      'closed permission',
      'gone missing',
      'grown changed',
      'shrunk changed',
    ]);
  });
});

it('leaves out the file that the others were compared with, if it grows halfway', async () => {
  const grow = ({ offset, files }) => void (offset > 0 && fs.appendFileSync(files[0].path, '!'));
  const app = await scanned({ a: aged(30), b: aged(20), c: aged(10) }, { comparer: comparerWith(grow) });
  expect([await groupsOf(app), await leftOutOf(app)]).toEqual([[['b', 'c']], ['a changed']]);
});

it('opens no cloud placeholder, and names both as not compared', async () => {
  const opened = [];
  const open = (real, path, ...rest) => opened.push(basename(path)) && real(path, ...rest);
  const inCloud = (entry) => ({ ...entry, isCloudOnly: entry.name.endsWith('.mov') });
  const files = filesWith({
    list: async (real, path) => (await real(path)).map(inCloud),
    read: open,
    hash: open,
  });
  const app = await scanned({ 'cloud/a.mov': aged(9), 'cloud/b.mov': aged(9) }, { files });
  expect(await leftOutOf(app)).toEqual(['a.mov cloud_only', 'b.mov cloud_only']);
  expect([await groupsOf(app), opened.filter((name) => name.endsWith('.mov'))]).toEqual([[], []]);
});

it('lists clones as sharing their storage, and promises no gain', async () => {
  const app = await scanned({ a: aged(20), b: aged(10) });
  // What the Mac's reader records for two full clones: one id, and one name each.
  await app.engine.snapshots.edit(({ tree }) => {
    for (const name of ['a', 'b']) tree.share(app.node(name), 7, 0, 1);
    tally(tree);
  });
  const [group] = (await app.api.duplicates.list({})).items;
  const { items } = await app.api.duplicates.copies({ groupId: group.id });
  expect(group).toMatchObject({ wastedBytes: 0, sharesStorage: true });
  expect(items.map((copy) => copy.sharesStorage)).toEqual([true, true]);
  expect((await app.api.findings.reclaimable()).bytes).toBe(0);
});

it('leaves alone what lies in a trash, a finding, a package, a repository or a tool’s folder', async () => {
  const needed = [
    '.Trash/a',
    'Library/Caches/org.example.viewer/a',
    'Chat.app/Contents/a',
    'code/site/a',
    '.rustup/a',
  ];
  const files = Object.fromEntries(needed.map((name) => [name, aged(300)]));
  const app = await scanned({ ...files, 'code/site/.git/HEAD': 'ref', 'one/a': aged(20), 'two/a': aged(10) });
  expect(await groupsOf(app)).toEqual([['one/a', 'two/a']]);
});

it('shows a rising percentage, and stops at once although a read never answers', async () => {
  const files = { a: aged(20), b: aged(10), c: content('x', 3 * MB), d: content('x', 3 * MB) };
  const hang = ({ length }) => (length > MB ? new Promise(() => {}) : undefined);
  const app = await openApp(files, { comparer: comparerWith(hang) });
  const scanning = app.scan();
  await expect
    .poll(() => app.engine.scans.progress, { timeout: 30_000 })
    .toMatchObject({ stage: 'duplicates', duplicatesPercent: 25 });
  expect((await app.api.duplicates.list({})).status).toBe('running');
  await app.api.scan.stop();
  expect((await scanning).status).toBe('stopped');
  expect([(await app.api.duplicates.list({})).status, await groupsOf(app)]).toEqual([
    'stopped',
    [['a', 'b']],
  ]);
});

it('calls the comparison of a scan that failed stopped, not running', async () => {
  const app = await openApp(
    { a: aged(20), b: aged(10) },
    { comparer: comparerWith(() => Promise.reject(new Error('broken'))) },
  );
  await expect(app.scan()).rejects.toThrow('broken');
  expect((await app.api.duplicates.list({})).status).toBe('stopped');
});

describe('the scan command', () => {
  const run = (home, ...args) =>
    execFileSync(
      'sh',
      [
        '-c',
        'ulimit -n 256 && exec "$@"',
        'sh',
        process.execPath,
        resolve('apps/scan/start.cjs'),
        home,
        ...args,
      ],
      {
        encoding: 'utf8',
        env: { PATH: process.env.PATH, HOME: home },
      },
    );

  it('prints every group of files, unless it is told not to compare', () => {
    const home = scratch({ ...album('x', 20), ...album('y', 10) });
    const groupOf = (name) => ({
      paths: [`${home}/x/${name}`, `${home}/y/${name}`],
      wastedBytes: bytesOnDisk(`${home}/y/${name}`),
    });
    expect(JSON.parse(run(home, '--json')).duplicates).toEqual(['a.jpg', 'raw/b.jpg'].map(groupOf));
    expect(JSON.parse(run(home, '--json', '--no-duplicates')).duplicates).toEqual([]);
    expect(run(home)).toContain('Duplicates: 2 groups, 2 MB wasted');
  });

  it('compares more files of one size than it may have open', () => {
    const home = scratch();
    for (let number = 0; number < 400; number++) {
      // All but the last byte is a hole, which takes no space.
      const file = fs.openSync(`${home}/${number}`, 'w');
      fs.writeSync(file, String(number % 2), MB - 1);
      fs.closeSync(file);
    }
    const { duplicates, notCompared } = JSON.parse(run(home, '--json'));
    expect([duplicates.map(({ paths }) => paths.length), notCompared]).toEqual([[200, 200], undefined]);
  });
});
