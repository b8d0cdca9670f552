import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { pendingApplicant } from '../../../../test/support/applicant';
import { test } from '../../../../test/support/serverTest';
import type { World } from '../../../../test/support/world';
import { restoreMerchant, suspendMerchant } from './standing';

function suspend({ db }: World, merchantId: string) {
  return db.transaction().execute((commit) => suspendMerchant(commit, merchantId, 'Sedang diperiksa'));
}

function restore({ db }: World, merchantId: string) {
  return db.transaction().execute((commit) => restoreMerchant(commit, merchantId));
}

test("a suspended shop can't make a code", async ({ world, shop }) => {
  await suspend(world, shop.id);

  const { body } = await shop.owner.post('/qr-orders', { id: randomUUID(), amount: 25_000 });

  expect(body.code).toBe('merchant_not_active');
});

test("a payment to a suspended shop's sticker is still credited", async ({ world, shop }) => {
  await suspend(world, shop.id);

  await shop.paySticker(50_000);

  expect(await shop.balance()).toBe(49_850);
});

test('restoring makes a shop active, and clears the reason', async ({ world, shop }) => {
  await suspend(world, shop.id);

  await restore(world, shop.id);

  expect((await shop.owner.get('/merchant')).body).toMatchObject({ status: 'active', statusReason: null });
});

test('restoring is no way around review', async ({ world }) => {
  const { merchantId } = await pendingApplicant(world);

  await expect(restore(world, merchantId)).rejects.toThrow('This shop is not suspended');
});
