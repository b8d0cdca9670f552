import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { pendingApplicant } from '../../../../test/support/applicant';
import { test } from '../../../../test/support/serverTest';
import { openStream } from '../../../../test/support/stream';

test("a pending shop can't make a code", async ({ world }) => {
  const applicant = await pendingApplicant(world);

  const { body } = await applicant.post('/qr-orders', { id: randomUUID(), amount: 25_000 });

  expect(body.code).toBe('merchant_not_active');
});

test('approval makes a shop active, with its payload and the NMID in it', async ({ world }) => {
  const applicant = await pendingApplicant(world);
  const { nmid, staticQrPayload } = applicant.enrolment;

  await applicant.approve({ staticQrPayload: ` ${staticQrPayload}\r\n` });

  expect(await applicant.merchant()).toMatchObject({ status: 'active', nmid, staticQrPayload });
});

test("an approved shop's sticker takes payments at its rate", async ({ world }) => {
  const applicant = await pendingApplicant(world);
  await applicant.approve({ rate: { basisPoints: 70, freeUpTo: 100_000 } });

  await world.gateway.pay({ payload: applicant.enrolment.staticQrPayload, amount: 200_000 });

  expect(await applicant.merchant()).toMatchObject({ balance: 198_600 });
});

test('approval reaches the open app', async ({ world }) => {
  const applicant = await pendingApplicant(world);
  const stream = await openStream(world.url, applicant.token);

  await applicant.approve();

  await expect.poll(stream.events).toMatchObject([{ event: { type: 'merchant' } }]);
});

test('a payload that was changed is refused', async ({ world }) => {
  const applicant = await pendingApplicant(world);
  const staticQrPayload = applicant.enrolment.staticQrPayload.replace('40115', '40116');

  await expect(applicant.approve({ staticQrPayload })).rejects.toThrow("checksum doesn't match");
});

test('a dynamic payload is refused', async ({ world, shop }) => {
  const applicant = await pendingApplicant(world);
  const { payload } = await shop.createOrder(25_000);

  await expect(applicant.approve({ staticQrPayload: payload })).rejects.toThrow('needs a static code');
});

test("another shop's payload is refused", async ({ world, shop }) => {
  const applicant = await pendingApplicant(world);

  await expect(applicant.approve({ staticQrPayload: shop.staticQrPayload })).rejects.toThrow('Another shop');
});

test("another shop's merchant id is refused", async ({ world, shop }) => {
  const applicant = await pendingApplicant(world);

  await expect(applicant.approve({ acquirerMerchantId: shop.acquirerMerchantId })).rejects.toThrow('Another shop');
});

test('a shop that is sent back stays pending, and its owner reads the reason', async ({ world }) => {
  const applicant = await pendingApplicant(world);

  await applicant.sendBack('NIK tidak cocok');

  expect(await applicant.merchant()).toMatchObject({ status: 'pending_review', statusReason: 'NIK tidak cocok' });
});

test('when one operator approves as another sends back, only one succeeds', async ({ world }) => {
  const applicant = await pendingApplicant(world);

  const results = await Promise.allSettled([applicant.approve(), applicant.sendBack('NIK tidak cocok')]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
