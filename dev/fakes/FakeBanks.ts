import { z } from 'zod';
import type { Outcome } from '../../server/src/ports/Outcome';
import type { Payout, PayoutStatus } from '../../server/src/ports/PaymentGateway';
import { Declined } from './Declined';
import type { Collection, Memory } from './Memory';

const bookedPayoutSchema = z.object({
  reference: z.string(),
  bankCode: z.string(),
  accountNumber: z.string(),
  amount: z.int(),
  state: z.enum(['pending', 'completed', 'failed']),
  failMessage: z.string().optional(),
});
export type BookedPayout = z.infer<typeof bookedPayoutSchema>;

const DEFAULT_FAILURE = 'Inactive Account';

/** The banks behind the fake gateway: whose each account is, and what was sent to it. */
export class FakeBanks {
  private readonly accountNames: Collection<string>;
  private readonly booked: Collection<BookedPayout>;

  constructor(memory: Memory) {
    this.accountNames = memory.collection('banks.accountNames', z.string());
    this.booked = memory.collection('banks.payouts', bookedPayoutSchema);
  }

  setAccountName(accountNumber: string, accountName: string): void {
    this.accountNames.set(accountNumber, accountName);
  }

  inquire(accountNumber: string): Outcome<{ accountName: string }> {
    const accountName = this.accountNames.get(accountNumber) ?? usualNameOf(accountNumber);
    if (accountName === null) return { kind: 'refused', message: 'Invalid Account' };
    return { kind: 'succeeded', value: { accountName } };
  }

  /** A reference is booked once. Sending it again only tells how it stands. */
  send(
    { reference, bankCode, accountNumber, amount }: Payout,
    firstState: 'pending' | 'completed',
  ): Outcome<{ state: 'pending' | 'completed' }> {
    const payout = this.booked.get(reference) ?? { reference, bankCode, accountNumber, amount, state: firstState };
    this.booked.set(reference, payout);

    if (payout.state === 'failed') return { kind: 'refused', message: payout.failMessage ?? DEFAULT_FAILURE };
    return { kind: 'succeeded', value: { state: payout.state } };
  }

  statusOf(reference: string): PayoutStatus {
    const payout = this.booked.get(reference);
    if (payout === undefined) return { state: 'not_found' };
    if (payout.state === 'failed') return { state: 'failed', message: payout.failMessage ?? DEFAULT_FAILURE };
    return { state: payout.state };
  }

  payouts(state: BookedPayout['state']): BookedPayout[] {
    return [...this.booked.values()].filter((payout) => payout.state === state);
  }

  /** Decides a pending payout. Banks send no notice, so the server learns of it when it next asks. */
  settle(reference: string, state: 'completed' | 'failed', failMessage?: string): void {
    const payout = this.booked.get(reference);
    if (payout?.state !== 'pending') throw new Declined('No undecided payout has this reference');
    this.booked.set(reference, { ...payout, state, failMessage });
  }
}

/** Every account is the demo owner's, but for two endings with which to try the other cases. */
function usualNameOf(accountNumber: string): string | null {
  if (accountNumber.endsWith('0000')) return null;
  return accountNumber.endsWith('9999') ? 'NASABAH LAIN' : 'PEMILIK DEMO';
}
