import pMap from 'p-map';
import { Refusal } from '../../Refusal';

const MAX_BATCH = 200;
/** Past this the database is not keeping up. The acquirer is told to send the notice again later. */
const MAX_WAITING = 5_000;
/** Few enough that retries waiting on one lock leave most of the pool's connections free. */
const RETRIES_AT_ONCE = 3;

type Waiting<Item> = { item: Item; resolve: () => void; reject: (error: unknown) => void };

/**
 * Lets items that arrive while a commit is under way share the next one. There is no timer: a lone item goes at once.
 * The function returned resolves when its item is committed. `commit` must be safe to repeat.
 */
export function shareCommits<Item>(commit: (items: Item[]) => Promise<unknown>): (item: Item) => Promise<void> {
  const waiting: Waiting<Item>[] = [];
  let committing = false;

  async function commitAllWaiting(): Promise<void> {
    committing = true;
    while (waiting.length > 0) await commitBatch(waiting.splice(0, MAX_BATCH));
    committing = false;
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

  return (item) =>
    new Promise((resolve, reject) => {
      if (waiting.length >= MAX_WAITING) throw new Refusal('too_many_requests');
      waiting.push({ item, resolve, reject });
      if (!committing) void commitAllWaiting();
    });
}
