import type { Transaction } from '@qris/core/api/transactions';
import type { QueuedSale } from '../../offline/queuedSales';
import { useAppSelector } from '../../store/store';
import { selectShopSales } from './selectors';
import { transactionOf } from './transactionOf';

/** This phone's cash sales that are missing from figures which the server counted up to `queuePosition`. Oldest first. */
export function useUncountedSales(queuePosition = 0): Transaction[] {
  const isUncounted = ({ status, position }: QueuedSale): boolean => status === 'refused' || position > queuePosition;
  return useAppSelector((state) => selectShopSales(state).filter(isUncounted), areSameSales).map(transactionOf);
}

/** Ignores statuses, so that a long queue doesn't redraw the screen for each sale as it syncs. */
function areSameSales(before: QueuedSale[], after: QueuedSale[]): boolean {
  return before.length === after.length && before.every((sale, index) => sale.position === after[index]?.position);
}
