import { phoneSchema } from '@qris/core/api/fields';
import { approveMerchant } from '../../server/src/features/merchant/review';
import { submitApplication } from '../../server/src/features/onboarding/submitApplication';
import { findOrCreateUser } from '../../server/src/features/sign-in/signIn';
import { DEMO_ID_NUMBER, DEMO_NMID, DEMO_OWNER_PHONE, servicesAt, type Demo } from './Demo';

const APPLICATION = {
  id: 'de300000-0000-4000-8000-000000000001',
  businessName: 'Warung Sedap Rasa',
  category: '5812',
  city: 'Bandung',
  postalCode: '40115',
  ownerName: 'Pemilik Demo',
  idNumber: DEMO_ID_NUMBER,
  consent: true,
};
const FLAT_RATE = { basisPoints: 30, freeUpTo: 0 };

/** A shop that applied, and was approved at a flat 0.3%. */
export async function seedShop({ services, gateway, openedAt }: Demo): Promise<void> {
  const { db } = services;
  const ownerUid = await findOrCreateUser(db, phoneSchema.parse(DEMO_OWNER_PHONE), openedAt);
  const shop = await submitApplication(servicesAt(services, openedAt), ownerUid, APPLICATION);

  const { businessName: name, city, postalCode, category: mcc } = APPLICATION;
  const enrolment = gateway.enrol({ name, city, postalCode, mcc, nmid: DEMO_NMID });
  if (shop.status === 'pending_review') {
    await db.transaction().execute((commit) => approveMerchant(commit, shop.id, { ...enrolment, rate: FLAT_RATE }));
  }
}
