import type { Commit } from '../../db/database';
import type { MerchantRow } from '../../db/tables/people';
import { appendEvent } from '../../events/appendEvents';

export type MerchantChange = Partial<Omit<MerchantRow, 'id' | 'balance' | 'balanceChangedAt'>>;

/** Writes the change, and tells the shop's open apps. The commit must hold the merchant's lock. */
export async function changeMerchant(commit: Commit, merchantId: string, change: MerchantChange): Promise<MerchantRow> {
  const changed = await commit
    .updateTable('merchants')
    .set(change)
    .where('id', '=', merchantId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await appendEvent(commit, merchantId, { type: 'merchant' });
  return changed;
}
