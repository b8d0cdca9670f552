import { phoneSchema } from '@qris/core/api/fields';
import { approveMerchant } from '../../server/src/features/merchant/review';
import { submitApplication } from '../../server/src/features/onboarding/submitApplication';
import { findOrCreateUser } from '../../server/src/features/sign-in/signIn';
import { DEMO_CASHIER_PHONE, DEMO_ID_NUMBER, DEMO_MERCHANT_ID, DEMO_NMID, DEMO_OWNER_PHONE, type Demo } from './Demo';

const APPLICATION = {
  id: DEMO_MERCHANT_ID,
  businessName: 'Warung Sedap Rasa',
  category: '5812',
  city: 'Bandung',
  postalCode: '40115',
  ownerName: 'Pemilik Demo',
  idNumber: DEMO_ID_NUMBER,
  consent: true,
};
const FLAT_RATE = { basisPoints: 30, freeUpTo: 0 };

/** A shop that applied and was approved at a flat 0.3%, its owner and a cashier. */
export async function seedShop({ services, gateway, openedAt }: Demo): Promise<void> {
  const { db } = services;
  const ownerUid = await findOrCreateUser(db, phoneSchema.parse(DEMO_OWNER_PHONE), openedAt);
  const shop = await submitApplication({ ...services, clock: { now: () => openedAt } }, ownerUid, APPLICATION);

  const { businessName: name, city, postalCode, category: mcc } = APPLICATION;
  const enrolment = gateway.enrol({ name, city, postalCode, mcc, nmid: DEMO_NMID });
  if (shop.status === 'pending_review') {
    await db.transaction().execute((commit) => approveMerchant(commit, shop.id, { ...enrolment, rate: FLAT_RATE }));
  }

  const cashierUid = await findOrCreateUser(db, phoneSchema.parse(DEMO_CASHIER_PHONE), openedAt);
  await db
    .insertInto('members')
    .values({ merchantId: shop.id, uid: cashierUid, role: 'cashier', active: true, createdAt: openedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
