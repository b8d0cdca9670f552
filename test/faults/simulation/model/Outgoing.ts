import { hoursBetween } from './calendar';
import type { Cases } from './Cases';
import type { Ending, Row, Status } from './Row';

export type OutgoingKind = 'withdrawals' | 'refunds' | 'topups';
/** `original` is the payment that a refund gives back. */
export type Sending = { kind: OutgoingKind; id: string; reference: string; isBill: boolean; original?: Row };

/** The case for a provider that gives no ending, and for each ending that can contradict ours. */
export const CASE_KINDS = {
  withdrawals: {
    unanswered: 'payout_unknown',
    success: 'payout_completed_after_refund',
    failed: 'payout_failed_after_completion',
  },
  refunds: { unanswered: 'refund_unknown', success: 'refund_completed_after_failure' },
  topups: {
    unanswered: 'topup_unconfirmed',
    success: 'topup_succeeded_after_refund',
    failed: 'topup_failed_after_success',
  },
};

/** Money that has left the balance, for a provider to deliver. */
export class Outgoing {
  status: Status = 'pending';
  readonly kind: OutgoingKind;
  readonly id: string;
  readonly reference: string;
  readonly isBill: boolean;
  readonly original?: Row;

  constructor(
    sending: Sending,
    readonly startedAt: Date,
    private readonly cases: Cases<Outgoing>,
    private readonly onEnd: (ending: Ending) => void,
  ) {
    Object.assign(this, sending);
  }

  end(ending: Ending) {
    this.status = ending;
    this.onEnd(ending);
  }

  /** The provider's word ends one that is pending. It never changes an ending: that is left to the operator. */
  hear(ending: Ending) {
    this.cases.close(CASE_KINDS[this.kind].unanswered, this);
    if (this.status === 'pending') this.end(ending);
    else if (this.status !== ending) this.cases.open(CASE_KINDS[this.kind][ending], this);
  }

  /** After an hour or more. `answer` is what the provider says if it is asked, and undefined if it has nothing to say. */
  followUp(answer: Status | undefined, now: Date) {
    // A top-up that has ended is never asked about again, and an acquirer never says that a refund failed.
    if (this.kind === 'topups' && this.status !== 'pending') return;
    if (answer === 'success' || (answer === 'failed' && this.kind !== 'refunds')) return this.hear(answer);
    if (this.status !== 'pending') return;

    if (this.kind === 'topups') {
      if (this.isInFirstDay(now)) return;
      this.end('failed');
    }
    this.cases.open(CASE_KINDS[this.kind].unanswered, this);
  }

  isInFirstDay(now: Date) {
    return hoursBetween(this.startedAt, now) < 24;
  }
}
