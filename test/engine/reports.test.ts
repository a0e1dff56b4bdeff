import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import fs from 'node:fs';
import { expect, test } from 'vitest';
import { exportOf } from '../../src/engine/reports/export';
import { folderChanges } from '../../src/engine/reports/folder-changes';
import { outlineOf } from '../../src/engine/reports/outline';
import { sum } from '../../src/model/basics';
import { expectProblem, openApp } from '../support/app';
import { bytesOnDisk, MB, writeFiles } from '../support/folder';

async function compareLastTwo(app) {
  const [later, earlier] = await app.api.reports.list();
  return app.api.reports.compare({ earlierId: earlier.id, laterId: later.id });
}

test('every scan saves a report, which outlasts its tree and can still be compared', async () => {
  const app = await openApp({ 'a/one.bin': MB, 'b/two.bin': 2 * MB });
  await app.scan();
  writeFiles(app.home, { 'a/deep/er/new.bin': 3 * MB });
  for (let scans = 0; scans < 4; scans++) {
    await app.engine.snapshots.saveCurrent();
    await app.scan();
  }
  await app.restart();

  const reports = await app.api.reports.list();
  expect(reports.map(({ hasTree }) => hasTree)).toEqual([true, true, true, false, false]);
  expect(reports[0].topFolders).toEqual(
    ['a', 'b'].map((name) => ({ path: app.path(name), sizeBytes: bytesOnDisk(app.path(name)) })),
  );
  const { folders } = await app.api.reports.compare({ earlierId: reports[4].id, laterId: reports[0].id });
  expect(folders).toMatchObject([
    { path: app.path('a/deep/er'), earlierBytes: 0, changeBytes: bytesOnDisk(app.path('a/deep')) },
  ]);
});

test('an older snapshot can be browsed but not cleaned, and goes with its report', async () => {
  const app = await openApp({ 'gone/one.bin': MB });
  const { id: snapshotId } = await app.scan();
  await app.engine.snapshots.saveCurrent();
  fs.renameSync(app.path('gone'), app.path('moved'));
  await app.scan();

  const [group] = (await app.api.explore.map({ snapshotId })).groups;
  expect((await app.api.explore.children({ folderId: group.id })).items).toMatchObject([
    { path: app.path('gone/one.bin') },
  ]);
  await expectProblem(app.api.plan.add({ nodeIds: [group.id] }), 'unknown_item');

  await app.api.reports.remove((await app.api.reports.list())[1]);
  await expectProblem(app.api.explore.map({ snapshotId }), 'unknown_item');
  expect(await app.engine.store.chunks.read(snapshotId, 'names')).toBeUndefined();
  await app.api.reports.remove((await app.api.reports.list())[0]);
  await app.restart();
  expect(app.record('moved').itemCount).toBe(1);
});

test('what grew is free, and names the most specific folders', async () => {
  const app = await openApp({ 'lab/data/big/': null, 'old/a.bin': 2 * MB, 'many/': null }, { tier: 'core' });
  await app.scan();
  expect(await app.api.reports.growth()).toBeNull();
  fs.rmSync(app.path('old/a.bin'));
  const spread = Array.from({ length: 60 }, (_, index) => [`many/${index}/a.bin`, 40_000]);
  writeFiles(app.home, { 'lab/data/big/a.bin': 5 * MB, ...Object.fromEntries(spread) });
  await app.scan();

  const { folders, earlierId } = await app.api.reports.growth();
  expect(folders).toMatchObject(
    ['lab/data/big', 'many'].map((name) => ({
      nodeId: app.id(name),
      changeBytes: bytesOnDisk(app.path(name)),
    })),
  );
  await expectProblem(compareLastTwo(app), 'tier_required', { tier: 'developer' });
  await expectProblem(app.api.reports.export({ id: earlierId, format: 'csv' }), 'tier_required');
});

test('a comparison says when the locations or thresholds differ, or a scan was partial', async () => {
  const app = await openApp({ 'code/a.bin': MB, 'other/b.bin': 2 * MB, 'closed/': null });
  await app.scan('code');
  await app.api.settings.update({ largeThresholdBytes: 10 * MB });
  writeFiles(app.home, { 'code/new/c.bin': 3 * MB });
  fs.chmodSync(app.path('closed'), 0);
  await app.scan('.');
  expect(await compareLastTwo(app)).toMatchObject({
    hasSameLocations: false,
    hasSameThreshold: false,
    isComplete: false,
    folders: [{ path: app.path('code/new') }],
  });
  expect(await app.api.reports.growth()).toBeNull();
});

