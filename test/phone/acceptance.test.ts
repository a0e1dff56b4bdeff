import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { MB } from '../support/folder';
import { freePort } from '../support/free-port';
import { phone } from './native/phone';
import { find, front, giveSize, go, holdCall, launch, see, tap, type } from './support/app';
import { cachesOnDisk, planCaches, run, runEndsAs, waitOutCountdown } from './support/cleaning';
import { put, realPath } from './support/device';
import { ask, switchEndpointOn } from './support/endpoint';

const statusOf = async ({ api }) => (await api.overview.lastScan()).status;

test('a fresh install shows the first-launch state', async () => {
  await launch();
  await see('See what is using your space');
  await find('Add a location and scan');
});

test('Overview, the map and the category sums all show 300 MB', async () => {
  const sizes = { 'Stuff/a.bin': 150 * MB, 'Stuff/b.mp4': 90 * MB, 'Stuff/c.txt': 60 * MB };
  const app = await launch({ files: Object.fromEntries(Object.keys(sizes).map((name) => [name, name])) });
  // A phone goes by length, so the files need not take the space.
  for (const [name, size] of Object.entries(sizes)) fs.truncateSync(realPath(name), size);
  await app.scan('Stuff');
  await see(/^300\sMB$/);
  for (const sum of [/^Large files, 150\sMB/, /^Media, 90\sMB/, /^Other, 60\sMB/]) await find(sum);
  await go('Explore');
  await giveSize(/^Map of Stuff/);
  await see(/^300\sMB$/);
  await find(/^a\.bin, 150\sMB/);
});

test('Stop ends a scan even while a folder does not answer', async () => {
  const app = await launch({ files: { 'Stuff/a.bin': MB, 'Stuff/slow/b.bin': MB } });
  const held = holdCall((method, path) => /Dir$/.test(method) && path.endsWith('slow'));
  await app.startScan('Stuff');
  await held;
  await tap('Stop');
  await see(/Stopped/);
  expect(await statusOf(app)).toBe('stopped');
});

test('an unreadable subfolder makes the scan partial, and is listed as a task', async () => {
  const app = await launch({ files: { 'Stuff/a.bin': MB, 'Stuff/closed/b.bin': MB } });
  fs.chmodSync(realPath('Stuff/closed'), 0);
  await app.scan('Stuff');
  expect(await statusOf(app)).toBe('partial');
  await go('Settings');
  await tap(/^Permissions/);
  await see('Blocked Paths');
  await see(/closed$/);
  await find(/^Grant access/);
});

test('on the free tier, Run shows the paywall and deletes nothing', async () => {
  await planCaches('free');
  await tap('Run');
  await find(/^Buy Core/);
  expect(cachesOnDisk()).toBe(2);
});

test('Dry Run shows what would be freed, and every file stays', async () => {
  await planCaches('core');
  await tap('Dry Run');
  await see(/would free 5\sMB/);
  expect(cachesOnDisk()).toBe(2);
});

test('Undo restores the files, and the run is undone', async () => {
  const app = await planCaches('core');
  await run(app);
  expect(cachesOnDisk()).toBe(0);
  await tap('Undo');
  await runEndsAs(app, 'undone');
  expect(cachesOnDisk()).toBe(2);
});

test('after a run, the removed nodes are gone from Disk Map without a rescan', async () => {
  const app = await planCaches('core');
  const { id } = await app.api.overview.lastScan();
  await run(app);
  await waitOutCountdown(app);
  await go('Explore');
  await giveSize(/^Map of Stuff/);
  await find(/^notes\.txt, 4\sMB/);
  expect(front().queryAllByRole('button', { name: /Caches|org\.example/ })).toEqual([]);
  expect(await app.api.overview.lastScan()).toMatchObject({ id, totalBytes: 4 * MB });
  expect(cachesOnDisk()).toBe(0);
});

test('two identical 5 MB files are one group with 2 files and 5 MB wasted, and one of them stays', async () => {
  const content = Buffer.alloc(5 * MB, 'the same film');
  const app = await launch({
    files: { 'Stuff/a.mp4': { content, daysOld: 200 }, 'Stuff/a (1).mp4': content },
    tier: 'core',
  });
  await app.scan('Stuff');
  await go('Explore', 'Duplicates');
  await see(/^1 group · 1 extra copy · 5\sMB wasted$/);
  await see(/^2 files · 5\sMB each · 5\sMB wasted$/);
  await tap('Mark all extra copies');
  await tap(/^Review plan/);
  await run(app);
  await waitOutCountdown(app);
  await see('No duplicates found');
  expect(fs.readdirSync(realPath('Stuff'))).toEqual(['a.mp4']);
});

test('Compare is locked on Core, and after the upgrade shows the change per category and exports', async () => {
  const app = await launch({ files: { 'Stuff/Films/old.mov': 3 * MB }, tier: 'core' });
  await app.scan('Stuff');
  fs.rmSync(realPath('Stuff/Films/old.mov'));
  put({ 'Stuff/.npm/_cacache/blob': 8 * MB, 'Stuff/Café, 写真/notes.txt': 2 * MB });
  await tap('Scan again');
  await see(/^10\sMB$/);
  await app.engine.scans.idle();
  await go('Reports', 'Compare');
  await see('Compare is locked');

  await tap('Unlock Compare');
  await tap(/^Buy Developer/);
  await type('E-mail address', 'sam@example.com');
  await tap(/^Pay/);
  await see(/^7\sMB more in use$/);
  expect(screen.root).toHaveTextContent(/Developer\D*\+8\sMB/);
  expect(screen.root).toHaveTextContent(/Media−3\sMB/);

  await tap('Export CSV');
  await waitFor(() => expect(phone.shared).toMatchObject([{ type: 'text/csv' }]));
  await tap('Export JSON');
  await waitFor(() => expect(phone.shared).toHaveLength(2));
  const [csv, json] = phone.shared;
  expect(csv.name).toMatch(/^storage-report-.*\.csv$/);
  expect(csv.text).toMatch(/^\uFEFF"type",/);
  expect(csv.text).toContain('/Café, 写真",2000000,');
  expect(JSON.parse(json.text).report).toMatchObject({ totalBytes: 10 * MB, categorySums: { dev: 8 * MB } });
});

test('the endpoint refuses DELETE, and answers GET with JSON that has no contents', async () => {
  const app = await launch({ files: { 'Stuff/lettre à moi.txt': 'the words inside' } });
  await app.scan('Stuff');
  const port = await freePort();
  await switchEndpointOn(port);
  await see(`Read-only, at 127.0.0.1:${port}`);
  expect([...phone.servers.values()].map((server) => server.address().address)).toEqual(['127.0.0.1']);

  expect((await ask(port, 'DELETE /children')).status).toBe(405);
  const [{ path }] = (await ask(port, 'GET /children')).body.items;
  const reply = await ask(port, `GET /children?path=${encodeURIComponent(path)}`);
  expect(reply).toMatchObject({
    status: 200,
    body: { items: [{ path: `${path}/lettre à moi.txt`, sizeBytes: 16 }] },
  });
  expect(JSON.stringify(reply)).not.toContain('words inside');
});

test('offline, Buy says "Needs connection" and the tier stays', async () => {
  phone.isOnline = false;
  const { api } = await launch();
  await go('Settings');
  await tap(/Upgrade/);
  await tap(/^Buy /);
  await see(/Needs connection/);
  expect(await api.billing.entitlement()).toMatchObject({ tier: 'free' });
});
