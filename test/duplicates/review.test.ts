import fs from 'node:fs';
import { relative } from 'node:path';
import { describe, expect, it } from 'vitest';
import { rawPath } from '../../src/model/path';
import { filesWith } from '../removal/fixtures';
import { openApp } from '../support/app';
import { addToPlan, clean, moveToTrash, undo } from '../support/cleanup';
import { bytesOnDisk, MB, writeFiles } from '../support/folder';
import { aged, album, comparerWith, content, groupsOf, scanned } from './fixtures';

const THREE = { 'old/a': aged(90), 'mid/a': aged(60), 'new/a': aged(30) };
const ALBUMS = { ...album('trip', 90), ...album('import', 30) };
const plannedIn = async (app) =>
  (await app.api.plan.items({})).items.map(({ path }) => relative(app.home, path)).sort();

describe('keepers', () => {
  it('follow a rule for all groups, or a choice for one', async () => {
    const app = await scanned({ ...THREE, 'old/b': aged(90, 'b'), b: aged(30, 'b') });
    const keepers = async () => (await groupsOf(app)).map(([keeper]) => keeper);
    expect(await keepers()).toEqual(['old/a', 'old/b']);
    await app.api.duplicates.keep({ nodeId: app.id('mid/a') });
    await app.api.duplicates.keep({ nodeId: app.id('new/a') });
    expect(await keepers()).toEqual(['new/a', 'old/b']);
    await app.api.duplicates.keepBy({ age: 'newest' });
    expect(await keepers()).toEqual(['b', 'new/a']);

    const { items } = await app.api.duplicates.folders({ text: ' "~/MID/" ' });
    expect(items).toEqual([{ id: app.id('mid'), path: app.path('mid'), groupCount: 1 }]);
    await app.api.duplicates.keepBy({ age: 'oldest', folderId: items[0].id });
    expect(await keepers()).toEqual(['mid/a', 'old/b']);
  });

  it('last through a restart and a new scan', async () => {
    const app = await scanned(THREE);
    await app.api.duplicates.keep({ nodeId: app.id('mid/a') });
    await app.restart();
    expect(await groupsOf(app)).toEqual([['mid/a', 'new/a', 'old/a']]);
    await app.scan();
    expect(await groupsOf(app)).toEqual([['mid/a', 'new/a', 'old/a']]);
  });

  it('last through a refresh, which reads only the sets that have a new file', async () => {
    const lengthsRead = new Set();
    const film = content('film', 2 * MB);
    const comparer = comparerWith(({ length }) => void lengthsRead.add(length));
    const app = await scanned({ ...ALBUMS, 'films/a': film }, { comparer });
    await app.api.duplicates.keep({ nodeId: app.id('import') });
    writeFiles(app.home, { 'films/a2': film });
    lengthsRead.clear();
    await app.engine.scans.refresh([rawPath(app.path('films/a2'))]);
    expect(await groupsOf(app)).toEqual([
      ['films/a', 'films/a2'],
      ['import', 'trip'],
    ]);
    expect([...lengthsRead]).toEqual([2 * MB]);
  });
});

