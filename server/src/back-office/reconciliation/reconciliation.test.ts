import { expect } from 'vitest';
import { toPayment } from '../../../../dev/fakes/standInNotice';
import { signInToBackOffice } from '../../../../test/support/backOffice';
import { test as serverTest } from '../../../../test/support/serverTest';
import { recordPayments } from '../../features/payments/recordPayments';

const PAGE = '/back-office/reconciliation';
const test = serverTest.extend('operator', ({ world }) => signInToBackOffice(world));

test('an operator starts a run, and reads its result', async ({ world, operator }) => {
  await operator.submit(PAGE, {});
  await world.runDueWork();

  expect((await operator.get(PAGE)).text).toContain('The books balance');
});

test("a second run doesn't start while one is under way", async ({ operator }) => {
  await operator.submit(PAGE, {});

  expect((await operator.submit(PAGE, {})).text).toContain('already under way');
});

test('the page names what the audit found', async ({ world, shop, operator }) => {
  await shop.update({ balance: 1 });
  await operator.submit(PAGE, {});
  await world.runDueWork();
  await shop.update({ balance: 0 });

  expect((await operator.get(PAGE)).text).toContain('The balance is not the sum of the transfers');
});

test('the case of a payment that only we have shows its amount', async ({ world, shop }) => {
  await recordPayments(world.services, [toPayment(shop.notice())]);
  await world.advanceMinutes(24 * 60);
  const [{ id }] = await world.cases();
  const operator = await signInToBackOffice(world);

  expect((await operator.get(`/back-office/cases/${id}`)).text).toContain('Rp50.000');
});
