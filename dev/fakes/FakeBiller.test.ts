import { expect, test } from 'vitest';
import { FakeBiller } from './FakeBiller';
import { FakeClock } from './FakeClock';

const BILL = { reference: '1', productCode: 'BPJS', customerNumber: '8801234567', isBill: true, cost: 107_700 };

async function afterLookUp() {
  const clock = new FakeClock(new Date('2025-03-14T23:30:00+07:00'));
  const biller = new FakeBiller({ clock });
  await biller.lookUpBill(BILL);
  return { clock, biller };
}

test("a bill is paid only under its look-up's reference", async () => {
  const { biller } = await afterLookUp();

  expect((await biller.purchase({ ...BILL, reference: '2' })).kind).toBe('refused');
  expect((await biller.purchase(BILL)).kind).toBe('succeeded');
});

test('a bill that was looked up yesterday is refused', async () => {
  const { clock, biller } = await afterLookUp();
  clock.advanceMinutes(30);

  expect((await biller.purchase(BILL)).kind).toBe('refused');
});

test('a second call about a purchase, inside the gap, is a bug in the caller', async () => {
  const { biller } = await afterLookUp();
  biller.secondsBetweenCalls = 60;
  await biller.checkPurchase(BILL);

  await expect(biller.purchase(BILL)).rejects.toThrow('may be delivered twice');
});
