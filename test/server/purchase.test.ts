import { expect, test } from 'vitest';
import { refusal, times, setUpShop } from '../support/server/shop';

const shop = setUpShop();
const takings = async () =>
  (await shop.database.query(`select sum(amount)::int from orders where state = 'paid'`))[0].sum;

test('an install has no token until it confirms its order', async () => {
  const server = await shop.start();
  const order = await server.order('core');
  const entitlement = () => server.get(`/entitlement?installId=${order.installId}`);
  expect(order.price).toEqual({ amount: 1499, currency: 'USD' });
  expect((await entitlement()).body).toEqual({ token: null });

  await server.confirm(order);
  const [purchase] = await shop.database.query('select * from purchases');
  expect(purchase).toMatchObject({ tier: 'core', install_id: order.installId, email: order.email });
  expect(server.claims((await entitlement()).body.token)).toEqual({
    tier: 'core',
    purchaseId: purchase.id,
    exp: null,
  });
});

test('orders and confirmations sent many times to several servers make one purchase', async () => {
  const servers = await times(3, () => shop.start());
  const orders = await times(12, (index) => servers[index % 3].order('developer', 'one-install'));
  expect(new Set(orders.map(({ orderId }) => orderId)).size).toBe(1);

  const replies = await times(24, (index) => servers[index % 3].confirm(orders[0]));
  expect(replies).toEqual(Array(24).fill({ status: 200, body: { status: 'paid' } }));
  expect(await shop.database.query('select tier from purchases')).toEqual([{ tier: 'developer' }]);
});

test("an upgrade costs the difference of the operator's prices, and reaches the family", async () => {
  const server = await shop.start({ PRICE_CORE: '900', PRICE_DEVELOPER: '2500', CURRENCY: 'eur' });
  const { installId } = await server.buy('core');
  const member = await server.join(await server.invite(installId));

  expect((await server.buy('developer', installId)).price).toEqual({ amount: 1600, currency: 'EUR' });
  expect(await server.tierOf(member.installId)).toBe('developer');
});

test('an owned tier, or a lower one, is not sold', async () => {
  const server = await shop.start();
  const forgotten = await server.order('core');
  const { installId } = await server.buy('developer', forgotten.installId);

  for (const tier of ['core', 'developer'])
    expect(await server.post('/purchase', { tier, installId })).toMatchObject(refusal(409, 'already_owned'));
  expect(await server.confirm(forgotten)).toMatchObject(refusal(409, 'already_owned'));
  expect(await takings()).toBe(2999);
});

test('a full-price order is not charged once Core has made it an upgrade', async () => {
  const server = await shop.start();
  const stale = await server.order('developer');
  await server.buy('core', stale.installId);

  expect(await server.confirm(stale)).toMatchObject(refusal(404, 'order_expired'));
  expect((await server.buy('developer', stale.installId)).price.amount).toBe(1500);
});

test('confirming both tiers at once never costs more than Developer', async () => {
  const server = await shop.start();
  await times(10, async (index) => {
    const orders = await Promise.all(
      ['core', 'developer'].map((tier) => server.order(tier, `install-${index}`)),
    );
    await Promise.all(orders.map(server.confirm));
    if ((await server.tierOf(`install-${index}`)) === 'core')
      await server.buy('developer', `install-${index}`);
  });
  expect(await takings()).toBe(10 * 2999);
});

test("two of a buyer's installs that upgrade at once pay once", async () => {
  const server = await shop.start();
  const { email } = await server.buy('core', 'laptop');
  await server.post('/restore/verify', { code: await server.restoreCode(email), installId: 'phone' });

  const orders = [await server.order('developer', 'laptop'), await server.order('developer', 'phone')];
  const replies = await Promise.all(orders.map(server.confirm));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await takings()).toBe(2999);
});

test("another install's order cannot be confirmed", async () => {
  const server = await shop.start();
  const order = await server.order('core');
  expect(await server.confirm({ ...order, installId: 'other' })).toMatchObject(refusal(404, 'order_expired'));
  expect(await takings()).toBeNull();
});
