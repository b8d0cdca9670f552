import { expect } from 'vitest';
import { toPayment } from '../../../../dev/fakes/standInNotice';
import { test } from '../../../../test/support/serverTest';
import type { Shop } from '../../../../test/support/shop';
import type { World } from '../../../../test/support/world';
import { recordPayments } from '../payments/recordPayments';
import { finishReconciliation } from './finishReconciliation';
import { reconcile } from './reconcile';
import { startReconciliation } from './startReconciliation';

function runs({ db }: World) {
  return db.selectFrom('reconciliations').selectAll().orderBy('sequence').execute();
}

async function reconcileNow(world: World) {
  await startReconciliation(world.db, null, world.clock.now());
  await world.runDueWork();
}

function loseNotices(world: World, shop: Shop, count: number, fields = {}) {
  for (let lost = 0; lost < count; lost++) world.gateway.books.addPayment(shop.notice(fields));
}

async function creditUnknownToAcquirer(world: World, shop: Shop) {
  await recordPayments(world.services, [toPayment(shop.notice({ rrn: '412300998877' }))]);
}

test('a payment whose notice was lost is credited, once', async ({ world, shop }) => {
  await shop.paySticker(50_000);
  loseNotices(world, shop, 1, { paidAt: '2025-03-07T11:00:00+07:00' });

  await reconcileNow(world);
  await reconcileNow(world);

  expect(await shop.balance()).toBe(2 * 49_850);
  expect(await runs(world)).toMatchObject([
    { historyCount: 2, recoveredCount: 1, discrepancies: [] },
    { historyCount: 2, recoveredCount: 0 },
  ]);
});

test('another server goes on from the page where the first stopped', async ({ world, shop }) => {
  loseNotices(world, shop, 120);
  await startReconciliation(world.db, null, world.clock.now());
  await reconcile(world.services);

  await (await world.startServer()).server.dueWork.runNow();

  expect(await runs(world)).toMatchObject([{ nextPage: 3, recoveredCount: 120 }]);
});

test('a payment that only we have becomes one case, and stays credited', async ({ world, shop }) => {
  await shop.paySticker(50_000);
  await creditUnknownToAcquirer(world, shop);
  world.clock.advanceMinutes(61);

  await reconcileNow(world);
  await reconcileNow(world);

  expect(await world.cases()).toMatchObject([{ kind: 'payment_not_in_history', subject: '412300998877' }]);
  expect(await shop.balance()).toBe(2 * 49_850);
});

test.for([59, 7 * 24 * 60 + 1])(
  'a payment from %i minutes ago is not expected in the history',
  async (minutes, { world, shop }) => {
    await creditUnknownToAcquirer(world, shop);
    world.clock.advanceMinutes(minutes);

    await reconcileNow(world);

    expect(await world.cases()).toEqual([]);
  },
);

test('a payment that the history lists with another amount becomes a case', async ({ world, shop }) => {
  await creditUnknownToAcquirer(world, shop);
  loseNotices(world, shop, 1, { rrn: '412300998877', amount: 5_000 });

  await reconcileNow(world);

  expect(await world.cases()).toMatchObject([{ kind: 'reference_reused' }]);
});

test('a page that times out is asked for again', async ({ world, shop }) => {
  loseNotices(world, shop, 1);
  world.gateway.setNextOutcome('history', 'timeout');
  await reconcileNow(world);

  await world.advanceMinutes(1);

  expect(await runs(world)).toMatchObject([{ failure: null, recoveredCount: 1 }]);
});

test('after an hour with no history a run ends, audited, and doubts no payment', async ({ world, shop }) => {
  await shop.paySticker(50_000);
  world.clock.advanceMinutes(61);
  world.gateway.goDown();
  await reconcileNow(world);

  await world.advanceMinutes(60);

  expect(await runs(world)).toMatchObject([{ failure: "The acquirer didn't answer", discrepancies: [] }]);
  expect(await world.cases()).toEqual([]);
});

test('a stalled server that finishes a run again doubts no payment', async ({ world, shop }) => {
  await shop.paySticker(50_000);
  world.clock.advanceMinutes(61);
  await reconcileNow(world);
  const [run] = await runs(world);

  await finishReconciliation(world.services, run, null);

  expect(await world.cases()).toEqual([]);
});

test('two servers run one reconciliation a day, from 02:00 in Jakarta', async ({ world }) => {
  await world.openShop();
  const other = await world.startServer();

  for (const time of ['15T01:59', '15T02:00', '15T23:00', '16T01:00', '16T02:00']) {
    world.clock.setTo(new Date(`2025-03-${time}:00+07:00`));
    await Promise.all([world.runDueWork(), other.server.dueWork.runNow()]);
  }

  expect((await runs(world)).map(({ startedAt }) => startedAt.toISOString().slice(0, 16))).toEqual([
    '2025-03-14T19:00',
    '2025-03-15T19:00',
  ]);
});

test('a payment that the history names differently from its notice is not credited again', async ({ world, shop }) => {
  await creditUnknownToAcquirer(world, shop);
  loseNotices(world, shop, 1, { rrn: 'another name' });

  await reconcileNow(world);

  expect(await shop.balance()).toBe(49_850);
  expect(await world.cases()).toMatchObject([{ kind: 'possible_duplicate', subject: 'another name' }]);
});

test('a history that repeats one page for ever ends the run as incomplete', async ({ world, shop }) => {
  const page = { payments: [toPayment(await shop.paySticker(50_000))], unreadableRows: [], isLast: false };
  world.gateway.listPayments = async () => ({ kind: 'succeeded', value: page });

  await reconcileNow(world);

  expect(await runs(world)).toMatchObject([{ failure: 'Its pages kept coming, with no new payment in them' }]);
});

test("a row of history that can't be read becomes one case", async ({ world }) => {
  const page = { payments: [], unreadableRows: ['{"amount":"1000.50"}'], isLast: true };
  world.gateway.listPayments = async () => ({ kind: 'succeeded', value: page });

  await reconcileNow(world);
  await reconcileNow(world);

  expect(await world.cases()).toMatchObject([{ kind: 'unreadable_notice' }]);
});

test('a run that ends incomplete still credits the lost payments that it saw', async ({ world, shop }) => {
  loseNotices(world, shop, 60);
  await startReconciliation(world.db, null, world.clock.now());
  await reconcile(world.services);
  world.gateway.goDown();

  await world.advanceMinutes(60);

  expect(await runs(world)).toMatchObject([{ failure: "The acquirer didn't answer", recoveredCount: 50 }]);
});
