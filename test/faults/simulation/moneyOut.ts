import { randomUUID } from 'node:crypto';
import { PIN } from '../../support/pin';
import { DATA10 } from '../../support/topups';
import { WITHDRAWAL_FEE, type Row } from './Model';
import type { Fault, Outgoing, Run } from './Run';

const CALLS = { withdrawals: 'payout', refunds: 'refund', topups: 'topup' } as const;
/** What withdrawals and refunds call each status. */
const STATUS_WORDS = { pending: 'processing', success: 'completed', failed: 'failed' };
const STATUS_AFTER: Record<Fault, Row['status']> = {
  succeed: 'success',
  refuse: 'failed',
  timeout: 'pending',
  succeed_then_timeout: 'pending',
  down: 'pending',
};

/** Often all that there is, or one rupiah more. */
export function withdraw(run: Run) {
  const most = Math.max(1, run.model.balance() - WITHDRAWAL_FEE);
  const amount = run.between(run.oneIn(2) ? most : 1, most + 1);
  const request = { bankAccountId: run.shop.account.id, amount, pin: PIN };
  return spend(run, 'withdrawals', request, { withdrawal: amount, fee: WITHDRAWAL_FEE });
}

export async function buyTopup(run: Run) {
  const request = { ...DATA10, repeat: true, pinVerifier: await pinVerifier(run) };
  return spend(run, 'topups', request, { topup: DATA10.cost });
}

export async function payBill(run: Run) {
  const customer = { productCode: 'PLNPASCA', customerNumber: `${run.between(10 ** 10, 10 ** 11 - 1)}1` };
  const { id: billId, cost, suggested } = await run.post('/topups/bills', customer, {});
  const request = { ...customer, billId, cost, sellPrice: suggested, pinVerifier: await pinVerifier(run) };
  return spend(run, 'topups', request, { topup: cost });
}

export async function refundOrVoid(run: Run) {
  const { model } = run;
  const candidates = run.oneIn(4) ? model.rows.filter(({ type }) => type === 'cash_in') : run.creditedRows();
  const original = run.pickRecent(candidates);
  if (!original) return false;
  const request = { id: randomUUID(), transactionId: await run.idOf(original), reason: 'Salah ketik', pin: PIN };
  if (original.refund) return run.post('/refunds', request, { code: 'already_refunded' });

  if (original.type === 'cash_in') {
    model.debit('void', original.gross).status = 'success';
    model.endRefund(original, 'success');
    return run.post('/refunds', request, { status: 'completed' });
  }
  if (original.gross <= model.balance()) original.refund = 'pending';
  return spend(run, 'refunds', request, { refund: original.gross }, (status) => model.endRefund(original, status));
}

function spend(
  run: Run,
  table: Outgoing['table'],
  fields: object,
  debits: Partial<Record<Row['type'], number>>,
  onEnd?: Outgoing['end'],
) {
  const request = { ...fields, id: randomUUID() };
  const shortfall = Object.values(debits).reduce((sum, gross) => sum + gross) - run.model.balance();
  if (shortfall > 0) return run.post(`/${table}`, request, { code: 'insufficient_balance', shortfall });

  const rows = Object.entries(debits).map(([type, gross]) => run.model.debit(type, gross));
  function end(status: Row['status']) {
    for (const row of rows) row.status = status;
    onEnd?.(status);
  }

  return run.withFault(CALLS[table], async (fault) => {
    const status = STATUS_AFTER[fault];
    await run.post(`/${table}`, request, { status: table === 'topups' ? status : STATUS_WORDS[status] });
    if (status !== 'pending') return end(status);

    const stored = await run.world.db
      .selectFrom(table)
      .select(['id', 'reference'])
      .where('id', '=', request.id)
      .executeTakeFirstOrThrow();
    run.outgoing.add({ ...stored, table, minutesOld: 0, end });
  });
}

async function pinVerifier(run: Run) {
  run.pinVerifier ??= (await run.post('/pin/verifier', { pin: PIN }, {})).token;
  return run.pinVerifier;
}
