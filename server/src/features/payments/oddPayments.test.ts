import { describe, expect } from 'vitest';
import { toPayment } from '../../../../dev/fakes/standInNotice';
import { test } from '../../../../test/support/serverTest';
import { recordPayments } from './recordPayments';

describe('a payment for an order', () => {
  test('pays it, and nothing is odd', async ({ world, shop }) => {
    const { id, payload } = await shop.createOrder(25_000);

    await world.gateway.pay({ payload });

    expect(await shop.order(id)).toMatchObject({ status: 'paid', payments: [{ gross: 25_000, oddities: [] }] });
  });

  test('leaves another order of the same amount open', async ({ world, shop }) => {
    const first = await shop.createOrder(25_000);
    const second = await shop.createOrder(25_000);

    await world.gateway.pay({ payload: second.payload });

    expect(await shop.order(first.id)).toMatchObject({ status: 'open' });
  });

  test('after its expiry pays it, marked late', async ({ world, shop }) => {
    const { id, payload } = await shop.createOrder(25_000);
    await world.advanceMinutes(16);

    await world.gateway.pay({ payload, late: true });

    expect(await shop.order(id)).toMatchObject({
      status: 'paid',
      confirmedUnpaid: false,
      payments: [{ oddities: ['late'] }],
    });
  });

  test('after its cancellation pays it, marked late', async ({ world, shop }) => {
    const { id, payload } = await shop.createOrder(25_000);
    await shop.owner.post(`/qr-orders/${id}/cancel`);

    await world.gateway.pay({ payload, late: true });

    expect(await shop.order(id)).toMatchObject({ status: 'paid', payments: [{ oddities: ['late'] }] });
  });

  test('that is paid already is credited, marked extra', async ({ world, shop }) => {
    const { payload } = await shop.createOrder(25_000);
    await world.gateway.pay({ payload });

    await world.gateway.pay({ payload, late: true });

    expect(await shop.transactions()).toMatchObject([{ oddities: [] }, { oddities: ['extra'] }]);
    expect(await shop.balance()).toBe(49_850);
  });

  test('that races with nine others pays it once, and the rest are extra', async ({ world, shop }) => {
    const { payload } = await shop.createOrder(25_000);

    await Promise.all(Array.from({ length: 10 }, () => world.gateway.pay({ payload, late: true })));

    const oddities = (await shop.transactions()).map((transaction) => transaction.oddities);
    expect(oddities).toEqual([[], ...Array(9).fill(['extra'])]);
  });

  test('with too little is credited as received, and leaves it unpaid', async ({ world, shop }) => {
    const { id, payload } = await shop.createOrder(25_000);

    await world.gateway.pay({ payload, amount: 24_999 });

    expect(await shop.order(id)).toMatchObject({
      status: 'open',
      payments: [{ gross: 24_999, oddities: ['underpaid'] }],
    });
  });

  test('with too much is credited as received, and pays it', async ({ world, shop }) => {
    const { id, payload } = await shop.createOrder(25_000);

    await world.gateway.pay({ payload, amount: 27_000 });

    expect(await shop.order(id)).toMatchObject({
      status: 'paid',
      payments: [{ gross: 27_000, oddities: ['overpaid'] }],
    });
  });

  test("that we don't know is a payment to the sticker", async ({ world, shop }) => {
    await world.gateway.sendNotice(shop.notice({ orderRef: 'QO-7F3A' }));

    expect(await shop.transactions()).toMatchObject([{ gross: 50_000, sourceId: null, oddities: [] }]);
  });
});

