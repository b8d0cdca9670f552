import { expect } from 'vitest';
import { createClient } from '../../../../test/support/client';
import { test } from '../../../../test/support/serverTest';
import { atSignIn, tally } from '../../../../test/support/signIn';

test('the right code gives an owner a token for the shop', async ({ world, shop }) => {
  const { token, member } = await atSignIn(world, shop.owner.phone).signIn();

  const merchant = await createClient(world.url, token).get('/merchant');

  expect(member).toEqual({ merchantId: shop.id, role: 'owner' });
  expect(merchant.body.id).toBe(shop.id);
});

test('a new number signs in with no shop', async ({ world }) => {
  const account = await atSignIn(world, '081234567890').signIn();

  expect(account).toMatchObject({ phone: '+6281234567890', member: null });
});

test.for(['6281234567890', '+62 812-3456-7890'])('%s is the account of 081234567890', async (written, { world }) => {
  const { uid } = await atSignIn(world, '081234567890').signIn();

  expect(await atSignIn(world, written).signIn()).toMatchObject({ uid });
});

test('a wrong code is refused as "Invalid code"', async ({ world }) => {
  const person = atSignIn(world);
  await person.receiveCode();

  const [reply] = await person.enterWrongCodes(1);

  expect(reply?.body).toEqual({ code: 'invalid_code', message: 'Invalid code' });
});

test("one number's code doesn't sign in another", async ({ world, shop }) => {
  const code = await atSignIn(world).receiveCode();

  const { body } = await atSignIn(world, shop.owner.phone).enter(code);

  expect(body.code).toBe('invalid_code');
});

test('a code entered 10 times at once works once', async ({ world }) => {
  const person = atSignIn(world);
  const code = await person.receiveCode();

  const replies = await Promise.all(Array.from({ length: 10 }, () => person.enter(code)));

  expect(tally(replies)).toEqual({ ok: 1, invalid_code: 9 });
});

test('a code expires after 5 minutes', async ({ world }) => {
  const person = atSignIn(world);
  const code = await person.receiveCode();

  world.clock.advanceMinutes(5);

  expect((await person.enter(code)).body.code).toBe('code_expired');
});

test('a resend replaces the earlier code', async ({ world }) => {
  const person = atSignIn(world);
  const earlierCode = await person.receiveCode();
  world.clock.advanceMinutes(1);

  await person.receiveCode();

  expect((await person.enter(earlierCode)).body.code).toBe('invalid_code');
});

test("what is stored can't confirm a code without the server's secret", async ({ world }) => {
  const person = atSignIn(world);
  const code = await person.receiveCode();

  world.services.settings.secret = 'a different secret';

  expect((await person.enter(code)).body.code).toBe('invalid_code');
});

test('the right code still works after 4 wrong ones', async ({ world }) => {
  const person = atSignIn(world);
  const code = await person.receiveCode();

  await person.enterWrongCodes(4);

  expect((await person.enter(code)).status).toBe(200);
});

test('5 wrong codes lock out even the right one, for 10 minutes', async ({ world }) => {
  const person = atSignIn(world);
  const code = await person.receiveCode();

  await person.enterWrongCodes(5);

  const { body } = await person.enter(code);
  expect(body).toMatchObject({ code: 'sign_in_locked', retryAt: expect.stringMatching(/^2025-03-14T03:10/) });
});

test('a locked number is sent no code', async ({ world }) => {
  const person = atSignIn(world);
  await person.receiveCode();
  await person.enterWrongCodes(5);

  world.clock.advanceMinutes(9);

  expect((await person.requestCode()).body.code).toBe('sign_in_locked');
});

test('a lockout voids the code', async ({ world }) => {
  const person = atSignIn(world);
  const code = await person.receiveCode();
  await person.enterWrongCodes(5);

  world.clock.advanceMinutes(10);

  expect((await person.enter(code)).body.code).toBe('invalid_code');
});

test('after a lockout a new code gets 5 tries again', async ({ world }) => {
  const person = atSignIn(world);
  await person.receiveCode();
  await person.enterWrongCodes(5);
  world.clock.advanceMinutes(10);

  const code = await person.receiveCode();
  await person.enterWrongCodes(4);

  expect((await person.enter(code)).status).toBe(200);
});

test('a resend keeps the failure count', async ({ world }) => {
  const person = atSignIn(world);
  await person.receiveCode();
  await person.enterWrongCodes(4);
  world.clock.advanceMinutes(1);

  await person.receiveCode();

  expect(tally(await person.enterWrongCodes(1))).toEqual({ sign_in_locked: 1 });
});

test('signing in clears the failure count', async ({ world }) => {
  const person = atSignIn(world);
  const code = await person.receiveCode();
  await person.enterWrongCodes(4);

  await person.enter(code);

  await person.receiveCode();
  expect(tally(await person.enterWrongCodes(4))).toEqual({ invalid_code: 4 });
});

test('of 30 guesses at once, across two servers, only 5 are tried', async ({ world }) => {
  const other = await world.startServer();
  const people = [atSignIn(world), atSignIn({ ...world, url: other.url })];
  await atSignIn(world).receiveCode();

  const replies = await Promise.all(people.map((person) => person.enterWrongCodes(15)));

  expect(tally(replies.flat())).toEqual({ invalid_code: 4, sign_in_locked: 26 });
});
