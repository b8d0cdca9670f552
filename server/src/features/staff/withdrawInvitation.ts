import { withMerchantLock } from '../../db/withMerchantLock';
import { appendEvent } from '../../events/appendEvents';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';

/** One that was accepted meanwhile is refused, so that the owner doesn't believe a cashier to be kept out. */
export function withdrawInvitation({ db }: Services, { merchantId }: Member, id: string): Promise<void> {
  return withMerchantLock(db, merchantId, async (commit) => {
    const invitation = await commit.selectFrom('invitations').selectAll().where('id', '=', id).executeTakeFirst();
    if (invitation?.merchantId !== merchantId) throw new Refusal('not_found');
    if (invitation.status === 'accepted') throw new Refusal('already_staff');

    await commit.updateTable('invitations').set({ status: 'withdrawn' }).where('id', '=', id).execute();
    await appendEvent(commit, merchantId, { type: 'merchant' });
  });
}
