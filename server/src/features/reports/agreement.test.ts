import { TRANSACTION_TYPES } from '@qris/core/api/transactions';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { makeInvoice, payByLink } from '../../../../test/support/invoices';
import { refund } from '../../../../test/support/refunds';
import { downloadCsv, readAllPages } from '../../../../test/support/reports';
import { cashSale } from '../../../../test/support/sales';
import { asReseller } from '../../../../test/support/topups';
import { openShopWithAccount } from '../../../../test/support/withdrawals';
import { startWorld, type World } from '../../../../test/support/world';

/** Either side of a year's end and two month ends. No gap is long enough to end the session. */
const DAYS = ['2024-12-31', '2025-01-01', '2025-01-15', '2025-01-31', '2025-02-01', '2025-02-28', '2025-03-01'];
/** Of income. */
const METHODS = { qris_in: 'qris', invoice_in: 'qris', cash_in: 'cash' };
const STORED_METHODS = { ...METHODS, refund: 'qris', void: 'cash' };
const calendar = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Jakarta' });

let world: World;
let shop: Awaited<ReturnType<typeof openShopWithAccount>>;

beforeAll(async () => {
  world = await startWorld();
  world.clock.setTo(new Date('2024-12-30T00:00:00Z'));
  shop = await openShopWithAccount(world);
  for (const [seed, day] of DAYS.entries()) await tradeOn(day, seed);
});
afterAll(() => world.stop());

/** Every type of transaction, with payments on the day's first and last milliseconds. */
async function tradeOn(day: string, seed: number) {
  const [first, last] = [`${day}T00:00:00.000+07:00`, `${day}T23:59:59.999+07:00`];
  world.clock.setTo(new Date(first));
  await payByLink(world, await makeInvoice(shop));
  await (await asReseller(shop)).buy({ repeat: true });
  if (seed % 2 === 0) world.gateway.setNextOutcome('payout', 'refuse');
  await shop.withdraw(20_000);
  await refundOneOfEachMethod(seed);

  world.clock.advanceMinutes(24 * 60);
  await shop.owner.post('/sales', cashSale(world, { createdAt: last }));
  const payment = fc.record({ amount: fc.integer({ min: 1, max: 900_000 }), paidAt: fc.constantFrom(first, last) });
  const notices = fc.sample(payment, { seed, numRuns: 12 }).map((fields) => shop.notice(fields));
  await Promise.all(notices.map((notice) => world.gateway.sendNotice(notice)));
}

async function refundOneOfEachMethod(seed: number) {
  await refund(shop, (await shop.owner.post('/sales', cashSale(world))).body.transaction.id);
  const [payment] = await readAllPages(shop, '/transactions', { type: 'invoice_in' });
  if (seed % 3 === 0) world.gateway.setNextOutcome('refund', 'refuse');
  await refund(shop, payment.id);
}

function forAnyFilter(
  check: (filter: Record<string, string>, listed: Awaited<ReturnType<typeof readAllPages>>) => Promise<void>,
) {
  const anyFilter = fc
    .record({
      from: fc.constantFrom(...DAYS),
      to: fc.constantFrom(...DAYS),
      method: fc.constantFrom('qris', 'cash'),
      type: fc.constantFrom(...TRANSACTION_TYPES),
    })
    .chain((filter) => fc.subarray(Object.entries(filter)).map(Object.fromEntries))
    .filter(({ from, to }) => !from || !to || from <= to);
  const property = fc.asyncProperty(anyFilter, async (filter) =>
    check(filter, await readAllPages(shop, '/transactions', filter)),
  );
  return fc.assert(property, { seed: 1, numRuns: 60, examples: [[{}]] });
}

function dayOf({ createdAt }) {
  return calendar.format(new Date(createdAt));
}

function totalsOf(rows, isWanted) {
  const counted = rows.filter((row) => row.status === 'success' && isWanted(row));
  const sum = (field: string) => counted.reduce((total, row) => total + row[field], 0);
  return { count: counted.length, gross: sum('gross'), fee: sum('fee'), net: sum('net') };
}

async function readReport(query: Record<string, string>) {
  return (await shop.owner.get(`/reports?${new URLSearchParams(query)}`)).body;
}

test('the history has all that was traded, and so fills several pages', async () => {
  expect(await shop.transactions()).toHaveLength(1 + DAYS.length * 20);
});

test('for any filter, the list holds the stored rows that match, newest first', async () => {
  const stored = (await shop.transactions()).sort((first, second) => first.createdAt - second.createdAt).reverse();

  await forAnyFilter(async ({ from = '2000', to = '2100', method, type }, listed) => {
    const matching = stored
      .filter((row) => dayOf(row) >= from && dayOf(row) <= to)
      .filter((row) => !type || row.type.replace('void', 'refund') === type)
      .filter((row) => !method || STORED_METHODS[row.type] === method);

    expect(listed.map(({ id }) => id)).toEqual(matching.map(({ id }) => id));
  });
});

test('for any filter, the totals are the sums of the listed rows', async () => {
  await forAnyFilter(async (filter, listed) => {
    const byMethod = (method: string) => totalsOf(listed, (row) => METHODS[row.type] === method);
    const byType = (type: string) => totalsOf(listed, (row) => row.type === type);
    const income = totalsOf(listed, (row) => row.type in METHODS);
    const refunds = byType('refund');

    expect(await readReport(filter)).toMatchObject({
      income,
      refunds,
      incomeAfterRefunds: { gross: income.gross - refunds.gross, net: income.net - refunds.gross },
      incomeByMethod: { qris: byMethod('qris'), cash: byMethod('cash') },
      moneyOut: { withdrawals: byType('withdrawal'), fees: byType('fee'), topups: byType('topup') },
      topupProfit: byType('topup').count * 1_800,
    });
  });
});

test.each(['day', 'month'])("for any filter, the chart by %s holds the listed rows' income and refunds", async (by) => {
  const startOf = (row) => (by === 'day' ? dayOf(row) : `${dayOf(row).slice(0, 7)}-01`);

  await forAnyFilter(async (filter, listed) => {
    const income = listed.filter((row) => row.type in METHODS);
    const refunds = listed.filter((row) => row.type === 'refund' && row.status === 'success');
    const starts = [...new Set([...income, ...refunds].map(startOf))].sort();

    const { buckets } = await readReport({ ...filter, by });

    expect(buckets).toEqual(
      starts.map((start) => {
        const isInPeriod = (row) => startOf(row) === start;
        return { start, ...totalsOf(income, isInPeriod), refunded: totalsOf(refunds, isInPeriod).gross };
      }),
    );
  });
});

test('for any filter, the CSV holds the listed rows', async () => {
  await forAnyFilter(async (filter, listed) => {
    const lines = parse(await downloadCsv(world, shop, filter), { bom: true, columns: true });

    expect(
      lines.map((line) => [line.Id, line['Time (WIB)'].slice(0, 10), line.Gross, line.Fee, line.Net].join()),
    ).toEqual(listed.map((row) => [row.id, dayOf(row), row.gross, row.fee, row.net].join()));
  });
});