describe('extra copies', () => {
  const RISKY = {
    'old/a': aged(90),
    'new/a': aged(30),
    'Documents/a': aged(30),
    'today/a': aged(1),
    'site/package.json': '{}',
    'site/a': aged(30),
  };

  it('are marked in bulk, and suggested, only at low risk', async () => {
    const app = await scanned({ ...RISKY, 'dear/a': aged(30) });
    await app.engine.removal.alwaysKeep(rawPath(app.path('dear')));
    expect((await app.api.findings.suggest({ bytes: 100 * MB })).ids).toEqual([app.id('new/a')]);
    expect(await app.api.duplicates.markAll()).toEqual({
      markedCount: 1,
      riskyCount: 3,
      noGainCount: 0,
      protectedCount: 1,
    });
    expect((await app.api.plan.items({})).items).toMatchObject([
      { path: app.path('new/a'), keeperPath: app.path('old/a') },
    ]);
  });

  it('of one group are one step of Guided Preflight', async () => {
    const app = await scanned(RISKY);
    await addToPlan(app, 'Documents/a', 'today/a', 'site/a');
    expect((await app.api.plan.nextStep()).stepCount).toBe(1);
  });

  it('are of medium risk if the keeper is on another volume', async () => {
    const volume = async (real, path) => ({
      ...(await real(path)),
      ...(path.includes('/card') && { id: 'card' }),
    });
    const app = await openApp({ 'card/a': aged(90), 'new/a': aged(30) }, { files: filesWith({ volume }) });
    await app.scan('card', 'new');
    expect(app.record('new/a')).toMatchObject({ risk: 'medium', riskReason: 'copy_on_other_volume' });
  });

  it('leave the plan when they become the keeper, by choice or because the keeper is gone', async () => {
    const app = await scanned(THREE);
    await app.api.duplicates.markAll();
    await app.api.duplicates.keep({ nodeId: app.id('new/a') });
    await app.scan();
    expect(await plannedIn(app)).toEqual(['mid/a']);
    for (const name of ['new/a', 'old/a']) fs.rmSync(app.path(name));
    await app.scan();
    expect([await plannedIn(app), (await app.api.plan.current()).droppedCount]).toEqual([[], 1]);
  });

  it('leave their group at the move, and return on Undo', async () => {
    const app = await scanned(THREE);
    const runId = await moveToTrash(app, 'mid/a', 'new/a');
    expect(await groupsOf(app)).toEqual([]);
    await undo(app, runId);
    expect(await groupsOf(app)).toEqual([['old/a', 'mid/a', 'new/a']]);
  });
});

describe('folders', () => {
  it('in which everything matches are one row, whose bytes count once in every total', async () => {
    const app = await scanned({
      ...ALBUMS,
      'trip/none/': null,
      'import/none/': null,
      'loose.jpg': aged(200, 'a'),
    });
    const bytes = bytesOnDisk(app.path('import')) + bytesOnDisk(app.path('loose.jpg'));
    expect(await groupsOf(app)).toEqual([
      ['trip', 'import'],
      ['trip/a.jpg', 'loose.jpg'],
    ]);
    expect(await app.api.duplicates.list({})).toMatchObject({ extraCount: 2, wastedBytes: bytes });
    expect([app.inventory().categorySums.duplicate, (await app.api.findings.reclaimable()).bytes]).toEqual([
      bytes,
      bytes,
    ]);

    await app.api.duplicates.markAll();
    expect((await clean(app)).freedBytes).toBe(bytes);
    expect(fs.readdirSync(app.home)).toEqual(['trip']);
  });

  it.each([
    ['a small file differs', { 'raw/b.xmp': 'EDITS' }],
    ['one has a file more', { 'notes.txt': 'only here' }],
    ['one has a link more', { latest: { link: 'a.jpg' } }],
  ])('are not folded if %s', async (_, changes) => {
    const app = await scanned({ ...album('trip', 90), ...album('import', 30, changes) });
    expect(await groupsOf(app)).toEqual([
      ['trip/a.jpg', 'import/a.jpg'],
      ['trip/raw/b.jpg', 'import/raw/b.jpg'],
    ]);
  });

  it('are not folded if they could never be removed', async () => {
    const app = await scanned({ ...album('Pictures', 90), ...album('Downloads', 30) });
    expect(await groupsOf(app)).toHaveLength(2);
  });

  it('fold as far up as they match, and a third copy of a part is a row of its own', async () => {
    const year = (name, days) => ({ ...album(`${name}/trip`, days), [`${name}/index`]: 'list' });
    const app = await scanned({ ...year('2024', 90), ...year('backup', 30), ...album('loose', 95) });
    expect(await groupsOf(app)).toEqual([
      ['2024', 'backup'],
      ['2024/trip', 'loose'],
    ]);
  });

  it('unfold when a part of one is removed', async () => {
    const app = await scanned(ALBUMS);
    expect((await clean(app, 'import/raw/b.xmp')).outcomes).toMatchObject([{ result: 'removed' }]);
    expect(await groupsOf(app)).toHaveLength(2);
  });
});
