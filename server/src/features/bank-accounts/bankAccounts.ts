import type { BankAccount } from '@qris/core/api/bankAccounts';
import type { Database } from '../../db/database';
import type { BankAccountRow } from '../../db/tables/withdrawals';
import { Refusal } from '../../Refusal';
import type { Member } from '../../sessions/sessions';

export function findBankAccount(db: Database, id: string): Promise<BankAccountRow | undefined> {
  return db.selectFrom('bankAccounts').selectAll().where('id', '=', id).executeTakeFirst();
}

/** It may have been deleted. */
export async function readOwnBankAccount(db: Database, owner: Member, id: string): Promise<BankAccountRow> {
  const account = await findBankAccount(db, id);
  if (account?.merchantId !== owner.merchantId) throw new Refusal('not_found');
  return account;
}

export async function listBankAccounts(db: Database, merchantId: string): Promise<BankAccount[]> {
  const rows = await db
    .selectFrom('bankAccounts')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .where('deleted', '=', false)
    .orderBy('createdAt')
    .execute();
  return rows.map(toBankAccount);
}

export function toBankAccount(row: BankAccountRow): BankAccount {
  const { id, merchantId, bankCode, accountNumber, accountName, verified, rejectionReason } = row;
  return { id, merchantId, bankCode, accountNumber, accountName, verified, rejectionReason };
}
