import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startWorld } from '../../../test/support/world';
import { auditLedger } from './auditLedger';

/** Its books are about to be damaged, so it is spared the audit that follows other tests. */
async function databaseWithOnePayment() {
  const world = await startWorld();
  onTestFinished(world.stop);
  const shop = await world.openShop();
  await shop.paySticker(50_000);
  return world.db;
}

const addTransfer = `
  insert into transfers (merchant_id, created_at, transaction_id, from_account, to_account, amount, balance_after)
  select merchant_id, created_at + interval '1 hour', id, 'acquirer', 'fees', 1, 1 from transactions`;

test.for([
  ['The balance is not the sum of the transfers', 'update merchants set balance = balance + 1'],
  ["A transfer's balance doesn't follow from the one before", addTransfer],
  ["A transaction's transfers don't match it", addTransfer],
  ["A day's totals are not the sum of its transactions", 'update daily_totals set day = day + 1'],
  ["Credits and the acquirer's payments don't pair up", 'delete from payments'],
])('the audit finds: %s', async ([problem, damage]) => {
  const db = await databaseWithOnePayment();

  await sql.raw(damage).execute(db);

  expect(await auditLedger(db)).toContainEqual(expect.objectContaining({ problem }));
});

test('the database refuses to change a transfer', async () => {
  const db = await databaseWithOnePayment();

  await expect(db.updateTable('transfers').set({ amount: 1 }).execute()).rejects.toThrow('append-only');
});

test('the database refuses a negative balance', async () => {
  const db = await databaseWithOnePayment();

  await expect(db.updateTable('merchants').set({ balance: -1 }).execute()).rejects.toThrow('merchants_balance_check');
});
