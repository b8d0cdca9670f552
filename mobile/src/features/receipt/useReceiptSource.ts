import { getSaleRoute } from '@qris/core/api/sales';
import { getTransactionRoute, type Transaction } from '@qris/core/api/transactions';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '../../api/useRouteQuery';
import type { QueuedSale } from '../../offline/queuedSales';
import { transactionOf } from '../saleQueue/transactionOf';
import { useQueuedSale } from '../saleQueue/useQueuedSale';
import type { Basket } from './basketLines';

type ReceiptSource = {
  transaction: Transaction | undefined;
  /** False while the transaction is only this phone's stand-in for a queued sale. */
  isServersCopy: boolean;
  transactionQuery: UseQueryResult;
  basket: Basket | undefined;
  /** Set while a sale's items aren't at hand. */
  missingBasket: 'loading' | 'failed' | null;
  syncStatus: QueuedSale['status'];
};

/** A transaction and the sale that it paid for. One that this phone rang up needs no server. */
export function useReceiptSource(id: string): ReceiptSource {
  const queuedUnderId = useQueuedSale(id);
  const transactionQuery = useRouteQuery(getTransactionRoute, { params: { id } }, { enabled: !queuedUnderId });
  const transaction = queuedUnderId ? transactionOf(queuedUnderId) : transactionQuery.data;

  const saleId = transaction?.saleId;
  const queued = useQueuedSale(saleId);
  const syncStatus = queued?.status ?? 'synced';
  const isOnServer = saleId !== undefined && syncStatus === 'synced';
  const sale = useRouteQuery(getSaleRoute, { params: { id: saleId ?? id } }, { enabled: isOnServer });
  const basket = queued?.request ?? sale.data;
  const whyMissing = sale.isError ? 'failed' : 'loading';
  // A void is final, so a row that shows one is newer than a saved sale that doesn't.
  const serversCopy = transactionQuery.data?.refund ? transactionQuery.data : sale.data?.transaction;

  return {
    // Only the server's copy of a queued sale can tell that its cart was also paid by QRIS.
    transaction: (queuedUnderId && serversCopy) ?? transaction,
    isServersCopy: !queuedUnderId || Boolean(serversCopy),
    transactionQuery,
    basket,
    missingBasket: saleId !== undefined && basket === undefined ? whyMissing : null,
    syncStatus,
  };
}