describe('a payment that nobody can be credited with', () => {
  test('is acknowledged, and becomes one case however often it comes', async ({ world, shop }) => {
    const notice = shop.notice({ nmid: 'ID1099999999999' });

    expect(await world.gateway.sendNotice(notice)).toBe(200);
    expect(await world.gateway.sendNotice(notice)).toBe(200);

    expect(await world.cases()).toMatchObject([{ kind: 'unknown_merchant', details: { amount: 50_000 } }]);
  });

  test('stays with the operator when its NMID is issued later', async ({ world, shop }) => {
    const notice = shop.notice({ nmid: 'ID1099999999999' });
    await world.gateway.sendNotice(notice);
    const newShop = await world.openShop({ nmid: 'ID1099999999999' });

    await world.gateway.sendNotice(notice);

    expect(await newShop.balance()).toBe(0);
    expect(await world.cases()).toHaveLength(1);
  });

  test("includes one for another merchant's order", async ({ world, shop }) => {
    const neighbour = await world.openShop();
    const { payload } = await neighbour.createOrder(25_000);
    const notice = await world.gateway.pay({ payload, notify: false });

    await world.gateway.sendNotice({ ...notice, nmid: shop.nmid });

    expect([await shop.balance(), await neighbour.balance()]).toEqual([0, 0]);
    expect(await world.cases()).toMatchObject([{ kind: 'other_merchants_order' }]);
  });

  test('makes no second case when polling its order finds it again', async ({ world, shop }) => {
    const neighbour = await world.openShop();
    const { payload } = await neighbour.createOrder(25_000);
    const notice = await world.gateway.pay({ payload, notify: false });
    await world.gateway.sendNotice({ ...notice, nmid: shop.nmid });

    await world.advanceMinutes(1);

    expect(await world.cases()).toHaveLength(1);
  });
});

describe('a known reference', () => {
  test.for([
    ['amount', { amount: 60_000 }],
    ['day', { paidAt: '2025-03-13T10:00:00+07:00' }],
  ])('with another %s is not credited, and makes one case', async ([, difference], { world, shop }) => {
    const notice = shop.notice();
    await world.gateway.sendNotice(notice);

    await world.gateway.sendNotice({ ...notice, ...difference });
    await world.gateway.sendNotice({ ...notice, ...difference });

    expect(await shop.balance()).toBe(49_850);
    expect(await world.cases()).toMatchObject([{ kind: 'reference_reused', merchantId: shop.id }]);
  });

  test('for another merchant is not credited, and makes a case', async ({ world, shop }) => {
    const neighbour = await world.openShop();
    const notice = shop.notice();
    await world.gateway.sendNotice(notice);

    await world.gateway.sendNotice({ ...notice, nmid: neighbour.nmid });

    expect(await neighbour.balance()).toBe(0);
    expect(await world.cases()).toMatchObject([{ kind: 'reference_reused', merchantId: neighbour.id }]);
  });

  test('for another order of the same amount makes a case', async ({ world, shop }) => {
    const [first, second] = [await shop.createOrder(25_000), await shop.createOrder(25_000)];
    const { rrn } = await world.gateway.pay({ payload: first.payload });
    const notice = await world.gateway.pay({ payload: second.payload, notify: false });

    await world.gateway.sendNotice({ ...notice, rrn });

    expect(await world.cases()).toMatchObject([{ kind: 'reference_reused' }]);
  });

  test('with another time on the same Jakarta day is the same payment', async ({ world, shop }) => {
    const notice = shop.notice({ paidAt: '2025-03-13T17:30:00Z' });
    await world.gateway.sendNotice(notice);

    await world.gateway.sendNotice({ ...notice, paidAt: '2025-03-14T09:00:00+07:00' });

    expect(await world.cases()).toEqual([]);
  });
});

test("an order's payment that a statement dates the evening before is the same payment", async ({ world, shop }) => {
  const notice = await world.gateway.pay(await shop.createOrder(25_000));

  await world.gateway.sendNotice({ ...notice, paidAt: '2025-03-13T23:59:00+07:00' });

  expect(await world.cases()).toEqual([]);
});

test('one payment under two references, in one commit, is credited once and makes one case', async ({
  world,
  shop,
}) => {
  const payment = toPayment(shop.notice());

  await recordPayments(world.services, [payment, { ...payment, reference: 'A-1' }, payment]);

  expect(await shop.balance()).toBe(49_850);
  expect(await world.cases()).toMatchObject([{ kind: 'possible_duplicate' }]);
});
