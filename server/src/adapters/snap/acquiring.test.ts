import { parseQris } from '@qris/core/rules/qris';
import { describe, expect } from 'vitest';
import { test } from '../../../../test/providers/snapTest';

const AMOUNT = { value: '25000.00', currency: 'IDR' };
const THIS_WEEK = { from: new Date('2025-03-08'), to: new Date('2025-03-15'), page: 0 };

async function openOrder(provider, gateway) {
  const { acquirerMerchantId } = provider.fake.enrol({ name: 'Kopi', city: 'Depok', postalCode: '16411', mcc: '5812' });
  const request = {
    orderReference: '1'.repeat(24),
    acquirerMerchantId,
    amount: 25_000,
    expiresAt: new Date('2025-03-14T10:15:00+07:00'),
  };
  const { value } = await gateway.createQr(request);
  return { ...request, ...value };
}

describe('an order', () => {
  test('gets a code for its amount, also as a sub-merchant', async ({ provider }) => {
    const { payload } = await openOrder(provider, provider.connect({ SNAP_ACQUIRER_MERCHANT_ID: 'PLATFORM' }));

    expect(parseQris(payload).code).toMatchObject({ name: 'Kopi', amount: 25_000 });
  });

  test("gets no code that holds a character which can't be stored", async ({ provider, gateway }) => {
    const request = await openOrder(provider, gateway);
    const { staticQrPayload } = provider.fake.enrol({ name: 'Kopi', city: 'Depok', postalCode: '1641\0', mcc: '5812' });
    provider.answerNext({ responseCode: '2004700', qrContent: staticQrPayload });

    expect(await gateway.createQr(request)).toEqual({ kind: 'unknown' });
  });

  test('gets its code when it is asked for again after a time-out', async ({ provider, gateway }) => {
    provider.fake.setNextOutcome('qr', 'succeed_then_timeout');
    const request = await openOrder(provider, gateway);

    expect((await gateway.createQr(request)).kind).toBe('succeeded');
  });

  test("is refused if the acquirer has made its code and won't give it again", async ({ provider, gateway }) => {
    const request = await openOrder(provider, gateway);
    provider.answerNext({ responseCode: '4094701' });

    expect((await gateway.createQr(request)).kind).toBe('refused');
  });

  test("is paid its own amount, when the acquirer's answer has none", async ({ provider, gateway }) => {
    const order = await openOrder(provider, gateway);
    provider.answerNext({ responseCode: '2005100', latestTransactionStatus: '00', originalReferenceNo: 'A1' });

    expect(await gateway.queryQr(order)).toMatchObject({ value: { payment: { amount: 25_000 } } });
  });

  test('is unpaid until it is paid', async ({ provider, gateway }) => {
    const order = await openOrder(provider, gateway);
    expect((await gateway.queryQr(order)).value).toEqual({ state: 'unpaid' });

    const { rrn } = await provider.fake.pay({ payload: order.payload, notify: false });
    expect((await gateway.queryQr(order)).value.payment).toMatchObject({ rrn, amount: 25_000 });
  });

  test("can't be paid once it is cancelled", async ({ provider, gateway }) => {
    const order = await openOrder(provider, gateway);

    expect((await gateway.cancelQr(order)).kind).toBe('succeeded');
    expect(provider.fake.books.openOrders()).toEqual([]);
  });

  test.for([
    ['is being paid', { latestTransactionStatus: '02' }],
    ['has a status that is not listed', { latestTransactionStatus: '42' }],
    ['is paid, with no reference to count it once by', { latestTransactionStatus: '00', amount: AMOUNT }],
  ])('that %s is unknown', async ([, fields], { provider, gateway }) => {
    const order = await openOrder(provider, gateway);
    provider.answerNext({ responseCode: '2005100', ...fields });

    expect(await gateway.queryQr(order)).toEqual({ kind: 'unknown' });
  });
});

describe('the history', () => {
  test('gives a payment the reference and the time that a query gives it', async ({ provider, gateway }) => {
    const order = await openOrder(provider, gateway);
    await provider.fake.pay({ payload: order.payload, notify: false });
    const { payment } = (await gateway.queryQr(order)).value;

    expect((await gateway.listPayments(THIS_WEEK)).value.payments).toEqual([payment]);
  });

  test('holds only money that arrived, and counts the payments that it cannot read', async ({ provider, gateway }) => {
    const row = (type, status, referenceNo) => ({ type, status, amount: AMOUNT, additionalInfo: { referenceNo } });
    const others = [row('REFUND', 'SUCCESS', 'B'), row('SEND_MONEY', 'SUCCESS', 'C'), row('PAYMENT', 'INIT', 'D')];
    provider.answerNext({
      responseCode: '2001200',
      detailData: [row('PAYMENT', 'SUCCESS', 'A'), row('PAYMENT', 'SUCCESS'), ...others],
    });

    expect((await gateway.listPayments(THIS_WEEK)).value).toMatchObject({
      payments: [{ reference: 'A' }],
      unreadableRows: [expect.stringContaining('PAYMENT')],
      isLast: false,
    });
  });

  test('is unknown, and not empty, if its first page has no list of rows', async ({ provider, gateway }) => {
    provider.answerNext({ responseCode: '2001200' });

    expect(await gateway.listPayments(THIS_WEEK)).toEqual({ kind: 'unknown' });
  });

  test('ends on an empty page', async ({ gateway }) => {
    expect((await gateway.listPayments(THIS_WEEK)).value.isLast).toBe(true);
  });
});
