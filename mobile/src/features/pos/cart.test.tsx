import { screen } from '@testing-library/react-native';
import { addProduct } from '../../../../test/support/products';
import { openApp, restartApp, shop, world } from '../../../test/app';
import { typeAmount } from '../../../test/charge';
import { giveDiscount, openPos, ringUp, ringUpAmount } from '../../../test/pos';
import { signIn, signOut } from '../../../test/signIn';
import { press, see, type, untilGone } from '../../../test/user';

const EMPTY_CART = 'Tap a product, or type an amount.';

beforeEach(async () => {
  await addProduct(shop, { name: 'Kopi Susu', price: 10_000 });
  await addProduct(shop, { name: 'Es Teh', price: 5_000, sku: 'MN-02' });
  await openApp();
  await openPos();
});

test('a search by SKU narrows the grid', async () => {
  await see('Kopi Susu');

  await type('Search by name or SKU', 'mn-02');

  await untilGone('Kopi Susu');
  expect(screen.getByText('Es Teh')).toBeVisible();
});

test('tapping a product again raises its quantity', async () => {
  await ringUp('Kopi Susu', 'Es Teh', 'Kopi Susu');

  expect(await see('Charge Rp25.000')).toBeVisible();
  expect(screen.getByLabelText('Quantity of Kopi Susu: 2')).toBeVisible();
});

test('a quantity can be typed', async () => {
  await ringUp('Es Teh');
  await press('Quantity of Es Teh: 1');
  await typeAmount(24);

  await press('Set quantity');

  expect(await see('Charge Rp120.000')).toBeVisible();
});

test('a line can be a typed amount', async () => {
  await ringUp('Kopi Susu');

  await ringUpAmount(3_500);

  expect(await see('Charge Rp13.500')).toBeVisible();
});

test('a discount above the subtotal is refused', async () => {
  await ringUp('Kopi Susu');
  await press('Discount');

  await typeAmount(10_001);

  expect(await see("The discount can't be more than Rp10.000")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply discount' })).toBeDisabled();
});

test('removing a line never takes the total below zero', async () => {
  await ringUp('Kopi Susu', 'Es Teh');
  await giveDiscount(8_000);

  await press('One fewer Kopi Susu');

  expect(await see('Charge Rp0')).toBeVisible();
});

test("an emptied cart's discount doesn't reach the next customer", async () => {
  await ringUp('Kopi Susu');
  await giveDiscount(2_000);
  await press('One fewer Kopi Susu');

  await ringUp('Es Teh');

  expect(await see('Charge Rp5.000')).toBeVisible();
});

test('Clear empties the cart, after asking', async () => {
  await ringUp('Kopi Susu');

  await press('Clear');
  await press('Clear cart');

  expect(await see(EMPTY_CART)).toBeVisible();
});

test('resuming a parked cart parks the one in hand', async () => {
  await ringUp('Kopi Susu');
  await press('Park');
  await ringUp('Es Teh');

  await press(/Parked/);

  expect(await see('Charge Rp10.000')).toBeVisible();
  expect(screen.getByRole('button', { name: /Parked/ })).toHaveTextContent(/Es Teh/);
});

test('the cart and the parked carts survive a restart', async () => {
  await ringUp('Kopi Susu');
  await press('Park');
  await ringUp('Es Teh');

  restartApp();
  await openPos();

  expect(await see('Charge Rp5.000')).toBeVisible();
  expect(screen.getByText('Parked')).toBeVisible();
});

test("another shop that signs in on the phone doesn't get the cart", async () => {
  const otherShop = await world.openShop();
  await ringUp('Kopi Susu');
  await press(/^Home/);
  await signOut();

  await signIn(otherShop.owner.phone);
  await openPos();

  expect(await see(EMPTY_CART)).toBeVisible();
});
