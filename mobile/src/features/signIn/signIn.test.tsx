import { screen } from '@testing-library/react-native';
import { advanceMinutes, phone, renderApp, restartApp, shop, world } from '../../../test/app';
import { askForCode, signIn } from '../../../test/signIn';
import { eventually, press, see, type } from '../../../test/user';

const sentCode = () => String(world.otpSender.lastCode(shop.owner.phone));
const wrongCode = (attempt = 1) => String((Number(sentCode()) + attempt) % 1_000_000).padStart(6, '0');

async function getLockedOut() {
  await askForCode(shop.owner.phone);
  for (const attempt of [1, 2, 3, 4]) {
    await type('6-digit code', wrongCode(attempt));
    await see('Invalid code');
  }
  await type('6-digit code', wrongCode(5));
  await see('Too many wrong codes. Try again in 10 minutes.');
}

beforeEach(() => renderApp());

test('the right code opens Home, with no further tap', async () => {
  await askForCode(shop.owner.phone);

  await type('6-digit code', sentCode());

  expect(await see("Today's income")).toBeVisible();
});

test('a code pasted with a dash signs in', async () => {
  await askForCode(shop.owner.phone);

  await type('6-digit code', `${sentCode().slice(0, 3)}-${sentCode().slice(3)}`);

  expect(await see("Today's income")).toBeVisible();
});

test('the screen says how and where the code was sent', async () => {
  await askForCode('+62 812-3456-7890');

  expect(screen.getByText('We sent a code by WhatsApp to')).toBeVisible();
  expect(screen.getByText('0812-3456-7890')).toBeVisible();
});

test('a landline is refused beside the field', async () => {
  await type('Phone number', '021 555 0199');

  await press('Send code');

  expect(await see(/Enter an Indonesian mobile number/)).toBeVisible();
});

test('a wrong code shows "Invalid code" and stays in the field', async () => {
  await askForCode(shop.owner.phone);

  await type('6-digit code', wrongCode());

  expect(await see('Invalid code')).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(wrongCode());
});

test('five wrong codes lock the screen', async () => {
  await getLockedOut();

  expect(screen.getByLabelText('6-digit code')).toBeDisabled();
  expect(screen.queryByText(/Send a new code/)).not.toBeOnTheScreen();
});

test('ten minutes after a lockout, a new code signs in', async () => {
  await getLockedOut();
  await advanceMinutes(10);

  await press('Send a new code');
  await see('A new code is on its way.');
  await type('6-digit code', sentCode());

  expect(await see("Today's income")).toBeVisible();
});

test('a new code can be asked for only after a minute', async () => {
  await askForCode(shop.owner.phone);
  expect(screen.getByText(/^Send a new code in \d\d s$/)).toBeVisible();

  await advanceMinutes(1);

  await eventually(() => expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled());
});

test("the wait for a new code follows the server's clock when the phone's is wrong", async () => {
  phone.clock.advanceSeconds(3 * 60 * 60);

  await askForCode(shop.owner.phone);

  expect(screen.getByText(/^Send a new code in \d\d s$/)).toBeVisible();
});

test('a code still signs in after the app was closed to read it', async () => {
  await askForCode(shop.owner.phone);
  restartApp();

  await signIn(shop.owner.phone);

  expect(await see("Today's income")).toBeVisible();
});

test('with no connection, the screen says so and keeps the number', async () => {
  phone.network.turnOff();

  await type('Phone number', '081234567890');
  await press('Send code');

  expect(await see("Can't sign in now, try again")).toBeVisible();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('081234567890');
});

test('a request that hangs is given up after 20 seconds', async () => {
  phone.network.hang();
  await type('Phone number', '081234567890');
  await press('Send code');
  await eventually(() => expect(phone.network.hasSwallowedRequest).toBe(true));

  phone.clock.advanceSeconds(20);

  expect(await see("Can't sign in now, try again")).toBeVisible();
});

test('a code that could not be sent is reported', async () => {
  world.otpSender.setNextOutcome('refuse');

  await type('Phone number', '081234567890');
  await press('Send code');

  expect(await see("The code couldn't be sent. Try again.")).toBeVisible();
});

test('a number with no shop is led to Onboarding', async () => {
  await signIn('081234567890');

  expect(await see('Submit for review')).toBeVisible();
});
