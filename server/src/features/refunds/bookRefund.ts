import type { RefundRequest } from '@qris/core/api/refunds';
import { referenceOf } from '@qris/core/rules/reference';
import type { Commit } from '../../db/database';
import type { TransactionRow } from '../../db/tables/ledger';
import type { RefundRow } from '../../db/tables/refunds';
import { claimedAt } from '../../due-work/claims';
import { markRefund } from '../../ledger/markRefund';
import { pendingDebit } from '../../ledger/pendingDebit';
import { postTransactions } from '../../ledger/postTransactions';
import { newReference } from '../../newReference';
import { Refusal } from '../../Refusal';

/** Stores a refund, claimed for the caller, with its pending transaction. The commit must hold the merchant's lock. */
export async function bookRefund(
  commit: Commit,
  original: TransactionRow,
  { id, reason }: RefundRequest,
  now: Date,
): Promise<RefundRow> {
  const { merchantId, gross } = original;
  const isCash = original.type === 'cash_in';
  const debit = pendingDebit({
    merchantId,
    type: isCash ? 'void' : 'refund',
    gross,
    sourceId: id,
    reference: referenceOf(original) ?? null, // So that one search finds both.
    note: reason,
    createdAt: now,
  });
  await postTransactions(commit, [debit], now);
  await markRefund(commit, original.id, { refundId: id, refundStatus: 'pending' });

  return commit
    .insertInto('refunds')
    .values({
      ...claimedAt(now),
      id,
      merchantId,
      transactionId: original.id,
      refundTransactionId: debit.id,
      method: isCash ? 'cash' : 'qris',
      reference: newReference(),
      amount: gross,
      reason,
      status: 'requested',
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('id_reused'));
}
