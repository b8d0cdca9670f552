import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, phone, world } from '../../../test/app';
import { typeAmount } from '../../../test/charge';
import { scanScreen } from '../../../test/scan';
import { press, see, type } from '../../../test/user';

function storedOrders() {
  return world.db.selectFrom('qrOrders').select(['amount', 'note', 'payload']).execute();
}

beforeEach(async () => {
  await openApp();
  await press('Charge an amount');
});

describe('the keypad', () => {
  test('000 adds three zeros', async () => {
    await typeAmount(25);
    await press('000');

    expect(await see('Rp25.000')).toBeVisible();
  });

  test('delete takes off the last digit', async () => {
    await typeAmount(259);
    await press('Delete last digit');

    expect(await see('Rp25')).toBeVisible();
  });

  test('it stops at the 13 digits that a code holds', async () => {
    await typeAmount(9_999_999_999_999);
    await press('9');

    expect(await see('Rp9.999.999.999.999')).toBeVisible();
  });
});

test('the drawn code is that of an order for the amount and the note', async () => {
  await typeAmount(25_000);
  await type('Note (optional)', ' Meja 4 ');

  await press('Create QR');

  const payload = await scanScreen();
  expect(await storedOrders()).toEqual([{ amount: 25_000, note: 'Meja 4', payload }]);
});

test('an amount of zero is refused', async () => {
  await press('Create QR');

  expect(await see('Enter at least Rp1')).toBeVisible();
});

test('a note of over 140 characters is refused beside its field', async () => {
  await typeAmount(1);
  await type('Note (optional)', 'a'.repeat(141));

  await press('Create QR');

  expect(await see('This is too long')).toBeVisible();
});

test('a double tap makes one code', async () => {
  await typeAmount(1);
  const button = screen.getByRole('button', { name: 'Create QR' });

  fireEvent.press(button);
  fireEvent.press(button);

  await scanScreen();
  expect(await storedOrders()).toHaveLength(1);
});

test('offline, it says so and keeps the amount', async () => {
  await typeAmount(25_000);
  phone.network.turnOff();

  await press('Create QR');

  expect(await see("You're offline")).toBeVisible();
  expect(screen.getByText('Rp25.000')).toBeVisible();
});

test('trying again after a lost reply makes no second order', async () => {
  await typeAmount(25_000);
  phone.network.loseReplies();
  await press('Create QR');
  await see("You're offline");
  phone.network.turnOn();

  await press('Create QR');

  await scanScreen();
  expect(await storedOrders()).toHaveLength(1);
});

describe('when the acquirer refuses', () => {
  beforeEach(async () => {
    world.gateway.setNextOutcome('qr', 'refuse', 'Exceeds Transaction Amount Limit');
    await typeAmount(10_000_001);
    await press('Create QR');
  });

  test('its message is shown verbatim, and the amount is kept', async () => {
    expect(await see('Exceeds Transaction Amount Limit')).toBeVisible();
    expect(screen.getByText('Rp10.000.001')).toBeVisible();
  });

  test('the same amount can be tried afresh', async () => {
    await see('Exceeds Transaction Amount Limit');

    await press('Create QR');

    expect(await see('Waiting for payment')).toBeVisible();
  });
});

test('when the acquirer times out, the code is said to be in preparation until it appears', async () => {
  world.gateway.setNextOutcome('qr', 'succeed_then_timeout');
  await typeAmount(25_000);
  await press('Create QR');
  await see('The code is being prepared');

  await world.advanceMinutes(1);

  const payload = await scanScreen();
  expect(await storedOrders()).toMatchObject([{ payload }]);
});
