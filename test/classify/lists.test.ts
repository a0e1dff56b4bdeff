import { build } from 'plist';
import { describe, expect, it } from 'vitest';
import { rawPath } from '../../src/model/path';
import { nodeFiles } from '../../src/platform/desktop/files/node-files';
import { expectProblem, openApp, scratch } from '../support/app';
import { addToPlan, clean, idsTakenBy, moveToTrash, undo } from '../support/cleanup';
import { bytesOnDisk } from '../support/folder';

const aged = (daysOld, content = 8000) => ({ content, daysOld });
const DERIVED = 'Library/Developer/Xcode/DerivedData';
const VIEWER = 'Library/Caches/org.example.viewer';
const HOME = {
  [`${DERIVED}/Atlas/a.o`]: aged(20, 50_000),
  [`${DERIVED}/Shop/a.o`]: 90_000,
  [`${DERIVED}/Today/a.o`]: aged(1),
  'Library/Developer/Xcode/Archives/2025/Atlas.xcarchive/a': 8000,
  'code/blog/package.json': aged(10, '{}'),
  'code/blog/node_modules/a/index.js': 20_000,
  'code/blog/.next/page.js': 8000,
  '.docker/desktop/vms/0/data/Docker.raw': 8000,
  [`${VIEWER}/tiles`]: 8000,
  '.cache/mystery/blob': 8000,
  '.toolbox/cache/blob': 8000,
};
const dev = { category: 'dev' };
const idle = { running: async () => [], openPaths: async () => [] };

async function scanned(files = HOME, options = {}) {
  const app = await openApp(files, { programs: idle, ...options });
  await app.scan();
  return app;
}
const namesOf = (app, ids) => ids.map((id) => app.inventory().record(app.inventory().nodeOf(id)).name);
const bytesOf = (app, ...names) => names.reduce((total, name) => total + bytesOnDisk(app.path(name)), 0);

