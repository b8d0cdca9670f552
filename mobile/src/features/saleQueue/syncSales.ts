import type { RefusalBody } from '@qris/core/api/refusals';
import { createSaleRoute, getSaleRoute } from '@qris/core/api/sales';
import type { Api } from '../../api/createApi';
import { isFinalRefusal, isRefusal, NetworkError, Refusal } from '../../api/errors';
import type { Clock, Stop } from '../../device/Device';
import type { QueuedSale } from '../../offline/queuedSales';
import type { AppStore } from '../../store/store';
import { recordAnswer, requeueSale } from './saleQueueThunks';
import { selectWaitingSales } from './selectors';

const RETRY_MILLISECONDS = 10_000;
/** After this many failures of the server on one sale, the sale itself may be the cause. */
const FAILURES_BEFORE_PASSING = 3;

type Services = { api: Api; store: AppStore; clock: Clock };
type Outcome = 'answered' | 'unanswered' | 'serverFailed';

/**
 * Sends the shop's waiting sales until stopped, one at a time and oldest first. A sale stops waiting only when the
 * server has answered, and the server takes its id once. So a sync that is cut off anywhere can simply start again.
 */
export function syncSales(services: Services): Stop {
  const { api, store, clock } = services;
  let isSending = false;
  let isStopped = false;
  let serverFailures = 0;
  let cancelRetry: Stop | undefined;

  async function drain(): Promise<void> {
    const [sale] = selectWaitingSales(store.getState());
    if (sale === undefined || isSending || isStopped || cancelRetry !== undefined) return;

    isSending = true;
    let outcome: Outcome = 'unanswered';
    try {
      outcome = await sendSale(services, sale);
      serverFailures = outcome === 'serverFailed' ? serverFailures + 1 : 0;
      if (serverFailures === FAILURES_BEFORE_PASSING) {
        serverFailures = 0;
        await letOthersPass(services, sale);
      }
    } finally {
      isSending = false;
      if (outcome === 'answered') void drain();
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

async function sendSale({ api, store }: Services, sale: QueuedSale): Promise<Outcome> {
  const { id } = store.getState().saleQueue;
  const queue = id === undefined ? undefined : { id, position: sale.position };
  let refusal: RefusalBody | null = null;
  try {
    await api.call(createSaleRoute, { body: { ...sale.request, method: 'cash', queue } });
  } catch (error) {
    if (isNotTheSalesFault(error)) return 'unanswered';
    if (!(error instanceof Refusal)) return 'serverFailed';
    refusal = { code: error.code, message: error.message };
  }
  await store.dispatch(recordAnswer(sale, refusal));
  return 'answered';
}

/** Only a sale that the server is sure it hasn't got may move. Home would count any other again at its new position. */
async function letOthersPass({ api, store }: Services, sale: QueuedSale): Promise<void> {
  try {
    await api.call(getSaleRoute, { params: { id: sale.request.id } });
    await store.dispatch(recordAnswer(sale, null));
  } catch (error) {
    if (isRefusal(error, 'not_found')) await store.dispatch(requeueSale(sale));
  }
}

function isNotTheSalesFault(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof Refusal && !isFinalRefusal(error));
}
