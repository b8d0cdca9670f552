import { screen } from '@testing-library/react-native';
import { addProduct } from '../../../../test/support/products';
import { goodsSold, qrisSale } from '../../../../test/support/sales';
import { advanceMinutes, openApp, phone, renderApp, shop, world } from '../../../test/app';
import { openPos, ringUp, takeCash, takeQris } from '../../../test/pos';
import { eventually, goBack, press, see } from '../../../test/user';

async function cancelCode() {
  await press('Cancel');
  await press('Cancel code');
  await see('Cancelled');
}

beforeEach(async () => {
  await addProduct(shop, { name: 'Ayam Bakar', price: 25_000 });
  await addProduct(shop, { name: 'Es Teh', price: 5_000 });
  await openApp(await shop.addCashier());
  await openPos();
  await ringUp('Ayam Bakar');
});

test('a paid code is one tap from an empty cart', async () => {
  await world.gateway.pay({ payload: await takeQris() });

  await press('Next sale');

  expect(await see('Tap a product, or type an amount.')).toBeVisible();
  expect(screen.queryByText('Paid')).not.toBeOnTheScreen();
});

test('a paid code leads to an itemised receipt', async () => {
  await world.gateway.pay({ payload: await takeQris() });

  await press('Receipt');

  expect(await see(/Ayam Bakar/)).toBeVisible();
});

test('of two cashiers who each wait for 25,000, one is not told Paid for the other', async () => {
  await takeQris();
  const otherCashier = await shop.addCashier();
  const sameAmount = { items: [{ name: '', price: 25_000, qty: 1 }], discount: 0 };
  const { body: otherSale } = await otherCashier.post('/sales', qrisSale(world, sameAmount));

  await world.gateway.pay({ payload: otherSale.qrOrder.payload });
  await press('Check status');

  expect(await see(/Not paid yet/)).toBeVisible();
  expect(screen.queryByText('Paid')).not.toBeOnTheScreen();
});

test('offline, QRIS says so and the cart is kept', async () => {
  phone.network.turnOff();
  await press('Charge Rp25.000');
  await press('QRIS');
  await see(/You're offline/);

  goBack();

  expect(await see('Charge Rp25.000')).toBeVisible();
});

test('an expired code gives the cart back', async () => {
  await takeQris();

  await advanceMinutes(15);
  await press('Close');

  expect(await see('Charge Rp25.000')).toBeVisible();
});

test('a cart that was given back warns once its old code is paid', async () => {
  const payload = await takeQris();
  await cancelCode();
  await press('Close');

  await world.gateway.pay({ payload, late: true });

  expect(await see(/An earlier code for this cart has been paid/)).toBeVisible();
});

test("a cart's second code turns to Paid when its first is paid late", async () => {
  const firstPayload = await takeQris();
  await cancelCode();
  await press('Close');
  await takeQris();

  await world.gateway.pay({ payload: firstPayload, late: true });
  await press('Next sale');

  expect(await see('Tap a product, or type an amount.')).toBeVisible();
});

test('what was added after an old code was shown is still to be charged once that code is paid', async () => {
  const payload = await takeQris();
  await cancelCode();
  await press('Close');
  await ringUp('Es Teh');

  await world.gateway.pay({ payload, late: true });
  await press('View payment');

  expect(await see(/Rp5\.000 is still to pay/)).toBeVisible();
  expect(await see('Charge Rp5.000')).toBeVisible();
});

test('offline, taking cash in place of a code warns that it may have been paid', async () => {
  await takeQris();
  phone.network.turnOff();

  await press('Pay another way');

  expect(await see(/code may have been paid/)).toBeVisible();
});

test('cash can be taken offline in place of a waiting code, which is then withdrawn', async () => {
  await takeQris();
  phone.network.turnOff();
  await press('Pay another way');
  await press('Exact amount');
  await see('Next sale');

  phone.network.turnOn();

  const orders = world.db.selectFrom('qrOrders').select('status');
  await eventually(async () => expect(await orders.execute()).toEqual([{ status: 'cancelled' }]));
});

test('the goods count once when a cart is charged again and both codes are paid', async () => {
  const firstPayload = await takeQris();
  await cancelCode();
  await press('Close');
  await world.gateway.pay({ payload: await takeQris() });

  await world.gateway.pay({ payload: firstPayload, late: true });

  expect(await goodsSold(world)).toMatchObject([{ quantity: 1 }]);
});

test('the goods count once when cash replaces a code that is then paid late', async () => {
  const payload = await takeQris();
  await cancelCode();
  await press('Close');
  await takeCash();
  await eventually(async () => expect(await shop.transactions()).toHaveLength(1));

  await world.gateway.pay({ payload, late: true });

  expect(await goodsSold(world)).toMatchObject([{ method: 'cash', quantity: 1 }]);
});

test('a parked code turns Paid while the next customer is served', async () => {
  const payload = await takeQris();
  await press('Park');
  await ringUp('Es Teh');

  await world.gateway.pay({ payload });

  expect(await screen.findByRole('button', { name: /Paid/ })).toHaveTextContent(/Ayam Bakar/);
  expect(screen.getByText('Charge Rp5.000')).toBeVisible();
});

test("closing a parked sale leaves the next customer's cart alone", async () => {
  const payload = await takeQris();
  await press('Park');
  await ringUp('Es Teh');
  await press(/Waiting/);
  await world.gateway.pay({ payload });

  await press('Next sale');

  expect(await see('Charge Rp5.000')).toBeVisible();
});

test('a code paid while the phone was off shows as Paid when it starts again', async () => {
  const payload = await takeQris();
  screen.unmount();
  await world.gateway.pay({ payload });

  renderApp();
  await openPos();

  expect(await see('Paid')).toBeVisible();
});
