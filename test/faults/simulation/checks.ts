import assert from 'node:assert/strict';
import { auditLedger } from '../../../server/src/ledger/auditLedger';
import { bookedAtProvider } from './outsideWorld';
import type { Run } from './Run';

/** After every operation. Its reply was checked as it came, by `Run`. */
export async function checkBalance({ world, model }: Run) {
  const { balance } = await world.db.selectFrom('merchants').select('balance').executeTakeFirstOrThrow();
  assert.equal(balance, model.balance(), `The balance is ${balance}, and the model's is ${model.balance()}`);
}

/** Once everything has settled. */
export const finalChecks = [checkTransactions, checkInvoices, checkGoods, checkIncome, checkProviders, checkAudit];

async function checkTransactions({ shop, model }: Run) {
  const describe = ({ type, gross, fee, status, oddities }) => [type, gross, fee, status, ...oddities].join(' ');
  assert.deepEqual((await shop.transactions()).map(describe), model.rows.map(describe));
}

async function checkInvoices({ world, model }: Run) {
  const invoices = await world.db.selectFrom('invoices').selectAll().orderBy('number').execute();
  assert.deepEqual(
    invoices.map(({ usesCount, status }) => [usesCount, status === 'open']),
    model.invoices.map(({ uses, isOpen }) => [uses, isOpen]),
  );
}

async function checkGoods(run: Run) {
  const { items } = await run.call('GET', '/reports/best-sellers');
  const paidCarts = run.model.carts.filter((cart) => cart.isPaid);
  assert.equal(sumOf(items, 'quantity'), sumOf(paidCarts, 'quantity'));
}

async function checkIncome(run: Run) {
  const rows = run.model.rows.filter(({ type }) => type.endsWith('_in'));
  const [gross, fee] = [sumOf(rows, 'gross'), sumOf(rows, 'fee')];
  assert.deepEqual((await run.call('GET', '/reports')).income, { count: rows.length, gross, fee, net: gross - fee });
}

async function checkProviders(run: Run) {
  const standing = (await run.shop.transactions()).filter(({ status }) => status !== 'failed');
  const ours = (...types: string[]) =>
    standing
      .filter(({ type }) => types.includes(type))
      .map(({ gross }) => gross)
      .sort();
  const theirs = (booked: { amount: number }[]) => booked.map(({ amount }) => amount).sort();

  assert.deepEqual(ours('qris_in', 'invoice_in'), theirs(run.world.gateway.books.latestPayments()));
  assert.deepEqual(ours('withdrawal'), theirs(bookedAtProvider(run, 'withdrawals', 'success')));
  assert.deepEqual(ours('refund'), theirs(bookedAtProvider(run, 'refunds', 'success')));
  assert.deepEqual(ours('topup'), theirs(await deliveredTopups(run)));
}

/** One that was refunded at 24 hours with no word from the biller is left out, but only if the operator was told. */
async function deliveredTopups(run: Run) {
  const cases = (await run.world.cases()).filter(({ kind }) => kind === 'topup_unconfirmed');
  const topups = await run.world.db.selectFrom('topups').select(['id', 'reference']).execute();
  const reported = topups
    .filter(({ id }) => cases.some(({ subject }) => subject === id))
    .map(({ reference }) => reference);
  return bookedAtProvider(run, 'topups', 'success').filter(({ reference }) => !reported.includes(reference));
}

async function checkAudit({ world }: Run) {
  assert.deepEqual(await auditLedger(world.db), []);
}

function sumOf<Field extends string>(items: Record<Field, number>[], field: Field) {
  return items.reduce((sum, item) => sum + item[field], 0);
}
