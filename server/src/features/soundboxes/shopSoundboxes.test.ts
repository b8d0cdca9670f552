import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { linkNewSoundbox, newSoundbox, soundboxesOf, switchOnSoundbox } from '../../../../test/support/soundboxes';

test('a serial links however it is typed', async ({ world, shop }) => {
  await newSoundbox(world);
  await world.db.updateTable('soundboxes').set({ serial: '0K2M-1XQD-4HT1' }).execute();

  await shop.owner.post('/soundboxes', { serial: ' ok2m lxqd4htI' });

  expect(await soundboxesOf(shop)).toMatchObject([{ serial: '0K2M-1XQD-4HT1', online: false, lastSeen: null }]);
});

test('a serial that nobody registered is refused', async ({ shop }) => {
  expect((await shop.owner.post('/soundboxes', { serial: '7K2M-9XQD-4HTB' })).body.code).toBe('unknown_soundbox');
});

test('linking again, after a lost reply, gives the same soundbox', async ({ world, shop }) => {
  const { id, serial } = await linkNewSoundbox(world, shop);

  expect((await shop.owner.post('/soundboxes', { serial })).body.id).toBe(id);
});

test('of two shops that link one soundbox at once, one gets it', async ({ world, shop }) => {
  const { serial } = await newSoundbox(world);
  const shops = [shop, await world.openShop()];

  const replies = await Promise.all(shops.map(({ owner }) => owner.post('/soundboxes', { serial })));

  expect(replies.map(({ body }) => body.code).sort()).toEqual(['soundbox_taken', undefined]);
});

test('a 21st soundbox is refused', async ({ world, shop }) => {
  await Promise.all(Array.from({ length: 20 }, () => linkNewSoundbox(world, shop)));

  expect((await shop.owner.post('/soundboxes', await newSoundbox(world))).body.code).toBe('too_many_soundboxes');
});

test('a soundbox is online for as long as it is connected', async ({ world, shop }) => {
  const device = await switchOnSoundbox(world, shop);
  await world.advanceMinutes(10);
  expect(await soundboxesOf(shop)).toMatchObject([{ online: true }]);

  device.disconnect();
  await expect.poll(() => soundboxesOf(shop)).toMatchObject([{ online: false }]);
});

test('it is offline a minute after its process last vouched for it', async ({ world, shop }) => {
  await switchOnSoundbox(world, shop);

  world.clock.advanceMinutes(1);

  expect(await soundboxesOf(shop)).toMatchObject([{ online: false }]);
});

test("one that is offline can't be tested", async ({ world, shop }) => {
  const { id } = await linkNewSoundbox(world, shop);

  expect((await shop.owner.post(`/soundboxes/${id}/test`)).body.code).toBe('soundbox_offline');
});
