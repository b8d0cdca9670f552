import { screen, within } from '@testing-library/react-native';
import { openApp, phone, shop, world } from '../../../test/app';
import { eventually, press, see } from '../../../test/user';
import { ReceiptSheet } from './ReceiptSheet';

async function openReceipt(member = shop.owner) {
  await openApp(member);
  await press(/Rp50\.000/);
  await see('412300998877');
}

beforeEach(async () => {
  await world.gateway.sendNotice(
    shop.notice({ rrn: '412300998877', amount: 50_000, paidAt: '2025-03-01T10:15:00+07:00' }),
  );
});

test('the shared text holds the shop, amount, method, time and reference', async () => {
  await openReceipt();

  await press('Share text');

  await eventually(() => expect(phone.sharedTexts).toHaveLength(1));
  expect(phone.sharedTexts[0]?.split('\n')).toEqual([
    'Warung Sederhana',
    'Bandung',
    '',
    'Paid: Rp50.000',
    'Method: QRIS',
    'Paid with: Sample Bank',
    'Time: 1 Mar 2025, 10:15 WIB',
    'Reference: 412300998877',
    '',
    'Thank you',
  ]);
});

test('an Indonesian phone shares it in Indonesian', async () => {
  phone.locale = 'id-ID';
  await openReceipt();

  await press('Bagikan teks');

  await eventually(() => expect(phone.sharedTexts).toEqual([expect.stringContaining('Lunas: Rp50.000')]));
});

test('it can be shared as an image', async () => {
  await openReceipt();

  await press('Share image');

  await eventually(() => expect(phone.sharedImages).toHaveLength(1));
});

test("the owner sees the fee, but the customer's copy doesn't carry it", async () => {
  await openReceipt();

  expect(screen.getByLabelText('Fee: Rp150')).toBeVisible();
  expect(within(screen.UNSAFE_getByType(ReceiptSheet)).queryByText('Rp150')).not.toBeOnTheScreen();
});

test('a cashier sees no fee and no net amount', async () => {
  await openReceipt(await shop.addCashier());

  expect(screen.queryByText('Rp150')).not.toBeOnTheScreen();
  expect(screen.queryByText('Rp49.850')).not.toBeOnTheScreen();
});

test('the receipt of a listed payment opens offline', async () => {
  await openApp();
  phone.network.turnOff();

  await press(/Rp50\.000/);

  expect(await see('412300998877')).toBeVisible();
});

test("an underpayment is marked, and can't be shared as proof of payment", async () => {
  const { payload } = await shop.createOrder(25_000);
  await world.gateway.pay({ payload, amount: 20_000 });
  await openApp();

  await press(/Rp20\.000/);

  expect(await see('This is less than the amount asked for.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Share/ })).not.toBeOnTheScreen();
});
