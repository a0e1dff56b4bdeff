import { expect, test } from 'vitest';
import { lineTo } from '../support/server/peers';
import { refusal, times, setUpShop } from '../support/server/shop';

const shop = setUpShop();
const WRONG = { code: 'AAAA-AAAA-AAAA' };
const count = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('a mailed code restores the purchase, however the address and the code are typed', async () => {
  const server = await shop.start();
  await server.buy('developer', 'old', " Buyer.O'Shop@Example.org");
  await server.post('/restore', { email: "BUYER.o'shop @example.org\n" });
  const mail = await shop.inbox.take("buyer.o'shop@example.org");
  expect(mail).toMatchObject({
    from: { address: 'shop@example.org' },
    subject: 'Your Mac Storage Cleaner restore code',
  });

  const code = ` ${mail.code.toLowerCase().replace('-', ' – ').replaceAll('0', 'o').replaceAll('1', 'l')} `;
  const { body } = await server.post('/restore/verify', { code, installId: 'new' });
  expect(server.claims(body.token).tier).toBe('developer');
  expect(await server.familyOf('new')).toMatchObject({ role: 'buyer', seats: { length: 2 } });
});

test.each([
  ['de', 'Wiederherstellungscode'],
  ['zh-Hans', '恢复码'],
  ['tlh', 'restore code'],
])('the mail for language %s speaks of a "%s"', async (language, words) => {
  const server = await shop.start();
  const { email } = await server.buy('core');
  await server.post('/restore', { email, language });
  expect((await shop.inbox.take(email)).subject).toContain(words);
});

test('a code works once, even when sent many times at once', async () => {
  const server = await shop.start();
  const code = await server.restoreCode((await server.buy('core')).email);
  const replies = await times(10, () => server.post('/restore/verify', { code }));
  expect([count(replies, 200), count(replies, 400)]).toEqual([1, 9]);
});

test('a code is stored as a hash, and expires after an hour', async () => {
  const server = await shop.start();
  const code = await server.restoreCode((await server.buy('core')).email);
  const [{ hash }] = await shop.database.query(
    `update codes set expires_at = expires_at - interval '1 hour' returning hash`,
  );
  expect(hash.includes(code.slice(0, 4))).toBe(false);
  expect(await server.post('/restore/verify', { code })).toMatchObject(refusal(400, 'wrong_code'));
});

test("the reply is the same for a buyer's address, an unknown one and one that bounces", async () => {
  const line = await lineTo(shop.inbox.url);
  const server = await shop.start({ SMTP_URL: line.url });
  const addresses = ['known@example.org', 'known@bounce.example', 'unknown@example.org'];
  await times(2, (index) => server.buy('core', `install-${index}`, addresses[index]));
  const ask = () => Promise.all(addresses.map((email) => server.post('/restore', { email })));

  line.cut();
  expect(await ask()).toMatchObject(Array(3).fill(refusal(503, 'server_unavailable')));
  line.mend();
  expect(await ask()).toEqual(Array(3).fill({ status: 200, body: { status: 'accepted' } }));
  await server.close();
  expect(shop.inbox.mails.splice(0)).toMatchObject([{ to: 'known@example.org' }]);
});

test('an address gets at most six mails an hour, and an unknown one meets the same limit', async () => {
  const server = await shop.start();
  for (const email of [(await server.buy('core')).email, 'unknown@example.org'])
    expect(count(await times(9, () => server.post('/restore', { email })), 429)).toBe(3);
  await server.close();
  expect(shop.inbox.mails.splice(0)).toHaveLength(6);
});

test('twenty wrong codes an hour are the limit over all servers and both kinds of code', async () => {
  const [one, other] = await times(2, () => shop.start());
  const replies = await times(30, (index) =>
    index % 2
      ? one.post('/restore/verify', WRONG, { 'x-forwarded-for': `192.0.2.${index}` })
      : other.join(WRONG.code),
  );
  expect([count(replies, 400), count(replies, 429)]).toEqual([20, 10]);

  await shop.database.query(`update limits set expires_at = expires_at - interval '1 hour'`);
  expect((await one.post('/restore/verify', WRONG)).status).toBe(400);
});

test('behind a trusted proxy each network has its own limit', async () => {
  const server = await shop.start({ TRUST_PROXY: '127.0.0.1' });
  const guess = async (from) =>
    (await server.post('/restore/verify', WRONG, { 'x-forwarded-for': from })).status;
  await times(20, (index) => guess(`2001:db8:0:1::${index}`));

  expect(await guess('192.0.2.1, 2001:db8:0:1::ffff')).toBe(429);
  expect(await guess('2001:db8:0:2::1')).toBe(400);
});

test('an address with several purchases restores the best', async () => {
  const server = await shop.start();
  for (const [index, tier] of ['core', 'developer', 'core'].entries())
    await server.buy(tier, `install-${index}`, 'many@example.org');
  await server.post('/restore/verify', {
    code: await server.restoreCode('many@example.org'),
    installId: 'install-0',
  });
  expect(await server.tierOf('install-0')).toBe('developer');
});

test('a purchase upgraded under another address can be restored from both', async () => {
  const server = await shop.start();
  for (const { email } of [await server.buy('core', 'laptop'), await server.buy('developer', 'laptop')]) {
    const { body } = await server.post('/restore/verify', { code: await server.restoreCode(email) });
    expect(server.claims(body.token).tier).toBe('developer');
  }
});
