import { statSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../server/settings';
import { verifiedClaims } from '../../src/engine/billing/token';
import { makeScratch, removeScratch } from '../support/folder';
import { makeKeys, spawnServer } from '../support/server/process';
import { times, setUpShop } from '../support/server/shop';

const shop = setUpShop();
const VIEW = { type: 'screen_view', platform: 'macos', screen: 'overview' };

test('servers that start together on an empty database all come up', async () => {
  await shop.database.query('drop schema public cascade; create schema public');
  const health = await times(4, async () => (await shop.start()).get('/health'));
  expect(health).toEqual(Array(4).fill({ status: 200, body: { status: 'ok' } }));
});

test('the server names every missing setting', async () => {
  const names = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'SIGNING_KEY_FILE', 'SETTLEMENT'];
  await expect(spawnServer({ SETTLEMENT: ' ' })).rejects.toThrow(
    names.map((name) => `${name} is missing.`).join('\n'),
  );
});

test.each([
  ['SIGNING_KEY_FILE', 'package.json'],
  ['SETTLEMENT', 'yes'],
  ['SMTP_URL', 'localhost:25'],
  ['TRUST_PROXY', 'true'],
  ['PORT', '70000'],
  ['PRICE_CORE', '14.99'],
  ['PRICE_DEVELOPER', '1499'],
  ['CURRENCY', 'euro'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...shop.settings, [name]: value })).toThrow(new RegExp(`^${name} must`));
});

test("the key command makes a private pair that signs the app's tokens, and never replaces it", async () => {
  const folder = makeScratch();
  onTestFinished(() => removeScratch(folder));
  const keys = makeKeys(folder);
  expect(statSync(keys.SIGNING_KEY_FILE).mode & 0o777).toBe(0o600);
  expect(makeKeys(folder)).toEqual(keys);

  const server = await shop.start(keys);
  const { body } = await server.get(`/entitlement?installId=${(await server.buy('core')).installId}`);
  expect(verifiedClaims(body.token, keys.PURCHASE_PUBLIC_KEY).tier).toBe('core');
});

test('a malformed or oversized request gets a 4xx that names the field', async () => {
  const server = await shop.start();
  const order = await server.order('core');
  for (const [path, body, field, status = 400] of [
    ['/purchase', { tier: 'free', installId: 'a' }, 'tier'],
    ['/purchase', { tier: 'core' }, 'installId'],
    ['/purchase', { tier: 'core', installId: 'a\u0000' }, 'installId'],
    ['/purchase', { tier: 'core', installId: 'a'.repeat(201) }, 'installId'],
    ['/purchase', { tier: 'core', installId: 'a'.repeat(20_000) }, 'body', 413],
    ['/purchase', '{"tier":', 'body'],
    ['/purchase', '7', 'body'],
    ['/purchase/confirm', { ...order, orderId: "' or 1=1" }, 'orderId'],
    ['/purchase/confirm', { ...order, email: 'buyer@example' }, 'email'],
    ['/restore', { email: 'a@example.org\r\nBcc: b@example.org' }, 'email'],
    ['/restore/verify', { code: 123 }, 'code'],
    ['/family/remove', { installId: 'a' }, 'seatId'],
    ['/telemetry', { ...VIEW, type: 'path' }, 'type'],
  ])
    expect(await server.post(path, body), `${path} ${field}`).toMatchObject({ status, body: { field } });
  expect(await server.get('/entitlement')).toMatchObject({
    status: 400,
    body: { message: 'installId is missing.' },
  });
});

test('the log holds no code, token, install id or address', async () => {
  const server = await shop.start({ TRUST_PROXY: '127.0.0.1' });
  const { installId, email } = await server.buy('core');
  const [code, invitation] = [await server.restoreCode(email), await server.invite(installId)];
  const { body } = await server.post(
    '/restore/verify',
    { code, installId },
    { 'x-forwarded-for': '192.0.2.7' },
  );
  for (const path of ['/entitlement?installId=', '/family?installId=', '/nothing?installId=', '/', '/%zz'])
    await server.get(path + installId);
  await server.post('/restore', `{"email": ${email}}`);
  await server.post('/restore', await server.buy('core', 'other', 'gone@bounce.example'));
  await shop.database.query(`alter table orders add constraint fails check (tier = 'core')`);
  expect((await server.post('/purchase', { tier: 'developer', installId })).status).toBe(500);
  await shop.database.query('alter table orders drop constraint fails');
  await server.close();

  const log = server.log.join('');
  for (const told of ['"route":"/entitlement"', 'restore mail failed', 'request failed'])
    expect(log).toContain(told);
  for (const secret of [installId, email, 'bounce.example', code, invitation, body.token, '192.0.2.7'])
    expect(log).not.toContain(secret);
});

test('telemetry is stored without anything that is not on its list', async () => {
  const server = await shop.start();
  await server.post('/telemetry', { ...VIEW, screen: '/Users/demo/taxes.pdf', installId: 'a' });
  expect(await shop.database.query('select event from telemetry')).toEqual([
    { event: { ...VIEW, screen: 'other' } },
  ]);
});

test('old telemetry, codes, limits and unconfirmed orders are forgotten, and paid orders are not', async () => {
  const server = await shop.start();
  await server.invite((await server.buy('core')).installId);
  await server.order('core');
  await server.post('/telemetry', VIEW);
  await shop.database.query(`
    update orders set created_at = now() - interval '25 hours';
    update codes set expires_at = now();
    update limits set expires_at = now();
    update telemetry set received_at = now() - interval '31 days';
    insert into telemetry values ('"recent"', now() - interval '29 days')`);

  await (await shop.start()).close();
  expect(await shop.database.query('select state from orders')).toEqual([{ state: 'paid' }]);
  expect(await shop.database.query('select event from telemetry')).toEqual([{ event: 'recent' }]);
  expect(await shop.database.query('select hash from codes union select key from limits')).toEqual([]);
});
