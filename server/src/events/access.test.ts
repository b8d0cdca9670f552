import { expect } from 'vitest';
import { test } from '../../../test/support/serverTest';
import { connectSocket, openStream } from '../../../test/support/stream';
import { asReseller } from '../../../test/support/topups';
import { openShopWithAccount } from '../../../test/support/withdrawals';
import { startSession } from '../sessions/sessions';

test('a cashier hears the gross amount, and no fee, net or rate', async ({ world, shop }) => {
  const cashier = await shop.addCashier();
  const stream = await openStream(world.url, cashier.token);

  await shop.paySticker(50_000);

  await expect.poll(stream.payments).toMatchObject([{ gross: 50_000 }]);
  expect(JSON.stringify(stream.messages)).not.toMatch(/"(fee|net|rateBasisPoints)"/);
});

test("a shop never hears another's payments", async ({ world, shop }) => {
  const neighbour = await world.openShop();
  const stream = await openStream(world.url, shop.owner.token);

  await neighbour.paySticker(99_000);
  await shop.paySticker(10_000);

  await expect.poll(stream.payments).toMatchObject([{ gross: 10_000 }]);
});

test("signing out closes the session's sockets on every server", async ({ world, shop }) => {
  const other = await world.startServer();
  const here = await openStream(world.url, shop.owner.token);
  const there = await openStream(other.url, shop.owner.token);

  await shop.owner.post('/auth/sign-out');

  await expect.poll(() => Promise.all([here.closeCode, there.closeCode])).toEqual([4401, 4401]);
});

test("signing out leaves the owner's other phone connected", async ({ world, shop }) => {
  const otherToken = await startSession(world.db, shop.owner.uid, world.clock.now());
  const otherPhone = await openStream(world.url, otherToken);

  await shop.owner.post('/auth/sign-out');
  await shop.paySticker(50_000);

  await expect.poll(otherPhone.payments).toMatchObject([{ gross: 50_000 }]);
});

test('a cashier who is no longer a member hears nothing more', async ({ world, shop }) => {
  const cashier = await shop.addCashier();
  const stream = await openStream(world.url, cashier.token);
  await world.db.updateTable('members').set({ active: false }).where('uid', '=', cashier.uid).execute();

  await shop.paySticker(50_000);

  expect(await stream.closeCode).toBe(4401);
  expect(stream.events()).toEqual([]);
});

test('a socket ends with its session, after 30 days unused', async ({ world, shop }) => {
  const stream = await openStream(world.url, shop.owner.token);
  world.clock.advanceMinutes(30 * 24 * 60);

  await shop.paySticker(50_000);

  expect(await stream.closeCode).toBe(4401);
});

test('an unknown token is told that it is signed out', async ({ world }) => {
  const stream = await connectSocket(world.url);

  stream.socket.send(JSON.stringify({ token: 'made up', cursor: null }));

  expect(await stream.closeCode).toBe(4401);
});

test('a number with no shop is turned away without being signed out', async ({ world }) => {
  const { token } = await world.signInNewUser();
  const stream = await connectSocket(world.url);

  stream.socket.send(JSON.stringify({ token, cursor: null }));

  expect(await stream.closeCode).toBe(4400);
});

test.for(['not json', 'null', '{"token":"a","cursor":-1}'])('the hello %s is refused', async (hello, { world }) => {
  const stream = await connectSocket(world.url);

  stream.socket.send(hello);

  expect(await stream.closeCode).toBe(4400);
});

test('a message past the size limit closes the socket', async ({ world }) => {
  const stream = await connectSocket(world.url);

  stream.socket.send('x'.repeat(1_025));

  expect(await stream.closeCode).toBe(1009);
});

test('a plain request for the stream is told to use a WebSocket', async ({ world }) => {
  const { body } = await world.stranger.get('/stream');

  expect(body).toEqual({ code: 'invalid_request', message: 'Connect to this address with a WebSocket' });
});

test('a cashier hears nothing of a withdrawal or a top-up', async ({ world }) => {
  const shop = await asReseller(await openShopWithAccount(world));
  const stream = await openStream(world.url, (await shop.addCashier()).token);

  await shop.withdraw(10_000);
  await shop.buy();
  await shop.paySticker(5_000);

  await expect.poll(stream.payments).toHaveLength(1);
  expect(stream.events()).toHaveLength(1);
});
