import fs from 'node:fs';
import { MB } from '../support/folder';
import { nativeModules } from './native/modules';
import { phone } from './native/phone';
import { find, go, holdCall, launch, see, tap } from './support/app';
import { run, runEndsAs } from './support/cleaning';
import { has, isIos, onPhone, put, realPath } from './support/device';

const FILM = Buffer.alloc(5 * MB, 'the same film');
const isRead = (call) => ['read', 'readFileChunk'].includes(call);

async function planCopy(copy = FILM) {
  const files = { 'Stuff/a.mp4': { content: FILM, daysOld: 200 }, 'Stuff/b.mp4': copy };
  const app = await launch({ files, tier: 'core' });
  await app.scan('Stuff');
  await go('Explore', 'Duplicates');
  await tap('Mark all extra copies');
  await tap(/^Review plan/);
  return app;
}

async function scanAlso({ api, engine }, folder) {
  phone.picks.push(onPhone(folder));
  await api.locations.pick();
  await api.scan.start();
  await engine.scans.idle();
}

test('a copy that differs in its last byte stays, although its hash is the keeper’s', async () => {
  const { ReactNativeFs, FileAccess } = nativeModules(phone.system);
  const hash = jest.spyOn(isIos ? ReactNativeFs : FileAccess, 'hash').mockResolvedValue('c0111de');
  const app = await planCopy(Buffer.from(FILM).fill('!', FILM.length - 1));
  await tap('Run');
  await runEndsAs(app, 'done');
  hash.mockRestore();
  await go('Reports', 'History');
  await see(/No identical copy could be verified/);
  expect(has('Stuff/b.mp4')).toBe(true);
});

test('a copy is read a few megabytes at a time before it moves', async () => {
  await planCopy();
  const lengths = [];
  phone.beforeCall = (call, _path, ...range) => isRead(call) && lengths.push(range[isIos ? 0 : 1]);
  await tap('Run');
  await see('1 item moved to app trash');
  expect(Math.max(...lengths)).toBeLessThan(2 * MB);
  expect(lengths.reduce((sum, length) => sum + length)).toBeGreaterThanOrEqual(2 * FILM.length);
});

test('Undo does not wait for a long comparison', async () => {
  const app = await planCopy();
  const held = holdCall(isRead);
  await tap('Run');
  await held;
  phone.beforeCall = undefined;
  await see('Comparing each copy with the one that stays');
  await tap('Undo');
  await runEndsAs(app, 'undone');
  expect(fs.readdirSync(realPath('Stuff'))).toEqual(['a.mp4', 'b.mp4']);
});

test('a copied import is one row, which goes whole and comes back on Undo', async () => {
  const album = (folder, daysOld) => ({
    [`${folder}/a.jpg`]: { content: Buffer.alloc(MB, 'a'), daysOld },
    [`${folder}/b.jpg`]: { content: Buffer.alloc(MB, 'b'), daysOld },
    [`${folder}/.nomedia`]: { content: '', daysOld },
  });
  const app = await launch({
    files: { ...album('DCIM/Trip', 90), ...album('DCIM/Import', 30) },
    tier: 'core',
  });
  await app.scan('DCIM');
  await go('Explore', 'Duplicates');
  await see('All 3 files match');
  await tap(/^Keep instead/, 'radio');
  await tap(/Trip/, 'checkbox');
  await tap(/^Review plan/);
  await run(app);
  expect([has('DCIM/Trip'), has('DCIM/Import')]).toEqual([false, true]);
  await tap('Undo');
  await see('All 3 files match');
  expect(has('DCIM/Trip/.nomedia')).toBe(true);
});

test('cloud files and unreadable ones are named as not compared, and no cloud file is opened', async () => {
  put({ 'Work/a.mov': FILM, 'Work/b.mov': FILM }, phone.cloud);
  const app = await launch({ files: { 'Stuff/open.jpg': MB, 'Stuff/closed.jpg': MB } });
  fs.chmodSync(realPath('Stuff/closed.jpg'), 0);
  await app.scan(`${phone.cloud}/Work`);
  await scanAlso(app, 'Stuff');
  await go('Explore', 'Duplicates');
  await tap('3 files not compared');
  expect(await see('Stored in the cloud only')).toHaveLength(2);
  await see('No permission to read it');
  expect(phone.opened.filter((path) => path.endsWith('.mov'))).toEqual([]);
});

test('a file in repeated and nested locations is no duplicate', async () => {
  const app = await launch({ files: { 'pics/trip/a.jpg': MB } });
  await app.scan('pics');
  for (const folder of ['pics', 'pics/trip']) await scanAlso(app, folder);
  if (!isIos) {
    phone.mounts.unshift([onPhone('Pics'), realPath('pics')]);
    await scanAlso(app, 'Pics');
  }
  await go('Explore', 'Duplicates');
  await see('No duplicates found');
  await find('Scan more locations');
});
