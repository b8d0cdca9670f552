import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { startDatabaseRelay } from '../../../test/support/databaseRelay';
import { test } from '../../../test/support/serverTest';
import type { Shop } from '../../../test/support/shop';
import { openStream } from '../../../test/support/stream';
import type { World } from '../../../test/support/world';
import { withMerchantLock } from '../db/withMerchantLock';
import { insertEvents, type NewEvent } from './appendEvents';

const MEGABYTE = 1_000_000;

/** Pages of about a megabyte each, so that a few of them fill the operating system's buffers. */
async function addHeavyPages(world: World, shop: Shop, pageCount: number) {
  const [payment] = (await shop.owner.get('/home')).body.latest;
  const transaction = { ...payment, note: 'x'.repeat(MEGABYTE / 100) };
  const event: NewEvent = { merchantId: shop.id, body: { type: 'payment', transaction } };
  const events = Array.from({ length: pageCount * 100 }, () => event);
  await withMerchantLock(world.db, shop.id, (commit) => insertEvents(events).execute(commit));
}

async function startServerListeningThroughRelay(world: World) {
  const relay = await startDatabaseRelay(world.services.settings.databaseUrl);
  onTestFinished(relay.stop);
  world.services.settings.databaseUrl = relay.url;
  const other = await world.startServer();
  await expect.poll(relay.answers).toContain('LISTEN');
  return { relay, other };
}

test('a payment made while the listening connection is cut still arrives', async ({ world, shop }) => {
  const stream = await openStream(world.url, shop.owner.token);
  const cutListener = sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'event listener'`;
  await expect.poll(async () => (await cutListener.execute(world.db)).rows).toHaveLength(1);

  await shop.paySticker(50_000);

  await expect.poll(stream.payments).toMatchObject([{ gross: 50_000 }]);
});

test("a socket is dropped when its events can't be read, so that the phone knows", async ({ world, shop }) => {
  const other = await world.startServer();
  const stream = await openStream(other.url, shop.owner.token);
  await other.services.db.destroy();

  await shop.paySticker(50_000);

  expect(await stream.closeCode).toBe(1006);
});

test('a payment made while the listening connection is silently dead still arrives', async ({ world, shop }) => {
  const { relay, other } = await startServerListeningThroughRelay(world);
  const stream = await openStream(other.url, shop.owner.token);
  relay.silenceOpenConnections();

  await shop.paySticker(50_000);

  // The wait ends before the first heartbeat, which would deliver the payment too.
  await expect.poll(stream.payments, { timeout: 12_000 }).toMatchObject([{ gross: 50_000 }]);
});

test('a server shuts down although its listening connection is silently dead', async ({ world }) => {
  const { relay, other } = await startServerListeningThroughRelay(world);
  relay.silenceOpenConnections();

  await other.server.http.close();

  expect(other.server.http.server.listening).toBe(false);
});

test('a socket that never reads holds one page in memory, while another gets all 20', async ({ world, shop }) => {
  await shop.paySticker(50_000);
  const stuck = await openStream(world.url, shop.owner.token);
  const healthy = await openStream(world.url, shop.owner.token);
  stuck.socket.pause();
  onTestFinished(() => stuck.socket.terminate());

  await addHeavyPages(world, shop, 20);

  await expect.poll(() => healthy.events().length).toBe(2_000);
  const unsentBytes = [...world.server.http.websocketServer.clients].map((socket) => socket.bufferedAmount);
  expect(Math.max(...unsentBytes)).toBeLessThan(1.5 * MEGABYTE);
});
