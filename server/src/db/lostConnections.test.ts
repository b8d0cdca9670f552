import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { toPayment } from '../../../dev/fakes/standInNotice';
import { startDatabaseRelay } from '../../../test/support/databaseRelay';
import { test } from '../../../test/support/serverTest';
import type { World } from '../../../test/support/world';
import { recordPayments } from '../features/payments/recordPayments';
import { reconcile } from '../features/reconciliation/reconcile';
import { startReconciliation } from '../features/reconciliation/startReconciliation';
import { openDatabase } from './database';

const waitingForLocks = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

function controlTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
}

async function connectThroughRelay(world: World) {
  const relay = await startDatabaseRelay(world.settings.databaseUrl);
  onTestFinished(relay.stop);
  return { relay, services: { ...world.services, db: openDatabase(relay.url, world.services.log) } };
}

/** Gives services whose database fell silent, and the error that recording the payment has met 30 seconds later. */
async function recordIntoSilence(world: World, payment) {
  const { relay, services } = await connectThroughRelay(world);
  await sql`select 1`.execute(services.db);
  relay.silenceOpenConnections();
  controlTimeouts();

  const recording = recordPayments(services, [payment]).catch((error) => error);
  await setImmediate();
  vi.advanceTimersByTime(30_000);
  return { services, error: await recording };
}

test('a payment on a silently dead connection fails after 30 seconds', async ({ world, shop }) => {
  const { error } = await recordIntoSilence(world, toPayment(shop.notice()));

  expect(error.message).toBe("PostgreSQL didn't answer in time");
});

test('a payment that met a silently dead connection is credited when it comes again', async ({ world, shop }) => {
  const payment = toPayment(shop.notice());
  const { services } = await recordIntoSilence(world, payment);

  await recordPayments(services, [payment]);

  expect(await shop.balance()).toBe(49_850);
});

test('a payment whose commit landed unanswered counts once when it comes again', async ({ world, shop }) => {
  const payment = toPayment(shop.notice());
  const { relay, services } = await connectThroughRelay(world);
  relay.loseAnswer('COMMIT');
  await expect(recordPayments(services, [payment])).rejects.toThrow();

  await recordPayments(services, [payment]);

  expect(await shop.balance()).toBe(49_850);
});

test('an audit that takes ten minutes is not taken for a dead connection', async ({ world }) => {
  const obstacle = await world.db.startTransaction().execute();
  await sql`lock table transfers`.execute(obstacle);
  await startReconciliation(world.db, null, world.clock.now());
  controlTimeouts();
  const reconciling = reconcile(world.services);
  await expect.poll(async () => (await waitingForLocks.execute(world.db)).rows).toHaveLength(1);

  vi.advanceTimersByTime(10 * 60_000);
  await obstacle.rollback().execute();
  await reconciling;

  expect(await world.db.selectFrom('reconciliations').select('discrepancies').execute()).toEqual([
    { discrepancies: [] },
  ]);
});
