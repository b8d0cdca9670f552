import { expect } from 'vitest';
import { test } from '../../../../test/support/resellerTest';
import type { Shop } from '../../../../test/support/shop';
import { asReseller } from '../../../../test/support/topups';

const WATER = { productCode: 'PDAMBDG', customerNumber: '1013 200' };

/** Gives the fields with which to pay the bill. */
async function lookUp(shop: Shop) {
  const { body } = await shop.owner.post('/topups/bills', WATER);
  return { ...WATER, billId: body.id, cost: body.cost, sellPrice: body.suggested };
}

test("a meter's look-up gives its owner", async ({ shop }) => {
  const { body } = await shop.owner.post('/topups/meters', { customerNumber: '14 2345-6789.1' });

  expect(body.customerName).toMatch(/\w/);
});

test("a biller that doesn't know a number says so in its own words", async ({ world, shop }) => {
  world.biller.setNextOutcome('lookup', 'refuse', 'Nomor tidak terdaftar');

  const { body } = await shop.owner.post('/topups/bills', WATER);

  expect(body).toEqual({ code: 'provider_refused', message: 'Nomor tidak terdaftar' });
});

test('a bill that was looked up is paid at the cost shown', async ({ reseller }) => {
  const topup = await reseller.buy(await lookUp(reseller));

  expect(topup).toMatchObject({ status: 'success', cost: 71_000, period: expect.any(String) });
  expect(await reseller.balance()).toBe(29_000);
});

test("a bill that wasn't looked up can't be paid", async ({ reseller }) => {
  expect(await reseller.buy({ ...WATER, cost: 71_000 })).toMatchObject({ code: 'bill_not_looked_up' });
});

test("one number's look-up can't pay another's bill", async ({ reseller }) => {
  const fields = { ...(await lookUp(reseller)), customerNumber: '1013999' };

  expect(await reseller.buy(fields)).toMatchObject({ code: 'bill_not_looked_up' });
});

test("yesterday's look-up can't be paid", async ({ world, reseller }) => {
  const fields = await lookUp(reseller);
  world.clock.advanceMinutes(14 * 60);

  const nextDay = await asReseller(reseller);

  expect(await nextDay.buy(fields)).toMatchObject({ code: 'bill_not_looked_up' });
});

test('a bill whose payment failed needs a new look-up', async ({ world, reseller }) => {
  const fields = await lookUp(reseller);
  world.biller.setNextOutcome('topup', 'refuse');
  await reseller.buy(fields);

  expect(await reseller.buy(fields)).toMatchObject({ code: 'bill_not_looked_up' });
});

test("a bill isn't refunded because paying it a second time failed", async ({ world, reseller }) => {
  const bill = await lookUp(reseller);
  world.biller.purchase = async () => ({ kind: 'unknown' });
  const { id } = await reseller.buy(bill);
  world.biller.secondsBetweenCalls = 60;
  world.biller.purchase = async () => ({
    kind: 'succeeded',
    value: { state: 'failed', message: 'Tagihan Sudah Lunas' },
  });

  await world.advanceMinutes(10);
  await world.advanceMinutes(1);

  expect(await reseller.topup(id)).toMatchObject({ status: 'pending' });
});

test('a bill that is refunded with no answer goes to the operator', async ({ world, reseller }) => {
  const bill = await lookUp(reseller);
  world.biller.setNextOutcome('topup', 'timeout');
  await reseller.buy(bill);

  await world.advanceMinutes(24 * 60);

  expect(await world.cases()).toMatchObject([{ kind: 'topup_unconfirmed' }]);
});
