import { AssertionError } from 'node:assert';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startWorld, type World } from '../../support/world';
import * as checks from './checks';
import { CARDS } from './operations/deck';
import { sellForCash } from './operations/sales';
import type { Run } from './Run';
import { simulate, simulateInNewWorld } from './simulate';

/** About one seed in ten gives every operation something to act on this soon. A change to the deck may need another. */
const THOROUGH_SEED = 12;

async function execute({ db }: World, statement: string) {
  await sql.raw(statement).execute(db);
}

describe('after 200 operations on which the server and the model agree', () => {
  let world: World;
  let run: Run;

  beforeAll(async () => {
    world = await startWorld();
    run = await simulate(world, THOROUGH_SEED, 200);
    await sellForCash(run); // A run ends on a day with no trade, which would leave Home nothing to get wrong.
  });
  afterAll(() => world.stop());

  test('every kind of operation has happened', () => {
    const names = [...CARDS.keys()].map(({ name }) => name);

    expect(names.filter((name) => !run.counts[`operations: ${name}`])).toEqual([]);
  });

  test.each([
    ['checkBalance', 'merchants', 'balance = balance + 1', 'balance = balance - 1'],
    ['checkTransactions', 'transactions', "oddities = oddities || '{late}'", 'oddities = trim_array(oddities, 1)'],
    ['checkInvoices', 'invoices', 'first_due_date = first_due_date + 1', 'first_due_date = first_due_date - 1'],
    ['checkGoods', 'daily_goods', 'quantity = quantity + 1', 'quantity = quantity - 1'],
    ['checkShifts', 'shifts', "opened_at = opened_at + '-24 hours'", "opened_at = opened_at + '24 hours'"],
    ['checkHome', 'daily_totals', 'count = count + 1', 'count = count - 1'],
    ['checkReport', 'daily_totals', 'count = count + 1', 'count = count - 1'],
    ['checkStatement', 'daily_money_out', 'returned = returned + 1', 'returned = returned - 1'],
    ['checkCases', 'cases', 'kind = upper(kind)', 'kind = lower(kind)'],
    ['checkAudit', 'payments', 'amount = amount + 1', 'amount = amount - 1'],
    ['checkProviders', 'withdrawals', 'amount = amount + 1', 'amount = amount - 1'],
  ])('%s finds damage to %s', async (check, table, damage, repair) => {
    await checks[check](run);

    await execute(world, `update ${table} set ${damage}`);
    onTestFinished(() => execute(world, `update ${table} set ${repair}`));

    await expect(checks[check](run)).rejects.toThrow(AssertionError);
  });

  test('checkPaidOrders finds a paid order that reads as expired', async () => {
    await checks.checkPaidOrders(run);
    const paidOrders = world.db.selectFrom('qrOrders').selectAll().where('status', '=', 'paid');
    const { id, transactionId } = await paidOrders.executeTakeFirstOrThrow();
    const order = world.db.updateTable('qrOrders').where('id', '=', id);

    await order.set({ status: 'expired', transactionId: null }).execute();
    onTestFinished(() => order.set({ status: 'paid', transactionId }).execute());

    await expect(checks.checkPaidOrders(run)).rejects.toThrow(AssertionError);
  });

  test('checkProviders finds damage to a payment that the operator credited', async () => {
    await checks.checkProviders(run);
    const { notice } = run.model.payments.find(({ heldAs, row }) => heldAs === 'unknown_merchant' && row);
    const { payments } = world.gateway.books;

    payments.set(notice.rrn, { ...notice, amount: notice.amount + 1 });
    onTestFinished(() => payments.set(notice.rrn, notice));

    await expect(checks.checkProviders(run)).rejects.toThrow(AssertionError);
  });

  test('checkLog finds timed work that fails', async () => {
    await execute(world, 'alter table topups rename to lost_topups');
    onTestFinished(() => execute(world, 'alter table lost_topups rename to topups'));

    await world.runDueWork();

    expect(() => checks.checkLog(run)).toThrow(AssertionError);
  });
});

test('a wrong reply ends a run, with its seed', async () => {
  const world = await startWorld();
  onTestFinished(world.stop);
  world.gateway.replyToNotice = () => ({ status: 500, headers: {}, body: {} });

  await expect(simulate(world, 17, 200)).rejects.toMatchObject({
    message: expect.stringContaining('Seed 17 failed in pay'),
    cause: { actual: 500 },
  });
});

test('a seed plays out the same way again', async () => {
  expect(await simulateInNewWorld(2, 25)).toEqual(await simulateInNewWorld(2, 25));
});
