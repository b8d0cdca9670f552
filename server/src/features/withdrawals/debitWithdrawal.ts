import { bankName } from '@qris/core/rules/banks';
import { maskNumber } from '@qris/core/rules/identity';
import type { Commit } from '../../db/database';
import type { BankAccountRow, WithdrawalRow } from '../../db/tables/withdrawals';
import { claimedAt } from '../../due-work/claims';
import { pendingDebit } from '../../ledger/pendingDebit';
import { postTransactions } from '../../ledger/postTransactions';
import { newReference } from '../../newReference';
import { Refusal } from '../../Refusal';

type NewWithdrawal = Pick<WithdrawalRow, 'id' | 'amount' | 'fee'>;

/** Stores a withdrawal, claimed for the caller, and takes its money. The commit must hold the merchant's lock. */
export async function debitWithdrawal(
  commit: Commit,
  account: BankAccountRow,
  withdrawal: NewWithdrawal,
  now: Date,
): Promise<WithdrawalRow> {
  const { merchantId, bankCode, accountNumber, accountName } = account;
  const note = `${bankName(bankCode)} ${maskNumber(accountNumber)}`;
  const reference = newReference();
  const debit = { merchantId, sourceId: withdrawal.id, reference, note, createdAt: now };
  const transactions = [pendingDebit({ ...debit, type: 'withdrawal', gross: withdrawal.amount })];
  if (withdrawal.fee > 0) transactions.push(pendingDebit({ ...debit, type: 'fee', gross: withdrawal.fee }));
  await postTransactions(commit, transactions, now);

  return commit
    .insertInto('withdrawals')
    .values({
      ...withdrawal,
      ...claimedAt(now),
      merchantId,
      bankAccountId: account.id,
      bankCode,
      accountNumber,
      accountName,
      reference,
      status: 'requested',
      transactionIds: transactions.map(({ id }) => id),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('id_reused'));
}
