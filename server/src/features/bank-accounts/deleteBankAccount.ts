import type { Commit } from '../../db/database';
import { withMerchantLock } from '../../db/withMerchantLock';
import { appendEvent } from '../../events/appendEvents';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { closeSettledCase } from '../cases/closeSettledCase';
import { confirmPin } from '../pin/confirmPin';
import { readOwnBankAccount } from './bankAccounts';

export async function deleteBankAccount(services: Services, owner: Member, id: string, pin: string): Promise<void> {
  const { db, clock } = services;
  const account = await readOwnBankAccount(db, owner, id);
  if (account.deleted) return;

  await confirmPin(services, owner, pin);
  await withMerchantLock(db, owner.merchantId, async (commit) => {
    if (await hasWithdrawalUnderWay(commit, id)) throw new Refusal('account_in_use');
    await commit.updateTable('bankAccounts').set({ deleted: true }).where('id', '=', id).execute();
    const reason = 'The owner deleted the account';
    await closeSettledCase(commit, { kind: 'account_name_mismatch', subject: id, reason }, clock.now());
    await appendEvent(commit, owner.merchantId, { type: 'merchant' });
  });
}

async function hasWithdrawalUnderWay(commit: Commit, bankAccountId: string): Promise<boolean> {
  const withdrawal = await commit
    .selectFrom('withdrawals')
    .select('id')
    .where('bankAccountId', '=', bankAccountId)
    .where('status', 'in', ['requested', 'processing'])
    .limit(1)
    .executeTakeFirst();
  return withdrawal !== undefined;
}
