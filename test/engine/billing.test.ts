import { generateKeyPairSync } from 'node:crypto';
import fc from 'fast-check';
import jwt from 'jsonwebtoken';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FIXED_TOKENS } from '../../dev/stand-ins/fixed-tokens';
import { purchaseServer } from '../../server/client/purchase-server';
import { Keys } from '../../server/keys';
import { verifiedClaims } from '../../src/engine/billing/token';
import { expectProblem, openApp } from '../support/app';
import { memorySecrets } from '../support/ports';
import { httpPeer, lineTo } from '../support/server/peers';
import { setUpShop } from '../support/server/shop';

const shop = setUpShop();
const email = 'buyer@example.org';
const servicesAt = (url) => purchaseServer({ url, publicKey: shop.publicKey });
const install = (url, options) =>
  openApp({ 'a.txt': 'a' }, { tier: undefined, ...servicesAt(url), ...options });
const tierOf = async (app) => (await app.api.billing.entitlement()).tier;
const tokenFor = (tier, key = shop.privateKey) => new Keys(key).token({ tier, purchaseId: 'p' });

async function buy(app, tier) {
  const { orderId } = await app.api.billing.order({ tier });
  return app.api.billing.confirm({ orderId, email });
}

async function coreBuyer() {
  const server = await shop.start();
  const app = await install(server.url);
  await buy(app, 'core');
  return { server, app };
}

test('a bought tier lasts offline and across a restart, and Buy then asks no server', async () => {
  const { app } = await coreBuyer();
  const peer = await httpPeer(() => [200, {}]);
  await app.restart({ ...servicesAt(peer.url), device: { isOnline: async () => false } });

  await expectProblem(app.api.billing.order({ tier: 'developer' }), 'offline');
  expect(peer.requests).toEqual([]);
  expect(() => app.engine.billing.requireTier('core')).not.toThrow();
  expect(() => app.engine.billing.requireTier('developer')).toThrow(
    expect.objectContaining({ code: 'tier_required', details: { tier: 'developer' } }),
  );
});

test('a decline gives its reason and keeps the tier', async () => {
  const { app } = await coreBuyer();
  const billing = await httpPeer(() => [200, { status: 'declined', reason: 'No funds.' }]);
  await app.restart(servicesAt((await shop.start({ SETTLEMENT: billing.url })).url));

  await expectProblem(buy(app, 'developer'), 'declined', { reason: 'No funds.' });
  expect(await tierOf(app)).toBe('core');
});

test("an outage, or a hotel's sign-in page, keeps the tier", async () => {
  const { app } = await coreBuyer();
  let answer;
  const peer = await httpPeer(() => answer);
  await app.restart(servicesAt(peer.url));
  for (answer of [
    [200, '<h1>Sign in</h1>'],
    [200, {}],
    [404, { token: null, family: null }],
  ])
    await expectProblem(app.api.billing.family(), 'server_unavailable');
  peer.close();
  await expectProblem(app.api.billing.family(), 'server_unavailable');
  expect(await tierOf(app)).toBe('core');
});

test('a silent server is given up on after ten seconds', async () => {
  const peer = await httpPeer(() => new Promise(() => {}));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const onFailure = vi.fn();
  const call = servicesAt(peer.url).payments.order({ installId: 'a' }, 'core').catch(onFailure);

  await vi.advanceTimersByTimeAsync(9999);
  expect(onFailure).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  await call;
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'server_unavailable' }));
});

test('a payment whose token never arrived is unlocked by the next Buy, not charged again', async () => {
  const line = await lineTo((await shop.start()).url);
  const app = await install(line.url);
  line.cutAt('GET /entitlement');
  await expectProblem(buy(app, 'core'), 'server_unavailable');

  line.mend();
  await app.restart();
  expect(await app.api.billing.order({ tier: 'core' })).toBeNull();
  expect(await tierOf(app)).toBe('core');
});

test('a restore whose answer was lost succeeds on Retry, and for that install alone', async () => {
  const { server } = await coreBuyer();
  const code = await server.restoreCode(email);
  const app = await install(server.url, { device: { newId: () => 'second' } });
  await server.post('/restore/verify', { code, installId: 'second' });

  expect(await app.api.billing.restore({ code })).toBe('core');
  await expectProblem((await install(server.url)).api.billing.restore({ code }), 'wrong_code');
});

test('opening Family tells a member of an upgrade, and of their removal', async () => {
  const { server, app: buyer } = await coreBuyer();
  const member = await install(server.url);
  await member.api.billing.join(await buyer.api.billing.invite());
  await buy(buyer, 'developer');

  const { seats } = await member.api.billing.family();
  expect(await member.api.billing.entitlement()).toEqual({ tier: 'developer', familyShared: true });
  await buyer.api.billing.removeSeat({ seatId: seats[1].id });
  expect(await member.api.billing.family()).toBeNull();
  await member.restart();
  expect(await tierOf(member)).toBe('free');
});

test('on a full disk the app scans and buys, and saves the purchase once there is room', async () => {
  const stored = memorySecrets();
  let isFull = true;
  const set = (key, value) => (isFull ? Promise.reject(new Error('ENOSPC')) : stored.set(key, value));
  const app = await install((await shop.start()).url, { secrets: { ...stored, set } });
  expect((await app.scan()).status).toBe('completed');
  expect(await buy(app, 'core')).toBe('core');

  isFull = false;
  await app.restart();
  expect(await tierOf(app)).toBe('core');
  expect(await app.api.billing.family()).toMatchObject({ role: 'buyer' });
});

test('a token that is altered in any character unlocks nothing', () => {
  const token = tokenFor('core');
  expect(verifiedClaims(token, shop.publicKey).tier).toBe('core');
  fc.assert(
    fc.property(fc.nat(token.length), fc.constantFrom(...'AQgw0_-.= '), (at, character) => {
      fc.pre(token[at] !== character);
      const altered = token.slice(0, at) + character + token.slice(at + 1);
      expect(verifiedClaims(altered, shop.publicKey)).toBeUndefined();
    }),
  );
});

test('every signature that the server makes is accepted', () => {
  for (let round = 0; round < 20; round++)
    expect(verifiedClaims(tokenFor('core'), shop.publicKey)).toBeDefined();
});

test('a forged token unlocks nothing, whether it is stored or sent', async () => {
  let token;
  const peer = await httpPeer(() => [200, { token }]);
  const app = await install(peer.url, { tier: 'developer' });
  const claims = JSON.stringify({ tier: 'developer', purchaseId: 'p', exp: null });
  for (token of [
    FIXED_TOKENS.developer,
    tokenFor('developer', generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey),
    jwt.sign(claims, null, { algorithm: 'none' }),
    '',
  ])
    await expectProblem(app.api.billing.restore({ code: 'AAAA-AAAA-AAAA' }), 'bad_token');
  expect(await tierOf(app)).toBe('free');
});

test('a build without a purchase server says so', async () => {
  const app = await install(undefined, purchaseServer({}));
  await expectProblem(app.api.billing.order({ tier: 'core' }), 'no_purchase_server');
});
