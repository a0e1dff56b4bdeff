import { expect, test } from 'vitest';
import { refusal, times, setUpShop } from '../support/server/shop';

const shop = setUpShop();

async function familyOfTwo() {
  const server = await shop.start();
  const { email } = await server.buy('core', 'first-install');
  await server.post('/family/join', {
    code: await server.invite('first-install'),
    installId: 'second-install',
    name: ' Kitchen\u0000 tablet ',
    platform: 'android',
  });
  const [buyerSeat, memberSeat] = (await server.familyOf('first-install')).seats;
  const remove = (installId, seat) => server.post('/family/remove', { installId, seatId: seat.id });
  return { server, email, buyerSeat, memberSeat, remove };
}

test('the buyer sees an invited install, without its id, and can remove it', async () => {
  const { server, memberSeat, remove } = await familyOfTwo();
  expect(memberSeat).toMatchObject({
    role: 'member',
    name: 'Kitchen tablet',
    platform: 'android',
    isThisInstall: false,
  });
  expect(JSON.stringify(await server.familyOf('second-install'))).not.toContain('-install');
  expect(await server.tierOf('second-install')).toBe('core');

  await remove('first-install', memberSeat);
  expect(await server.tierOf('second-install')).toBeUndefined();
  expect(await server.familyOf('second-install')).toBeNull();
});

test('a member can leave, but neither invite, remove another nor upgrade the purchase', async () => {
  const { server, buyerSeat, memberSeat, remove } = await familyOfTwo();
  expect(await server.post('/family/invite', { installId: 'second-install' })).toMatchObject(
    refusal(403, 'not_buyer'),
  );
  expect(await remove('second-install', buyerSeat)).toMatchObject(refusal(403, 'not_buyer'));
  const third = await server.join(await server.invite('first-install'));
  expect((await server.buy('developer', third.installId)).price.amount).toBe(2999);
  expect(await server.tierOf('first-install')).toBe('core');

  await remove('second-install', memberSeat);
  expect(await server.tierOf('second-install')).toBeUndefined();
});

test("a buyer cannot remove an install from another's purchase", async () => {
  const { server, memberSeat, remove } = await familyOfTwo();
  await remove((await server.buy('core')).installId, memberSeat);
  expect(await server.tierOf('second-install')).toBe('core');
});

test('an invitation is no restore code, and ends with the install that made it', async () => {
  const { server, buyerSeat, remove } = await familyOfTwo();
  const code = await server.invite('first-install');
  expect(await server.post('/restore/verify', { code, installId: 'new' })).toMatchObject(
    refusal(400, 'wrong_code'),
  );
  await remove('first-install', buyerSeat);
  expect(await server.join(code)).toMatchObject(refusal(400, 'wrong_code'));
});

test('an invitation is not used up by an install that gains nothing from it', async () => {
  const { server } = await familyOfTwo();
  const code = await server.invite('first-install');
  expect(await server.join(code, 'second-install')).toMatchObject(refusal(409, 'already_owned'));
  expect((await server.join(code)).status).toBe(200);
  expect(await server.join(code)).toMatchObject(refusal(400, 'wrong_code'));
});

test('installs that join at once through several servers stop at six', async () => {
  const servers = await times(3, () => shop.start());
  const { installId } = await servers[0].buy('core');
  const codes = await times(15, () => servers[0].invite(installId));

  const replies = await times(15, (index) => servers[index % 3].join(codes[index]));
  expect(replies.filter(({ body }) => body.error === 'family_full')).toHaveLength(10);
  expect((await servers[0].familyOf(installId)).seats).toHaveLength(6);
  expect(await servers[0].post('/family/invite', { installId })).toMatchObject(refusal(409, 'family_full'));
});

test("a buyer who restores at the cap takes the place of their own oldest install, never a member's", async () => {
  const { server, email } = await familyOfTwo();
  await times(4, async () => server.join(await server.invite('first-install')));

  await server.post('/restore/verify', { code: await server.restoreCode(email), installId: 'new' });
  expect((await server.familyOf('new')).seats.map(({ role }) => role)).toEqual([
    ...Array(5).fill('member'),
    'buyer',
  ]);
  expect(await server.tierOf('first-install')).toBeUndefined();
});
