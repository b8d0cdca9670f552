import type { Commit } from '../../db/database';
import { lockMerchant } from '../../db/withMerchantLock';
import { appendEvent } from '../../events/appendEvents';
import { Refusal } from '../../Refusal';
import { findBankAccount } from './bankAccounts';

type Decision = { verified: true } | { verified: false; rejectionReason: string };

/** An operator's word on an account whose name matched neither the owner nor the business. */
export async function decideBankAccount(commit: Commit, id: string, decision: Decision): Promise<void> {
  const account = await findBankAccount(commit, id);
  if (!account) throw new Refusal('not_found');

  await lockMerchant(commit, account.merchantId);
  await commit.updateTable('bankAccounts').set(decision).where('id', '=', id).execute();
  await appendEvent(commit, account.merchantId, { type: 'merchant' });
}
