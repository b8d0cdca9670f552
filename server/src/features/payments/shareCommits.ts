import { setImmediate } from 'node:timers/promises';
import pMap from 'p-map';
import { Refusal } from '../../Refusal';

/** PostgreSQL works on some commits while this process gets another ready. */
const COMMITS_AT_ONCE = 3;
const MAX_BATCH = 200;
/** Past this the database is not keeping up. The acquirer is told to send the notice again later. */
const MAX_WAITING = 5_000;
/** For each commit that failed. Few enough that retries waiting on locks never take the whole pool. */
const RETRIES_AT_ONCE = 2;

type Waiting<Item> = { item: Item; shop: string | null; resolve: () => void; reject: (error: unknown) => void };

/**
 * Lets items that arrive while commits are under way share the next one. There is no timer: a lone item goes at once.
 * A shop is in one commit at a time, so that commits don't wait for each other's locks.
 * The function returned resolves when its item is committed. `commit` must be safe to repeat.
 */
export function shareCommits<Item>(
  commit: (items: Item[]) => Promise<unknown>,
): (item: Item, shop: string | null) => Promise<void> {
  const waiting = new Set<Waiting<Item>>();
  const busyShops = new Set<string | null>();
  let commitsUnderWay = 0;

  async function commitWaiting(): Promise<void> {
    commitsUnderWay++;
    await setImmediate(); // Lets in the rest of a burst, which has arrived and is still being read.
    for (let batch = takeBatch(); batch.length > 0; batch = takeBatch()) {
      await commitBatch(batch);
      batch.forEach(({ shop }) => busyShops.delete(shop));
    }
    commitsUnderWay--;
  }

  function takeBatch(): Waiting<Item>[] {
    const batch = [...waiting].filter(({ shop }) => !busyShops.has(shop)).slice(0, MAX_BATCH);
    for (const entry of batch) {
      waiting.delete(entry);
      busyShops.add(entry.shop);
    }
    return batch;
  }

  async function commitBatch(batch: Waiting<Item>[]): Promise<void> {
    try {
      await commit(batch.map(({ item }) => item));
      batch.forEach(({ resolve }) => resolve());
    } catch (error) {
      // One bad item must not fail the rest, so each gets a commit of its own.
      if (batch.length > 1) await pMap(batch, (entry) => commitBatch([entry]), { concurrency: RETRIES_AT_ONCE });
      else batch.forEach(({ reject }) => reject(error));
    }
  }

  return (item, shop) =>
    new Promise((resolve, reject) => {
      if (waiting.size >= MAX_WAITING) throw new Refusal('too_many_requests');
      waiting.add({ item, shop, resolve, reject });
      if (commitsUnderWay < COMMITS_AT_ONCE && !busyShops.has(shop)) void commitWaiting();
    });
}
