import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { succeeding } from '../../../../test/support/client';
import { PIN } from '../../../../test/support/pin';
import { refund } from '../../../../test/support/refunds';
import { cashSale } from '../../../../test/support/sales';
import { test as serverTest } from '../../../../test/support/serverTest';
import { shiftRecord } from '../../../../test/support/shifts';

/** A cashier whose shift has just opened. */
const test = serverTest.extend('till', async ({ world, shop }) => {
  const cashier = await shop.addCashier();
  const record = shiftRecord(world, cashier.uid);
  const send = async (fields = {}) => (await cashier.post('/shifts', { ...record, ...fields })).body;
  await send();
  return {
    id: record.id,
    record,
    send,
    sell: (fields = {}) => succeeding(cashier.post('/sales', cashSale(world, fields))),
    close: (counted: number) => send({ closing: { counted, closedAt: world.clock.now().toISOString() } }),
    shift: (query = '') => succeeding(cashier.get(`/shifts/${record.id}${query}`)),
  };
});

const ICE = { direction: 'out', amount: 5_000, note: 'Es batu', createdAt: '2025-03-14T04:00:00Z' };

async function voidOnlySale(shop) {
  await shop.owner.post('/pin', { id: randomUUID(), pin: PIN });
  const [sale] = await shop.transactions();
  await refund(shop, sale.id);
}

test("a shift counts its cashier's cash sales, and nobody else's or any QRIS", async ({ world, shop, till }) => {
  await till.sell();
  await shop.owner.post('/sales', cashSale(world));
  await shop.paySticker(50_000);

  expect((await till.shift()).cashSales).toEqual({ count: 1, total: 18_000 });
});

test('a shift may cross midnight', async ({ world, till }) => {
  await till.sell();
  world.clock.advanceMinutes(15 * 60);
  await till.sell();

  await till.close(136_000);

  expect(await till.shift()).toMatchObject({ cashSales: { total: 36_000 }, closing: { counted: 136_000 } });
});

test('a sale synced after the closing counts, and one made after it does not', async ({ world, till }) => {
  const createdAt = world.clock.now().toISOString();
  await till.close(118_000);
  world.clock.advanceMinutes(1);

  await till.sell({ createdAt });
  await till.sell();

  expect((await till.shift()).cashSales.count).toBe(1);
});

test("a shift says how much of the phone's queue it has counted", async ({ till }) => {
  const queue = { id: randomUUID(), position: 7 };

  await till.sell({ queue });

  expect(await till.shift(`?queueId=${queue.id}`)).toMatchObject({ queuePosition: 7 });
});

test('a sale voided during the shift is left out', async ({ shop, till }) => {
  await till.sell();

  await voidOnlySale(shop);

  expect((await till.shift()).cashSales).toEqual({ count: 0, total: 0 });
});

test('a void after the closing leaves the shift as it was counted', async ({ world, shop, till }) => {
  await till.sell();
  await till.close(118_000);
  world.clock.advanceMinutes(1);

  await voidOnlySale(shop);

  expect((await till.shift()).cashSales.total).toBe(18_000);
});

test('a movement is kept once, though records repeat and an older one comes last', async ({ till }) => {
  const movements = [{ id: randomUUID(), ...ICE }];

  await Promise.all([till.send({ movements }), till.send({ movements })]);
  await till.send({ movements: [] });

  expect((await till.shift()).movements).toEqual(movements);
});

test('the same closing may be sent again', async ({ till }) => {
  await till.close(90_000);

  expect(await till.close(90_000)).toEqual({});
});

test("a closed shift can't be counted anew", async ({ till }) => {
  await till.close(90_000);

  expect(await till.close(100_000)).toMatchObject({ code: 'shift_closed' });
});

test("a shortage can't be explained away after the closing", async ({ till }) => {
  await till.close(95_000);

  expect(await till.send({ movements: [{ id: randomUUID(), ...ICE }] })).toMatchObject({ code: 'shift_closed' });
});

test("the owner sees a cashier's shift, and another cashier does not", async ({ shop, till }) => {
  const colleague = await shop.addCashier();

  expect((await shop.owner.get('/shifts')).body.items).toMatchObject([{ id: till.id }]);
  expect((await colleague.get('/shifts')).body.items).toEqual([]);
});

test("a shift left open takes none of its cashier's next shift's sales", async ({ world, till }) => {
  world.clock.advanceMinutes(60);
  await till.send({ id: randomUUID(), openedAt: world.clock.now().toISOString() });

  await till.sell();

  expect((await till.shift()).cashSales.count).toBe(0);
});

test('a closing dated before the opening loses no sales', async ({ till }) => {
  await till.sell();

  await till.send({ closing: { counted: 118_000, closedAt: '2020-01-01T00:00:00Z' } });

  expect((await till.shift()).cashSales.count).toBe(1);
});

test('cash paid out before the owner closed the shift still arrives', async ({ world, shop, till }) => {
  world.clock.advanceMinutes(120);
  const closing = { counted: 95_000, closedAt: world.clock.now().toISOString() };
  await shop.owner.post('/shifts', { ...till.record, closing });

  await till.send({ movements: [{ id: randomUUID(), ...ICE }] });

  expect((await till.shift()).movements).toMatchObject([ICE]);
});

test('a shift from a phone whose clock has reset takes none of the sales before it', async ({ world, shop }) => {
  await shop.owner.post('/sales', cashSale(world));
  world.clock.advanceMinutes(60);

  await shop.owner.post('/shifts', shiftRecord(world, shop.owner.uid, { openedAt: '2010-01-01T00:00:00Z' }));

  expect((await shop.owner.get('/shifts')).body.items).toMatchObject([{ cashSales: { count: 0 } }]);
});
