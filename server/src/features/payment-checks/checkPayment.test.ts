import { describe, expect } from 'vitest';
import { toPayment } from '../../../../dev/fakes/standInNotice';
import { test } from '../../../../test/support/serverTest';
import { openCase } from '../cases/openCase';
import { recordPayments } from '../payments/recordPayments';

const RRN = '412300998877';
const check = async (member, reference) => (await member.post('/payments/check', { reference })).body;

describe('a payment is found', () => {
  test.for(['CA69', '52b0 ca69', '56a852b0ca69'])(
    'by %s, even while the acquirer is down',
    async (typed, { world, shop }) => {
      await world.gateway.sendNotice(shop.notice({ rrn: '56a852b0ca69' }));
      world.gateway.goDown();

      expect(await check(await shop.addCashier(), typed)).toMatchObject({
        answer: 'found',
        matches: [{ gross: 50_000 }],
      });
    },
  );

  test('at the acquirer when its notice was lost, and is credited once', async ({ world, shop }) => {
    world.gateway.books.addPayment(shop.notice({ rrn: RRN }));

    const answers = await Promise.all([check(shop.owner, '8877'), check(shop.owner, '8877')]);

    expect(answers).toMatchObject([{ answer: 'found' }, { answer: 'found' }]);
    expect(await shop.balance()).toBe(49_850);
  });

  test('at the acquirer although an old payment ends alike', async ({ world, shop }) => {
    await world.gateway.sendNotice(shop.notice({ rrn: '000000008877', paidAt: '2025-03-01T10:15:00+07:00' }));
    world.gateway.books.addPayment(shop.notice({ rrn: RRN }));

    expect((await check(shop.owner, '8877')).matches).toMatchObject([{ rrn: RRN }]);
  });
});

describe('a payment is not received', () => {
  test('when only its last four digits match', async ({ world, shop }) => {
    await world.gateway.sendNotice(shop.notice({ rrn: RRN }));

    expect((await check(shop.owner, '118877')).answer).toBe('not_received');
  });

  test('when it went to another shop', async ({ world, shop }) => {
    await world.gateway.sendNotice((await world.openShop()).notice({ rrn: RRN }));

    expect((await check(shop.owner, RRN)).answer).toBe('not_received');
  });
});

describe('a check is refused, and never says "not received",', () => {
  test.for(['timeout', 'refuse'])('after a %s from the acquirer', async (outcome, { world, shop }) => {
    world.gateway.setNextOutcome('history', outcome);

    expect((await check(shop.owner, RRN)).code).toBe('provider_unreachable');
  });

  test.for([
    ['never ends', () => ({ isLast: false })],
    ['has an unreadable row', () => ({ unreadableRows: ['{}'] })],
    ['has a payment with no RRN', (shop) => ({ payments: [{ ...toPayment(shop.notice()), rrn: null }] })],
  ])('when the history %s', async ([, oddity], { world, shop }) => {
    const value = { payments: [], unreadableRows: [], isLast: true, ...oddity(shop) };
    world.gateway.listPayments = async () => ({ kind: 'succeeded', value });

    expect((await check(shop.owner, RRN)).code).toBe('provider_unreachable');
  });

  test('when the payment arrived, but became a case', async ({ world, shop }) => {
    const elsewhere = await (await world.openShop()).createOrder(50_000);
    const [{ orderReference }] = world.gateway.books.openOrders();
    await world.gateway.sendNotice(shop.notice({ rrn: RRN, amount: elsewhere.amount, orderRef: orderReference }));

    expect((await check(shop.owner, RRN)).code).toBe('payment_under_review');
  });
});

test("an amount lists only today's payments of exactly that amount", async ({ world, shop }) => {
  await world.gateway.sendNotice(shop.notice({ amount: 25_000, paidAt: '2025-03-13T23:59:00+07:00' }));
  await shop.paySticker(26_000);
  const { rrn } = await shop.paySticker(25_000);

  expect((await shop.owner.get('/payments/today?amount=25000')).body.items).toMatchObject([{ rrn }]);
});

test('a check credits nothing twice when the history names a payment differently', async ({ world, shop }) => {
  const payment = toPayment(await shop.paySticker(50_000));
  const value = { payments: [{ ...payment, reference: 'another name' }], unreadableRows: [], isLast: true };
  world.gateway.listPayments = async () => ({ kind: 'succeeded', value });
  world.clock.advanceMinutes(10);

  await check(shop.owner, payment.rrn);

  expect(await shop.balance()).toBe(49_850);
});

test('a check leaves a possible duplicate to the operator', async ({ world, shop }) => {
  world.gateway.books.addPayment(shop.notice({ rrn: RRN }));
  await openCase(
    world.db,
    { kind: 'possible_duplicate', subject: RRN, merchantId: null, details: {} },
    world.clock.now(),
  );

  expect((await check(shop.owner, RRN)).code).toBe('payment_under_review');
});

describe('an old payment that ends alike', () => {
  test.beforeEach(async ({ world, shop }) => {
    await world.gateway.sendNotice(shop.notice({ rrn: RRN, paidAt: '2025-01-10T10:00:00+07:00' }));
  });

  test("doesn't make four digits count as received", async ({ shop }) => {
    expect((await check(shop.owner, '8877')).answer).toBe('not_received');
  });

  test("doesn't hide that the acquirer is down", async ({ world, shop }) => {
    world.gateway.goDown();

    expect((await check(shop.owner, '8877')).code).toBe('provider_unreachable');
  });

  test('is found by its whole reference', async ({ shop }) => {
    expect((await check(shop.owner, RRN)).answer).toBe('found');
  });
});

describe('when the history and a notice describe one payment differently', () => {
  function listInHistory(world, payment) {
    const value = { payments: [payment], unreadableRows: [], isLast: true };
    world.gateway.listPayments = async () => ({ kind: 'succeeded', value });
  }

  test('a notice that follows the check is a case, and not a second credit', async ({ world, shop }) => {
    const notice = shop.notice({ rrn: RRN });
    listInHistory(world, { ...toPayment(notice), reference: 'another name' });
    await check(shop.owner, RRN);

    await world.gateway.sendNotice(notice);

    expect(await shop.balance()).toBe(49_850);
    expect(await world.cases()).toMatchObject([{ kind: 'possible_duplicate' }]);
  });

  test("the notice's RRN stands in for one that the history lacks", async ({ world, shop }) => {
    const payment = { ...toPayment(shop.notice()), reference: 'A1' };
    await recordPayments(world.services, [payment]);
    listInHistory(world, { ...payment, rrn: null });

    expect((await check(shop.owner, 'zzzz')).answer).toBe('not_received');
  });

  test("the history's RRN finds a payment whose notice had none", async ({ world, shop }) => {
    const payment = { ...toPayment(shop.notice()), reference: 'A1' };
    await recordPayments(world.services, [{ ...payment, rrn: null }]);
    listInHistory(world, payment);

    expect((await check(shop.owner, payment.rrn)).matches).toMatchObject([{ gross: 50_000 }]);
  });
});
