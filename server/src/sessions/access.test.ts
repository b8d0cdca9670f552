import type { Access } from '@qris/core/api/route';
import { expect } from 'vitest';
import { test } from '../../../test/support/serverTest';
import { createServer } from '../createServer';

const statusesByAccess: [Access | undefined, Record<string, number>][] = [
  ['anyone', { stranger: 200, newcomer: 200, cashier: 200, owner: 200 }],
  ['signedIn', { stranger: 401, newcomer: 200, cashier: 200, owner: 200 }],
  ['member', { stranger: 401, newcomer: 403, cashier: 200, owner: 200 }],
  ['owner', { stranger: 401, newcomer: 403, cashier: 403, owner: 200 }],
  [undefined, { stranger: 403, newcomer: 403, cashier: 403, owner: 403 }],
];

test.for(statusesByAccess)('a route whose access is %s answers %j', async ([access, statuses], { world, shop }) => {
  const { http } = createServer(world.services);
  http.get('/example', { config: { access } }, () => ({}));
  const statusFor = async ({ token }: { token: string }) =>
    (await http.inject({ url: '/example', headers: { authorization: `Bearer ${token}` } })).statusCode;

  expect({
    stranger: await statusFor({ token: 'made-up' }),
    newcomer: await statusFor(await world.signInNewUser()),
    cashier: await statusFor(await shop.addCashier()),
    owner: await statusFor(shop.owner),
  }).toEqual(statuses);
});

test('a request with no token is told to sign in', async ({ world }) => {
  expect((await world.stranger.get('/merchant')).body.code).toBe('signed_out');
});

test('membership is checked on each request', async ({ world, shop }) => {
  const cashier = await shop.addCashier();
  await cashier.get('/merchant');

  await world.db.updateTable('members').set({ active: false }).where('uid', '=', cashier.uid).execute();

  expect((await cashier.get('/merchant')).body.code).toBe('forbidden');
});
