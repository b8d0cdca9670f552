import { screen } from '@testing-library/react-native';
import { refund } from '../../../../test/support/refunds';
import { advanceMinutes, openApp, phone, shop, world } from '../../../test/app';
import { charge } from '../../../test/charge';
import { press, see, untilGone } from '../../../test/user';

let payload: string;

beforeEach(async () => {
  await openApp();
  payload = await charge(25_000);
});

async function cancelCode() {
  await press('Cancel');
  await press('Cancel code');
}

test('a payment turns the code into Paid', async () => {
  await world.gateway.pay({ payload });

  expect(await see('Paid')).toBeVisible();
  expect(screen.getByText('Rp25.000')).toBeVisible();
  expect(screen.queryByRole('img', { name: 'QRIS code' })).not.toBeOnTheScreen();
});

test('Paid leads to the receipt', async () => {
  const { rrn } = await world.gateway.pay({ payload });

  await press('Receipt');

  expect(await see(rrn)).toBeVisible();
});

test('Done goes back to Home', async () => {
  await world.gateway.pay({ payload });

  await press('Done');

  expect(await see('1 transaction')).toBeVisible();
});

test('Paid shows although the socket is silently dead', async () => {
  phone.network.killStreamSilently();

  await world.gateway.pay({ payload });

  expect(await see('Paid')).toBeVisible();
});

test('an underpayment is shown, and the code goes on waiting', async () => {
  await world.gateway.pay({ payload, amount: 20_000 });

  expect(await see(/Rp20\.000 of Rp25\.000 received/)).toBeVisible();
  expect(screen.queryByText('Paid')).not.toBeOnTheScreen();
});

test('an underpayment that was refunded no longer counts as received', async () => {
  await world.gateway.pay({ payload, amount: 20_000 });
  await see(/of Rp25\.000 received/);
  const [payment] = await shop.transactions();
  await shop.paySticker(1_000);

  await refund(shop, payment.id);

  await untilGone(/of Rp25\.000 received/);
  expect(screen.getByText('Check status')).toBeVisible();
});

test('an overpayment is Paid, for the amount that arrived', async () => {
  await world.gateway.pay({ payload, amount: 30_000 });

  expect(await see('This is more than the amount asked for.')).toBeVisible();
  expect(screen.getByText('Rp30.000')).toBeVisible();
});

test('Paid says so when the customer has paid twice', async () => {
  await world.gateway.pay({ payload });
  await world.gateway.pay({ payload, late: true });

  expect(await see('This code was paid more than once: Rp50.000 in all, for a charge of Rp25.000.')).toBeVisible();
});

describe('Check status', () => {
  test('finds a payment whose notice never came', async () => {
    await world.gateway.pay({ payload, notify: false });

    await press('Check status');

    expect(await see('Paid')).toBeVisible();
  });

  test('says on the screen when nothing has been paid, since a toast could linger over Paid', async () => {
    await press('Check status');

    expect(await see('Not paid yet at 10:00 WIB')).toBeVisible();
    expect(phone.toasts).toEqual([]);
  });

  test("doesn't call a code unpaid when the acquirer gives no answer", async () => {
    world.gateway.goDown();

    await press('Check status');

    expect(await see("The payment provider didn't answer. Try again.")).toBeVisible();
    expect(screen.queryByText(/Not paid/)).not.toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  test('ends on Cancelled and not paid, with no receipt', async () => {
    await cancelCode();

    expect(await see('This code was not paid.')).toBeVisible();
    expect(screen.getByText('Cancelled')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Receipt' })).not.toBeOnTheScreen();
  });

  test('answers Paid if the customer had already paid', async () => {
    await world.gateway.pay({ payload, notify: false });

    await cancelCode();

    expect(await see('Paid')).toBeVisible();
  });

  test('leaves the code waiting when the phone is offline', async () => {
    phone.network.turnOff();

    await cancelCode();

    expect(await see("You're offline")).toBeVisible();
    expect(await see('Waiting for payment')).toBeVisible();
  });
});

describe('when time runs out', () => {
  test("it can't be confirmed as unpaid while the acquirer is silent", async () => {
    world.gateway.goDown();

    await advanceMinutes(15);

    expect(await see(/can't confirm/)).toBeVisible();
    expect(screen.queryByText(/not paid/)).not.toBeOnTheScreen();
  });

  test('an offline phone hides the code, but leaves it to the server to say Expired', async () => {
    phone.network.turnOff();

    await advanceMinutes(16);

    expect(await see('Time is up')).toBeVisible();
    expect(screen.queryByRole('img', { name: 'QRIS code' })).not.toBeOnTheScreen();
    expect(screen.queryByText('Expired')).not.toBeOnTheScreen();
  });

  test('a late payment turns Expired into Paid', async () => {
    await advanceMinutes(16);
    await see('Expired');

    await world.gateway.pay({ payload, late: true });

    expect(await see('Paid')).toBeVisible();
    expect(screen.getByText(/Paid after its code had expired/)).toBeVisible();
  });

  test('a new code is offered for the same amount', async () => {
    await advanceMinutes(15);

    await press('Create a new code');
    await press('Create QR');

    expect(await see('Waiting for payment')).toBeVisible();
    expect(screen.getByText('Rp25.000')).toBeVisible();
  });

  test('after a part payment, the new code is offered for the rest', async () => {
    await world.gateway.pay({ payload, amount: 20_000 });
    await advanceMinutes(15);

    await press('Create a new code');

    expect(await see('Rp5.000')).toBeVisible();
  });
});
