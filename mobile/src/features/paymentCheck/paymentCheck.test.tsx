import { screen } from '@testing-library/react-native';
import { refund } from '../../../../test/support/refunds';
import { qrisSale } from '../../../../test/support/sales';
import { openApp, phone, shop, world } from '../../../test/app';
import { press, see, type } from '../../../test/user';

function pay(fields = {}) {
  return world.gateway.sendNotice(shop.notice({ rrn: '412300998877', amount: 50_000, ...fields }));
}

async function check(ending: string) {
  await type('Last digits of the reference', ending);
  await press('Check');
}

async function checkAmount(amount: string) {
  await press('By amount', 'tab');
  await type('Amount', amount);
  await press('Check');
}

beforeEach(async () => {
  await openApp(await shop.addCashier());
  await press('Check a payment');
});

test('a payment that has just arrived is Received, with its amount and time', async () => {
  await pay();

  await check('8877');

  expect(await see('Received')).toBeVisible();
  expect(screen.getByText('Rp50.000')).toBeVisible();
  expect(screen.getByText('14 Mar 2025, 10:00 WIB')).toBeVisible();
});

test("an earlier customer's screenshot doesn't pass for a new payment", async () => {
  await pay({ paidAt: '2025-03-14T08:30:00+07:00' });

  await check('8877');

  expect(await see(/This is not a new payment/)).toBeVisible();
});

test('a payment for a sale is already used', async () => {
  const { body: sale } = await shop.owner.post('/sales', qrisSale(world));
  const { rrn } = await world.gateway.pay({ payload: sale.qrOrder.payload });

  await check(rrn);

  expect(await see('Already used for a sale')).toBeVisible();
});

test('a refunded payment is Refunded', async () => {
  await pay();
  await pay({ rrn: '412300990000' });
  const [payment] = await shop.transactions();
  await refund(shop, payment.id);

  await check('8877');

  expect(await see('Refunded')).toBeVisible();
});

test('a reference that the acquirer lacks too is Not received', async () => {
  await check('8877');

  expect(await see('Not received')).toBeVisible();
});

test.each([
  { cause: 'the acquirer is silent', fail: () => world.gateway.goDown() },
  { cause: 'the phone is offline', fail: () => phone.network.turnOff() },
])("it can't check, and doesn't say Not received, when $cause", async ({ fail }) => {
  fail();

  await check('8877');

  expect(await see("Can't check now")).toBeVisible();
  expect(screen.queryByText(/not received/i)).not.toBeOnTheScreen();
});

test('two payments with one ending are offered for a choice, with no verdict', async () => {
  await pay();
  await pay({ rrn: '999999998877' });

  await check('8877');

  expect(await see('2 payments end in 8877')).toBeVisible();
  expect(screen.queryByText('Received')).not.toBeOnTheScreen();
});

test("an amount lists today's matches, with a warning and no verdict", async () => {
  await pay();

  await checkAmount('Rp 50.000');

  expect(await see('10:00 WIB · Sample Bank')).toBeVisible();
  expect(screen.getByText(/An earlier customer may have paid the same/)).toBeVisible();
  expect(screen.queryByText('Received')).not.toBeOnTheScreen();
});

test('an amount with no match points to checking by reference', async () => {
  await checkAmount('50000');

  expect(await see(/To be sure, check by reference/)).toBeVisible();
});
