import { Refusal } from '../../Refusal';

/** PostgreSQL works on some commits while this process gets another ready. */
const COMMITS_AT_ONCE = 3;
const MAX_BATCH = 200;
/** Past this the database is not keeping up. The acquirer is told to send the notice again later. */
const MAX_WAITING = 5_000;

type Waiting<Item> = {
  item: Item;
  shop: string | null;
  goesAlone: boolean;
  resolve: () => void;
  reject: (error: unknown) => void;
};

/**
 * Lets items that arrive while commits are under way share the next one. There is no timer: a lone item goes at once.
 * Items that name the same shop are in one commit at a time, so that commits don't wait for each other's locks.
 * The function returned resolves when its item is committed. `commit` must be safe to repeat.
 */
export function shareCommits<Item>(
  commit: (items: Item[]) => Promise<unknown>,
): (item: Item, shop: string | null) => Promise<void> {
  const waiting = new Set<Waiting<Item>>();
  const busyShops = new Set<string | null>();
  let commitsUnderWay = 0;

  function startCommits(): void {
    while (commitsUnderWay < COMMITS_AT_ONCE) {
      const ready = [...waiting].filter(({ shop }) => !busyShops.has(shop));
      if (ready.length === 0) return;
      const alone = ready.find(({ goesAlone }) => goesAlone);
      void runCommit(alone ? [alone] : ready.slice(0, MAX_BATCH));
    }
  }

  async function runCommit(batch: Waiting<Item>[]): Promise<void> {
    commitsUnderWay++;
    batch.forEach((entry) => waiting.delete(entry));
    batch.forEach(({ shop }) => busyShops.add(shop));

    await commitAndAnswer(batch);

    batch.forEach(({ shop }) => busyShops.delete(shop));
    commitsUnderWay--;
    startCommits();
  }

  async function commitAndAnswer(batch: Waiting<Item>[]): Promise<void> {
    try {
      await commit(batch.map(({ item }) => item));
      batch.forEach(({ resolve }) => resolve());
    } catch (error) {
      // One bad item must not fail the rest, so each gets a commit of its own.
      if (batch.length > 1) batch.forEach((entry) => waiting.add({ ...entry, goesAlone: true }));
      else batch.forEach(({ reject }) => reject(error));
    }
  }

  return (item, shop) =>
    new Promise((resolve, reject) => {
      if (waiting.size >= MAX_WAITING) throw new Refusal('too_many_requests');
      waiting.add({ item, shop, goesAlone: false, resolve, reject });
      // The rest of a burst has arrived already, and is read before this runs.
      if (!busyShops.has(shop)) setImmediate(startCommits);
    });
}
