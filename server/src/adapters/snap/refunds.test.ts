import { expect } from 'vitest';
import { test } from '../../../../test/providers/snapTest';

async function refundOfNewPayment({ fake }) {
  const { acquirerMerchantId, staticQrPayload } = fake.enrol({
    name: 'Kopi',
    city: 'Depok',
    postalCode: '16411',
    mcc: '5812',
  });
  const { rrn, amount } = await fake.pay({ payload: staticQrPayload, amount: 25_000, notify: false });
  return {
    reference: '2'.repeat(24),
    acquirerMerchantId,
    paymentReference: `A${rrn}`,
    orderReference: null,
    amount,
    reason: 'Salah bayar',
  };
}

test('a payment is still paid until it is refunded', async ({ provider, gateway }) => {
  const refund = await refundOfNewPayment(provider);

  expect((await gateway.queryRefund(refund)).value).toEqual({ state: 'still_paid' });
  expect((await gateway.refundPayment(refund)).value).toEqual({ state: 'completed' });
  expect((await gateway.queryRefund(refund)).value).toEqual({ state: 'refunded' });
});

test('a refund that is sent again after a time-out is paid once', async ({ provider, gateway }) => {
  const refund = await refundOfNewPayment(provider);
  provider.fake.setNextOutcome('refund', 'succeed_then_timeout');

  expect((await gateway.refundPayment(refund)).kind).toBe('unknown');
  expect((await gateway.refundPayment(refund)).kind).toBe('succeeded');
  expect(provider.fake.refunds.list('completed')).toMatchObject([{ amount: 25_000 }]);
});

test.for(['06', '07'])(
  'status %s, which would decide a payout, says nothing of a refund',
  async (latestTransactionStatus, { provider, gateway }) => {
    provider.answerNext({ responseCode: '2005100', latestTransactionStatus });

    expect(await gateway.queryRefund(await refundOfNewPayment(provider))).toEqual({ kind: 'unknown' });
  },
);
