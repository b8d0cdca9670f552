import type { Commit } from '../db/database';
import type { TransactionRow } from '../db/tables/ledger';
import type { SaleRow } from '../db/tables/sales';
import { appendEvent } from '../events/appendEvents';
import { toTransaction } from './transactionView';

/** Says what a payment to the sticker was for. No money moves, and nothing is announced. It needs the merchant's lock. */
export async function attachToSale(commit: Commit, payment: TransactionRow, sale: SaleRow): Promise<TransactionRow> {
  const attached = await commit
    .updateTable('transactions')
    .set({ saleId: sale.id, cashierUid: sale.cashierUid, oddities: payment.gross > sale.total ? ['overpaid'] : [] })
    .where('id', '=', payment.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await appendEvent(commit, sale.merchantId, { type: 'transaction', transaction: toTransaction(attached, 'owner') });
  return attached;
}
