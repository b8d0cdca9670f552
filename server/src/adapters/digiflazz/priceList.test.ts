import { expect } from 'vitest';
import { test } from '../../../../test/providers/digiflazzTest';
import { DATA10_ROW } from '../../../../test/providers/startDigiflazzServer';
import { answerOf } from '../../answerOf';
import { productsAt, readPrepaidRow } from './products';

test("a product gets our category, our operator's name and a suggested price", async ({ biller }) => {
  expect(answerOf(await biller.listProducts())).toEqual([
    {
      code: 'DATA10',
      category: 'data',
      name: 'Telkomsel 1,5 GB 3 Hari',
      brand: 'Telkomsel',
      cost: 10_200,
      suggested: 12_000,
      available: true,
    },
  ]);
});

test("a row that can't be read or sold is left out, and the rest are kept", async ({ digiflazz, biller }) => {
  digiflazz.prepaidRows.push({ ...DATA10_ROW, category: 'Games' }, { ...DATA10_ROW, price: null });

  expect(answerOf(await biller.listProducts())).toHaveLength(1);
});

test('all processes together read the list once in five minutes', async ({ world, digiflazz }) => {
  await Promise.all(Array.from({ length: 5 }, () => digiflazz.connect().listProducts()));
  world.clock.advanceMinutes(4);

  await digiflazz.connect().listProducts();

  expect(digiflazz.priceListReadings).toEqual(['prepaid']);
});

test('bills join the list at the second reading', async ({ world, biller }) => {
  await biller.listProducts();
  world.clock.advanceMinutes(6);

  expect(answerOf(await biller.listProducts())).toMatchObject([{ code: 'DATA10' }, { code: 'pln', cost: null }]);
});

test('a refused reading leaves the last list', async ({ world, digiflazz, biller }) => {
  await biller.listProducts();
  world.clock.advanceMinutes(6);
  await biller.listProducts();
  world.clock.advanceMinutes(6);
  digiflazz.answerNext({ rc: '83', message: 'Anda telah mencapai limitasi pengecekan pricelist' });

  expect(answerOf(await biller.listProducts())).toHaveLength(2);
});

test('a first reading that fails is tried again before bills get their turn', async ({ world, digiflazz, biller }) => {
  digiflazz.answerNext({ rc: '83', message: 'Limitasi' });
  await biller.listProducts();
  world.clock.advanceMinutes(6);

  expect(answerOf(await biller.listProducts())).toMatchObject([{ code: 'DATA10' }]);
});

test('a price and a stock may come as text', () => {
  const product = readPrepaidRow({ ...DATA10_ROW, price: '10200', unlimited_stock: false, stock: '0' });

  expect(product).toMatchObject({ cost: 10_200, available: false });
});

test.for([
  { from: '23:45', until: '00:15', time: '23:44', available: true },
  { from: '23:45', until: '00:15', time: '23:45', available: false },
  { from: '23:45', until: '0:15', time: '00:14', available: false },
  { from: '23:45', until: '00:15', time: '00:15', available: true },
  { from: '01:00', until: '02:00', time: '01:30', available: false },
  { from: '00:00', until: '00:00', time: '00:00', available: true },
])('with a cut-off from $from to $until, available at $time WIB is $available', ({ from, until, time, available }) => {
  const product = readPrepaidRow({ ...DATA10_ROW, start_cut_off: from, end_cut_off: until });

  expect(productsAt([product], new Date(`2025-03-14T${time}:00+07:00`))).toMatchObject([{ available }]);
});
