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
  return db.transaction().execute(async (commit) => work(commit, await lockMerchant(commit, merchantId)));
}

/** Takes the same lock, in a commit that is already open. */
export function lockMerchant(commit: Commit, merchantId: string): Promise<MerchantRow> {
  return commit
    .selectFrom('merchants')
    .selectAll()
    .where('id', '=', merchantId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
