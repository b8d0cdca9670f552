import { z } from 'zod';
import type { Outcome } from '../../server/src/ports/Outcome';
import type { PaymentRefund } from '../../server/src/ports/PaymentGateway';
import type { AcquirerBooks } from './AcquirerBooks';
import { Declined } from './Declined';
import type { Collection, Memory } from './Memory';
import { DEFAULT_REFUSAL } from './OutcomePlan';

const bookedRefundSchema = z.object({
  reference: z.string(),
  paymentReference: z.string(),
  amount: z.int(),
  state: z.enum(['pending', 'completed', 'failed']),
});
type BookedRefund = z.infer<typeof bookedRefundSchema>;

/** What the fake acquirer has sent back to payers. */
export class FakeRefunds {
  private readonly books: AcquirerBooks;
  private readonly booked: Collection<BookedRefund>;

  constructor(books: AcquirerBooks, memory: Memory) {
    this.books = books;
    this.booked = memory.collection('acquirer.refunds', bookedRefundSchema);
  }

  /** A reference is booked once. Sending it again only tells how it stands. */
  send(
    { reference, paymentReference, amount }: PaymentRefund,
    firstState: 'pending' | 'completed',
  ): Outcome<{ state: 'pending' | 'completed' }> {
    const known = this.booked.get(reference);
    if (known?.state === 'failed') return { kind: 'refused', message: DEFAULT_REFUSAL };
    if (known) return { kind: 'succeeded', value: { state: known.state } };

    if (this.books.payments.get(paymentReference)?.amount !== amount)
      return { kind: 'refused', message: 'Transaction Not Found' };
    if (this.isRefunded(paymentReference)) return { kind: 'refused', message: 'Invalid Transaction Status' };
    this.booked.set(reference, { reference, paymentReference, amount, state: firstState });
    return { kind: 'succeeded', value: { state: firstState } };
  }

  isRefunded(paymentReference: string): boolean {
    return this.list('completed').some((refund) => refund.paymentReference === paymentReference);
  }

  list(state: BookedRefund['state']): BookedRefund[] {
    return [...this.booked.values()].filter((refund) => refund.state === state);
  }

  /** Decides a pending refund. After a failure its payment reads as still paid, as at a real acquirer. */
  settle(reference: string, state: 'completed' | 'failed'): void {
    const refund = this.booked.get(reference);
    if (refund?.state !== 'pending') throw new Declined('No undecided refund has this reference');
    this.booked.set(reference, { ...refund, state });
  }
}
