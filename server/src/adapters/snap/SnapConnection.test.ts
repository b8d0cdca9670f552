import { expect } from 'vitest';
import { test } from '../../../../test/providers/snapTest';
import { snapSettings } from './settings';

const ORDER = { orderReference: '1'.repeat(24), acquirerMerchantId: 'M1', acquirerReference: null };
const tokenRequests = ({ calls }) => calls.filter(({ path }) => path.includes('access-token'));

test('calls share one token, until it is about to end', async ({ provider, gateway }) => {
  await Promise.all([gateway.queryQr(ORDER), gateway.queryQr(ORDER), gateway.queryQr(ORDER)]);
  expect(tokenRequests(provider)).toHaveLength(1);

  provider.clock.advanceMinutes(14.5);
  await gateway.queryQr(ORDER);
  expect(tokenRequests(provider)).toHaveLength(2);
});

test('a token that the provider has dropped is replaced, and the call made again', async ({ provider, gateway }) => {
  await gateway.queryQr(ORDER);
  provider.expireTokens();

  expect((await gateway.queryQr(ORDER)).kind).toBe('succeeded');
});

test('a wrong secret is refused', async ({ provider }) => {
  expect((await provider.connect({ SNAP_ACQUIRER_CLIENT_SECRET: 'wrong' }).queryQr(ORDER)).kind).toBe('refused');
});

test('a call that is never answered ends as unknown', async ({ provider, gateway }) => {
  provider.answerNext(new Promise(() => {}));

  expect(await gateway.queryQr(ORDER)).toEqual({ kind: 'unknown' });
});

test('a key may be set on one line', async ({ provider }) => {
  const oneLine = provider.env.SNAP_ACQUIRER_PRIVATE_KEY.replaceAll('\n', '\\n');

  expect((await provider.connect({ SNAP_ACQUIRER_PRIVATE_KEY: oneLine }).queryQr(ORDER)).kind).toBe('succeeded');
});

test('a damaged key and a plain http address are both named', ({ provider }) => {
  const { error } = snapSettings.safeParse({
    ...provider.env,
    SNAP_ACQUIRER_PUBLIC_KEY: 'key',
    SNAP_PAYOUT_URL: 'http://example.com',
  });

  expect(error.issues.flatMap(({ path }) => path)).toEqual(['SNAP_ACQUIRER_PUBLIC_KEY', 'SNAP_PAYOUT_URL']);
});
