import { expect } from 'vitest';
import { pendingApplicant } from '../../../../test/support/applicant';
import { test } from '../../../../test/support/serverTest';
import { readMerchant } from '../merchant/merchant';
import { suspendMerchant } from '../merchant/standing';

test('a correction replaces the details and clears the reason', async ({ world }) => {
  const applicant = await pendingApplicant(world);
  await applicant.sendBack('NIK tidak cocok');

  const { body } = await applicant.correct({ idNumber: '3273014501900002', city: 'Bogor' });

  expect(body).toMatchObject({ idNumber: '••••••••••••0002', city: 'Bogor', statusReason: null });
});

test('a corrected application joins the end of the review queue', async ({ world }) => {
  const applicant = await pendingApplicant(world);
  await applicant.sendBack('Kota salah');
  world.clock.advanceMinutes(60);

  await applicant.correct({ city: 'Bogor' });

  const { reviewRequestedAt } = await readMerchant(world.db, applicant.merchantId);
  expect(reviewRequestedAt?.toISOString()).toMatch(/^2025-03-14T04:00/);
});

test('numbers left empty in a correction are kept', async ({ world }) => {
  const applicant = await pendingApplicant(world, { taxId: '013121660091000' });
  await applicant.sendBack('Kota salah');

  const { body } = await applicant.correct({ idNumber: '', taxId: '' });

  expect(body).toMatchObject({ idNumber: '••••••••••••0001', taxId: '••••••••••••1000' });
});

test('a correction sent again after a lost reply gives the same answer', async ({ world }) => {
  const applicant = await pendingApplicant(world);
  await applicant.sendBack('Kota salah');
  const first = await applicant.correct({ city: 'Bogor' });

  const second = await applicant.correct({ city: 'Bogor' });

  expect(second.body).toEqual(first.body);
});

test("an application can't change while it waits for review", async ({ world }) => {
  const applicant = await pendingApplicant(world);

  const { body } = await applicant.correct({ idNumber: '3273014501900002' });

  expect(body.code).toBe('application_not_sent_back');
});

test("a suspended shop can't change its owner by a correction", async ({ world }) => {
  const applicant = await pendingApplicant(world);
  await applicant.approve();
  await world.db.transaction().execute((commit) => suspendMerchant(commit, applicant.merchantId, 'Diperiksa'));

  const { body } = await applicant.correct({ ownerName: 'Orang Lain' });

  expect(body.code).toBe('application_not_sent_back');
});
