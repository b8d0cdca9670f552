import type { Case } from './model/Cases';
import type { Payment } from './model/Model';
import type { Outgoing } from './model/Outgoing';
import { statusAtProvider } from './providers';
import type { Run } from './Run';

/** A line of our books or of a provider's. */
export type Entry = { reference: string; amount: number };

/** The acquirer's history has no line of its own for these, so no remedy can make the books agree. */
const UNLISTED_KINDS = ['reference_reused', 'payment_not_in_history'];

/** Leaves out the differences that the operator has been told of, and has not remedied. */
export function withoutDisputed(run: Run, entries: Entry[]) {
  const { paymentCases, outgoingCases } = run.model;
  const notices = paymentCases.all.filter(isPaymentDisputed).map(({ subject }) => subject.notice);
  const outgoing = outgoingCases.all.filter((one) => isEndingDisputed(run, one)).map(({ subject }) => subject);
  const isDisputed = ({ reference, amount }: Entry) =>
    notices.some((notice) => notice.rrn === reference && notice.amount === amount) ||
    outgoing.some((one) => one.reference === reference);
  return entries.filter((entry) => !isDisputed(entry));
}

function isPaymentDisputed({ kind, subject }: Case<Payment>) {
  return !subject.row || UNLISTED_KINDS.includes(kind);
}

function isEndingDisputed(run: Run, { isOpen, subject }: Case<Outgoing>) {
  return isOpen && statusAtProvider(run, subject) !== subject.status;
}
