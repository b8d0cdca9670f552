import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';

test('a cancelled order is confirmed unpaid', async ({ shop }) => {
  const { id } = await shop.createOrder(25_000);

  const { body } = await shop.owner.post(`/qr-orders/${id}/cancel`);

  expect(body).toMatchObject({ status: 'cancelled', confirmedUnpaid: true });
});

test("a cancelled code can't be paid", async ({ world, shop }) => {
  const { id, payload } = await shop.createOrder(25_000);

  await shop.owner.post(`/qr-orders/${id}/cancel`);

  await expect(world.gateway.pay({ payload })).rejects.toThrow('This code was cancelled');
});

test('cancelling a paid order answers paid', async ({ world, shop }) => {
  const { id, payload } = await shop.createOrder(25_000);
  await world.gateway.pay({ payload });

  const { body } = await shop.owner.post(`/qr-orders/${id}/cancel`);

  expect(body.status).toBe('paid');
});

test("cancelling an order whose notice hasn't come yet answers paid", async ({ world, shop }) => {
  const { id, payload } = await shop.createOrder(25_000);
  await world.gateway.pay({ payload, notify: false });

  const { body } = await shop.owner.post(`/qr-orders/${id}/cancel`);

  expect(body.status).toBe('paid');
});

test('cancelling an expired order leaves it expired', async ({ world, shop }) => {
  const { id } = await shop.createOrder(25_000);
  world.clock.advanceMinutes(15);

  const { body } = await shop.owner.post(`/qr-orders/${id}/cancel`);

  expect(body.status).toBe('expired');
});

test("a cancellation that the acquirer didn't hear is not confirmed", async ({ world, shop }) => {
  const { id } = await shop.createOrder(25_000);
  world.gateway.setNextOutcome('cancel', 'timeout');

  const { body } = await shop.owner.post(`/qr-orders/${id}/cancel`);

  expect(body).toMatchObject({ status: 'cancelled', confirmedUnpaid: false });
});

test("a cancellation that the acquirer didn't hear is sent again", async ({ world, shop }) => {
  const { id } = await shop.createOrder(25_000);
  world.gateway.setNextOutcome('cancel', 'timeout');
  await shop.owner.post(`/qr-orders/${id}/cancel`);

  await world.advanceMinutes(1);

  expect(await shop.order(id)).toMatchObject({ status: 'cancelled', confirmedUnpaid: true });
});

test("another shop can't cancel an order", async ({ world, shop }) => {
  const { id } = await shop.createOrder(25_000);
  const neighbour = await world.openShop();

  const { status } = await neighbour.owner.post(`/qr-orders/${id}/cancel`);

  expect(status).toBe(404);
  expect(await shop.order(id)).toMatchObject({ status: 'open' });
});

test('a code that the acquirer refuses to cancel is not called unpaid', async ({ world, shop }) => {
  const { id } = await shop.createOrder(25_000);
  world.gateway.setNextOutcome('cancel', 'refuse');

  const { body } = await shop.owner.post(`/qr-orders/${id}/cancel`);

  expect(body).toMatchObject({ status: 'cancelled', confirmedUnpaid: false });
});
