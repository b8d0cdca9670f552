import { Refusal } from '../../Refusal';

/** PostgreSQL works on some commits while this process gets another ready. */
const COMMITS_AT_ONCE = 3;
/** A retry may wait seconds for a shop's lock, so one commit is always left for new items. */
const RETRIES_AT_ONCE = COMMITS_AT_ONCE - 1;
const MAX_BATCH = 200;
/** Past this the database is not keeping up. The acquirer is told to send the notice again later. */
const MAX_WAITING = 5_000;

type Waiting<Item> = {
  item: Item;
  shop: string | null;
  isRetry: boolean;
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
  const underWay = new Set<Waiting<Item>[]>();

  function startCommits(): void {
    while (underWay.size < COMMITS_AT_ONCE) {
      const batch = nextBatch();
      if (batch.length === 0) return;
      void runCommit(batch);
    }
  }

  function nextBatch(): Waiting<Item>[] {
    const ready = [...waiting].filter(({ shop }) => !busyShops.has(shop));
    const retry = ready.find(({ isRetry }) => isRetry);
    const retriesUnderWay = [...underWay].filter(([first]) => first?.isRetry).length;
    if (retry && retriesUnderWay < RETRIES_AT_ONCE) return [retry];
    return ready.filter(({ isRetry }) => !isRetry).slice(0, MAX_BATCH);
  }

  async function runCommit(batch: Waiting<Item>[]): Promise<void> {
    underWay.add(batch);
    batch.forEach((entry) => waiting.delete(entry));
    batch.forEach(({ shop }) => busyShops.add(shop));

    await commitAndAnswer(batch);

    batch.forEach(({ shop }) => busyShops.delete(shop));
    underWay.delete(batch);
    startCommits();
  }

  async function commitAndAnswer(batch: Waiting<Item>[]): Promise<void> {
    try {
      await commit(batch.map(({ item }) => item));
      batch.forEach(({ resolve }) => resolve());
    } catch (error) {
      // One bad item must not fail the rest, so each gets a commit of its own.
      if (batch.length > 1) batch.forEach((entry) => waiting.add({ ...entry, isRetry: true }));
      else batch.forEach((entry) => fail(entry, error));
    }
  }

  /** The shop's other items may well fail as slowly, so they go to the back of the line. */
  function fail({ shop, reject }: Waiting<Item>, error: unknown): void {
    reject(error);
    for (const other of [...waiting].filter((entry) => entry.shop === shop)) {
      waiting.delete(other);
      waiting.add(other);
    }
  }

  return (item, shop) =>
    new Promise((resolve, reject) => {
      if (waiting.size >= MAX_WAITING) throw new Refusal('too_many_requests');
      waiting.add({ item, shop, isRetry: false, resolve, reject });
      // Waits one turn of the event loop, so that the rest of a burst joins the same commit.
      if (!busyShops.has(shop)) setImmediate(startCommits);
    });
}