test('the changes add up to the change in the total', async () => {
  const folder = fc.array(fc.constantFrom('a', 'b', '.cache'), { maxLength: 3 });
  const path = fc
    .tuple(folder, fc.constantFrom('x.bin', 'y.jpg'))
    .map(([steps, name]) => [...steps, name].join('/'));
  const files = fc.dictionary(path, fc.nat(300_000), { maxKeys: 12 });
  const app = await openApp();
  const changeOf = (rows) => sum(rows, ({ changeBytes }) => changeBytes);

  async function scanOf(contents, mostFolders) {
    for (const name of fs.readdirSync(app.home)) fs.rmSync(app.path(name), { recursive: true });
    writeFiles(app.home, contents);
    await app.scan();
    return { bytes: bytesOnDisk(app.home), outline: outlineOf(app.inventory(), mostFolders) };
  }

  const property = fc.asyncProperty(files, files, fc.nat(8), async (before, after, mostFolders) => {
    const [earlier, later] = [await scanOf(before, mostFolders), await scanOf(after, mostFolders)];
    const { total, categories, folders } = await compareLastTwo(app);
    expect([total.changeBytes, changeOf(categories)]).toEqual([
      later.bytes - earlier.bytes,
      later.bytes - earlier.bytes,
    ]);
    // Only changes too small to name are left over, however few folders the reports kept.
    for (const rows of [folders, folderChanges(earlier.outline, later.outline)])
      expect(Math.abs(total.changeBytes - changeOf(rows))).toBeLessThanOrEqual(
        0.02 * (earlier.bytes + later.bytes),
      );
  });
  await fc.assert(property, { numRuns: 20 });
});

test('an export read by another parser equals its report', async () => {
  const app = await openApp({ 'a/one.jpg': MB });
  await app.scan();
  const [saved] = app.engine.reports.all();
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(',', ';', '"', '\r', '\n', '\t', '=1+1', '日本語'),
  );
  const path = fc.array(piece).map((pieces) => `/${pieces.join('')}`);
  const topFolders = fc.array(fc.record({ path, sizeBytes: fc.nat() }));

  fc.assert(
    fc.property(topFolders, (folders) => {
      const report = { ...saved, topFolders: folders };
      expect(JSON.parse(exportOf(report, 'json').text)).toEqual({
        format: 'mac-storage-cleaner-report',
        version: 1,
        report,
      });
      const rows = parse(exportOf(report, 'csv').text, { bom: true, columns: true });
      const ofType = (type) => rows.filter((row) => row.type === type);
      expect(ofType('folder').map((row) => ({ path: row.path, sizeBytes: Number(row.sizeBytes) }))).toEqual(
        folders,
      );
      expect(
        Object.fromEntries(ofType('category').map((row) => [row.category, Number(row.sizeBytes)])),
      ).toEqual(report.categorySums);
    }),
  );
  const csv = exportOf({ ...saved, topFolders: [{ path: '=1+1', sizeBytes: 1 }] }, 'csv').text;
  expect(csv).toMatch(/^\uFEFF"type"[^]*"'=1\+1",1,/);
});

test('what was not scanned is explained, and none of it is reclaimable', async () => {
  const removability = { obstacle: async () => undefined, hasSnapshots: async () => true };
  const app = await openApp(
    { 'closed/a.bin': MB },
    { removability, device: { purgeableBytes: async () => 50e9 } },
  );
  fs.chmodSync(app.path('closed'), 0);
  await app.scan();
  const [{ id: volumeId }] = await app.api.overview.volumes();
  expect(await app.api.overview.notScanned({ volumeId })).toEqual({
    coversVolume: false,
    blockedCount: 1,
    excludedCount: 0,
    purgeableBytes: 50e9,
    hasSnapshots: true,
  });
  expect((await app.api.findings.reclaimable()).bytes).toBe(0);
});
