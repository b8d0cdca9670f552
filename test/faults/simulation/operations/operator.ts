import type { Case } from '../model/Cases';
import type { Payment } from '../model/Model';
import { CASE_KINDS, type Outgoing } from '../model/Outgoing';
import type { Ending } from '../model/Row';
import { statusAtProvider } from '../providers';
import type { Run } from '../Run';

const reason = 'The provider confirmed it';

export function suspendShop(run: Run) {
  if (run.model.isSuspended) return false;
  run.model.isSuspended = true;
  return run.submit(`/merchants/${run.shop.id}/suspend`, { reason });
}

export function restoreShop(run: Run) {
  if (!run.model.isSuspended) return false;
  run.model.isSuspended = false;
  return run.submit(`/merchants/${run.shop.id}/restore`, {});
}

export function changePricing(run: Run) {
  const rateBasisPoints = run.between(0, 200);
  const rateFreeUpTo = run.pick([0, 20_000, 100_000]);
  const withdrawalFee = run.pick([0, 2_500, 6_500]);
  run.model.pricing = { rateBasisPoints, rateFreeUpTo, withdrawalFee };
  const form = { rate: rateBasisPoints / 100, freeUpTo: rateFreeUpTo, withdrawalFee };
  return run.submit(`/merchants/${run.shop.id}/pricing`, form);
}

/** The case may be closed by now, or its payment credited some other way. Neither may credit it again. */
export async function creditPaymentCase(run: Run) {
  const { paymentCases } = run.model;
  const theCase = run.pickRecent(run.oneIn(5) ? paymentCases.all : paymentCases.stillOpen());
  if (!theCase || theCase.kind === 'payment_not_in_history') return false;
  const { notice, row } = theCase.subject;
  const { nmid, businessName } = run.shop;
  const form = { reason, nmid, businessName, reference: notice.rrn, amount: notice.amount };
  const path = `${await pathOfPaymentCase(run, theCase)}/remedy`;

  if (row || !theCase.isOpen) return run.submit(path, form, 422);
  theCase.isOpen = false;
  run.model.credit(theCase.subject);
  run.count(`cases credited: ${theCase.kind}`);
  return run.submit(path, form);
}

export async function closePaymentCase(run: Run) {
  const theCase = run.pickRecent(run.model.paymentCases.stillOpen());
  if (!theCase) return false;
  theCase.isOpen = false;
  return run.submit(`${await pathOfPaymentCase(run, theCase)}/close`, { reason });
}

/** Ends a payout or a refund for which the provider has given no result. */
export async function settleAsOperator(run: Run) {
  const theCase = pickOutgoingCase(run, [CASE_KINDS.withdrawals.unanswered, CASE_KINDS.refunds.unanswered]);
  if (!theCase) return false;
  const ending = chooseEnding(run, theCase.subject);
  theCase.isOpen = false;
  theCase.subject.end(ending);
  const status = ending === 'success' ? 'completed' : 'failed';
  return run.submit(`${await pathOfOutgoingCase(run, theCase)}/remedy`, { reason, status });
}

/** Returns the money for a payout or a top-up that we hold as a success, and that the provider has since failed. */
export async function refundAsOperator(run: Run) {
  const theCase = pickOutgoingCase(run, [CASE_KINDS.withdrawals.failed, CASE_KINDS.topups.failed]);
  if (!theCase) return false;
  theCase.isOpen = false;
  theCase.subject.end('failed');
  return run.submit(`${await pathOfOutgoingCase(run, theCase)}/remedy`, { reason });
}

/**
 * The truth or, while the provider is undecided, a guess that the server must later check. A refund is never guessed
 * to have completed, since no word of the acquirer's could show that to be wrong.
 */
function chooseEnding(run: Run, outgoing: Outgoing): Ending {
  const status = statusAtProvider(run, outgoing);
  if (status === 'pending' && outgoing.kind === 'withdrawals') return run.pick(['success', 'failed']);
  return status === 'success' ? 'success' : 'failed';
}

function pickOutgoingCase(run: Run, kinds: string[]) {
  return run.pickRecent(run.model.outgoingCases.stillOpen().filter(({ kind }) => kinds.includes(kind)));
}

/** The server and the model keep each kind of these in the same order. */
async function pathOfPaymentCase({ world, model }: Run, theCase: Case<Payment>) {
  const position = model.paymentCases.all.filter(({ kind }) => kind === theCase.kind).indexOf(theCase);
  const ofKind = world.db.selectFrom('cases').select('id').where('kind', '=', theCase.kind);
  return `/cases/${(await ofKind.orderBy('sequence').offset(position).executeTakeFirstOrThrow()).id}`;
}

async function pathOfOutgoingCase({ world }: Run, { kind, subject }: Case<Outgoing>) {
  const ofKind = world.db.selectFrom('cases').select('id').where('kind', '=', kind);
  return `/cases/${(await ofKind.where('subject', '=', subject.id).executeTakeFirstOrThrow()).id}`;
}
