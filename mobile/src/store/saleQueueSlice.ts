import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { QueuedSale } from '../offline/queuedSales';

/** A copy of the queue in SQLite, in its order. `id` names this phone's queue to the server. */
type SaleQueueState = { id: string | undefined; sales: QueuedSale[] };

const initialState: SaleQueueState = { id: undefined, sales: [] };

export const saleQueueSlice = createSlice({
  name: 'saleQueue',
  initialState,
  reducers: {
    queueRestored: (_state, action: PayloadAction<SaleQueueState>) => action.payload,
    saleAppended(state, { payload: sale }: PayloadAction<QueuedSale>) {
      state.sales = [...without(current(state.sales), sale.request.id), sale];
    },
    saleAnswered(state, { payload: sale }: PayloadAction<QueuedSale>) {
      state.sales = current(state.sales).map((other) => (other.position === sale.position ? sale : other));
    },
    saleDiscarded(state, { payload: id }: PayloadAction<string>) {
      state.sales = without(current(state.sales), id);
    },
  },
});

export const { queueRestored, saleAppended, saleAnswered, saleDiscarded } = saleQueueSlice.actions;

function without(sales: QueuedSale[], id: string): QueuedSale[] {
  return sales.filter((sale) => sale.request.id !== id);
}
