import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { cashSale, COFFEE, goodsSold } from '../../../../test/support/sales';
import { test } from '../../../../test/support/serverTest';
import { tally } from '../../../../test/support/signIn';
import { openStream } from '../../../../test/support/stream';

test('the server works out the total and the change itself', async ({ world, shop }) => {
  const { body } = await shop.owner.post('/sales', cashSale(world, { total: 1, change: 1 }));

  expect(body).toMatchObject({ status: 'paid', total: 18_000, tendered: 20_000, change: 2_000 });
});

test('a cash sale is booked at its total, with no fee', async ({ world, shop }) => {
  const { body } = await shop.owner.post('/sales', cashSale(world));

  expect(await shop.transactions()).toMatchObject([{ type: 'cash_in', gross: 18_000, fee: 0, saleId: body.id }]);
});

test("cash raises today's total, and never the balance", async ({ world, shop }) => {
  await shop.owner.post('/sales', cashSale(world));

  expect((await shop.owner.get('/home')).body).toMatchObject({ balance: 0, today: { total: 18_000, count: 1 } });
});

test("a cash sale reaches the shop's other phones without being announced", async ({ world, shop }) => {
  const stream = await openStream(world.url, shop.owner.token);

  await shop.owner.post('/sales', cashSale(world));

  await expect.poll(stream.events).toMatchObject([{ event: { type: 'transaction' } }]);
});

test("a day's goods add up by product, and leave out typed amounts", async ({ world, shop }) => {
  const items = [
    { ...COFFEE, qty: 1 },
    { ...COFFEE, price: 8_000, qty: 1 },
    { name: '', price: 1_000, qty: 1 },
  ];

  await shop.owner.post('/sales', cashSale(world));
  await shop.owner.post('/sales', cashSale(world, { items }));

  expect(await goodsSold(world)).toMatchObject([{ day: '2025-03-14', name: 'Kopi Susu', quantity: 4, gross: 38_000 }]);
});

test('a cart may be given away', async ({ world, shop }) => {
  const { body } = await shop.owner.post('/sales', cashSale(world, { discount: 20_000, tendered: 0 }));

  expect(body).toMatchObject({ total: 0, change: 0 });
});

test.for([
  { fields: { tendered: 17_999 }, code: 'tendered_too_low' },
  { fields: { discount: 20_001 }, code: 'discount_too_large' },
  { fields: { items: [{ ...COFFEE, price: 9_999_999_999_999, qty: 9_999 }] }, code: 'total_too_large' },
  { fields: { items: [] }, code: 'invalid_request' },
])('a sale that does not add up is refused with $code', async ({ fields, code }, { world, shop }) => {
  expect((await shop.owner.post('/sales', cashSale(world, fields))).body.code).toBe(code);
});

test('a suspended shop can sell for cash', async ({ world, shop }) => {
  await shop.update({ status: 'suspended' });

  expect((await shop.owner.post('/sales', cashSale(world))).status).toBe(200);
});

test('a sale that arrives the next day keeps its own time', async ({ world, shop }) => {
  const sale = cashSale(world);
  world.clock.advanceMinutes(24 * 60);

  const { body } = await shop.owner.post('/sales', sale);

  expect(body.transaction.createdAt).toBe(sale.createdAt);
});

test.for(['2030-01-01T00:00:00Z', '1970-01-01T00:00:00Z'])(
  'the time %s becomes the time of arrival',
  async (createdAt, { world, shop }) => {
    const { body } = await shop.owner.post('/sales', cashSale(world, { createdAt }));

    expect(body.createdAt).toMatch(/^2025-03-14T03:00/);
  },
);

test('one sale sent 20 times at once is recorded once', async ({ world, shop }) => {
  const sale = cashSale(world, { items: [{ name: 'Kerupuk', price: 5_000, qty: 1 }] });

  const replies = await Promise.all(Array.from({ length: 20 }, () => shop.owner.post('/sales', sale)));

  expect(tally(replies)).toEqual({ ok: 20 });
  expect(await shop.transactions()).toHaveLength(1);
});

test('a retry by another member, with another time, gives the first result', async ({ world, shop }) => {
  const cashier = await shop.addCashier();
  const sale = cashSale(world);
  await cashier.post('/sales', sale);

  const { body } = await shop.owner.post('/sales', { ...sale, createdAt: '2030-01-01T00:00:00Z' });

  expect(body).toMatchObject({ cashierUid: cashier.uid, createdAt: sale.createdAt });
});

test('the same id with another discount is refused', async ({ world, shop }) => {
  const sale = cashSale(world);
  await shop.owner.post('/sales', sale);

  expect((await shop.owner.post('/sales', { ...sale, discount: 0 })).body.code).toBe('id_reused');
});

test('a sale may name a cashier who has since been removed', async ({ world, shop }) => {
  const { uid } = await shop.addCashier();
  await shop.owner.delete(`/staff/${uid}`);

  const { body } = await shop.owner.post('/sales', cashSale(world, { cashierUid: uid }));

  expect(body.cashierUid).toBe(uid);
});

test("a sale that names another shop's cashier is refused", async ({ world, shop }) => {
  const other = await world.openShop();

  const { body } = await shop.owner.post('/sales', cashSale(world, { cashierUid: other.owner.uid }));

  expect(body.code).toBe('unknown_cashier');
});

test('Home gives the furthest position recorded from a queue, even after a late repeat', async ({ world, shop }) => {
  const id = randomUUID();
  const first = cashSale(world, { queue: { id, position: 1 } });
  await shop.owner.post('/sales', first);
  await shop.owner.post('/sales', cashSale(world, { queue: { id, position: 2 } }));

  await shop.owner.post('/sales', first);

  expect((await shop.owner.get(`/home?queueId=${id}`)).body).toMatchObject({ queuePosition: 2, today: { count: 2 } });
});

test("a refused sale doesn't move its queue's position", async ({ world, shop }) => {
  const id = randomUUID();

  await shop.owner.post('/sales', cashSale(world, { tendered: 1, queue: { id, position: 1 } }));

  expect((await shop.owner.get(`/home?queueId=${id}`)).body.queuePosition).toBe(0);
});
