import { MAX_STAFF, type Invitation, type Staff } from '@qris/core/api/staff';
import type { Database } from '../../db/database';
import type { InvitationRow } from '../../db/tables/invitations';

export async function getStaff(db: Database, merchantId: string, now: Date): Promise<Staff> {
  const cashiers = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.uid')
    .select(['uid', 'name', 'phone', 'members.createdAt'])
    .where('merchantId', '=', merchantId)
    .where('role', '=', 'cashier')
    .where('active', '=', true)
    .orderBy('name')
    .execute();
  const invitations = await db
    .selectFrom('invitations')
    .selectAll()
    .where('merchantId', '=', merchantId)
    .where('status', 'in', ['open', 'declined'])
    .orderBy('createdAt', 'desc')
    .limit(MAX_STAFF)
    .execute();
  return {
    cashiers: cashiers.map(({ createdAt, ...cashier }) => ({ ...cashier, joinedAt: createdAt.toISOString() })),
    invitations: invitations.map((row) => toInvitation(row, now)),
  };
}

export function toInvitation({ id, name, phone, status, expiresAt }: InvitationRow, now: Date): Invitation {
  const hasExpired = status === 'open' && now >= expiresAt;
  return { id, name, phone, status: hasExpired ? 'expired' : status, expiresAt: expiresAt.toISOString() };
}
