import { randomUUID } from 'node:crypto';
import { followServer } from '../followServer';
import type { Order } from '../model/Model';
import { isPaidAtAcquirer, mustBeFoundPaid, withFault, type Fault } from '../providers';
import type { Run } from '../Run';

export function makeCode(run: Run) {
  const request = { id: randomUUID(), amount: run.between(1, 200_000) };
  if (run.model.isSuspended) return run.post('/qr-orders', request, { code: 'merchant_not_active' });

  return withFault(run, 'qr', async (fault) => {
    await run.post('/qr-orders', request, replyToNewCode(fault));
    await addOrder(run, request, fault);
  });
}

/** A paid order answers paid. So does one whose notice was lost, unless the acquirer can't be asked. */
export function cancelCode(run: Run) {
  const { model } = run;
  const paidUnnoticed = model.orders.filter((one) => mustBeFoundPaid(run, one)); // Rare, so these go first.
  const order = run.pickRecent(paidUnnoticed.length > 0 ? paidUnnoticed : model.orders);
  if (!order) return false;
  model.closeOrders((other) => other === order);

  return withFault(run, 'cancel', async (fault) => {
    const isAcquirerUp = fault !== 'down';
    const isPaid = order.status === 'paid' || (isAcquirerUp && mustBeFoundPaid(run, order));
    if (isPaid && order.status !== 'paid') run.count('payments found by cancelling');

    const cancel = () => run.post(`/qr-orders/${order.id}/cancel`, undefined, isPaid ? { status: 'paid' } : {});
    const { status } = await followServer(run, cancel);
    run.checkReply({ isPaid: status === 'paid' }, { isPaid: order.status === 'paid' });
    if (isAcquirerUp) model.noteAnswerAbout(order);
  });
}

/** The answer is the acquirer's, so it must find a payment whose notice was lost, and must never guess at unpaid. */
export async function checkCode(run: Run) {
  const { gateway } = run.world;
  const order = run.pickRecent(run.model.orders.filter(({ status }) => status !== 'paid'));
  if (!order) return false;
  if (run.oneIn(4)) gateway.goDown();

  await followServer(run, async () => {
    const { code, status, payload } = await run.call('POST', `/qr-orders/${order.id}/check`);
    const expected = gateway.isDown() ? { code: 'provider_unreachable' } : { isPaid: isPaidAtAcquirer(run, order) };
    run.checkReply({ code, isPaid: status === 'paid' }, expected);
    if (payload) order.payload = payload; // A code that had timed out is asked for again.
  });
  if (!gateway.isDown()) run.model.noteAnswerAbout(order);
  gateway.comeBack();
}

export function replyToNewCode(fault: Fault) {
  return fault === 'refuse' ? { code: 'provider_refused' } : { status: 'open' };
}

export async function addOrder(run: Run, order: Omit<Order, 'status' | 'payload'>, fault: Fault) {
  const stored = run.world.db.selectFrom('qrOrders').select('payload').where('id', '=', order.id);
  const { payload } = await stored.executeTakeFirstOrThrow();
  run.checkReply({ hasCode: payload !== null }, { hasCode: fault === 'succeed' });
  run.model.orders.push({ ...order, payload, status: fault === 'refuse' ? 'closed' : 'open' });
}
