import { streamCloseCodes } from '@qris/core/api/stream';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createClient } from '../../../../test/support/client';
import { test } from '../../../../test/support/serverTest';
import type { Shop } from '../../../../test/support/shop';
import { openStream } from '../../../../test/support/stream';
import type { World } from '../../../../test/support/world';
import { startSession } from '../../sessions/sessions';

async function signInAndJoin(world: World, { uid, phone }: { uid: string; phone: string }, shop: Shop) {
  const client = createClient(world.url, await startSession(world.db, uid, world.clock.now()));
  const id = randomUUID();
  await shop.owner.post('/staff/invitations', { id, name: 'Kasir Pagi', phone });
  await client.post(`/invitations/${id}/accept`);
  return client;
}

test("a removed cashier's session ends at once", async ({ shop }) => {
  const cashier = await shop.addCashier();

  await shop.owner.delete(`/staff/${cashier.uid}`);

  expect(await cashier.get('/home')).toMatchObject({ status: 401 });
});

test("a removed cashier's stream closes", async ({ world, shop }) => {
  const cashier = await shop.addCashier();
  const stream = await openStream(world.url, cashier.token);

  await shop.owner.delete(`/staff/${cashier.uid}`);

  expect(await stream.closeCode).toBe(streamCloseCodes.signedOut);
});

test('a removed cashier can be invited back', async ({ world, shop }) => {
  const cashier = await shop.addCashier();
  await shop.owner.delete(`/staff/${cashier.uid}`);

  const returned = await signInAndJoin(world, cashier, shop);

  expect((await returned.get('/merchant')).body.id).toBe(shop.id);
});

test('removing a cashier again leaves their work at another shop alone', async ({ world, shop }) => {
  const cashier = await shop.addCashier();
  await shop.owner.delete(`/staff/${cashier.uid}`);
  const neighbour = await world.openShop();
  const moved = await signInAndJoin(world, cashier, neighbour);

  await shop.owner.delete(`/staff/${cashier.uid}`);

  expect((await moved.get('/merchant')).body.id).toBe(neighbour.id);
});

test("an owner can't remove themselves", async ({ shop }) => {
  expect(await shop.owner.delete(`/staff/${shop.owner.uid}`)).toMatchObject({ status: 404 });
});
