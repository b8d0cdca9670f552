import { parseQris } from '@qris/core/rules/qris';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';

test("a code carries the amount and the shop's NMID", async ({ shop }) => {
  const { payload } = await shop.createOrder(25_000);

  expect(parseQris(payload)).toMatchObject({ code: { kind: 'dynamic', amount: 25_000, nmid: shop.nmid } });
});

test('a code lasts 15 minutes', async ({ shop }) => {
  const { createdAt, expiresAt } = await shop.createOrder(25_000);

  expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(15 * 60_000);
});

test('the note is kept on the payment', async ({ world, shop }) => {
  const { payload } = await shop.createOrder(25_000, ' Meja "4" \\ 🍜 ');

  await world.gateway.pay({ payload });

  expect(await shop.transactions()).toMatchObject([{ note: 'Meja "4" \\ 🍜' }]);
});

test.for([
  [{ amount: 0 }, 'amount is too small'],
  [{ amount: 20.5 }, 'amount must be a whole number of rupiah'],
  [{ amount: 10_000_000_000_000 }, 'amount has more than 13 digits'],
  [{ amount: 1, note: 'x'.repeat(141) }, 'note is too long'],
  [{ amount: 1, note: 'a\u0000b' }, 'note holds a character that cannot be stored'],
])('a bad request is refused with its cause: %#', async ([fields, message], { shop }) => {
  const { body } = await shop.owner.post('/qr-orders', { id: randomUUID(), ...fields });

  expect(body).toEqual({ code: 'invalid_request', message });
});

test.for(['pending_review', 'suspended'])('a %s shop gets no code', async (status, { world }) => {
  const shop = await world.openShop({ status });

  const { body } = await shop.owner.post('/qr-orders', { id: randomUUID(), amount: 25_000 });

  expect(body.code).toBe('merchant_not_active');
});

test("an acquirer's refusal is passed on word for word", async ({ world, shop }) => {
  world.gateway.setNextOutcome('qr', 'refuse', 'Exceeds Transaction Amount Limit');

  const { body } = await shop.owner.post('/qr-orders', { id: randomUUID(), amount: 25_000_000 });

  expect(body).toEqual({ code: 'provider_refused', message: 'Exceeds Transaction Amount Limit' });
});

describe('when the acquirer times out', () => {
  test('the order is kept, with no code yet', async ({ world, shop }) => {
    world.gateway.setNextOutcome('qr', 'timeout');

    expect(await shop.createOrder(25_000)).toMatchObject({ status: 'open', payload: null });
  });

  test('the code is asked for again under the same reference', async ({ world, shop }) => {
    world.gateway.setNextOutcome('qr', 'succeed_then_timeout');
    const { id } = await shop.createOrder(25_000);

    await world.advanceMinutes(1);

    const { payload } = await shop.order(id);
    expect(world.gateway.books.openOrders()).toMatchObject([{ payload }]);
  });
});

describe('a request sent again', () => {
  test('ten times at once makes one code', async ({ world, shop }) => {
    const request = { id: randomUUID(), amount: 25_000 };

    const replies = await Promise.all(Array.from({ length: 10 }, () => shop.owner.post('/qr-orders', request)));

    expect(new Set(replies.map((reply) => reply.status))).toEqual(new Set([200]));
    expect(world.gateway.books.openOrders()).toHaveLength(1);
  });

  test('gets the first result, though the shop has since been suspended', async ({ shop }) => {
    const first = await shop.createOrder(25_000);
    await shop.update({ status: 'suspended' });

    const { body } = await shop.owner.post('/qr-orders', { id: first.id, amount: 25_000 });

    expect(body).toEqual(first);
  });

  test('with another amount is refused', async ({ shop }) => {
    const { id } = await shop.createOrder(25_000);

    expect(await shop.owner.post('/qr-orders', { id, amount: 26_000 })).toMatchObject({ status: 409 });
  });

  test('by another shop is refused', async ({ world, shop }) => {
    const { id } = await shop.createOrder(25_000);
    const neighbour = await world.openShop();

    expect(await neighbour.owner.post('/qr-orders', { id, amount: 25_000 })).toMatchObject({ status: 409 });
  });
});
