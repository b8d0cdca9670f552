import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test } from '../../../../test/support/resellerTest';
import { asReseller } from '../../../../test/support/topups';

test("an operator's products are listed with cost and suggested price", async ({ reseller }) => {
  const { body } = await reseller.owner.get('/topups/products?category=data&brand=Telkomsel');

  expect(body.items).toContainEqual(expect.objectContaining({ code: 'DATA10', cost: 10_200, suggested: 12_000 }));
  expect(new Set(body.items.map((product) => `${product.category} ${product.brand}`))).toEqual(
    new Set(['data Telkomsel']),
  );
});

test('a top-up takes its cost from the balance, and keeps its selling price', async ({ reseller }) => {
  const topup = await reseller.buy({ sellPrice: 13_000 });

  expect(topup).toMatchObject({ status: 'success', sellPrice: 13_000, serialOrToken: expect.any(String) });
  expect(await reseller.balance()).toBe(89_800);
});

test('a top-up can take the last rupiah', async ({ world }) => {
  const shop = await asReseller(await world.openShop({ balance: 10_200 }));

  await shop.buy();

  expect(await shop.balance()).toBe(0);
});

test('a cost above the balance is refused, with the shortfall', async ({ world }) => {
  const shop = await asReseller(await world.openShop({ balance: 10_199 }));

  expect(await shop.buy()).toMatchObject({ code: 'insufficient_balance', shortfall: 1 });
});

test("a biller's refusal fails the top-up in its own words, and refunds the cost", async ({ world, reseller }) => {
  world.biller.setNextOutcome('topup', 'refuse', 'Nomor tujuan diblokir');

  expect(await reseller.buy()).toMatchObject({ status: 'failed', failReason: 'Nomor tujuan diblokir' });
  expect(await reseller.balance()).toBe(100_000);
});

test.for([
  ['cost_changed', { cost: 10_000 }],
  ['wrong_mobile_operator', { customerNumber: '085712345678' }],
  ['invalid_customer_number', { customerNumber: '0812' }],
  ['product_unavailable', { productCode: 'TSEL15' }],
])('%s is refused, and costs nothing', async ([code, fields], { reseller }) => {
  expect(await reseller.buy(fields)).toMatchObject({ code });
  expect(await reseller.balance()).toBe(100_000);
});

test("a suspended shop can't buy", async ({ reseller }) => {
  await reseller.update({ status: 'suspended' });

  expect(await reseller.buy()).toMatchObject({ code: 'merchant_not_active' });
});

describe('the same product for the same number', () => {
  test.beforeEach(({ reseller }) => reseller.buy());

  test('asks first on the same day, however the number is written', async ({ reseller }) => {
    expect(await reseller.buy({ customerNumber: '+62 812-3456-7890' })).toMatchObject({ code: 'bought_today' });
  });

  test('is bought once the owner agrees', async ({ reseller }) => {
    expect(await reseller.buy({ repeat: true })).toMatchObject({ status: 'success' });
  });
});

describe('a request sent again', () => {
  test('ten times at once buys once', async ({ world, reseller }) => {
    const id = randomUUID();

    const replies = await Promise.all(Array.from({ length: 10 }, () => reseller.buy({ id })));

    expect(replies).toMatchObject(Array(10).fill({ id }));
    expect(world.biller.books.purchases('success')).toHaveLength(1);
    expect(await reseller.balance()).toBe(89_800);
  });

  test('gets the first result, though the cost has changed and the verifier run out', async ({ world, reseller }) => {
    const first = await reseller.buy();
    world.biller.books.changeProduct('DATA10', { cost: 11_000 });
    world.clock.advanceMinutes(20);

    expect(await reseller.buy({ id: first.id })).toEqual(first);
  });

  test('for another number is refused', async ({ reseller }) => {
    const { id } = await reseller.buy();

    expect(await reseller.buy({ id, customerNumber: '081234567891' })).toMatchObject({ code: 'id_reused' });
  });
});
