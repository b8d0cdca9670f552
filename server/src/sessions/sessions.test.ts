import { expect } from 'vitest';
import { createClient } from '../../../test/support/client';
import { test } from '../../../test/support/serverTest';
import { atSignIn } from '../../../test/support/signIn';
import { startSession } from './sessions';

const MINUTES_A_DAY = 24 * 60;

test('a session ends after 30 days unused', async ({ world, shop }) => {
  world.clock.advanceMinutes(30 * MINUTES_A_DAY);

  expect((await shop.owner.get('/auth/account')).body.code).toBe('signed_out');
});

test('using a session starts its 30 days again', async ({ world, shop }) => {
  world.clock.advanceMinutes(29 * MINUTES_A_DAY);
  await shop.owner.get('/auth/account');

  world.clock.advanceMinutes(29 * MINUTES_A_DAY);

  expect((await shop.owner.get('/auth/account')).status).toBe(200);
});

test('a request soon after the last one writes nothing to the session', async ({ world, shop }) => {
  const sessions = world.db.selectFrom('sessions').selectAll();
  const before = await sessions.execute();
  world.clock.advanceMinutes(1);

  await shop.owner.get('/auth/account');

  expect(await sessions.execute()).toEqual(before);
});

test("what is stored for a session doesn't work as its token", async ({ world, shop }) => {
  const ownersSession = world.db.selectFrom('sessions').select('tokenHash').where('uid', '=', shop.owner.uid);
  const { tokenHash } = await ownersSession.executeTakeFirstOrThrow();

  const { status } = await createClient(world.url, tokenHash.toString('base64url')).get('/auth/account');

  expect(status).toBe(401);
  expect(tokenHash.toString()).not.toContain(shop.owner.token);
});

test('signing out ends the session', async ({ shop }) => {
  await shop.owner.post('/auth/sign-out');

  expect((await shop.owner.get('/merchant')).body.code).toBe('signed_out');
});

test('signing out on one phone leaves another signed in', async ({ world, shop }) => {
  const { token } = await atSignIn(world, shop.owner.phone).signIn();

  await createClient(world.url, token).post('/auth/sign-out');

  expect((await shop.owner.get('/merchant')).status).toBe(200);
});

test("the account names a cashier's shop and role", async ({ shop }) => {
  const cashier = await shop.addCashier();

  const { body } = await cashier.get('/auth/account');

  expect(body).toEqual({ uid: cashier.uid, phone: cashier.phone, member: { merchantId: shop.id, role: 'cashier' } });
});

test('an ended session is forgotten, and a live one kept', async ({ world }) => {
  await world.signInNewUser();
  world.clock.advanceMinutes(MINUTES_A_DAY);
  const { uid } = await world.signInNewUser();

  await world.advanceMinutes(29 * MINUTES_A_DAY);

  expect(await world.db.selectFrom('sessions').select('uid').execute()).toEqual([{ uid }]);
});

test("signing out on other phones ends this number's other sessions, and no more", async ({ world, shop }) => {
  const otherPhone = createClient(world.url, await startSession(world.db, shop.owner.uid, world.clock.now()));
  const cashier = await shop.addCashier();

  await shop.owner.post('/auth/sign-out-others');

  const replies = await Promise.all([otherPhone, shop.owner, cashier].map((client) => client.get('/auth/account')));
  expect(replies.map((reply) => reply.status)).toEqual([401, 200, 200]);
});
