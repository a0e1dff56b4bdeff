import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { httpPeer, lineTo } from '../support/server/peers';
import { spawnServer } from '../support/server/process';
import { customerOf, refusal, times, setUpShop } from '../support/server/shop';

const shop = setUpShop();
const PAID = [200, { status: 'paid' }];
const endLeases = () => shop.database.query('update orders set leased_until = now()');

test('the billing service is asked once, however many servers get the confirmation', async () => {
  const billing = await httpPeer(() => sleep(100, PAID));
  const servers = await times(2, () => shop.start({ SETTLEMENT: billing.url, SETTLEMENT_TOKEN: 'secret' }));
  const order = await servers[0].order('core');

  const replies = await times(20, (index) => servers[index % 2].confirm(order));
  expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(200));
  const { orderId, price, email } = order;
  expect(billing.requests).toMatchObject([
    { headers: { 'idempotency-key': orderId, authorization: 'Bearer secret' } },
  ]);
  expect(JSON.parse(billing.requests[0].body)).toEqual({ orderId, price, email, tier: 'core' });
});

test('a decline keeps its reason, and the next try is a new order', async () => {
  const verdicts = [[402, { status: 'declined', reason: 'The card has expired.' }], PAID];
  const billing = await httpPeer(() => verdicts.shift());
  const server = await shop.start({ SETTLEMENT: billing.url });
  const order = await server.order('core');

  const declined = { status: 402, body: { error: 'declined', reason: 'The card has expired.' } };
  expect([await server.confirm(order), await server.confirm(order)]).toMatchObject([declined, declined]);
  expect(await server.tierOf(order.installId)).toBeUndefined();
  expect((await server.buy('core', order.installId)).orderId).not.toBe(order.orderId);
});

test.each([
  ['an error', [500, { status: 'paid' }]],
  ['a page without a verdict', [200, '<h1>Welcome</h1>']],
])('after %s from the billing service, a retry repeats the very same request', async (_, failure) => {
  let answer = failure;
  const billing = await httpPeer(() => answer);
  const server = await shop.start({ SETTLEMENT: billing.url });
  const order = await server.order('core');
  expect(await server.confirm(order)).toMatchObject(refusal(503, 'server_unavailable'));
  expect(await server.tierOf(order.installId)).toBeUndefined();
  expect(await server.confirm(await server.order('developer', order.installId))).toMatchObject(
    refusal(409, 'payment_pending'),
  );

  answer = PAID;
  await server.buy('core', order.installId, 'another@example.org');
  expect(billing.requests.at(-1)).toEqual(billing.requests[0]);
});

test('a payment taken just before the server was killed is granted by the next one, unasked', async () => {
  const billing = await httpPeer(() => doomed.stop('SIGKILL').then(() => PAID));
  const doomed = await spawnServer({ ...shop.settings, SETTLEMENT: billing.url });
  onTestFinished(() => doomed.stop());
  const customer = customerOf(doomed.url, shop);
  const order = await customer.order('core');
  await expect(customer.confirm(order)).rejects.toThrow('fetch failed');

  await endLeases();
  await (await shop.start({ SETTLEMENT: billing.url })).close();
  expect(await shop.database.query('select install_id from purchases')).toEqual([
    { install_id: order.installId },
  ]);
  expect(billing.requests.map(({ headers }) => headers['idempotency-key'])).toEqual([
    order.orderId,
    order.orderId,
  ]);
});

test.each(['pg_advisory_xact_lock', 'insert into "purchases"', 'insert into "seats"', '"settled_at"'])(
  'a database that goes away at %s gives a 503 and no half-made purchase',
  async (statement) => {
    const line = await lineTo(shop.database.url, 5432);
    const server = await shop.start({ DATABASE_URL: line.url });
    const order = await server.order('core');

    line.cutAt(statement);
    expect(await server.confirm(order)).toMatchObject(refusal(503, 'server_unavailable'));
    expect((await server.get('/health')).status).toBe(503);
    expect(await shop.database.query('select id from purchases')).toEqual([]);

    line.mend();
    await endLeases();
    expect((await server.confirm(order)).status).toBe(200);
    expect(await shop.database.query('select tier from purchases')).toEqual([{ tier: 'core' }]);
  },
);

test('a shutdown finishes the payment under way', async () => {
  let exitCode;
  const billing = await httpPeer(() => {
    exitCode = server.stop();
    return sleep(200, PAID);
  });
  const server = await spawnServer({ ...shop.settings, SETTLEMENT: billing.url });
  onTestFinished(() => server.stop());

  await customerOf(server.url, shop).buy('core');
  expect(await exitCode).toBe(0);
});
