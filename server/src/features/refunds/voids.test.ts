import { expect } from 'vitest';
import { WRONG_PIN } from '../../../../test/support/pin';
import { refund } from '../../../../test/support/refunds';
import { cashSale } from '../../../../test/support/sales';
import { test as serverTest } from '../../../../test/support/serverTest';

const test = serverTest.extend(
  'sale',
  async ({ world, shop }) => (await shop.owner.post('/sales', cashSale(world))).body,
);

test('a void adds a refund row and marks the sale, for a cashier too', async ({ shop, sale }) => {
  const cashier = await shop.addCashier();

  await refund(shop, sale.transaction.id);

  expect((await cashier.get('/transactions')).body.items).toMatchObject([
    { type: 'refund', refundMethod: 'cash', gross: 18_000, status: 'success', note: 'Salah ketik' },
    { type: 'cash_in', refund: { status: 'success' } },
  ]);
});

test("a void lowers today's total, and leaves the balance alone", async ({ shop, sale }) => {
  await refund(shop, sale.transaction.id);

  expect((await shop.owner.get('/home')).body).toMatchObject({ balance: 0, today: { total: 0, refunded: 18_000 } });
});

test("a void on the next day takes the sale's goods out of the best sellers", async ({ world, shop, sale }) => {
  world.clock.advanceMinutes(24 * 60);

  await refund(shop, sale.transaction.id);

  expect((await shop.owner.get('/reports/best-sellers?to=2025-03-14')).body.items).toEqual([]);
});

test('a suspended shop can void a sale', async ({ shop, sale }) => {
  await shop.update({ status: 'suspended' });

  expect((await refund(shop, sale.transaction.id)).body.status).toBe('completed');
});

test.for([
  { fields: { pin: WRONG_PIN }, code: 'wrong_pin' },
  { fields: { reason: ' ' }, code: 'invalid_request' },
])('a void with $fields is refused', async ({ fields, code }, { shop, sale }) => {
  expect((await refund(shop, sale.transaction.id, fields)).body.code).toBe(code);
});

test("a refund row can't itself be refunded", async ({ shop, sale }) => {
  const { body } = await refund(shop, sale.transaction.id);

  expect((await refund(shop, body.refundTransactionId)).body.code).toBe('not_refundable');
});

test("another shop's sale can't be voided", async ({ world, sale }) => {
  expect((await refund(await world.openShop(), sale.transaction.id)).status).toBe(404);
});
