import { screen } from '@testing-library/react-native';
import { qrisSale } from '../../../../test/support/sales';
import { openApp, phone, renderApp, shop, world } from '../../../test/app';
import { openPos, ringUpAmount, takeCash, takeQris } from '../../../test/pos';
import { eventually, press, see } from '../../../test/user';

async function openStickerPayments() {
  await press('Charge Rp18.000');
  await press('Paid the sticker');
}

async function choosePayment(amount: number) {
  await shop.paySticker(amount);
  await openStickerPayments();
  await press(/Sample Bank/);
}

beforeEach(async () => {
  await openApp(await shop.addCashier());
  await openPos();
  await ringUpAmount(18_000);
});

test('attaching a payment closes the cart, with no second income row', async () => {
  await choosePayment(18_000);

  await press('Use this payment');
  await press('Next sale');

  expect(await see('Tap a product, or type an amount.')).toBeVisible();
  expect(await shop.transactions()).toMatchObject([{ gross: 18_000, saleId: expect.any(String) }]);
});

test("the cart's waiting code is cancelled", async () => {
  await takeQris();
  await shop.paySticker(18_000);
  await press('Pay another way');
  await press('Paid the sticker');
  await press(/Sample Bank/);

  await press('Use this payment');

  await see('Next sale');
  const orders = await world.db.selectFrom('qrOrders').select('status').execute();
  expect(orders).toEqual([{ status: 'cancelled' }]);
});

test("a payment that doesn't cover the total isn't offered", async () => {
  await shop.paySticker(17_999);

  await openStickerPayments();

  expect(await see('No such payment yet')).toBeVisible();
});

test('a larger payment says by how much', async () => {
  await choosePayment(20_000);

  expect(await see(/Rp2\.000 more than the total/)).toBeVisible();
});

test('a payment that another cashier has just used is refused', async () => {
  await choosePayment(18_000);
  const [payment] = await shop.transactions();
  await shop.owner.post('/sales', qrisSale(world, { paymentId: payment.id }));

  await press('Use this payment');

  expect(await see(/already been used/)).toBeVisible();
});

test('after a lost reply and a restart, the cart says that it is paid', async () => {
  await choosePayment(18_000);
  phone.network.loseReplies();
  await press('Use this payment');
  await see("You're offline");
  screen.unmount();
  phone.network.turnOn();

  renderApp();
  await openPos();

  expect(await see(/A sticker payment of Rp18\.000 was used for this cart/)).toBeVisible();
});

test('cash taken despite the warning of a lost reply is marked as an extra payment', async () => {
  await choosePayment(18_000);
  phone.network.loseReplies();
  await press('Use this payment');
  await see("You're offline");
  screen.unmount();
  renderApp();
  await openPos();
  await see(/may already have paid/);

  await takeCash();
  phone.network.turnOn();

  await eventually(async () =>
    expect(await shop.transactions()).toMatchObject([{ oddities: [] }, { oddities: ['extra'] }]),
  );
});
