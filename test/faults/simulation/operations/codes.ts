import { randomUUID } from 'node:crypto';
import { followServer } from '../followServer';
import type { Order } from '../model/Model';
import { isPaidAtAcquirer, withFault, type Fault } from '../providers';
import type { Run } from '../Run';

export function makeCode(run: Run) {
  const request = { id: randomUUID(), amount: run.between(1, 200_000) };
  if (run.model.isSuspended) return run.post('/qr-orders', request, { code: 'merchant_not_active' });

  return withFault(run, 'qr', async (fault) => {
    await run.post('/qr-orders', request, replyToNewCode(fault));
    await addOrder(run, request, fault);
  });
}

export function cancelCode(run: Run) {
  const order = run.pickRecent(run.model.orders);
  if (!order) return false;
  const expected = order.status === 'paid' ? { status: 'paid' } : {};
  run.model.closeOrders((other) => other === order);

  return withFault(run, 'cancel', () =>
    followServer(run, () => run.post(`/qr-orders/${order.id}/cancel`, undefined, expected)),
  );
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