describe('Dev Cleanup and Caches', () => {
  it('group by ecosystem and risk, and every header counts what is under it', async () => {
    const { api } = await scanned();
    const list = await api.findings.list(dev);
    expect(
      list.ecosystems.map(({ ecosystem, risks }) => [
        ecosystem,
        risks.map(({ risk, count }) => `${count} ${risk}`),
      ]),
    ).toEqual([
      ['xcode', ['2 low', '1 medium', '1 high']],
      ['docker', ['1 medium']],
      ['npm', ['1 low']],
    ]);
    expect(list.bytes).toBe((await api.overview.current()).categorySums.dev);
    for (const card of list.ecosystems.flatMap(({ risks }) => risks.flatMap(({ cards }) => cards))) {
      const { items, total } = await api.findings.rows({ ...dev, cardId: card.id });
      expect([total, items.reduce((bytes, row) => bytes + row.sizeBytes, 0)]).toEqual([
        card.count,
        card.bytes,
      ]);
    }
    const caches = await api.findings.list({ category: 'cache' });
    expect(caches.ecosystems.map(({ ecosystem, count }) => [ecosystem, count])).toEqual([
      ['apps', 2],
      ['looks_like_cache', 1],
    ]);
  });

  it('show a project’s outputs as one row, as old as its sources', async () => {
    const app = await scanned();
    const { items } = await app.api.findings.rows({ ...dev, ecosystem: 'npm' });
    expect(items).toMatchObject([
      {
        label: 'blog',
        path: app.path('code/blog'),
        modifiedAt: app.record('code/blog/package.json').modifiedAt,
      },
    ]);
    expect(namesOf(app, items[0].nodeIds)).toEqual(['node_modules', '.next']);
  });

  it('show the largest part of a scattered row, never the home that holds them all', async () => {
    const app = await scanned({ '.cache/google-chrome/a': 8000, 'Library/Caches/Google/Chrome/a': 50_000 });
    expect((await app.api.findings.rows({ category: 'cache' })).items).toMatchObject([
      { label: 'Chrome', path: app.path('Library/Caches/Google/Chrome'), partCount: 2, isScattered: true },
    ]);
  });

  it('sort, page, and say what the age filter hides', async () => {
    const app = await scanned();
    const labels = async (query) =>
      (await app.api.findings.rows({ ...dev, risk: 'low', ...query })).items.map(({ label }) => label);
    expect(await labels({ sort: 'size' })).toEqual(['Shop', 'Atlas', 'blog']);
    expect(await labels({ sort: 'name', cursor: 1, limit: 1 })).toEqual(['blog']);
    expect(await labels({ minAgeDays: 30 })).toEqual(['Shop']);
    expect((await app.api.findings.list({ ...dev, minAgeDays: 30 })).hidden).toEqual({
      count: 3,
      bytes: bytesOf(
        app,
        `${DERIVED}/Atlas`,
        `${DERIVED}/Today`,
        'code/blog/node_modules',
        'code/blog/.next',
      ),
    });
  });

  it('give the low-risk items but for those that are kept, and count those in the plan', async () => {
    const app = await scanned();
    await app.api.keep.add({ nodeId: app.id(`${DERIVED}/Shop/a.o`) });
    const nodeIds = await idsTakenBy(app, { ...dev, risk: 'low' });
    expect(namesOf(app, nodeIds)).toEqual(['Atlas', 'node_modules', '.next']);
    await app.api.plan.add({ nodeIds });
    expect(await app.api.findings.list({ ...dev, risk: 'low' })).toMatchObject({
      count: 3,
      removableCount: 2,
      plannedCount: 2,
    });
  });

  it('show a command in place of a choice where only the tool should clean', async () => {
    const { api } = await scanned();
    const query = { ...dev, ecosystem: 'docker' };
    expect((await api.findings.list(query)).ecosystems[0].risks[0].cards).toMatchObject([
      { isReportOnly: true, cleanCommand: expect.stringMatching(/^docker /) },
    ]);
    expect(await api.plan.add({ listed: query })).toEqual({ addedCount: 0, refused: [] });
  });

  it('keep the parts of an indivisible item together', async () => {
    const app = await scanned({ '.android/avd/Pixel.avd/disk': 9000, '.android/avd/Pixel.ini': 'x' });
    expect(namesOf(app, (await app.api.findings.rows(dev)).items[0].nodeIds)).toEqual([
      'Pixel.avd',
      'Pixel.ini',
    ]);
    await app.api.keep.add({ nodeId: app.id('.android/avd/Pixel.avd') });
    expect(await idsTakenBy(app, dev)).toEqual([]);
  });

  it('follow a removal and its Undo, and are the same after a restart', async () => {
    const app = await scanned();
    const before = await app.api.findings.rows(dev);
    const runId = await moveToTrash(app, 'code/blog');
    expect((await app.api.findings.rows(dev)).total).toBe(before.total - 1);
    await undo(app, runId);
    await app.restart();
    expect(await app.api.findings.rows(dev)).toEqual(before);
  });
});

describe('a cache in use', () => {
  it('is shown so and skipped while its app runs', async () => {
    const applications = scratch({
      'Viewer.app/Contents/Info.plist': build({ CFBundleIdentifier: 'org.example.Viewer' }),
    });
    const running = [{ program: 'main', path: rawPath(`${applications}/Viewer.app/Contents/MacOS/main`) }];
    const app = await scanned(HOME, { programs: { ...idle, running: async () => running } });
    expect(await app.api.findings.inUse({ category: 'cache' })).toMatchObject([{ program: 'Viewer' }]);
    const { outcomes } = await clean(app, VIEWER, '.cache/mystery');
    expect(outcomes.find(({ path }) => path === app.path(VIEWER))).toMatchObject({
      result: 'skipped',
      error: 'in_use',
    });
    running.pop();
    expect(await app.api.findings.inUse({ category: 'cache' })).toEqual([]);
  });

  it('is shown so while any program holds a file in it open', async () => {
    const openPaths = async () => [{ program: 'editor', path: rawPath(app.path(`${VIEWER}/tiles`)) }];
    const app = await scanned(HOME, { programs: { ...idle, openPaths } });
    expect(await app.api.findings.inUse({ category: 'cache' })).toMatchObject([{ program: 'editor' }]);
  });
});

