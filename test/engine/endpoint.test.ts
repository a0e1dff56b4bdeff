import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openApp } from '../support/app';
import { bytesOnDisk, MB } from '../support/folder';
import { freePort } from '../support/free-port';

const FILES = {
  'Café & co/big.bin': 11 * MB,
  'Café & co/secret.txt': 'the words inside',
  'Café & co/small.bin': 50_000,
  '.npm/_cacache/blob': 20_000,
};

async function openEndpoint(options) {
  const app = await openApp(FILES, options);
  const port = await freePort();
  await app.api.settings.update({ endpointEnabled: true, endpointPort: port, largeThresholdBytes: 10 * MB });
  return { app, port, ...clientOf(port) };
}

function clientOf(port) {
  const send = (path, init) => fetch(`http://127.0.0.1:${port}${path}`, init);
  const raw = (request) => text(net.connect(port, '127.0.0.1').end(request));
  return { send, raw, get: async (path) => (await send(path)).json() };
}

test('it is off until it is switched on, and then binds only the loopback address', async () => {
  const createServer = vi.fn(net.createServer);
  const app = await openApp({}, { tcp: { createServer } });
  expect(await app.api.settings.get()).toMatchObject({ endpointEnabled: false, endpointPort: 47800 });
  expect(createServer).not.toHaveBeenCalled();
  await app.api.settings.update({ endpointEnabled: true, endpointPort: await freePort() });
  expect(createServer.mock.results[0].value.address().address).toBe('127.0.0.1');
});

test('every route answers from the stored snapshot, and none with contents', async () => {
  const { app, get, send } = await openEndpoint();
  expect(await get('/')).toMatchObject({ snapshot: null });
  expect(await get('/findings')).toEqual({ error: 'Nothing has been scanned yet.' });
  await app.scan();
  const totalBytes = bytesOnDisk(app.home);
  fs.rmSync(app.path('Café & co'), { recursive: true });
  await app.restart();

  const { routes, snapshot } = await get('/');
  expect(snapshot).toMatchObject({ totalBytes, fileCount: 4 });
  expect(Object.values((await get('/categories')).categorySums).reduce((a, b) => a + b)).toBe(totalBytes);
  expect((await get('/children')).items).toMatchObject([{ path: app.home, sizeBytes: totalBytes }]);
  expect((await get('/large-files')).items).toMatchObject([{ path: app.path('Café & co/big.bin') }]);
  expect((await get('/findings')).items).toMatchObject([{ path: app.path('.npm/_cacache'), risk: 'low' }]);
  for (const route of [
    ...routes,
    `/children?${new URLSearchParams({ path: app.path('Café & co/secret.txt') })}`,
  ]) {
    const reply = await send(route, { headers: { origin: 'https://other.example' } });
    expect(reply.status).toBe(200);
    expect([...reply.headers.keys()].join()).not.toContain('access-control');
    expect(await reply.text()).not.toContain('words inside');
  }
});

test('children come in pages, by path or by id', async () => {
  const { app, get } = await openEndpoint();
  await app.scan();
  const first = await get(`/children?${new URLSearchParams({ path: app.path('Café & co/'), limit: 2 })}`);
  const second = await get(`/children?id=${first.folder.id}&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ path }) => path)).toEqual(
    ['big.bin', 'small.bin', 'secret.txt'].map((name) => app.path(`Café & co/${name}`)),
  );
  expect(second).toMatchObject({ total: 3, nextCursor: null });
});

test('any other method gets 405, on any path', async () => {
  const { raw, send } = await openEndpoint();
  for (const method of [
    'DELETE',
    'POST',
    'PUT',
    'PATCH',
    'HEAD',
    'OPTIONS',
    'TRACE',
    'CONNECT',
    'PURGE',
    'get',
  ])
    for (const path of ['/', '/findings', '/nowhere'])
      expect(await raw(`${method} ${path} HTTP/1.1\r\nHost: localhost\r\n\r\n`)).toMatch(
        /^HTTP\/1.1 405 .*\r\nAllow: GET\r/,
      );
  expect((await send('/', { method: 'POST', body: Buffer.alloc(MB) })).status).toBe(405);
});

test('a foreign Host and a bad request are refused with the cause', async () => {
  const { app, raw, get } = await openEndpoint();
  await app.scan();
  for (const host of ['other.example', '127.0.0.1.other.example', 'localhost\r\nHost: other.example'])
    expect(await raw(`GET /children HTTP/1.1\r\nHOST: ${host}\r\n\r\n`)).toMatch(/^HTTP\/1.1 403 /);
  expect(await raw('hello\n\n')).toMatch(/^HTTP\/1.1 400 /);
  expect(await raw(`GET /${'a'.repeat(100_000)}`)).toMatch(/^HTTP\/1.1 431 /);
  for (const query of ['limit=0', 'limit=1001', 'limit=ten', 'cursor=-1'])
    expect((await get(`/findings?${query}`)).error).toMatch(`${query.split('=')[0]}: `);
  for (const query of ['path=/nowhere', 'path=%ff%', 'id=old:1'])
    expect(await get(`/children?${query}`)).toEqual({ error: 'The snapshot has no such folder.' });
  expect((await get('/constructor')).error).toMatch('The routes are');
});

test('the port changes while it runs, and one that is taken is named as such', async () => {
  const { app, send } = await openEndpoint();
  const other = net.createServer().listen(0, '127.0.0.1');
  onTestFinished(() => other.close());
  await once(other, 'listening');
  await app.api.settings.update({ endpointPort: other.address().port });
  expect(await app.api.settings.endpointState()).toBe('port_taken');
  await expect(send('/')).rejects.toThrow();

  const endpointPort = await freePort();
  await app.api.settings.update({ endpointPort });
  expect((await clientOf(endpointPort).send('/')).status).toBe(200);
  await app.api.settings.update({ endpointEnabled: false });
  await expect(clientOf(endpointPort).send('/')).rejects.toThrow();
});
