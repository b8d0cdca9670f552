import { expect } from 'vitest';
import { pendingApplicant, PROFILE } from '../../../../test/support/applicant';
import { test } from '../../../../test/support/serverTest';

test('a new name leaves the sticker as it is', async ({ shop }) => {
  await shop.owner.put('/merchant/profile', { ...PROFILE, businessName: 'Nama Baru' });

  const { body } = await shop.owner.get('/merchant');

  expect(body).toMatchObject({ businessName: 'Nama Baru', nmid: shop.nmid, staticQrPayload: shop.staticQrPayload });
});

test("the profile can't change what the operator decides", async ({ shop }) => {
  await shop.update({ status: 'suspended' });

  const { body } = await shop.owner.put('/merchant/profile', { ...PROFILE, status: 'active', rateBasisPoints: 0 });

  expect(body).toMatchObject({ status: 'suspended', rate: { basisPoints: 30 } });
});

test.for([
  { taxId: undefined, shown: '••••••••••••1000' },
  { taxId: '', shown: '••••••••••••1000' },
  { taxId: '3273014501900001', shown: '••••••••••••0001' },
  { taxId: null, shown: null },
])('a tax number sent as $taxId leaves $shown', async ({ taxId, shown }, { shop }) => {
  await shop.owner.put('/merchant/profile', { ...PROFILE, taxId: '013121660091000' });

  const { body } = await shop.owner.put('/merchant/profile', { ...PROFILE, taxId });

  expect(body.taxId).toBe(shown);
});

test("a cashier sees none of the owner's details, and no pricing", async ({ shop }) => {
  const cashier = await shop.addCashier();

  const { body } = await cashier.get('/merchant');

  expect(Object.keys(body).join(' ')).toBe(
    'id ownerUid businessName category city status nmid staticQrPayload createdAt',
  );
});

test("the profile can't change while an operator may be reviewing it", async ({ world }) => {
  const applicant = await pendingApplicant(world);

  const { body } = await applicant.put('/merchant/profile', { ...PROFILE, category: '8398' });

  expect(body.code).toBe('application_not_sent_back');
});