describe('what can be reclaimed', () => {
  it('counts low and medium risk, and shows fresh build data beside it', async () => {
    const app = await scanned();
    const low = bytesOf(
      app,
      `${DERIVED}/Atlas`,
      `${DERIVED}/Shop`,
      'code/blog/node_modules',
      'code/blog/.next',
      VIEWER,
      '.cache',
    );
    const medium = bytesOf(app, 'Library/Developer/Xcode/Archives', '.toolbox');
    expect(await app.api.findings.reclaimable()).toMatchObject({
      bytes: low + medium,
      low: { bytes: low },
      medium: { bytes: medium },
      heldBack: { count: 1, bytes: bytesOf(app, `${DERIVED}/Today`) },
    });
  });

  it('is suggested oldest first, without guesses or what cannot be got again', async () => {
    const app = await scanned();
    const names = namesOf(app, (await app.api.findings.suggest({ bytes: 1e12 })).ids);
    expect([names.slice(0, 2).sort(), names[2], names.slice(3).sort()]).toEqual([
      ['Shop', 'org.example.viewer'],
      'Atlas',
      ['.next', 'node_modules'],
    ]);
    expect((await app.api.findings.suggest({ bytes: 1 })).count).toBe(1);
  });

  it('is named by category where a suggestion leaves it out and falls short', async () => {
    const app = await scanned({ ...HOME, 'Library/Developer/Xcode/Archives/2025/Shop.xcarchive/a': 50_000 });
    const { bytes } = await app.api.findings.suggest({ bytes: 1e12 });
    expect(await app.api.findings.suggest({ bytes: bytes + 500 })).toMatchObject({
      missingBytes: 500,
      leftOut: { category: 'dev', bytes: bytesOf(app, 'Library/Developer/Xcode/Archives') },
    });
    expect((await app.api.findings.suggest({ bytes })).leftOut).toBeUndefined();
  });

  it('counts, and is suggested, by what it really frees when hard links stay behind', async () => {
    const app = await openApp({
      '.cache/uv/wheel': aged(300, 90_000),
      'work/wheel': { hardLink: '.cache/uv/wheel', daysOld: 300 },
      '.npm/_cacache/x': aged(30, 40_000),
    });
    await app.scan();
    const bytes = bytesOnDisk(app.path('.npm'));
    expect(await app.api.findings.suggest({ bytes: 30_000 })).toMatchObject({ bytes, isEnough: true });
    expect(await app.api.findings.suggest({ bytes: 80_000 })).toMatchObject({ bytes, isEnough: false });
    expect(await app.api.findings.reclaimable()).toMatchObject({ bytes });
  });

  it('is added in bulk without the unknown folders among the caches', async () => {
    const app = await openApp({
      '.cache/thesis/a': 8000,
      'Library/Caches/Notes/a': 8000,
      '.cache/fontconfig/a': 8000,
    });
    await app.scan();
    const low = { category: 'cache', risk: 'low' };
    expect(namesOf(app, await idsTakenBy(app, { ...low, onlyProven: true }))).toEqual(['fontconfig']);
    expect((await app.api.findings.list(low)).ecosystems).toMatchObject([
      { risks: [{ count: 3, proven: { count: 1 } }] },
    ]);
  });

  it('never takes in the state of a sync', async () => {
    const app = await scanned({ 'Library/Caches/CloudKit/state.db': 8000 });
    expect((await app.api.findings.reclaimable()).bytes).toBe(0);
    await addToPlan(app, 'Library/Caches/CloudKit', 'Library/Caches/CloudKit/state.db');
    expect((await app.api.plan.items({})).total).toBe(0);
  });
});

it('suggests stores outside the locations, and reads none before it is added', async () => {
  const real = nodeFiles();
  const opened = [];
  const watched =
    (method) =>
    (path, ...rest) => (opened.push(path), real[method](path, ...rest));
  const app = await openApp(
    { 'code/a': 'x', '.npm/_cacache/x': 8000, [`${DERIVED}/Shop/a.o`]: 'x' },
    { files: { ...real, list: watched('list'), read: watched('read') } },
  );
  await app.scan('code');
  const stores = await app.api.findings.unscannedStores();
  expect(stores).toMatchObject([
    { path: app.path('Library/Developer'), names: ['Xcode'] },
    { path: app.path('.npm'), names: ['npm'] },
  ]);
  expect(opened.filter((path) => /\.npm|Library/.test(path))).toEqual([]);

  await expectProblem(app.api.findings.addStore({ id: 'dev:/' }), 'unknown_item');
  await app.api.findings.addStore({ id: stores[1].id });
  await app.scan('code');
  expect(namesOf(app, await idsTakenBy(app, dev))).toEqual(['_cacache']);
});
