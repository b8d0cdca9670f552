import { randomUUID } from 'node:crypto';
import { signInToBackOffice } from './backOffice';
import { succeeding } from './client';
import { test as serverTest } from './serverTest';
import type { World } from './world';

/** A server test that may also ask for a signed-in `operator`. */
export const test = serverTest.extend('operator', async ({ world }) => ({
  ...(await signInToBackOffice(world)),
  /** What any operator did to this merchant, oldest first. */
  auditOf: (merchantId: string) =>
    world.db
      .selectFrom('auditLog')
      .innerJoin('operators', 'operators.id', 'operatorId')
      .select(['email', 'action', 'detail'])
      .where('merchantId', '=', merchantId)
      .orderBy('sequence')
      .execute(),
}));

/** A shop that waits for review, and what the acquirer has `issued` for it. */
export async function addApplicant(world: World, businessName: string) {
  const owner = await world.signInNewUser();
  const id = randomUUID();
  const address = { city: 'Bandung', postalCode: '40115' };
  const identity = { ownerName: 'Pemilik Contoh', idNumber: '3273014501900001', consent: true };
  await succeeding(
    owner.post('/merchant/application', { id, businessName, category: '5812', ...address, ...identity }),
  );

  const issued = world.gateway.enrol({ name: businessName, mcc: '5812', ...address });
  return { id, issued, merchant: () => succeeding(owner.get('/merchant')) };
}
