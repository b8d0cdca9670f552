import { followServer } from '../followServer';
import { hoursBetween } from '../model/calendar';
import type { Payment } from '../model/Model';
import { book, codePayment, notify, sendNotice, stickerPayment, withFault } from '../providers';
import type { Run } from '../Run';

const RUSH_SIZE = 10;
const HOURS_A_CHECK_COVERS = 2;

/** At times the most that is free of charge, or a rupiah more. */
export function paySticker(run: Run) {
  const edge = Math.max(1, run.model.pricing.rateFreeUpTo + run.between(0, 1));
  return pay(run, run.oneIn(10) ? stickerPayment(run, edge) : stickerPayment(run));
}

export function payCode(run: Run) {
  const payment = codePayment(run);
  return payment ? pay(run, payment) : false;
}

/** A notice that is late and out of order, or a repeat. */
export function sendOldNotice(run: Run) {
  const { payments } = run.model;
  if (payments.length === 0) return false;
  return notify(run, run.oneIn(5) ? run.pick(payments) : run.pickRecent(payments));
}

/** The latest payments' notices, new and repeated, arrive together in any order, and so share commits. */
export async function sendNoticesInRush(run: Run) {
  const latest = run.model.payments.slice(-RUSH_SIZE);
  if (latest.length === 0) return false;
  const rush = latest.map(() => run.pick(latest));

  await followServer(run, () => Promise.all(rush.map(({ notice }) => sendNotice(run, notice))));
  for (const payment of rush) run.model.hearOf(payment);
}

/** A cashier types the reference on a customer's screen. Each is a new one, since a session's checks are limited. */
export async function checkPayment(run: Run) {
  const { model } = run;
  const payment = run.pickRecent(model.payments.filter(({ heldAs, row }) => !heldAs && !row));
  if (!payment) return false;
  const cashier = await run.shop.addCashier();
  const isCovered = hoursBetween(new Date(payment.notice.paidAt), model.now()) < HOURS_A_CHECK_COVERS;

  return withFault(run, 'history', async (fault) => {
    const reply = await run.call('POST', '/payments/check', { reference: payment.notice.rrn }, cashier);
    if (fault !== 'succeed') return run.checkReply(reply, { code: 'provider_unreachable' });
    run.checkReply(reply, { answer: isCovered ? 'found' : 'not_received' });
    if (isCovered) model.hearOf(payment);
  });
}

/** One notice in three is lost or delayed. */
async function pay(run: Run, payment: Payment) {
  book(run, payment);
  if (run.oneIn(3)) run.count('notices lost or delayed');
  else await notify(run, payment);
}
