import { randomUUID } from 'node:crypto';
import { NOTICE_PATH } from '../../../server/src/ports/PaymentGateway';
import type { Order } from './Model';
import type { Fault, Payment, Run } from './Run';

export const RUSH_SIZE = 40;

export function paySticker(run: Run) {
  return pay(run, run.shop.staticQrPayload, run.between(1, 200_000));
}

/** Notices that arrive together, and so share commits. */
export async function payInRush(run: Run) {
  const notices = Array.from({ length: RUSH_SIZE }, () => run.shop.notice({ amount: run.between(1, 30_000) }));
  for (const notice of notices) {
    run.world.gateway.books.addPayment(notice);
    run.payments.push({ notice });
  }
  await Promise.all(notices.map((notice) => sendNotice(run, notice)));
  run.checkReply({ credited: await creditNewRows(run) }, { credited: RUSH_SIZE });
}

/** The code may have closed or been paid, and the amount may be wrong. */
export async function payCode(run: Run) {
  const order = run.pickRecent(run.model.orders);
  if (!order) return false;
  const { payload } = await run.world.db
    .selectFrom('qrOrders')
    .select('payload')
    .where('id', '=', order.id)
    .executeTakeFirstOrThrow();
  if (payload === null) return false;
  return pay(run, payload, run.oneIn(5) ? run.between(1, 2 * order.amount) : order.amount, order);
}

/** A notice that is late and out of order, or a repeat. */
export function deliverOldNotice(run: Run) {
  const payment = run.pickRecent(run.payments);
  return payment ? deliver(run, payment) : false;
}

export function makeCode(run: Run) {
  const request = { id: randomUUID(), amount: run.between(1, 200_000) };
  return run.withFault('qr', async (fault) => {
    await run.post('/qr-orders', request, replyToNewCode(fault));
    addOrder(run, request, fault);
  });
}

export function cancelCode(run: Run) {
  const order = run.pickRecent(run.model.orders);
  if (!order) return false;
  return run.withFault('cancel', async () => {
    await run.post(`/qr-orders/${order.id}/cancel`, undefined, order.status === 'paid' ? { status: 'paid' } : {});
    run.model.closeOrders((other) => other === order);
    await creditWhatWasFound(run);
  });
}

export function replyToNewCode(fault: Fault) {
  return fault === 'refuse' ? { code: 'provider_refused' } : { status: 'open' };
}

export function addOrder(run: Run, order: Omit<Order, 'status'>, fault: Fault) {
  run.model.orders.push({ ...order, status: fault === 'refuse' ? 'closed' : 'open' });
}

export async function creditWhatWasFound(run: Run) {
  run.count('payments found without a notice', await creditNewRows(run));
}

/**
 * Which payments a poll finds, and the order of those that come together, is the server's choice, so the model takes
 * that from it. Their amounts and meaning are still the model's own.
 */
async function creditNewRows(run: Run) {
  const newRows = await run.world.db
    .selectFrom('transactions')
    .select('rrn')
    .orderBy('sequence')
    .offset(run.model.rows.length)
    .execute();
  for (const { rrn } of newRows) {
    const payment = run.payments.find(({ notice }) => notice.rrn === rrn);
    if (payment) credit(run, payment);
  }
  return newRows.length;
}

async function pay(run: Run, payload: string, amount: number, order?: Order) {
  const notice = await run.world.gateway.pay({ payload, amount, late: true, notify: false });
  const payment = { notice, order };
  run.payments.push(payment);
  if (!run.oneIn(4)) await deliver(run, payment);
}

async function deliver(run: Run, payment: Payment) {
  await sendNotice(run, payment.notice);
  credit(run, payment);
}

async function sendNotice(run: Run, notice: object) {
  const { server, gateway } = run.world;
  const reply = await server.http.inject({ method: 'POST', url: NOTICE_PATH, ...gateway.signNotice(notice) });
  run.checkReply({ status: reply.statusCode }, { status: 200 });
}

function credit(run: Run, payment: Payment) {
  if (payment.row) return;
  run.model.receivePayment(payment.notice.amount, payment.order);
  payment.row = run.model.rows.at(-1);
}
