import { expect } from 'vitest';
import { addApplicant, test } from '../../../../test/support/backOfficeTest';

const approve = (operator, applicant, fields = {}) =>
  operator.submit(`/back-office/merchants/${applicant.id}/approve`, { ...applicant.issued, rate: 'micro', ...fields });

test('the queue lists waiting applications, oldest first', async ({ world, operator }) => {
  await world.openShop({ businessName: 'Toko Aktif' });
  await addApplicant(world, 'Toko Pertama');
  await addApplicant(world, 'Toko Kedua');

  const { text } = await operator.get('/back-office/review');

  expect(text.match(/Toko \w+/g)).toEqual(['Toko Pertama', 'Toko Kedua']);
});

test("approval gives the shop its payload's NMID and the rate chosen", async ({ world, operator }) => {
  const applicant = await addApplicant(world, 'Kopi Pagi');

  await approve(operator, applicant, { rate: 'regular' });

  expect(await applicant.merchant()).toMatchObject({
    status: 'active',
    nmid: applicant.issued.nmid,
    rate: { basisPoints: 70, freeUpTo: 100_000 },
  });
});

test('approving twice at once is done, and logged, once', async ({ world, operator }) => {
  const applicant = await addApplicant(world, 'Kopi Pagi');

  await Promise.all([approve(operator, applicant), approve(operator, applicant)]);

  expect(await operator.auditOf(applicant.id)).toMatchObject([{ email: operator.email, action: 'merchant_approved' }]);
});

test("a payload with a right checksum, and a character that can't be stored, is refused", async ({
  world,
  operator,
}) => {
  const applicant = await addApplicant(world, 'Kopi Pagi');
  const issued = world.gateway.enrol({ name: 'Kopi Pagi', city: 'Depok', postalCode: '1641\0', mcc: '5812' });

  const page = await approve(operator, applicant, issued);

  expect(page.text).toContain('This holds a character that cannot be stored');
});

test("another applicant's payload is caught by its name", async ({ world, operator }) => {
  const [applicant, other] = [await addApplicant(world, 'Kopi Pagi'), await addApplicant(world, 'Kopi Sore')];

  const page = await approve(operator, applicant, other.issued);

  expect(page.text).toContain('This code pays “Kopi Sore”');
  expect((await applicant.merchant()).status).toBe('pending_review');
});

test('a payload in another name is accepted when the operator vouches for it', async ({ world, operator }) => {
  const applicant = await addApplicant(world, 'Kopi Pagi');
  const issued = world.gateway.enrol({ name: 'CV Pagi Jaya', city: 'Depok', postalCode: '16411', mcc: '5812' });

  await approve(operator, applicant, { ...issued, hasOtherName: 'on' });

  expect((await applicant.merchant()).status).toBe('active');
});

test('a name that the acquirer cut short and stripped of accents is the same name', async ({ world, operator }) => {
  const applicant = await addApplicant(world, 'Kafé Sederhana Sekali di Ujung Jalan');

  await approve(operator, applicant);

  expect((await applicant.merchant()).status).toBe('active');
});

test('an application that is sent back leaves the queue, and its owner reads why', async ({ world, operator }) => {
  const applicant = await addApplicant(world, 'Kopi Pagi');

  const queue = await operator.submit(`/back-office/merchants/${applicant.id}/send-back`, {
    reason: 'NIK tidak cocok',
  });

  expect(queue.text).toContain('No application is waiting');
  expect(await applicant.merchant()).toMatchObject({ status: 'pending_review', statusReason: 'NIK tidak cocok' });
});

test("an applicant's ID number is masked", async ({ world, operator }) => {
  const applicant = await addApplicant(world, 'Kopi Pagi');

  const { html } = await operator.get(`/back-office/merchants/${applicant.id}`);

  expect(html).toContain('••••••••••••0001');
  expect(html).not.toContain('3273014501900001');
});

test('showing the whole ID number is logged', async ({ world, operator }) => {
  const applicant = await addApplicant(world, 'Kopi Pagi');

  const { text } = await operator.submit(`/back-office/merchants/${applicant.id}/identity`);

  expect(text).toContain('3273014501900001');
  expect(await operator.auditOf(applicant.id)).toEqual([
    { email: operator.email, action: 'identity_viewed', detail: '' },
  ]);
});
