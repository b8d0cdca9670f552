import { randomUUID } from 'node:crypto';
import { phoneSchema } from '@qris/core/api/fields';
import { findOrCreateUser } from '../../server/src/features/sign-in/signIn';
import { getStaff } from '../../server/src/features/staff/getStaff';
import { invite } from '../../server/src/features/staff/invite';
import { acceptOffer } from '../../server/src/features/staff/offers';
import { DEMO_CASHIER_PHONE, servicesAt, type Demo } from './Demo';
import { demoOwner } from './owner';

/** A cashier who was invited, and joined, on the shop's first day. */
export async function seedCashier({ services, openedAt }: Demo): Promise<void> {
  const { db } = services;
  const owner = await demoOwner(db);
  const { cashiers } = await getStaff(db, owner.merchantId, openedAt);
  if (cashiers.length > 0) return;

  const firstDay = servicesAt(services, openedAt);
  const phone = phoneSchema.parse(DEMO_CASHIER_PHONE);
  const invitation = await invite(firstDay, owner, { id: randomUUID(), name: 'Kasir Pagi', phone, language: 'id' });
  const uid = await findOrCreateUser(db, phone, openedAt);
  await acceptOffer(firstDay, { id: randomUUID(), uid, phone, member: null }, invitation.id);
}
