import { randomUUID } from 'node:crypto';
import { approveMerchant, sendBack } from '../../server/src/features/merchant/review';
import { succeeding } from './client';
import type { World } from './world';

export const PROFILE = { businessName: 'Bakso Mantap', category: '5812', city: 'Bandung', postalCode: '40115' };
export const APPLICATION = { ...PROFILE, ownerName: 'Pemilik Contoh', idNumber: '3273014501900001', consent: true };

/** A signed-in number with no shop, and what it and an operator can do about that. Fields replace the usual ones. */
export async function newApplicant(world: World) {
  const user = await world.signInNewUser();
  const merchantId = randomUUID();
  const enrolment = world.gateway.enrol({ ...PROFILE, name: PROFILE.businessName, mcc: PROFILE.category });
  const approval = { ...enrolment, rate: { basisPoints: 70, freeUpTo: 100_000 } };

  return {
    ...user,
    merchantId,
    enrolment,
    apply: (fields = {}) => user.post('/merchant/application', { id: merchantId, ...APPLICATION, ...fields }),
    correct: (fields = {}) => user.put('/merchant/application', { ...APPLICATION, ...fields }),
    merchant: () => succeeding(user.get('/merchant')),
    approve: (fields = {}) =>
      world.db.transaction().execute((commit) => approveMerchant(commit, merchantId, { ...approval, ...fields })),
    sendBack: (reason: string) => world.db.transaction().execute((commit) => sendBack(commit, merchantId, reason)),
  };
}

/** An applicant whose application waits for review. */
export async function pendingApplicant(world: World, fields = {}) {
  const applicant = await newApplicant(world);
  await succeeding(applicant.apply(fields));
  return applicant;
}
