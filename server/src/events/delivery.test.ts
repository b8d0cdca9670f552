import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../../test/support/serverTest';
import { openStream } from '../../../test/support/stream';
import type { Database } from '../db/database';
import { withMerchantLock } from '../db/withMerchantLock';
import { insertEvents, type NewEvent } from './appendEvents';

function addEvents(db: Database, merchantId: string, count: number) {
  const event: NewEvent = { merchantId, body: { type: 'qr_order', id: randomUUID() } };
  const events = Array.from({ length: count }, () => event);
  return withMerchantLock(db, merchantId, (commit) => insertEvents(events).execute(commit));
}

function numbersUpTo(last: number) {
  return Array.from({ length: last }, (_, index) => index + 1);
}

test('a payment reaches the owner with its fee and net', async ({ world, shop }) => {
  const stream = await openStream(world.url, shop.owner.token);

  await shop.paySticker(50_000);

  await expect.poll(stream.payments).toMatchObject([{ gross: 50_000, fee: 150, net: 49_850 }]);
});

test('a payment reaches a socket on another server', async ({ world, shop }) => {
  const other = await world.startServer();
  const stream = await openStream(other.url, shop.owner.token);

  await shop.paySticker(50_000);

  await expect.poll(stream.payments).toMatchObject([{ gross: 50_000 }]);
});

test('a socket with no cursor starts from now', async ({ world, shop }) => {
  await shop.paySticker(10_000);

  const stream = await openStream(world.url, shop.owner.token);

  expect(stream.messages[0]).toMatchObject({ events: [], cursor: 1, caughtUp: true });
});

test('a socket that resumes gets only what follows its cursor', async ({ world, shop }) => {
  await shop.paySticker(10_000);
  await shop.paySticker(20_000);

  const stream = await openStream(world.url, shop.owner.token, 1);

  expect(stream.payments()).toMatchObject([{ gross: 20_000 }]);
});

test("a cursor past the shop's last event hides no new payment", async ({ world, shop }) => {
  const stream = await openStream(world.url, shop.owner.token, 9_000);

  await shop.paySticker(10_000);

  await expect.poll(stream.payments).toMatchObject([{ gross: 10_000 }]);
});

test('a long gap comes in pages, and only the last says that it has caught up', async ({ world, shop }) => {
  await addEvents(world.db, shop.id, 250);

  const stream = await openStream(world.url, shop.owner.token, 0);

  await expect
    .poll(() => stream.messages.slice(0, 3))
    .toMatchObject([
      { cursor: 100, caughtUp: false },
      { cursor: 200, caughtUp: false },
      { cursor: 250, caughtUp: true },
    ]);
});

test('sockets that catch up while payments arrive get each event once, in order', async ({ world, shop }) => {
  await addEvents(world.db, shop.id, 250);

  const [streams] = await Promise.all([
    Promise.all(numbersUpTo(60).map(() => openStream(world.url, shop.owner.token, 0))),
    Promise.all(numbersUpTo(50).map(() => shop.paySticker(1_000))),
  ]);

  for (const stream of streams) {
    await expect.poll(() => stream.events().map(({ number }) => number)).toEqual(numbersUpTo(300));
  }
});
