import fs from 'node:fs';
import { rawPath } from '../../src/model/path';
import { thisSystem } from '../../src/platform/phone/phone-ports';
import { phone } from './native/phone';
import { granted, has, isIos, onPhone, put, realPath } from './support/device';

const namesIn = async (files, folder) => (await files.list(folder)).map(({ name }) => name).sort();
const refusal = (call) =>
  call.then(
    () => 'none',
    ({ code }) => code,
  );

async function restarted() {
  await phone.kill();
  return thisSystem().files;
}

test('cancelling the picker grants nothing', async () => {
  expect(await thisSystem().device.pickFolder()).toBeUndefined();
});

test('access lasts across a restart, whatever the folder is called', async () => {
  put({ 'Trips #1 100% é/day/a.jpg': 10 });
  const { uri, root } = await granted('Trips #1 100% é');
  expect(root).toBe(rawPath(onPhone('Trips #1 100% é')));
  const files = await restarted();
  expect(await files.resolve(uri)).toBe(root);
  expect(await files.stat(`${root}/day/a.jpg`)).toMatchObject({ kind: 'file', sizeBytes: 10 });
});

test('a file in a revoked folder is not taken for deleted', async () => {
  put({ 'DCIM/a.jpg': 10 });
  const { files, uri, root } = await granted('DCIM');
  phone.revoke(onPhone('DCIM'));
  for (const call of [
    () => files.stat(`${root}/a.jpg`),
    () => files.purge(`${root}/a.jpg`),
    () => files.list(root),
  ]) {
    expect(await refusal(call())).toMatch(/permission|sandbox/);
  }
  expect(await refusal(files.resolve(uri))).toBe('missing');
});

test('a folder stays open through its own grant when the one around it is revoked', async () => {
  put({ 'DCIM/Camera/a.jpg': 10 });
  const outer = await granted('DCIM');
  const { files, root } = await granted('DCIM/Camera', outer);
  phone.revoke(onPhone('DCIM'));
  await refusal(files.resolve(outer.uri));
  expect(await files.stat(`${root}/a.jpg`)).toMatchObject({ sizeBytes: 10 });
});

test('a cloud folder is listed, but nothing in it is opened, shown or changed', async () => {
  put({ 'Work/clips/a.jpg': 10 }, phone.cloud);
  const { files, screens, root } = await granted(`${phone.cloud}/Work`);
  const file = `${root}/clips/a.jpg`;
  expect(await namesIn(files, root)).toEqual(['clips']);
  expect(await files.list(`${root}/clips`)).toMatchObject([{ lengthBytes: 10, isCloudOnly: true }]);
  const calls = [
    files.read(file, 0, 5),
    files.hash(file),
    files.rename(file, `${file}2`),
    files.purge(`${root}/clips`),
  ];
  expect(await Promise.all(calls.map(refusal))).toEqual(calls.map(() => 'cloud_only'));
  expect(screens.thumbnail(file)).toBeUndefined();
  expect(screens.shortPath(file)).toBe(`${isIos ? 'iCloud Drive/' : ''}Work/clips/a.jpg`);
  expect(phone.opened).toEqual([]);
});

test("a card is a volume of its own, and is not given the phone's capacity", async () => {
  put({ 'DCIM/a.jpg': 10 });
  put({ 'Clips/b.mov': 10 }, phone.card);
  const own = await granted('DCIM');
  const { files, root } = await granted(`${phone.card}/Clips`, own);
  expect((await files.volume(own.root)).totalBytes).toBeGreaterThan(0);
  expect((await files.volume(root)).totalBytes).toBe(0);
  expect(await refusal(files.rename(`${root}/b.mov`, `${own.root}/b.mov`))).toBe('other_volume');
});

test('a path is shown as the file manager shows it', async () => {
  expect(thisSystem().screens.shortPath(onPhone('DCIM/.thumbnails'))).toBe('DCIM/.thumbnails');
});

