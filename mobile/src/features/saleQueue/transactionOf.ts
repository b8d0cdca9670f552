import type { Transaction } from '@qris/core/api/transactions';
import { totalOf } from '@qris/core/rules/cart';
import type { QueuedSale } from '../../offline/queuedSales';

/** Stands in for the transaction that the server will make of a queued sale. It goes by the sale's id. */
export function transactionOf({ merchantId, request }: QueuedSale): Transaction {
  return {
    id: request.id,
    merchantId,
    type: 'cash_in',
    gross: totalOf(request),
    rrn: null,
    payerIssuer: null,
    sourceId: request.id,
    saleId: request.id,
    note: null,
    oddities: [],
    status: 'success',
    createdAt: request.createdAt,
  };
}
