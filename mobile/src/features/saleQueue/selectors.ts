import { createSelector } from '@reduxjs/toolkit';
import type { QueuedSale } from '../../offline/queuedSales';
import type { AppState } from '../../store/store';

/** The phone may hold another shop's sales too. Those are never shown, counted or sent. */
export const selectShopSales = createSelector(
  [(state: AppState) => state.saleQueue.sales, (state: AppState) => state.session.current?.member?.merchantId],
  (sales, merchantId) => sales.filter((sale) => sale.merchantId === merchantId),
);

export const selectWaitingSales = createSelector([selectShopSales], (sales) =>
  sales.filter((sale) => sale.status === 'waiting'),
);

export const selectRefusedSales = createSelector([selectShopSales], (sales) =>
  sales.filter((sale) => sale.status === 'refused'),
);

export function selectQueuedSale(state: AppState, id: string | undefined): QueuedSale | undefined {
  return selectShopSales(state).find((sale) => sale.request.id === id);
}
