import type { Account } from '@qris/core/api/auth';
import type { List } from '@qris/core/api/fields';
import type { Offer } from '@qris/core/api/staff';
import type { Commit, Database } from '../../db/database';
import type { InvitationRow } from '../../db/tables/invitations';
import { withMerchantLock } from '../../db/withMerchantLock';
import { appendEvent } from '../../events/appendEvents';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Session } from '../../sessions/sessions';
import { toInvitation } from './getStaff';

const MAX_OFFERS_SHOWN = 10;

export async function listOffers({ db, clock }: Services, session: Session): Promise<List<Offer>> {
  const items = await db
    .selectFrom('invitations')
    .innerJoin('merchants', 'merchants.id', 'invitations.merchantId')
    .innerJoin('users', 'users.id', 'merchants.ownerUid')
    .select(['invitations.id', 'businessName', 'city', 'users.phone as ownerPhone'])
    .where('invitations.phone', '=', session.phone)
    .where('invitations.status', '=', 'open')
    .where('expiresAt', '>', clock.now())
    .orderBy('invitations.createdAt', 'desc')
    .limit(MAX_OFFERS_SHOWN)
    .execute();
  return { items, nextCursor: null };
}

export async function acceptOffer({ db, clock }: Services, session: Session, id: string): Promise<Account> {
  const { uid, phone } = session;
  const { merchantId } = await readOffer(db, session, id);

  await withMerchantLock(db, merchantId, async (commit) => {
    const invitation = await readOffer(commit, session, id);
    const presentShopId = await lockMembership(commit, uid);
    if (presentShopId === merchantId && invitation.status === 'accepted') return;
    if (presentShopId !== null) throw new Refusal('already_in_shop');
    if (toInvitation(invitation, clock.now()).status !== 'open') throw new Refusal('invitation_closed');

    const joined = { name: invitation.name, active: true, createdAt: clock.now() };
    await commit
      .insertInto('members')
      .values({ merchantId, uid, role: 'cashier', ...joined })
      .onConflict((conflict) => conflict.columns(['merchantId', 'uid']).doUpdateSet(joined))
      .execute();
    await recordAnswer(commit, invitation, 'accepted');
  });
  return { uid, phone, member: { merchantId, role: 'cashier' } };
}

export async function declineOffer({ db }: Services, session: Session, id: string): Promise<void> {
  const { merchantId } = await readOffer(db, session, id);
  await withMerchantLock(db, merchantId, async (commit) => {
    const invitation = await readOffer(commit, session, id);
    if (invitation.status === 'open') await recordAnswer(commit, invitation, 'declined');
  });
}

async function readOffer(db: Database, session: Session, id: string): Promise<InvitationRow> {
  const invitation = await db.selectFrom('invitations').selectAll().where('id', '=', id).executeTakeFirst();
  if (invitation?.phone !== session.phone) throw new Refusal('not_found');
  return invitation;
}

/** The shop that a user belongs to, if any. The user's row is locked, so that joining two at once takes turns. */
async function lockMembership(commit: Commit, uid: string): Promise<string | null> {
  await commit.selectFrom('users').select('id').where('id', '=', uid).forNoKeyUpdate().execute();
  const member = await commit
    .selectFrom('members')
    .select('merchantId')
    .where('uid', '=', uid)
    .where('active', '=', true)
    .executeTakeFirst();
  return member?.merchantId ?? null;
}

async function recordAnswer(commit: Commit, invitation: InvitationRow, status: 'accepted' | 'declined'): Promise<void> {
  await commit.updateTable('invitations').set({ status }).where('id', '=', invitation.id).execute();
  await appendEvent(commit, invitation.merchantId, { type: 'merchant' });
}
