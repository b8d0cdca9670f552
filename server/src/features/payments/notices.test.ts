import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { NOTICE_PATH } from '../../ports/PaymentGateway';

async function post(url: string, call: { headers: Record<string, string>; body?: string }) {
  const response = await fetch(url + NOTICE_PATH, { method: 'POST', ...call });
  await response.arrayBuffer();
  return response.status;
}

test('a payment of 50,000 at 0.3% makes a transaction with a fee of 150', async ({ shop }) => {
  await shop.paySticker(50_000);

  expect(await shop.transactions()).toMatchObject([
    { type: 'qris_in', gross: 50_000, fee: 150, net: 49_850, status: 'success' },
  ]);
});

test('a payment adds its net amount to the balance', async ({ shop }) => {
  await shop.paySticker(50_000);

  expect(await shop.balance()).toBe(49_850);
});

test('a micro merchant pays nothing up to 500,000, and on the whole amount above it', async ({ world }) => {
  const shop = await world.openShop({ rateFreeUpTo: 500_000 });

  await shop.paySticker(500_000);
  await shop.paySticker(500_001);

  expect(await shop.transactions()).toMatchObject([
    { fee: 0, rateBasisPoints: 0 },
    { fee: 1_500, rateBasisPoints: 30 },
  ]);
});

test('a transaction keeps the rate that it was charged', async ({ shop }) => {
  await shop.paySticker(10_500);
  await shop.update({ rateBasisPoints: 70 });

  await shop.paySticker(10_500);

  expect(await shop.transactions()).toMatchObject([
    { fee: 32, rateBasisPoints: 30 },
    { fee: 74, rateBasisPoints: 70 },
  ]);
});

test('the largest amount that a code can hold is credited exactly', async ({ shop }) => {
  await shop.paySticker(9_999_999_999_999);

  expect(await shop.balance()).toBe(9_969_999_999_999);
});

test("a suspended shop's sticker is still credited", async ({ world }) => {
  const shop = await world.openShop({ status: 'suspended' });

  await shop.paySticker(50_000);

  expect(await shop.balance()).toBe(49_850);
});

test('one notice sent 50 times at once counts once', async ({ world, shop }) => {
  const notice = shop.notice();

  const statuses = await Promise.all(Array.from({ length: 50 }, () => world.gateway.sendNotice(notice)));

  expect(new Set(statuses)).toEqual(new Set([200]));
  expect(await shop.balance()).toBe(49_850);
  expect(await world.cases()).toEqual([]);
});

test('the same notices sent to two servers in opposite orders count once each', async ({ world }) => {
  const other = await world.startServer();
  const shops = await Promise.all([world.openShop(), world.openShop(), world.openShop()]);
  const calls = shops.flatMap((shop) => Array.from({ length: 20 }, () => world.gateway.signNotice(shop.notice())));

  await Promise.all([
    ...calls.map((call) => post(world.url, call)),
    ...calls.toReversed().map((call) => post(other.url, call)),
  ]);

  expect(await Promise.all(shops.map((shop) => shop.balance()))).toEqual([997_000, 997_000, 997_000]);
});

test('an unsigned notice changes nothing', async ({ world, shop }) => {
  const call = { headers: { 'content-type': 'application/json' }, body: JSON.stringify(shop.notice()) };

  expect(await post(world.url, call)).toBe(401);
  expect(await shop.transactions()).toEqual([]);
});

test('an altered notice changes nothing', async ({ world, shop }) => {
  const { headers, body } = world.gateway.signNotice(shop.notice({ amount: 50_000 }));

  expect(await post(world.url, { headers, body: body.replace('"amount":50000', '"amount":90000') })).toBe(401);
  expect(await shop.transactions()).toEqual([]);
});

test('a notice with no body is refused', async ({ world }) => {
  expect(await post(world.url, { headers: {} })).toBe(401);
});

test.for([0, -50_000, 100.5, '50000'])(
  'a signed notice for the amount %j is refused',
  async (amount, { world, shop }) => {
    expect(await world.gateway.sendNotice(shop.notice({ amount }))).toBe(400);
    expect(await shop.transactions()).toEqual([]);
  },
);

test('references that differ only in leading zeros are two payments', async ({ world, shop }) => {
  await world.gateway.sendNotice(shop.notice({ rrn: '000000000123' }));
  await world.gateway.sendNotice(shop.notice({ rrn: '123' }));

  expect(await shop.transactions()).toMatchObject([{ rrn: '000000000123' }, { rrn: '123' }]);
});

test('a payment dated in the future counts today', async ({ world, shop }) => {
  await world.gateway.sendNotice(shop.notice({ paidAt: '2031-01-01T00:00:00Z' }));

  expect((await shop.owner.get('/home')).body.today).toMatchObject({ total: 50_000, count: 1 });
});

test("a signed notice that can't be read is kept as one case", async ({ world, shop }) => {
  const notice = shop.notice({ amount: 100.5 });

  await world.gateway.sendNotice(notice);
  await world.gateway.sendNotice(notice);

  expect(await world.cases()).toMatchObject([{ kind: 'unreadable_notice' }]);
});

test.for(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'])(
  'a payment dated %s is credited',
  async (paidAt, { world, shop }) => {
    await world.gateway.sendNotice(shop.notice({ paidAt }));

    expect(await shop.balance()).toBe(49_850);
  },
);
