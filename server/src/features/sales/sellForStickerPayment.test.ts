import { expect } from 'vitest';
import { refund } from '../../../../test/support/refunds';
import { goodsSold, qrisSale } from '../../../../test/support/sales';
import { test } from '../../../../test/support/serverTest';

/** Gives the transaction's id. */
async function paySticker(shop, amount = 18_000) {
  await shop.paySticker(amount);
  return (await shop.transactions()).at(-1).id;
}

const sell = async (world, shop, fields) => (await shop.owner.post('/sales', qrisSale(world, fields))).body;

test('a sticker payment pays for a cart, with no second income row', async ({ world, shop }) => {
  const paymentId = await paySticker(shop);

  const sale = await sell(world, shop, { paymentId });

  expect(sale).toMatchObject({ status: 'paid', qrOrder: null, transaction: { id: paymentId } });
  expect(await shop.transactions()).toMatchObject([{ saleId: sale.id, oddities: [] }]);
  expect(await goodsSold(world)).toMatchObject([{ quantity: 2 }]);
});

test("the cart's code is cancelled", async ({ world, shop }) => {
  const first = await sell(world, shop);

  await sell(world, shop, { paymentId: await paySticker(shop), replacesSaleId: first.id });

  expect((await shop.order(first.id)).status).toBe('cancelled');
});

test('a repeat of the request gives the same sale', async ({ world, shop }) => {
  const paymentId = await paySticker(shop);
  const sale = await sell(world, shop, { paymentId });

  expect(await sell(world, shop, { id: sale.id, paymentId })).toEqual(sale);
});

test('of ten carts that race for one payment, one gets it', async ({ world, shop }) => {
  const paymentId = await paySticker(shop);

  const replies = await Promise.all(Array.from({ length: 10 }, () => sell(world, shop, { paymentId })));

  expect(replies.filter(({ code }) => code !== 'payment_already_used')).toMatchObject([{ status: 'paid' }]);
});

test('a payment that is one rupiah short is refused', async ({ world, shop }) => {
  expect((await sell(world, shop, { paymentId: await paySticker(shop, 17_999) })).code).toBe('payment_too_small');
});

test('a payment above the total is marked', async ({ world, shop }) => {
  expect((await sell(world, shop, { paymentId: await paySticker(shop, 20_000) })).transaction.oddities).toEqual([
    'overpaid',
  ]);
});

test("a dynamic code's payment is refused", async ({ world, shop }) => {
  await world.gateway.pay(await shop.createOrder(18_000));
  const [{ id: paymentId }] = await shop.transactions();

  expect((await sell(world, shop, { paymentId })).code).toBe('payment_already_used');
});

test('a cart whose own code was paid takes no other payment', async ({ world, shop }) => {
  const first = await sell(world, shop);
  await world.gateway.pay(first.qrOrder);

  expect((await sell(world, shop, { paymentId: await paySticker(shop), replacesSaleId: first.id })).code).toBe(
    'sale_already_paid',
  );
});

test('a refunded payment is refused', async ({ world }) => {
  const shop = await world.openShop({ balance: 100_000 });
  const paymentId = await paySticker(shop);
  await refund(shop, paymentId);

  expect((await sell(world, shop, { paymentId })).code).toBe('already_refunded');
});

test('when a cart and a refund race for a payment, no goods stay sold', async ({ world }) => {
  const shop = await world.openShop({ balance: 100_000 });
  const paymentId = await paySticker(shop);

  const [refunded] = await Promise.all([refund(shop, paymentId), sell(world, shop, { paymentId })]);

  expect(refunded.body.status).toBe('completed');
  expect((await goodsSold(world)).filter(({ quantity }) => quantity !== 0)).toEqual([]);
});

test("another shop's order that shares the sale's id has nothing to do with it", async ({ world, shop }) => {
  const neighbour = await world.openShop();
  const order = await neighbour.createOrder(18_000);
  await sell(world, shop, { id: order.id, paymentId: await paySticker(shop) });

  await world.gateway.pay(order);

  expect(await neighbour.transactions()).toMatchObject([{ saleId: null }]);
});

test('only payments that are recent, unclaimed and large enough are offered', async ({ world, shop }) => {
  await paySticker(shop);
  world.clock.advanceMinutes(61);
  await paySticker(shop, 17_999);
  await sell(world, shop, { paymentId: await paySticker(shop) });
  const id = await paySticker(shop);

  expect((await shop.owner.get('/payments/attachable?amount=18000')).body.items).toMatchObject([{ id }]);
});
