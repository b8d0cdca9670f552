import type { TransactionDetail } from '@qris/core/api/transactions';
import { toTransaction, typesSeenBy } from '../../ledger/transactionView';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';

export async function getTransaction({ db }: Services, member: Member, id: string): Promise<TransactionDetail> {
  const row = await db
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', id)
    .where('merchantId', '=', member.merchantId)
    .where('type', 'in', typesSeenBy(member.role))
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found');

  const cashier = await db
    .selectFrom('members')
    .select(['role', 'name'])
    .where('merchantId', '=', row.merchantId)
    .where('uid', '=', row.cashierUid)
    .executeTakeFirst();
  return { ...toTransaction(row, member.role), cashier: cashier ?? null };
}
