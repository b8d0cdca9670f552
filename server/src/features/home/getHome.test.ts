import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';

test("Home gives the balance, and today's gross total and count", async ({ shop }) => {
  await shop.paySticker(50_000);
  await shop.paySticker(10_000);

  const { body } = await shop.owner.get('/home');

  expect(body).toMatchObject({ balance: 59_820, today: { day: '2025-03-14', total: 60_000, count: 2 } });
});

test('a payment counts on the Jakarta day it was paid, not the day its notice came', async ({ world, shop }) => {
  await world.gateway.sendNotice(shop.notice({ amount: 1_000, paidAt: '2025-03-13T16:59:59Z' }));
  await world.gateway.sendNotice(shop.notice({ amount: 2_000, paidAt: '2025-03-13T17:00:00Z' }));

  const { body } = await shop.owner.get('/home');

  expect(body.today).toMatchObject({ total: 2_000, count: 1 });
});

test('Home lists the five latest transactions, newest first, even within one second', async ({ world, shop }) => {
  for (const amount of [1, 2, 3, 4, 5, 6]) {
    await world.gateway.sendNotice(shop.notice({ amount, paidAt: '2025-03-14T09:00:00+07:00' }));
  }

  const { body } = await shop.owner.get('/home');

  expect(body.latest.map((transaction) => transaction.gross)).toEqual([6, 5, 4, 3, 2]);
});

test('no reply about a payment gives a cashier the balance, a fee or a net amount', async ({ world, shop }) => {
  const cashier = await shop.addCashier();
  const { id, payload } = await shop.createOrder(50_000);
  await world.gateway.pay({ payload });
  const { transactionId } = await shop.order(id);

  const paths = ['/home', '/merchant', `/qr-orders/${id}`, `/transactions/${transactionId}`];
  const replies = await Promise.all(paths.map(cashier.get));

  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200, 200]);
  expect(JSON.stringify(replies)).not.toMatch(/"(balance|fee|net|rateBasisPoints)"/);
});
