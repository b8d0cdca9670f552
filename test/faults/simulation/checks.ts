import assert from 'node:assert/strict';
import { auditLedger } from '../../../server/src/ledger/auditLedger';
import { withoutDisputed, type Entry } from './disputes';
import { dayOf } from './model/calendar';
import type { Row } from './model/Row';
import { bookedAtProvider } from './providers';
import type { Run } from './Run';

const INCOME = ['qris_in', 'invoice_in', 'cash_in'];
const REFUNDS = ['refund', 'void'];
/** An acquirer that is down for over an hour earns this. */
const EXPECTED_ERROR = "Reconciliation couldn't read the acquirer's history";

/** These hold between any two operations, but take too long to run after each. */
export const bookChecks = [
  checkTransactions,
  checkPaidOrders,
  checkInvoices,
  checkGoods,
  checkShifts,
  checkHome,
  checkReport,
  checkStatement,
  checkCases,
  checkAudit,
  checkLog,
];

/** After every operation. Its reply was checked as it came, by `Run`. */
export async function checkBalance({ world, model, shop }: Run) {
  for (const { id, balance } of await world.db.selectFrom('merchants').select(['id', 'balance']).execute()) {
    const expected = id === shop.id ? model.balance() : 0;
    assert.equal(balance, expected, `A balance is ${balance}, and the model's is ${expected}`);
  }
}

/** Once everything has settled. Their books may differ from ours only by a case that is still in dispute. */
export async function checkProviders(run: Run) {
  const { db, gateway } = run.world;
  const linesOf = (entries: Entry[]) =>
    withoutDisputed(run, entries)
      .map(({ reference, amount }) => `${reference} ${amount}`)
      .sort();

  const standing = (table) => db.selectFrom(table).where('status', '<>', 'failed');
  const ours = await standing('transactions')
    .select(['rrn as reference', 'gross as amount'])
    .where('type', 'in', ['qris_in', 'invoice_in'])
    .unionAll(standing('withdrawals').select(['reference', 'amount']))
    .unionAll(standing('refunds').select(['reference', 'amount']).where('method', '=', 'qris'))
    .unionAll(standing('topups').select(['reference', 'cost as amount']))
    .execute();
  const theirs = [
    ...gateway.books.latestPayments().map(({ rrn, amount }) => ({ reference: rrn, amount })),
    ...bookedAtProvider(run, 'withdrawals', 'success'),
    ...bookedAtProvider(run, 'refunds', 'success'),
    ...bookedAtProvider(run, 'topups', 'success').map(({ reference, cost }) => ({ reference, amount: cost })),
  ];
  assert.deepEqual(linesOf(ours), linesOf(theirs));
}

export async function checkTransactions({ shop, model }: Run) {
  const describe = ({ type, gross, fee, status, oddities }, time: Date) =>
    [dayOf(time), type, gross, fee, status, ...oddities].join(' ');
  assert.deepEqual(
    (await shop.transactions()).map((stored) => describe(stored, stored.createdAt)),
    model.rows.map((row) => describe(row, row.time)),
  );
}

export async function checkPaidOrders({ world, model }: Run) {
  const paidIdsOf = (orders: { id: string; status: string }[]) =>
    orders
      .filter(({ status }) => status === 'paid')
      .map(({ id }) => id)
      .sort();
  const stored = await world.db.selectFrom('qrOrders').select(['id', 'status']).execute();
  assert.deepEqual(paidIdsOf(stored), paidIdsOf(model.orders));
}

export async function checkInvoices(run: Run) {
  const { invoices } = run.model;
  assert.deepEqual(
    (await readOldestFirst(run, '/invoices')).map(({ status, usesCount, dueDate }) => [status, usesCount, dueDate]),
    invoices.map((invoice) => [invoice.statusOn(run.model.today()), invoice.uses, invoice.nextDueDate()]),
  );
}

export async function checkGoods(run: Run) {
  const { items } = await run.call('GET', '/reports/best-sellers');
  const paidCarts = run.model.carts.filter((cart) => cart.isPaid);
  assert.equal(sumOf(items, 'quantity'), sumOf(paidCarts, 'quantity'));
}

