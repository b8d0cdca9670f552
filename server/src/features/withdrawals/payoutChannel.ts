import type { WithdrawalRow } from '../../db/tables/withdrawals';
import { followUpDue } from '../../due-work/claims';
import { settleTransactions } from '../../ledger/settleTransactions';
import type { Payout } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import type { Channel } from '../outgoing/Channel';
import { followUp } from '../outgoing/deliver';

export const payoutChannel: Channel<WithdrawalRow> = {
  table: 'withdrawals',
  read: (db, id) => db.selectFrom('withdrawals').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  send: ({ gateway }, withdrawal) => gateway.sendPayout(toPayout(withdrawal)),
  query: ({ gateway }, withdrawal) => gateway.queryPayout(toPayout(withdrawal)),
  secondsBeforeQuery: ({ gateway }) => gateway.secondsBeforePayoutQuery,
  settle: (commit, withdrawal, status, now) => settleTransactions(commit, withdrawal.transactionIds, status, now),
  caseKinds: {
    stuck: 'payout_unknown',
    completed: 'payout_completed_after_refund',
    failed: 'payout_failed_after_completion',
  },
  subjectOfResult: (withdrawal) => withdrawal.id,
  caseDetails: (withdrawal) => ({ ...toPayout(withdrawal), fee: withdrawal.fee }),
};

export function followUpDuePayouts(services: Services): Promise<boolean> {
  return followUpDue(services, 'withdrawals', (id) => followUp(services, payoutChannel, id));
}

function toPayout({ reference, bankCode, accountNumber, accountName, amount, createdAt }: WithdrawalRow): Payout {
  return { reference, bankCode, accountNumber, accountName, amount, createdAt };
}
