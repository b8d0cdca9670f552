import type { RefusalBody } from '@qris/core/api/refusals';
import { z } from 'zod';
import {
  appendSale,
  deleteRefusedSale,
  deleteSyncedSales,
  loadQueuedSales,
  saveAnswer,
  type CashSale,
  type QueuedSale,
} from '../../offline/queuedSales';
import { readValue, writeValue, type StoredValue } from '../../offline/storedValues';
import { queueRestored, saleAnswered, saleAppended, saleDiscarded } from '../../store/saleQueueSlice';
import type { AppThunk } from '../../store/store';
import { selectQueuedSale } from './selectors';

/** Synced sales stay for a while, for their receipts, and for a saved Home that doesn't count them yet. */
const SYNCED_SALES_KEPT = 200;

const storedQueueId: StoredValue<string | null> = { key: 'saleQueueId', schema: z.string(), initial: null };

export function restoreSaleQueue(): AppThunk {
  return async (dispatch, _getState, { device: { database, newId } }) => {
    let id = await readValue(database, storedQueueId);
    if (id === null) {
      id = newId();
      await writeValue(database, storedQueueId, id);
    }
    await deleteSyncedSales(database, { keepNewest: SYNCED_SALES_KEPT });
    dispatch(queueRestored({ id, sales: await loadQueuedSales(database) }));
  };
}

/** Records a cash sale for whoever is signed in. It is safe in SQLite when this resolves, and is sent by itself. */
export function queueSale(sale: Omit<CashSale, 'cashierUid'>): AppThunk {
  return async (dispatch, getState, { device }) => {
    const session = getState().session.current;
    if (!session?.member) throw new Error('A sale was rung up outside a shop');
    if (selectQueuedSale(getState(), sale.id) !== undefined) throw new Error('A sale was rung up twice');

    const request = { ...sale, cashierUid: session.uid };
    dispatch(saleAppended(await appendSale(device.database, session.member.merchantId, request)));
  };
}

/** Sends a sale again, after all that are waiting now. */
export function requeueSale({ merchantId, request }: QueuedSale): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(saleAppended(await appendSale(device.database, merchantId, request)));
  };
}

/** With no refusal, the server has the sale. */
export function recordAnswer(sale: QueuedSale, refusal: RefusalBody | null): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const answered: QueuedSale = { ...sale, refusal, status: refusal === null ? 'synced' : 'refused' };
    await saveAnswer(device.database, answered);
    dispatch(saleAnswered(answered));
  };
}

export function discardRefusedSale(id: string): AppThunk {
  return async (dispatch, _getState, { device }) => {
    await deleteRefusedSale(device.database, id);
    dispatch(saleDiscarded(id));
  };
}
