import { expect } from 'vitest';
import { test } from '../../../../test/providers/snapTest';

const PAYOUT = {
  reference: '1'.repeat(24),
  bankCode: '014',
  accountNumber: '0123456789',
  accountName: 'PEMILIK DEMO',
  amount: 97_500,
  createdAt: new Date('2025-03-14T03:00:00Z'),
};

test("an inquiry gives the bank's name for an account", async ({ gateway }) => {
  expect((await gateway.inquireAccount(PAYOUT)).value).toEqual({ accountName: 'PEMILIK DEMO' });
});

test('a transfer is pending until its status says that it arrived', async ({ provider, gateway }) => {
  expect((await gateway.sendPayout(PAYOUT)).value).toEqual({ state: 'pending' });
  expect((await gateway.queryPayout(PAYOUT)).value).toEqual({ state: 'completed' });
  expect(provider.fake.banks.payouts('completed')).toMatchObject([{ accountNumber: '0123456789', amount: 97_500 }]);
});

test("a refused transfer comes with the provider's words", async ({ provider, gateway }) => {
  provider.answerNext({ responseCode: '4031818', responseMessage: 'Inactive Account' });

  expect(await gateway.sendPayout(PAYOUT)).toEqual({ kind: 'refused', message: 'Inactive Account' });
});

test.for(['5001801', '5041800', '4091800', '4091801', '4041818', '4031816', '4291800', '4031899'])(
  'a transfer answered with %s is unknown',
  async (responseCode, { provider, gateway }) => {
    provider.answerNext({ responseCode, responseMessage: 'Not sure' });

    expect(await gateway.sendPayout(PAYOUT)).toEqual({ kind: 'unknown' });
  },
);

test("a transfer answered with a proxy's error page is unknown", async ({ provider, gateway }) => {
  provider.answerNext('<h1>Bad Gateway</h1>');

  expect(await gateway.sendPayout(PAYOUT)).toEqual({ kind: 'unknown' });
});

test.for([
  ['03', 'pending'],
  ['04', 'failed'],
  ['05', 'failed'],
  ['06', 'failed'],
  ['07', 'not_found'],
  ['09', 'pending'],
])('status %s is %s', async ([latestTransactionStatus, state], { provider, gateway }) => {
  provider.answerNext({ responseCode: '2003600', latestTransactionStatus });

  expect((await gateway.queryPayout(PAYOUT)).value.state).toBe(state);
});

test('a transfer that the provider has no record of is not found, and not failed', async ({ provider, gateway }) => {
  provider.answerNext({ responseCode: '4043601' });

  expect((await gateway.queryPayout(PAYOUT)).value).toEqual({ state: 'not_found' });
});

test("a provider's own bank codes are used", async ({ provider }) => {
  await provider.connect({ SNAP_PAYOUT_BANK_CODES: '002=0020307,014=0140397' }).sendPayout(PAYOUT);

  expect(provider.fake.banks.payouts('completed')).toMatchObject([{ bankCode: '0140397' }]);
});

test("an account at the provider's own bank is paid within that bank", async ({ provider }) => {
  await provider.connect({ SNAP_PAYOUT_SOURCE_BANK: '014' }).sendPayout(PAYOUT);

  const body = { amount: { value: '97500.00', currency: 'IDR' }, transactionDate: '2025-03-14T10:00:00+07:00' };
  expect(provider.calls).toMatchObject([{ path: '/v1.0/transfer-intrabank', body }]);
});
