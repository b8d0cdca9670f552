import { MAX_STAFF, type Invitation, type InvitationRequest } from '@qris/core/api/staff';
import dayjs from 'dayjs';
import type { Commit } from '../../db/database';
import { withMerchantLock } from '../../db/withMerchantLock';
import { appendEvent } from '../../events/appendEvents';
import { isRetry } from '../../isRetry';
import { queueMail } from '../../mail/queueMail';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { getStaff, toInvitation } from './getStaff';
import { invitationMail } from './invitationMail';

const LIFETIME_DAYS = 7;
/** An invitation can send a mail, so their number is bounded. */
const MAX_INVITATIONS_A_DAY = 100;

/** The answer is the same whether or not the number is in another shop, which is not this owner's to know. */
export function invite(
  { db, clock }: Services,
  { merchantId }: Member,
  request: InvitationRequest,
): Promise<Invitation> {
  const { id, name, phone, language } = request;
  const content = { id, merchantId, name, phone, email: request.email || null };

  return withMerchantLock(db, merchantId, async (commit, merchant) => {
    const now = clock.now();
    const stored = await commit.selectFrom('invitations').selectAll().where('id', '=', id).executeTakeFirst();
    if (isRetry(stored, content)) return toInvitation(stored, now);

    await refuseOwnMember(commit, merchantId, phone);
    await withdrawEarlierInvitations(commit, merchantId, phone);
    await refusePastLimits(commit, merchantId, now);

    const invitation = await commit
      .insertInto('invitations')
      .values({ ...content, status: 'open', expiresAt: dayjs(now).add(LIFETIME_DAYS, 'days').toDate(), createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('id_reused'));
    if (invitation.email) {
      await queueMail(
        commit,
        { to: invitation.email, ...invitationMail(invitation, merchant.businessName, language) },
        now,
      );
    }
    await appendEvent(commit, merchantId, { type: 'merchant' });
    return toInvitation(invitation, now);
  });
}

async function refuseOwnMember(commit: Commit, merchantId: string, phone: string): Promise<void> {
  const member = await commit
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.uid')
    .select('uid')
    .where('merchantId', '=', merchantId)
    .where('phone', '=', phone)
    .where('active', '=', true)
    .executeTakeFirst();
  if (member) throw new Refusal('already_staff');
}

async function withdrawEarlierInvitations(commit: Commit, merchantId: string, phone: string): Promise<void> {
  await commit
    .updateTable('invitations')
    .set({ status: 'withdrawn' })
    .where('merchantId', '=', merchantId)
    .where('phone', '=', phone)
    .where('status', 'in', ['open', 'declined'])
    .execute();
}

async function refusePastLimits(commit: Commit, merchantId: string, now: Date): Promise<void> {
  const { cashiers, invitations } = await getStaff(commit, merchantId, now);
  if (cashiers.length + invitations.length >= MAX_STAFF) throw new Refusal('too_many_staff');

  const recent = await commit
    .selectFrom('invitations')
    .select('id')
    .where('merchantId', '=', merchantId)
    .where('createdAt', '>', dayjs(now).subtract(24, 'hours').toDate())
    .execute();
  if (recent.length >= MAX_INVITATIONS_A_DAY) throw new Refusal('too_many_invitations');
}
