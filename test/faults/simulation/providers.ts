import type { PlannedOutcome } from '../../../dev/fakes/OutcomePlan';
import { scanCode } from '../../../dev/fakes/scanCode';
import { NOTICE_PATH } from '../../../server/src/ports/PaymentGateway';
import type { Order, Payment } from './model/Model';
import type { Outgoing, OutgoingKind } from './model/Outgoing';
import type { Status } from './model/Row';
import type { Run } from './Run';

/** `down` means that the call never arrives. */
export type Fault = PlannedOutcome | 'down';
const FAULTS: Fault[] = ['refuse', 'timeout', 'succeed_then_timeout', 'down'];

/** Runs `work` with a provider that fails this kind of call half of the time. */
export async function withFault(run: Run, call: string, work: (fault: Fault) => Promise<unknown>) {
  const { gateway, biller } = run.world;
  const provider = call.startsWith('topup') ? biller : gateway;
  const fault = run.oneIn(2) ? 'succeed' : run.pick(FAULTS);
  if (fault !== 'succeed') run.count(`provider faults planned: ${fault}`);

  // A biller that is wholly down gives no price list either, so then no purchase would be tried.
  const { purchase } = biller;
  if (fault === 'down' && call === 'topup') biller.purchase = async () => ({ kind: 'unknown' });
  else if (fault === 'down') provider.goDown();
  else provider.setNextOutcome(call, fault);

  await work(fault);

  biller.purchase = purchase;
  provider.comeBack();
  provider.setNextOutcome(call, 'succeed');
  for (const { reference } of gateway.stalledCodes.undecided()) gateway.stalledCodes.settle(reference, 'allowed');
}

/** It is not yet booked or told of. */
export function stickerPayment(run: Run, amount = run.between(1, 200_000)): Payment {
  return { notice: newNotice(run, run.shop.staticQrPayload, amount) };
}

/** The same for some order, if any has a code. It may have closed or been paid, and the amount may be wrong. */
export function codePayment(run: Run): Payment | undefined {
  const shown = run.model.orders.filter(({ payload }) => payload !== null);
  const order = run.pickRecent(run.oneIn(4) ? shown : shown.filter(({ status }) => status !== 'paid'));
  if (!order) return undefined;
  const amount = run.oneIn(4) ? run.between(1, 2 * order.amount) : order.amount;
  return { notice: newNotice(run, order.payload, amount), order };
}

/** The seed gives the RRN too, since reconciliation credits payments in the order of their references. */
export function newRrn(run: Run) {
  return String(run.between(10 ** 11, 10 ** 12 - 1));
}

function newNotice(run: Run, payload: string, amount: number) {
  const scanned = scanCode(run.world.gateway.books, { payload, amount, late: true });
  return { rrn: newRrn(run), ...scanned, paidAt: run.model.now().toISOString() };
}

/** The money reaches the acquirer, which tells nobody yet. */
export function book(run: Run, payment: Payment) {
  run.world.gateway.books.addPayment(payment.notice);
  run.model.payments.push(payment);
  return payment;
}

export async function notify(run: Run, payment: Payment) {
  await sendNotice(run, payment.notice);
  run.model.hearOf(payment);
}

export async function sendNotice(run: Run, notice: object, expectedStatus = 200) {
  const { server, gateway } = run.world;
  const reply = await server.http.inject({ method: 'POST', url: NOTICE_PATH, ...gateway.signNotice(notice) });
  run.checkReply({ status: reply.statusCode }, { status: expectedStatus });
}

/** Whether the acquirer, if asked about this order, says that it was paid in full. */
export function isPaidAtAcquirer({ model }: Run, order: Order) {
  return model.payments.some((one) => one.order === order && !one.heldAs && one.notice.amount >= order.amount);
}

/** It is paid at the acquirer alone, and the server still has to ask about it. */
export function mustBeFoundPaid(run: Run, order: Order) {
  return order.status !== 'paid' && !order.wasFoundUnpaid && isPaidAtAcquirer(run, order);
}

/** Undefined if it never arrived. */
export function statusAtProvider(run: Run, { kind, reference }: Outgoing) {
  const statuses: Status[] = ['pending', 'success', 'failed'];
  return statuses.find((status) => bookedAtProvider(run, kind, status).some((one) => one.reference === reference));
}

export function bookedAtProvider({ world }: Run, kind: OutgoingKind, status: Status) {
  if (kind === 'topups') return world.biller.books.purchases(status);
  const state = status === 'success' ? 'completed' : status;
  return kind === 'refunds' ? world.gateway.refunds.list(state) : world.gateway.banks.payouts(state);
}
