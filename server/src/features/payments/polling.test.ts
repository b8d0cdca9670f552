import { describe, expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';

describe('an order whose notice never comes', () => {
  test('is found by polling', async ({ world, shop }) => {
    const { id, payload } = await shop.createOrder(25_000);
    await world.gateway.pay({ payload, notify: false });

    await world.advanceMinutes(1);

    expect(await shop.order(id)).toMatchObject({ status: 'paid' });
  });

  test('is found when the acquirer comes back, hours after the deadline', async ({ world, shop }) => {
    const { id, payload } = await shop.createOrder(25_000);
    await world.gateway.pay({ payload, notify: false });
    world.gateway.goDown();
    await world.advanceMinutes(120);
    world.gateway.comeBack();

    await world.advanceMinutes(60);

    expect(await shop.order(id)).toMatchObject({ status: 'paid' });
  });

  test('is found at once by Check status', async ({ world, shop }) => {
    const { id, payload } = await shop.createOrder(25_000);
    await world.gateway.pay({ payload, notify: false });

    const { body } = await shop.owner.post(`/qr-orders/${id}/check`);

    expect(body.status).toBe('paid');
  });
});

test('a notice that follows the poll adds nothing', async ({ world, shop }) => {
  const { payload } = await shop.createOrder(25_000);
  const notice = await world.gateway.pay({ payload, notify: false });
  await world.advanceMinutes(1);

  await world.gateway.sendNotice(notice);

  expect(await shop.balance()).toBe(24_925);
  expect(await world.cases()).toEqual([]);
});

test('more orders than are polled at once are all found, by two servers together', async ({ world, shop }) => {
  const other = await world.startServer();
  const orders = await Promise.all(Array.from({ length: 45 }, () => shop.createOrder(1_000)));
  await Promise.all(orders.map(({ payload }) => world.gateway.pay({ payload, notify: false })));
  world.clock.advanceMinutes(1);

  await Promise.all([world.runDueWork(), other.server.dueWork.runNow()]);

  expect(await shop.transactions()).toHaveLength(45);
});

test("Check status doesn't pass an acquirer's silence off as unpaid", async ({ world, shop }) => {
  const { id } = await shop.createOrder(25_000);
  world.gateway.goDown();

  const { body } = await shop.owner.post(`/qr-orders/${id}/check`);

  expect(body.code).toBe('provider_unreachable');
});

describe('an order past its deadline', () => {
  test('reads as expired before any work has run', async ({ world, shop }) => {
    const { id } = await shop.createOrder(25_000);

    world.clock.advanceMinutes(15);

    expect(await shop.order(id)).toMatchObject({ status: 'expired', confirmedUnpaid: false });
  });

  test('is confirmed unpaid by the acquirer', async ({ world, shop }) => {
    const { id } = await shop.createOrder(25_000);

    await world.advanceMinutes(15);

    expect(await shop.order(id)).toMatchObject({ status: 'expired', confirmedUnpaid: true });
  });

  test('stays unconfirmed while the acquirer is down', async ({ world, shop }) => {
    const { id } = await shop.createOrder(25_000);
    world.gateway.goDown();

    await world.advanceMinutes(15);

    expect(await shop.order(id)).toMatchObject({ status: 'expired', confirmedUnpaid: false });
  });
});

test('a payment that settles just after the deadline, with its notice lost, is still found', async ({
  world,
  shop,
}) => {
  const { id, payload } = await shop.createOrder(25_000);
  await world.advanceMinutes(15);
  await world.gateway.pay({ payload, late: true, notify: false });

  await world.advanceMinutes(10);

  expect(await shop.order(id)).toMatchObject({ status: 'paid' });
});

test("Check status doesn't call an order unpaid while its payment is with the operator", async ({ world, shop }) => {
  const { id, payload } = await shop.createOrder(25_000);
  const notice = await world.gateway.pay({ payload, notify: false });
  await world.gateway.sendNotice({ ...notice, nmid: 'ID1099999999999' });

  const { body } = await shop.owner.post(`/qr-orders/${id}/check`);

  expect(body.code).toBe('payment_under_review');
});
