import { once } from 'node:events';
import net from 'node:net';
import { waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { readDisk } from '../support/disk';
import { MB } from '../support/folder';
import { freePort } from '../support/free-port';
import { phone } from './native/phone';
import { find, go, holdCall, launch, pass, see, tap } from './support/app';
import { cachesOnDisk, KEPT, planCaches, run, runEndsAs } from './support/cleaning';
import { has, isIos, onPhone } from './support/device';
import { ask } from './support/endpoint';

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

test('the app opens on a damaged database, and says so', async () => {
  const app = await launch();
  const [{ name }] = phone.databases;
  await phone.kill();
  fs.writeFileSync(name, 'no database');
  await app.killAndRelaunch();
  await see('This app’s own records were damaged');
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

test('the endpoint answers again after the background, and after a kill', async () => {
  const app = await launch();
  const port = await freePort();
  await app.api.settings.update({ endpointEnabled: true, endpointPort: port });
  phone.setAppState('background');
  if (isIos) await expect(ask(port, 'GET /')).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  else expect((await ask(port, 'GET /', 'end')).status).toBe(200);
  phone.setAppState('active');
  await waitFor(async () => expect((await ask(port, 'GET /')).status).toBe(200));
  await app.killAndRelaunch();
  expect((await ask(port, 'GET /')).status).toBe(200);
});

test('the endpoint tells of a taken port and of a listener that fails, and can start again', async () => {
  const { api } = await launch();
  const other = net.createServer().listen(0, '127.0.0.1').unref();
  await once(other, 'listening');
  const { port } = other.address();
  await api.settings.update({ endpointEnabled: true, endpointPort: port });
  expect(await api.settings.endpointState()).toBe('port_taken');
  await once(other.close(), 'close');

  const restart = async () => {
    for (const endpointEnabled of [false, true]) await api.settings.update({ endpointEnabled });
  };
  await restart();
  const [server] = phone.servers.values();
  net.connect(port, '127.0.0.1').resume();
  await once(server, 'connection');
  server.emit('error', new Error('accept failed: EMFILE (Too many open files)'));
  expect(await api.settings.endpointState()).toBe('failed');
  await restart();
  expect((await ask(port, 'GET /')).status).toBe(200);
});
