import type { Transaction } from '@qris/core/api/transactions';
import type { QueuedSale } from '../../offline/queuedSales';
import { useAppSelector } from '../../store/store';
import { selectShopSales } from './selectors';
import { transactionOf } from './transactionOf';

/** This phone's cash sales that are missing from figures which the server counted up to `queuePosition`. Oldest first. */
export function useUncountedSales(queuePosition = 0): Transaction[] {
  return useAppSelector(
    (state) => selectShopSales(state).filter((sale) => isUncounted(sale, queuePosition)),
    areSameSales,
  ).map(transactionOf);
}

export function isUncounted({ status, position }: QueuedSale, queuePosition: number): boolean {
  return status === 'refused' || position > queuePosition;
}

/** Ignores statuses, so that a long queue doesn't redraw the screen for each sale as it syncs. */
function areSameSales(before: QueuedSale[], after: QueuedSale[]): boolean {
  return before.length === after.length && before.every((sale, index) => sale.position === after[index]?.position);
}