test('the data folder is kept out of backups', async () => {
  const url = await thisSystem().prepareDataFolder();
  if (isIos) expect(phone.notBackedUp).toBe(phone.real(`/private${decodeURIComponent(url.slice(7))}`));
  else expect(url).toBe(`file://${phone.app}/no_backup/cleaner`);
});

if (isIos) {
  test('a bookmark finds a folder that has moved', async () => {
    put({ 'Old/a.jpg': 10 });
    const { uri } = await granted('Old');
    fs.renameSync(realPath('Old'), realPath('New'));
    phone.grants.add(onPhone('New'));
    expect(await (await restarted()).resolve(uri)).toBe(onPhone('New'));
  });

  test('a bookmark that opens only the top folder asks for a new pick', async () => {
    put({ 'Trips/day/a.jpg': 10 });
    const { uri } = await granted('Trips');
    phone.bookmarksOpenPlainPaths = false;
    expect(await refusal((await restarted()).resolve(uri))).toBe('missing');
  });

  test('a name stored in decomposed form is reached by the name that was listed', async () => {
    put({ 'Trips/cafe\u0301.txt': 'menu' });
    const { files, root } = await granted('Trips');
    const [{ name }] = await files.list(root);
    await files.purge(`${root}/${name}`);
    expect(fs.readdirSync(realPath('Trips'))).toEqual([]);
  });

  test("a folder that Undo has to make again stays in the user's backups", async () => {
    put({ 'Trips/a.jpg': 10 });
    const { files, root } = await granted('Trips');
    await files.makeFolder(`${root}/day`);
    expect([has('Trips/day'), phone.notBackedUp]).toEqual([true, undefined]);
  });

  test('a link that leads nowhere is purged', async () => {
    put({ 'Trips/link': { link: 'nowhere' } });
    const { files, root } = await granted('Trips');
    await files.purge(`${root}/link`);
    expect(fs.readdirSync(realPath('Trips'))).toEqual([]);
  });
} else {
  test('a suggested place opens the picker at that folder', async () => {
    const places = await thisSystem().device.places();
    await places.find(({ name }) => name === 'Android/media').grant();
    expect(phone.pickerOpenedAt).toBe(
      'content://com.android.externalstorage.documents/document/primary%3AAndroid%2Fmedia',
    );
    expect(places.map(({ name }) => name)).not.toContain('Download');
  });

  test('a listing that failed once is not taken for an empty folder', async () => {
    put({ 'DCIM/a.jpg': 10 });
    const { files, root } = await granted('DCIM');
    phone.failingQueries = 1;
    expect(await namesIn(files, root)).toEqual(['a.jpg']);
  });

  test('the root of a card, which can be granted, is read like any folder', async () => {
    put({ 'Clips/b.mov': 10 }, phone.card);
    const { files, root } = await granted(phone.card);
    expect(await namesIn(files, `${root}/Clips`)).toEqual(['b.mov']);
  });

  test('the granted folder itself is never renamed or deleted', async () => {
    put({ 'DCIM/a.jpg': 10 });
    const { files, root } = await granted('DCIM');
    expect(await refusal(files.purge(root))).toBe('sandbox');
    expect(await refusal(files.rename(root, `${root}2`))).toBe('sandbox');
    expect(has('DCIM/a.jpg')).toBe(true);
  });

  test('an item whose name the provider would not give back stays as it is', async () => {
    put({ 'DCIM/what?.jpg': 10 });
    const { files, root } = await granted('DCIM');
    expect(await refusal(files.rename(`${root}/what?.jpg`, `${root}/.hidden`))).toBe('io_error');
    expect(has('DCIM/what?.jpg')).toBe(true);
  });

  test('a rename is taken back when another app takes the name at the last moment', async () => {
    put({ 'DCIM/a.jpg': 10 });
    const { files, root } = await granted('DCIM');
    phone.beforeCall = (method) => method === 'mv' && put({ 'DCIM/b.jpg': 20 });
    expect(await refusal(files.rename(`${root}/a.jpg`, `${root}/b.jpg`))).toBe('exists');
    expect(await namesIn(files, root)).toEqual(['a.jpg', 'b.jpg']);
  });
}
