import { waitFor } from '@testing-library/react-native';
import { readDisk } from '../support/disk';
import { MB } from '../support/folder';
import { phone } from './native/phone';
import { find, go, holdCall, launch, pass, see, tap } from './support/app';
import { cachesOnDisk, KEPT, planCaches, run, runEndsAs } from './support/cleaning';
import { has, onPhone } from './support/device';

test('time in the background does not use up the Undo window', async () => {
  const app = await planCaches('core');
  await run(app);
  phone.setAppState('background');
  pass(12_000);
  await app.engine.removal.idle();
  phone.setAppState('active');
  await see(/(10|[5-9]) seconds left to undo/);
  await tap('Undo');
  await runEndsAs(app, 'undone');
  expect(cachesOnDisk()).toBe(2);
});

test('killed in the countdown, the app offers Undo again', async () => {
  const app = await planCaches('core');
  await run(app);
  const next = await app.killAndRelaunch();
  await tap('Undo');
  await runEndsAs(next, 'undone');
  expect(cachesOnDisk()).toBe(2);
});

test('killed in the purge, the app finishes it', async () => {
  const app = await planCaches('core');
  await run(app);
  const held = holdCall((method) => method === 'unlink');
  pass(10_000);
  await held;
  await runEndsAs(await app.killAndRelaunch(), 'done');
  expect(Object.keys(readDisk(phone.real('/'))).filter((path) => path.endsWith('.bin'))).toEqual([]);
  expect(has(KEPT)).toBe(true);
});

test('killed in a scan, the app still has the last result, the plan and the purchase', async () => {
  const app = await planCaches('core');
  await tap('Close');
  const held = holdCall((method, path) => /Dir$/.test(method) && path.endsWith('Library'));
  await go('Overview');
  await tap('Scan again');
  await held;
  const { api } = await app.killAndRelaunch();
  await see(/^9\sMB$/);
  await find(/^Review plan.*2 items/);
  expect(await api.billing.entitlement()).toMatchObject({ tier: 'core' });
});

test('access that was revoked meanwhile is a task, and picking the folder again ends it', async () => {
  const app = await launch({ files: { [KEPT]: MB } });
  await app.scan('Stuff');
  phone.setAppState('background');
  phone.revoke(onPhone('Stuff'));
  phone.setAppState('active');
  phone.picks.push(onPhone('Stuff'));
  await go('Settings');
  await tap(/^Permissions/);
  await tap(/^Grant access/);
  await waitFor(async () =>
    expect(await app.api.locations.list()).toMatchObject([{ accessState: 'granted' }]),
  );
  expect(phone.picks).toEqual([]);
});
