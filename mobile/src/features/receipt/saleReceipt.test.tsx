import { screen } from '@testing-library/react-native';
import { openApp, phone, restartApp, shop, world } from '../../../test/app';
import { eventually, goBack, press, see } from '../../../test/user';
import { appendSale } from '../../offline/queuedSales';

function twoCoffees() {
  return {
    id: '7f3a9c21-5b7e-4c1d-9a40-0c2f6e8d1b55',
    items: [{ name: 'Kopi Susu', price: 10_000, qty: 2 }],
    discount: 2_000,
    createdAt: world.clock.now().toISOString(),
  };
}

async function sellForCashOnAnotherPhone() {
  await shop.owner.post('/sales', { ...twoCoffees(), method: 'cash', tendered: 20_000 });
  await openApp();
}

async function openWithUnsentSale() {
  await openApp();
  phone.network.turnOff();
  await appendSale(phone.database, shop.id, { ...twoCoffees(), tendered: 20_000, cashierUid: shop.owner.uid });
  restartApp();
}

test('the shared text of a cash sale lists its items, discount and change', async () => {
  await sellForCashOnAnotherPhone();
  await press(/Rp18\.000/);

  await press('Share text');

  await eventually(() => expect(phone.sharedTexts).toHaveLength(1));
  expect(phone.sharedTexts[0]?.split('\n\n')).toEqual([
    'Warung Sederhana\nBandung',
    'Kopi Susu\n2 × Rp10.000 = Rp20.000',
    'Subtotal: Rp20.000\nDiscount: -Rp2.000\nTotal: Rp18.000\nCash: Rp20.000\nChange: Rp2.000',
    'Paid: Rp18.000\nMethod: Cash\nTime: 14 Mar 2025, 10:00 WIB\nReference: 7F3A9C21',
    'Thank you',
  ]);
});

test("a cash receipt doesn't say that the balance rose", async () => {
  await sellForCashOnAnotherPhone();

  await press(/Rp18\.000/);
  await see('Kopi Susu');

  expect(screen.queryByText('Added to your balance')).not.toBeOnTheScreen();
});

test("offline, another phone's sale says that its items are missing", async () => {
  await sellForCashOnAnotherPhone();
  phone.network.turnOff();

  await press(/Rp18\.000/);

  expect(await see(/items couldn't be loaded/)).toBeVisible();
});

test('a QRIS sale is itemised', async () => {
  const { body: sale } = await shop.owner.post('/sales', { ...twoCoffees(), method: 'qris' });
  await world.gateway.pay({ payload: sale.qrOrder.payload });
  await openApp();

  await press(/Rp18\.000/);

  expect(await see('2 × Rp10.000')).toBeVisible();
});

test('a sale that is waiting to be sent has its whole receipt offline', async () => {
  await openWithUnsentSale();

  await press(/Rp18\.000/);

  expect(await see('Kopi Susu')).toBeVisible();
  expect(screen.getByLabelText('Change: Rp2.000')).toBeVisible();
  expect(screen.getByText(/can be voided once it has synced/)).toBeVisible();
  expect(await see(/^Saved on this phone/)).toBeVisible();
});

test("an unsent sale's detail offers no void, even after its receipt was opened", async () => {
  await openWithUnsentSale();
  await press('Transactions');
  await press(/Rp18\.000/);
  await press('View receipt');
  await see('Thank you');

  goBack();
  await see('View receipt');

  expect(screen.getByText(/can be voided once it has synced/)).toBeVisible();
});
