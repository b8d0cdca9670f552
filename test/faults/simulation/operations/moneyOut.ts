import { randomUUID } from 'node:crypto';
import { PIN } from '../../../support/pin';
import { atSignIn } from '../../../support/signIn';
import { DATA10 } from '../../../support/topups';
import type { Payment } from '../model/Model';
import type { OutgoingKind } from '../model/Outgoing';
import type { Row, Status } from '../model/Row';
import { withFault, type Fault } from '../providers';
import type { Run } from '../Run';

const CALLS = { withdrawals: 'payout', refunds: 'refund', topups: 'topup' };
/** What withdrawals and refunds call each status. */
const STATUS_WORDS = { pending: 'processing', success: 'completed', failed: 'failed' };
const STATUS_AFTER: Record<Fault, Status> = {
  succeed: 'success',
  refuse: 'failed',
  timeout: 'pending',
  succeed_then_timeout: 'pending',
  down: 'pending',
};

/** Often all that there is, or one rupiah more. */
export function withdraw(run: Run) {
  const { model } = run;
  const fee = model.pricing.withdrawalFee;
  const most = Math.max(1, model.balance() - fee);
  const amount = run.between(run.oneIn(3) ? most : 1, most + 1);
  const request = { id: randomUUID(), bankAccountId: run.shop.account.id, amount, fee, pin: PIN };

  const refusal = model.refusalToSpend(amount + fee);
  if (refusal) return run.post('/withdrawals', request, refusal);
  const rows = [model.addRow('withdrawal', amount, { status: 'pending' })];
  if (fee > 0) rows.push(model.addRow('fee', fee, { status: 'pending' }));
  return send(run, 'withdrawals', request, rows);
}

export function buyTopup(run: Run) {
  return buy(run, { ...DATA10, sellPrice: DATA10.cost + run.between(0, 3_000), repeat: true });
}

export async function payBill(run: Run) {
  const customer = { productCode: 'PLNPASCA', customerNumber: `${run.between(10 ** 10, 10 ** 11 - 1)}1` };
  if (run.model.isSuspended) return run.post('/topups/bills', customer, { code: 'merchant_not_active' });
  const { id: billId, cost, suggested } = await run.post('/topups/bills', customer, {});
  return buy(run, { ...customer, billId, cost, sellPrice: suggested });
}

/** Most payments are plain ones to the sticker, so it favours those for a cart and those that were cases. */
export async function refundPayment(run: Run) {
  const { model } = run;
  const credited = model.payments.filter(({ row }) => row);
  const payment = run.pickRecent(run.oneIn(3) ? credited : credited.filter(({ row, heldAs }) => row?.cart || heldAs));
  const original = payment?.row;
  if (!original) return false;
  const request = await refundRequest(run, original);

  if (model.isRefunded(original)) return run.post('/refunds', request, { code: 'already_refunded' });
  if (payment.heldAs === 'reference_reused') return run.post('/refunds', request, { code: 'not_refundable' });
  const refusal = model.refusalToSpend(original.gross);
  if (refusal) return run.post('/refunds', request, refusal);
  if (!canAcquirerRefund(run, payment)) return false;

  original.refund = model.addRow('refund', original.gross, { status: 'pending' });
  return send(run, 'refunds', request, [original.refund], original);
}

export async function voidCashSale(run: Run) {
  const { model } = run;
  const original = run.pickRecent(model.rows.filter(({ type }) => type === 'cash_in'));
  if (!original) return false;
  const request = await refundRequest(run, original);

  if (model.isRefunded(original)) return run.post('/refunds', request, { code: 'already_refunded' });
  original.refund = model.addRow('void', original.gross);
  model.endRefund(original, 'success');
  return run.post('/refunds', request, { status: 'completed' });
}

export async function resetPin(run: Run) {
  const code = await atSignIn(run.world, run.shop.owner.phone).receiveCode();
  run.model.pinResetAt = run.model.now();
  run.pinVerifier = null;
  const request = { id: randomUUID(), code, idNumber: run.shop.idNumber, pin: PIN };
  run.checkReply(await run.call('POST', '/pin/reset', request), {});
}

async function buy(run: Run, purchase: { cost: number; sellPrice: number } & Record<string, unknown>) {
  run.pinVerifier ??= (await run.post('/pin/verifier', { pin: PIN }, {})).token;
  const request = { id: randomUUID(), ...purchase, pinVerifier: run.pinVerifier };
  const { cost, sellPrice } = purchase;

  const refusal = run.model.refusalToSpend(cost);
  if (refusal) return run.post('/topups', request, refusal);
  const row = run.model.addRow('topup', cost, { status: 'pending', profit: sellPrice - cost });
  return send(run, 'topups', request, [row]);
}

/** Sends a request that the model has accepted and debited as `rows`. */
function send(run: Run, kind: OutgoingKind, request: { id: string }, rows: Row[], original?: Row) {
  return withFault(run, CALLS[kind], async (fault) => {
    const status = STATUS_AFTER[fault];
    await run.post(`/${kind}`, request, { status: kind === 'topups' ? status : STATUS_WORDS[status] });

    const stored = run.world.db.selectFrom(kind).select('reference').where('id', '=', request.id);
    const { reference } = await stored.executeTakeFirstOrThrow();
    const sending = { kind, id: request.id, reference, isBill: 'billId' in request, original };
    const outgoing = run.model.addOutgoing(sending, rows);
    if (status !== 'pending') outgoing.end(status);
  });
}

async function refundRequest(run: Run, original: Row) {
  return { id: randomUUID(), transactionId: await run.idOf(original), reason: 'Salah ketik', pin: PIN };
}

/** It must know the payment by our reference, and have no other refund of it that an operator failed by mistake. */
function canAcquirerRefund({ world }: Run, { notice }: Payment) {
  const { books, refunds } = world.gateway;
  const standing = [...refunds.list('pending'), ...refunds.list('completed')];
  const isKnown = books.payments.get(notice.rrn)?.amount === notice.amount;
  return isKnown && !standing.some(({ paymentReference }) => paymentReference === notice.rrn);
}
