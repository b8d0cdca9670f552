import type { RefusalBody } from '@qris/core/api/refusals';
import { createSaleRoute } from '@qris/core/api/sales';
import type { Api } from '../../api/createApi';
import { isRefusal, NetworkError, Refusal } from '../../api/errors';
import type { Clock, Stop } from '../../device/Device';
import type { QueuedSale } from '../../offline/queuedSales';
import type { AppStore } from '../../store/store';
import { recordAnswer, requeueSale } from './saleQueueThunks';
import { selectWaitingSales } from './selectors';

const RETRY_MILLISECONDS = 10_000;

type Services = { api: Api; store: AppStore; clock: Clock };

/**
 * Sends the shop's waiting sales until stopped, one at a time and oldest first. A sale stops waiting only when the
 * server has answered, and the server takes its id once. So a sync that is cut off anywhere can simply start again.
 */
export function syncSales(services: Services): Stop {
  const { api, store, clock } = services;
  let isSending = false;
  let isStopped = false;
  let cancelRetry: Stop | undefined;

  async function drain(): Promise<void> {
    const [sale] = selectWaitingSales(store.getState());
    if (sale === undefined || isSending || isStopped || cancelRetry !== undefined) return;

    isSending = true;
    let wasAnswered = false;
    try {
      wasAnswered = await sendSale(services, sale);
    } finally {
      isSending = false;
      if (wasAnswered) void drain();
      else cancelRetry = clock.after(RETRY_MILLISECONDS, retryNow);
    }
  }

  function retryNow(): void {
    cancelRetry?.();
    cancelRetry = undefined;
    void drain();
  }

  const stopWatchingQueue = store.subscribe(() => void drain());
  const stopWatchingConnection = api.connection.offline.subscribe(() => {
    if (!api.connection.offline.get()) retryNow();
  });
  void drain();

  return () => {
    isStopped = true;
    stopWatchingQueue();
    stopWatchingConnection();
    cancelRetry?.();
  };
}

/** Says whether the server judged the sale, by taking it or refusing it. */
async function sendSale({ api, store }: Services, sale: QueuedSale): Promise<boolean> {
  const { id } = store.getState().saleQueue;
  const queue = id === undefined ? undefined : { id, position: sale.position };
  let refusal: RefusalBody | null = null;
  try {
    await api.call(createSaleRoute, { body: { ...sale.request, method: 'cash', queue } });
  } catch (error) {
    if (isNotTheSalesFault(error)) return false;
    if (!(error instanceof Refusal)) {
      // The server failed. In case this sale is the cause, the others go first.
      await store.dispatch(requeueSale(sale));
      return false;
    }
    refusal = { code: error.code, message: error.message };
  }
  await store.dispatch(recordAnswer(sale, refusal));
  return true;
}

function isNotTheSalesFault(error: unknown): boolean {
  return error instanceof NetworkError || isRefusal(error, 'signed_out') || isRefusal(error, 'too_many_requests');
}
