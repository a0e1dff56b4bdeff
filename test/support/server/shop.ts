import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import jwt from 'jsonwebtoken';
import { beforeAll, expect, onTestFinished } from 'vitest';
import { startServer } from '../../../server/server';
import { readSettings } from '../../../server/settings';
import { makeScratch, removeScratch } from '../folder';
import { makeDatabase } from './database';
import { openInbox } from './inbox';

/** A database, an inbox and a key for the tests of one file, each of which starts its own servers on them. */
export function setUpShop() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const shop = {
    privateKey,
    publicKey: publicKey.export({ type: 'spki', format: 'pem' }),
    async start(changes = {}) {
      const log = [];
      const server = await startServer(readSettings({ ...shop.settings, ...changes }), {
        write: (line) => log.push(line),
      });
      onTestFinished(async () => {
        await server.close();
        await shop.database.query('truncate purchases, limits, telemetry cascade');
      });
      return { ...server, log, ...customerOf(server.url, shop) };
    },
  };
  beforeAll(async () => {
    const folder = makeScratch();
    [shop.database, shop.inbox] = await Promise.all([makeDatabase(), openInbox()]);
    shop.settings = {
      DATABASE_URL: shop.database.url,
      SMTP_URL: shop.inbox.url,
      MAIL_FROM: 'Shop <shop@example.org>',
      SIGNING_KEY_FILE: join(folder, 'key.pem'),
      SETTLEMENT: 'on-confirm',
      PORT: '0',
    };
    writeFileSync(shop.settings.SIGNING_KEY_FILE, privateKey.export({ type: 'pkcs8', format: 'pem' }));
    return () => Promise.all([shop.database.close(), shop.inbox.close(), removeScratch(folder)]);
  });
  return shop;
}

export function customerOf(url, shop) {
  async function send(path, request) {
    const response = await fetch(url + path, request);
    return { status: response.status, body: await response.json() };
  }
  const post = (path, body, headers = {}) =>
    send(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  const claims = (token) =>
    token && jwt.verify(token, shop.publicKey, { algorithms: ['ES256'], ignoreExpiration: true });

  /** Gives the order with everything that its confirmation needs. */
  async function order(tier, installId = randomUUID(), email = `${randomUUID()}@example.org`) {
    return { ...(await post('/purchase', { tier, installId })).body, installId, email };
  }

  return {
    get: send,
    post,
    claims,
    order,
    confirm: (placed) => post('/purchase/confirm', placed),
    async buy(...wanted) {
      const placed = await order(...wanted);
      expect((await post('/purchase/confirm', placed)).status).toBe(200);
      return placed;
    },
    tierOf: async (installId) => claims((await send(`/entitlement?installId=${installId}`)).body.token)?.tier,
    familyOf: async (installId) => (await send(`/family?installId=${installId}`)).body.family,
    invite: async (installId) => (await post('/family/invite', { installId })).body.code,
    join: async (code, installId = randomUUID()) => ({
      installId,
      ...(await post('/family/join', { code, installId })),
    }),
    async restoreCode(email) {
      await post('/restore', { email });
      return (await shop.inbox.take(email)).code;
    },
  };
}

export function times(count, make) {
  return Promise.all(Array.from({ length: count }, (_, index) => make(index)));
}

export function refusal(status, error) {
  return { status, body: { error } };
}
