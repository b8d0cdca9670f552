import type { TransactionRow } from '../../db/tables/ledger';
import { postTransactions } from '../../ledger/postTransactions';
import type { Payment } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { openCase } from '../cases/openCase';
import { creditFor } from './creditFor';
import { lockPayees } from './lockPayees';
import { reportReusedReferences, takeReferences } from './references';
import { settleOrder } from './settleOrder';
import { reportTwins } from './twins';

/**
 * Takes the acquirer's word of payments, from a notice, a poll or its history. In one commit, each payment is credited,
 * made a case, or found to be known already, so it is always safe to record a payment again.
 */
export function recordPayments({ db, clock }: Services, payments: Payment[]): Promise<void> {
  return db.transaction().execute(async (commit) => {
    const arrivals = await lockPayees(commit, payments);
    const now = clock.now();
    const { firsts, repeats, twins } = await takeReferences(commit, arrivals, now);

    const credits: TransactionRow[] = [];
    for (const entry of firsts) {
      const { payment, orderId, transactionId } = entry;
      if (entry.payee) {
        const credit = creditFor(payment, entry.payee, transactionId, now);
        credits.push(orderId ? await settleOrder(commit, orderId, credit, now) : credit);
      } else {
        await openCase(
          commit,
          { kind: entry.reason, subject: payment.reference, merchantId: null, details: payment },
          now,
        );
      }
    }

    await postTransactions(commit, credits, now);
    await reportTwins(commit, twins, now);
    await reportReusedReferences(commit, repeats, now);
  });
}
