import type { List } from '@qris/core/api/fields';
import type { Withdrawal } from '@qris/core/api/withdrawals';
import type { Database } from '../../db/database';
import { PAGE_LIMIT, toPage } from '../../db/paging';
import type { WithdrawalRow } from '../../db/tables/withdrawals';
import { Refusal } from '../../Refusal';
import type { Member } from '../../sessions/sessions';

export function findWithdrawal(db: Database, id: string): Promise<WithdrawalRow | undefined> {
  return db.selectFrom('withdrawals').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function getWithdrawal(db: Database, owner: Member, id: string): Promise<Withdrawal> {
  const withdrawal = await findWithdrawal(db, id);
  if (withdrawal?.merchantId !== owner.merchantId) throw new Refusal('not_found');
  return toWithdrawal(withdrawal);
}

export async function listWithdrawals(db: Database, owner: Member, cursor?: string): Promise<List<Withdrawal>> {
  let query = db
    .selectFrom('withdrawals')
    .selectAll()
    .where('merchantId', '=', owner.merchantId)
    .orderBy('sequence', 'desc')
    .limit(PAGE_LIMIT);
  if (cursor) query = query.where('sequence', '<', Number(cursor));

  const { rows, nextCursor } = toPage(await query.execute(), (row) => row.sequence);
  return { items: rows.map(toWithdrawal), nextCursor };
}

function toWithdrawal(row: WithdrawalRow): Withdrawal {
  return {
    id: row.id,
    merchantId: row.merchantId,
    bankAccountId: row.bankAccountId,
    bankCode: row.bankCode,
    accountNumber: row.accountNumber,
    accountName: row.accountName,
    amount: row.amount,
    fee: row.fee,
    net: row.amount,
    status: row.status,
    failReason: row.failReason,
    reference: row.reference,
    createdAt: row.createdAt.toISOString(),
  };
}