export async function checkShifts(run: Run) {
  const sales = run.model.shifts.map((shift) => run.model.cashSalesOf(shift));
  assert.deepEqual(
    (await readOldestFirst(run, '/shifts')).map(({ cashSales }) => cashSales),
    sales.map((rows) => ({ count: rows.length, total: sumOf(rows, 'gross') })),
  );
}

export async function checkHome(run: Run) {
  const day = run.model.today();
  const { count, gross, refunded } = figuresOfDay(run, day);
  assert.deepEqual((await run.call('GET', '/home')).today, { day, total: gross - refunded, refunded, count });
}

export async function checkReport(run: Run) {
  const { income, refunds, buckets, moneyOut, topupProfit } = await run.call('GET', '/reports');
  const days = new Set(succeeded(run, ...INCOME, ...REFUNDS).map(({ time }) => dayOf(time)));
  assert.deepEqual(
    { income, refunds, buckets, ...moneyOut, topupProfit },
    {
      income: totalsOf(succeeded(run, ...INCOME)),
      refunds: totalsOf(succeeded(run, ...REFUNDS)),
      buckets: [...days].sort().map((day) => ({ start: day, ...figuresOfDay(run, day) })),
      withdrawals: totalsOf(succeeded(run, 'withdrawal')),
      fees: totalsOf(succeeded(run, 'fee')),
      topups: totalsOf(succeeded(run, 'topup')),
      topupProfit: sumOf(succeeded(run, 'topup'), 'profit'),
    },
  );
}

/** Money out that failed shows as leaving, and again as returning. */
export async function checkStatement(run: Run) {
  const { changes, closingBalance } = await run.call('GET', '/statement');
  const grossOf = (isWanted: (row: Row) => boolean) => sumOf(run.model.rows.filter(isWanted), 'gross');
  const takenBy = (wanted: string) => 0 - grossOf(({ type }) => type === wanted);
  assert.deepEqual(
    { ...changes, closingBalance },
    {
      payments: totalsOf(succeeded(run, 'qris_in', 'invoice_in')).net,
      withdrawals: takenBy('withdrawal'),
      fees: takenBy('fee'),
      topups: takenBy('topup'),
      refunds: takenBy('refund'),
      returns: grossOf(({ status }) => status === 'failed'),
      closingBalance: run.model.balance(),
    },
  );
}

export async function checkCases({ world, model }: Run) {
  const describe = (kind: string, isOpen: boolean) => `${kind}, ${isOpen ? 'open' : 'closed'}`;
  assert.deepEqual(
    (await world.cases()).map(({ kind, closedAt }) => describe(kind, closedAt === null)).sort(),
    [...model.paymentCases.all, ...model.outgoingCases.all].map(({ kind, isOpen }) => describe(kind, isOpen)).sort(),
  );
}

export async function checkAudit({ world }: Run) {
  assert.deepEqual(await auditLedger(world.db), []);
}

/** Timed work has no caller, so the log is the only place where its failures show. */
export function checkLog({ loggedErrors }: Run) {
  const unexpected = loggedErrors.filter((entry) => !entry.includes(EXPECTED_ERROR));
  assert.deepEqual(unexpected, []);
}

async function readOldestFirst(run: Run, path: string, cursor?: string) {
  const { items, nextCursor } = await run.call('GET', cursor ? `${path}?cursor=${cursor}` : path);
  const older = nextCursor ? await readOldestFirst(run, path, nextCursor) : [];
  return [...older, ...items.reverse()];
}

function figuresOfDay(run: Run, day: string) {
  const ofDay = (types: string[]) => succeeded(run, ...types).filter(({ time }) => dayOf(time) === day);
  return { ...totalsOf(ofDay(INCOME)), refunded: sumOf(ofDay(REFUNDS), 'gross') };
}

function succeeded({ model }: Run, ...types: string[]) {
  return model.rows.filter(({ type, status }) => types.includes(type) && status === 'success');
}

function totalsOf(rows: Row[]) {
  const [gross, fee] = [sumOf(rows, 'gross'), sumOf(rows, 'fee')];
  return { count: rows.length, gross, fee, net: gross - fee };
}

function sumOf<Field extends string>(items: Record<Field, number>[], field: Field) {
  return items.reduce((sum, item) => sum + item[field], 0);
}
