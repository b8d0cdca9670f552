import { withMerchantLock } from '../../db/withMerchantLock';
import { appendEvent } from '../../events/appendEvents';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';

/** The row stays, inactive, because the cashier's sales name it. */
export function removeCashier({ db }: Services, { merchantId }: Member, uid: string): Promise<void> {
  return withMerchantLock(db, merchantId, async (commit) => {
    const cashier = await commit
      .selectFrom('members')
      .select('active')
      .where('merchantId', '=', merchantId)
      .where('uid', '=', uid)
      .where('role', '=', 'cashier')
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
    // Removed already. By now the number may be signed in to another shop.
    if (!cashier.active) return;

    await commit
      .updateTable('members')
      .set({ active: false })
      .where('uid', '=', uid)
      .where('active', '=', true)
      .execute();
    await commit.deleteFrom('sessions').where('uid', '=', uid).execute();
    // The event wakes the shop's streams, and the cashier's finds that its session has ended.
    await appendEvent(commit, merchantId, { type: 'merchant' });
  });
}
