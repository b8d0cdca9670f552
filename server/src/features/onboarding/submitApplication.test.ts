import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { APPLICATION, newApplicant, pendingApplicant } from '../../../../test/support/applicant';
import { test } from '../../../../test/support/serverTest';
import { tally } from '../../../../test/support/signIn';
import { readIdentity } from '../merchant/identity';
import { readMerchant } from '../merchant/merchant';

test('an application makes its sender the owner of a pending shop with no code', async ({ world }) => {
  const applicant = await pendingApplicant(world);

  expect(await applicant.merchant()).toMatchObject({
    ownerUid: applicant.uid,
    businessName: 'Bakso Mantap',
    status: 'pending_review',
    nmid: null,
    staticQrPayload: null,
    balance: 0,
  });
});

test('the time of consent is recorded', async ({ world }) => {
  const { merchantId } = await pendingApplicant(world);

  const { consentedAt } = await readMerchant(world.db, merchantId);

  expect(consentedAt?.toISOString()).toMatch(/^2025-03-14T03:00/);
});

test('ID and tax numbers come back masked', async ({ world }) => {
  const applicant = await pendingApplicant(world, { taxId: '01.312.166.0-091.000' });

  expect(await applicant.merchant()).toMatchObject({ idNumber: '••••••••••••0001', taxId: '••••••••••••1000' });
});

test('pasted numbers are kept whole, as their digits', async ({ world }) => {
  const pasted = { idNumber: '96.01.01 450190-0003', taxId: '01.312.166.0-091.000' };
  const { merchantId } = await pendingApplicant(world, pasted);

  const identity = readIdentity(world.services.settings.secret, await readMerchant(world.db, merchantId));

  expect(identity).toEqual({ idNumber: '9601014501900003', taxId: '0013121660091000' });
});

test('the database holds neither number in the clear', async ({ world }) => {
  await pendingApplicant(world, { idNumber: '3273014501900001', taxId: '3273014501900001' });

  const stored = JSON.stringify((await sql`select merchants::text from merchants`.execute(world.db)).rows);

  expect(stored).not.toContain('3273014501900001');
  expect(stored).not.toContain(Buffer.from('3273014501900001').toString('hex'));
});

test("a number copied into another shop's row can't be read", async ({ world }) => {
  const { merchantId } = await pendingApplicant(world);

  const otherRow = { ...(await readMerchant(world.db, merchantId)), id: randomUUID() };

  expect(() => readIdentity(world.services.settings.secret, otherRow)).toThrow('unable to authenticate');
});

test('a name pasted with a line break is stored on one line', async ({ world }) => {
  const applicant = await pendingApplicant(world, { businessName: ' Bakso \r\n Mantap ' });

  expect(await applicant.merchant()).toMatchObject({ businessName: 'Bakso Mantap' });
});

test.for([
  { fields: { businessName: '  ' }, message: 'businessName is required' },
  { fields: { category: '0000' }, message: 'category must be one of the listed category codes' },
  { fields: { postalCode: '4011' }, message: 'postalCode must be 5 digits' },
  { fields: { idNumber: '327301450190000' }, message: 'idNumber must be the 16-digit NIK on an identity card' },
  { fields: { taxId: '01.312.166.1-091.000' }, message: 'taxId must be an NPWP of 15 or 16 digits' },
  { fields: { consent: false }, message: 'consent must be given' },
])('an application is refused when $message', async ({ fields, message }, { world }) => {
  const applicant = await newApplicant(world);

  expect((await applicant.apply(fields)).body).toEqual({ code: 'invalid_request', message });
});

test('a partner code enrols the shop, whatever its case', async ({ world }) => {
  const program = { code: 'UMKMBDG', name: 'UMKM Bandung', createdAt: world.clock.now() };
  await world.db.insertInto('partnerPrograms').values(program).execute();

  const applicant = await pendingApplicant(world, { partnerProgram: ' umkm bdg ' });

  expect(await applicant.merchant()).toMatchObject({ partnerProgram: 'UMKMBDG' });
});

test('an unknown partner code is refused', async ({ world }) => {
  const applicant = await newApplicant(world);

  expect((await applicant.apply({ partnerProgram: 'NOSUCH' })).body.code).toBe('unknown_partner_program');
});

test('one application sent 10 times at once opens one shop', async ({ world }) => {
  const applicant = await newApplicant(world);

  const replies = await Promise.all(Array.from({ length: 10 }, () => applicant.apply({ taxId: '' })));

  expect(tally(replies)).toEqual({ ok: 10 });
  expect(await world.db.selectFrom('merchants').select('id').execute()).toHaveLength(1);
});

test('the same id with other content is refused', async ({ world }) => {
  const applicant = await pendingApplicant(world);

  expect((await applicant.apply({ city: 'Bogor' })).body.code).toBe('id_reused');
});

test("repeating someone else's application doesn't show their shop", async ({ world }) => {
  const { merchantId } = await pendingApplicant(world);
  const other = await newApplicant(world);

  expect((await other.apply({ id: merchantId })).body.code).toBe('id_reused');
});

test('of two different applications at once from one number, one opens a shop', async ({ world }) => {
  const applicant = await newApplicant(world);

  const replies = await Promise.all([applicant.apply(), applicant.apply({ id: randomUUID() })]);

  expect(tally(replies)).toEqual({ ok: 1, already_in_shop: 1 });
});

test("a cashier can't open a shop while in another", async ({ world, shop }) => {
  const cashier = await shop.addCashier();

  const { body } = await cashier.post('/merchant/application', { id: randomUUID(), ...APPLICATION });

  expect(body.code).toBe('already_in_shop');
  expect(await world.db.selectFrom('merchants').select('id').execute()).toEqual([{ id: shop.id }]);
});
