import type { QueuedSale } from '../../offline/queuedSales';
import { useAppSelector } from '../../store/store';
import { selectQueuedSale } from './selectors';

/** A cash sale that this phone rang up, while it is unsynced and for a while after. */
export function useQueuedSale(saleId: string | undefined): QueuedSale | undefined {
  return useAppSelector((state) => selectQueuedSale(state, saleId));
}
