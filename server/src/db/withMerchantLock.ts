import type { Commit, Database } from './database';
import type { MerchantRow } from './tables/people';

/**
 * Runs `work` in one commit that holds the merchant's row. Whatever moves a shop's money or numbers its events does so
 * under this lock, so such work happens one piece at a time, in every process, and `merchant` can't go stale.
 */
export function withMerchantLock<Result>(
  db: Database,
  merchantId: string,
  work: (commit: Commit, merchant: MerchantRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (commit) => {
    const merchant = await commit
      .selectFrom('merchants')
      .selectAll()
      .where('id', '=', merchantId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    return work(commit, merchant);
  });
}
