import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startWorld } from '../../support/world';
import { simulate, simulateInNewWorld } from './simulate';

/** `bug` is a statement that a trigger runs on each row written to `table`. */
async function simulateWithBug({ table, bug }: { table: string; bug: string }) {
  const world = await startWorld();
  try {
    await sql
      .raw(
        `create function planted_bug() returns trigger language plpgsql as $$ begin ${bug}; return new; end $$;
        create trigger planted_bug before insert or update on ${table} for each row execute function planted_bug()`,
      )
      .execute(world.db);
    return await simulate(world, 1, 300);
  } finally {
    await sql`drop function planted_bug cascade`.execute(world.db);
    await world.stop();
  }
}

test('the server agrees with the model through 2,000 operations, which end in every kind of row', async () => {
  const counts = await simulateInNewWorld(1, 2_000);

  const rowKinds = Object.keys(counts).filter((name) => name.startsWith('rows'));
  expect(rowKinds.sort()).toEqual([
    ...['extra', 'late', 'overpaid', 'underpaid'].map((oddity) => `rows marked ${oddity}`),
    'rows: cash_in, success',
    'rows: fee, failed',
    'rows: fee, success',
    'rows: invoice_in, success',
    'rows: qris_in, success',
    'rows: refund, failed',
    'rows: refund, success',
    'rows: topup, failed',
    'rows: topup, success',
    'rows: void, success',
    'rows: withdrawal, failed',
    'rows: withdrawal, success',
  ]);
}, 180_000);

test('a seed plays out the same way again', async () => {
  expect(await simulateInNewWorld(2, 300)).toEqual(await simulateInNewWorld(2, 300));
});

test.each([
  { finder: 'sellForCash', table: 'sales', bug: "if new.method = 'cash' then new.total := new.total - 1; end if" },
  { finder: 'checkBalance', table: 'merchants', bug: 'new.rate_basis_points := 69' },
  { finder: 'checkTransactions', table: 'transactions', bug: "new.oddities := array_remove(new.oddities, 'late')" },
  { finder: 'checkInvoices', table: 'invoices', bug: "if new.status = 'inactive' then new.uses_count := -1; end if" },
  { finder: 'checkGoods', table: 'daily_goods', bug: 'new.quantity := new.quantity + 1' },
  { finder: 'checkIncome', table: 'daily_totals', bug: 'new.count := new.count + 1' },
  { finder: 'checkProviders', table: 'history_references', bug: 'new.missing_payment := null' },
  { finder: 'checkAudit', table: 'transfers', bug: 'new.balance_after := new.balance_after + 1' },
])('$finder finds a bug planted in $table, and names the seed', async ({ finder, ...planted }) => {
  await expect(simulateWithBug(planted)).rejects.toThrow(`Seed 1 failed in ${finder}`);
});
