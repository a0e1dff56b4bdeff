import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { carriesToken, newToken } from '../../src/platform/desktop/host/guard';
import { MAX_MESSAGE_BYTES, serve } from '../../src/platform/desktop/host/serve';
import { openApp } from '../support/app';
import { apiUrl, hostClient } from '../support/host-client';

const SWITCHED = 101;

async function openHost() {
  const app = await openApp({ 'screens/index.html': 'the screens', 'diary.txt': 'dear diary' });
  const token = newToken();
  const { link, close } = await serve({
    engine: app.engine,
    screens: app.path('screens'),
    token,
    ports: [0],
  });
  onTestFinished(close);
  const { hostname, port, origin } = new URL(link);

  async function get(path, headers = {}) {
    const [reply] = await once(request({ hostname, port, path, headers }).end(), 'response');
    return { status: reply.statusCode, headers: reply.headers, body: await text(reply) };
  }
  function upgrade(path, headers = {}) {
    const socket = new WebSocket(`ws://${hostname}:${port}${path}`, { headers });
    return new Promise((resolve) => {
      socket.on('upgrade', (reply) => resolve(reply.statusCode));
      socket.on('unexpected-response', (_, reply) => resolve(reply.resume().statusCode));
    });
  }
  return { app, link, port, origin, token, get, upgrade };
}

describe('the desktop host', () => {
  it('gives the API to its own window', async () => {
    const { app, link, origin, token, upgrade } = await openHost();
    expect(await upgrade(`/api?token=${token}`, { origin })).toBe(SWITCHED);
    const { api, close } = hostClient(link);
    onTestFinished(close);
    expect(await api.device.info.query()).toMatchObject({ home: app.home });
    await expect(api.locations.addTyped.mutate({ text: app.path('gone') })).rejects.toMatchObject({
      data: { problem: { code: 'missing' } },
    });
  });

  it.runIf(process.platform === 'linux')('listens on 127.0.0.1 alone', async () => {
    const port = Number((await openHost()).port)
      .toString(16)
      .toUpperCase()
      .padStart(4, '0');
    const listeners = readFileSync('/proc/net/tcp', 'utf8').match(
      new RegExp(`\\w+(?=:${port} 0+:0+ 0A)`, 'g'),
    );
    expect(new Set(listeners)).toEqual(new Set(['0100007F']));
  });

  it('refuses any other token', async () => {
    const { token, get, upgrade } = await openHost();
    for (const wrong of ['', token.slice(0, -1), `${token}0`, newToken(), '%ff%']) {
      expect(await upgrade(`/api?token=${wrong}`)).toBe(403);
      expect(await get(`/session?token=${wrong}`)).toMatchObject({
        status: 401,
        body: expect.stringContaining('terminal'),
      });
    }
    expect(await upgrade('/api', { cookie: `token=${token}` })).toBe(403);
    expect(await get(`/session?token=${token}`)).toMatchObject({ status: 204 });
  });

  it('takes no address, however odd, for the token', () => {
    const token = newToken();
    fc.assert(
      fc.property(
        fc.constantFrom('', '/api?token='),
        fc.string({ unit: 'binary' }),
        (start, rest) => !carriesToken({ url: start + rest }, token),
      ),
    );
  });

  it('refuses another Host or Origin, even with the token', async () => {
    const { port, token, get, upgrade } = await openHost();
    for (const headers of [
      { host: 'other.example' },
      { host: `other.example:${port}`, origin: `http://other.example:${port}` },
      { host: `127.0.0.1.other.example:${port}` },
      { host: '127.0.0.1' },
      { origin: 'https://other.example' },
      { origin: 'http://127.0.0.1:1' },
      { origin: 'null' },
    ]) {
      expect(await upgrade(`/api?token=${token}`, headers)).toBe(403);
      for (const path of ['/', '/settings', `/session?token=${token}`]) {
        expect(await get(path, { accept: 'text/html', ...headers })).toMatchObject({ status: 403 });
      }
    }
  });

  it('serves the screens at any of their addresses, locked to itself and without a cookie', async () => {
    const { token, get } = await openHost();
    for (const path of [`/?token=${token}`, '/explore/map']) {
      const { status, body, headers } = await get(path, { accept: 'text/html' });
      expect([status, body]).toEqual([200, 'the screens']);
      expect(headers['content-security-policy']).toMatch(/^default-src 'none'.*frame-ancestors 'none'/);
      expect(headers).not.toHaveProperty('set-cookie');
    }
  });

  it('has no route to a scanned file', async () => {
    const { app, token, get } = await openHost();
    await app.scan();
    for (const path of [
      app.path('diary.txt'),
      '/../diary.txt',
      '/%2e%2e/diary.txt',
      '/..%2fdiary.txt',
      '/%00',
    ]) {
      const { status, body } = await get(`${path}?token=${token}`);
      expect(status).toBeGreaterThanOrEqual(400);
      expect(body).not.toContain('dear diary');
    }
  });

  it('drops a window that sends too much, and carries on', async () => {
    const { link, token, upgrade } = await openHost();
    const socket = new WebSocket(apiUrl(link));
    await once(socket, 'open');
    socket.send('not JSON');
    expect(String(await once(socket, 'message'))).toContain('PARSE_ERROR');
    socket.send(Buffer.alloc(MAX_MESSAGE_BYTES + 1));
    const [code] = await once(socket, 'close');
    expect(code).toBe(1009);
    expect(await upgrade(`/api?token=${token}`)).toBe(SWITCHED);
  });
});
