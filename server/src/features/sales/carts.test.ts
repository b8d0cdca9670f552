import { expect } from 'vitest';
import { succeeding } from '../../../../test/support/client';
import { cashSale, goodsSold, qrisSale } from '../../../../test/support/sales';
import { test } from '../../../../test/support/serverTest';
import type { Shop } from '../../../../test/support/shop';

function charge(shop: Shop, sale: object) {
  return succeeding(shop.owner.post('/sales', sale));
}

test.for([qrisSale, cashSale])(
  'charging a cart again as a $name withdraws its earlier code',
  async (sale, { world, shop }) => {
    const first = await charge(shop, qrisSale(world));

    await charge(shop, sale(world, { replacesSaleId: first.id }));
    await world.runDueWork();

    expect(await shop.order(first.id)).toMatchObject({ status: 'cancelled', confirmedUnpaid: true });
  },
);

test('a replaced code paid second is an extra payment', async ({ world, shop }) => {
  const first = await charge(shop, qrisSale(world));
  const second = await charge(shop, qrisSale(world, { replacesSaleId: first.id }));

  await world.gateway.pay(second.qrOrder);
  await world.gateway.pay({ ...first.qrOrder, late: true });

  expect(await shop.transactions()).toMatchObject([{ oddities: [] }, { oddities: ['extra'] }]);
  expect(await goodsSold(world)).toMatchObject([{ quantity: 2 }]);
});

test('a replaced code paid first makes its replacement the extra payment', async ({ world, shop }) => {
  const first = await charge(shop, qrisSale(world));
  const second = await charge(shop, qrisSale(world, { replacesSaleId: first.id }));

  await world.gateway.pay({ ...first.qrOrder, late: true });
  await world.gateway.pay({ ...second.qrOrder, late: true });

  expect(await shop.transactions()).toMatchObject([{ oddities: ['late'] }, { oddities: ['extra'] }]);
  expect(await goodsSold(world)).toMatchObject([{ quantity: 2 }]);
});

test('paying a replaced code late withdraws its replacement, which names the sale that was paid', async ({
  world,
  shop,
}) => {
  const first = await charge(shop, qrisSale(world));
  const second = await charge(shop, qrisSale(world, { replacesSaleId: first.id }));

  await world.gateway.pay({ ...first.qrOrder, late: true });

  const { body } = await shop.owner.get(`/sales/${second.id}`);
  expect(body).toMatchObject({ status: 'cancelled', paidSaleId: first.id });
});

test('a code paid after its cart was paid in cash is credited as an extra payment', async ({ world, shop }) => {
  const first = await charge(shop, qrisSale(world));
  await charge(shop, cashSale(world, { replacesSaleId: first.id }));

  await world.gateway.pay({ ...first.qrOrder, late: true });

  expect(await shop.transactions()).toMatchObject([{ oddities: [] }, { net: 17_946, oddities: ['extra'] }]);
  expect(await goodsSold(world)).toMatchObject([{ method: 'cash', quantity: 2 }]);
});

test('cash taken for a cart that was already paid is recorded as an extra payment', async ({ world, shop }) => {
  const first = await charge(shop, qrisSale(world));
  await world.gateway.pay(first.qrOrder);

  const second = await charge(shop, cashSale(world, { replacesSaleId: first.id }));

  expect(second.transaction).toMatchObject({ type: 'cash_in', oddities: ['extra'] });
  expect(await goodsSold(world)).toMatchObject([{ method: 'qris', quantity: 2 }]);
});

test('a cart that was already paid gets no new code', async ({ world, shop }) => {
  const first = await charge(shop, qrisSale(world));
  await world.gateway.pay(first.qrOrder);

  const { body } = await shop.owner.post('/sales', qrisSale(world, { replacesSaleId: first.id }));

  expect(body.code).toBe('sale_already_paid');
});

test('three charges of one cart, all paid at once, count its goods once', async ({ world, shop }) => {
  const first = await charge(shop, qrisSale(world));
  const second = await charge(shop, qrisSale(world, { replacesSaleId: first.id }));
  const third = await charge(shop, qrisSale(world, { replacesSaleId: second.id }));

  await Promise.all([first, second, third].map(({ qrOrder }) => world.gateway.pay({ ...qrOrder, late: true })));

  expect(await shop.balance()).toBe(3 * 17_946);
  expect(await goodsSold(world)).toMatchObject([{ quantity: 2 }]);
});

test('a charge that arrives after the cash that replaced it gets no code', async ({ world, shop }) => {
  const delayed = qrisSale(world);
  await charge(shop, cashSale(world, { replacesSaleId: delayed.id }));

  expect((await shop.owner.post('/sales', delayed)).body.code).toBe('sale_already_paid');
});

test("naming another shop's sale leaves its code open", async ({ world, shop }) => {
  const sale = await charge(shop, qrisSale(world));

  await charge(await world.openShop(), cashSale(world, { replacesSaleId: sale.id }));

  expect(await shop.order(sale.id)).toMatchObject({ status: 'open' });
});
