import { expect } from 'vitest';
import { cashSale, goodsSold, qrisSale } from '../../../../test/support/sales';
import { test } from '../../../../test/support/serverTest';

test('a QRIS sale comes with a code for its total, and counts no goods yet', async ({ world, shop }) => {
  const { body } = await shop.owner.post('/sales', qrisSale(world));

  expect(body).toMatchObject({ status: 'open', qrOrder: { id: body.id, amount: 18_000, payload: expect.any(String) } });
  expect(await goodsSold(world)).toEqual([]);
});

test('paying the code pays the sale, with no word from the phone', async ({ world, shop }) => {
  const { body: sale } = await shop.owner.post('/sales', qrisSale(world));

  await world.gateway.pay(sale.qrOrder);

  const { body } = await shop.owner.get(`/sales/${sale.id}`);
  expect(body).toMatchObject({ status: 'paid', transaction: { type: 'qris_in', gross: 18_000, saleId: sale.id } });
});

test('a code paid twice counts its goods once', async ({ world, shop }) => {
  const { body: sale } = await shop.owner.post('/sales', qrisSale(world));

  await world.gateway.pay(sale.qrOrder);
  await world.gateway.pay({ ...sale.qrOrder, late: true });

  expect(await goodsSold(world)).toMatchObject([{ method: 'qris', quantity: 2 }]);
});

test('a payment after expiry pays the sale, and is marked late', async ({ world, shop }) => {
  const { body: sale } = await shop.owner.post('/sales', qrisSale(world));
  await world.advanceMinutes(15);

  await world.gateway.pay({ ...sale.qrOrder, late: true });

  const { body } = await shop.owner.get(`/sales/${sale.id}`);
  expect(body).toMatchObject({ status: 'paid', transaction: { oddities: ['late'] } });
});

test('an underpayment counts no goods', async ({ world, shop }) => {
  const { body: sale } = await shop.owner.post('/sales', qrisSale(world));

  await world.gateway.pay({ ...sale.qrOrder, amount: 17_999 });

  expect(await goodsSold(world)).toEqual([]);
});

test('a retry gives the same code, even after the shop was suspended', async ({ world, shop }) => {
  const sale = qrisSale(world);
  const first = await shop.owner.post('/sales', sale);
  await shop.update({ status: 'suspended' });

  expect((await shop.owner.post('/sales', sale)).body).toEqual(first.body);
});

test("a suspended shop can't sell by QRIS", async ({ world, shop }) => {
  await shop.update({ status: 'suspended' });

  expect((await shop.owner.post('/sales', qrisSale(world))).body.code).toBe('merchant_not_active');
});

test("the acquirer's refusal is given in its own words", async ({ world, shop }) => {
  world.gateway.setNextOutcome('qr', 'refuse', 'Exceeds Transaction Amount Limit');

  const { body } = await shop.owner.post('/sales', qrisSale(world));

  expect(body).toEqual({ code: 'provider_refused', message: 'Exceeds Transaction Amount Limit' });
});

test("a sale can't take the id of an existing order", async ({ world, shop }) => {
  const { id } = await shop.createOrder(18_000);

  expect((await shop.owner.post('/sales', qrisSale(world, { id }))).body.code).toBe('id_reused');
});

test("a cash sale that shares an order's id has no bearing on its payment", async ({ world, shop }) => {
  const order = await shop.createOrder(18_000);
  const other = await world.openShop();
  await other.owner.post('/sales', cashSale(world, { id: order.id }));

  await world.gateway.pay(order);

  expect(await shop.transactions()).toMatchObject([{ saleId: null, oddities: [] }]);
});
