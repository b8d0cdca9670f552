import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { succeeding } from '../../../../test/support/client';
import { renderApp, shop } from '../../../test/app';
import { signIn } from '../../../test/signIn';
import { press, see, seeLabel, type } from '../../../test/user';

const INVITED_PHONE = '081234567890';

function invite() {
  return succeeding(
    shop.owner.post('/staff/invitations', { id: randomUUID(), name: 'Kasir Pagi', phone: INVITED_PHONE }),
  );
}

beforeEach(() => renderApp());

test('an invited number is asked to join before Onboarding', async () => {
  await invite();

  await signIn(INVITED_PHONE);

  expect(await see('Join this shop?')).toBeVisible();
  expect(screen.getByText('Warung Sederhana')).toBeVisible();
  expect(screen.queryByText('Submit for review')).not.toBeOnTheScreen();
});

test("joining opens the shop's Home, as a cashier", async () => {
  await invite();
  await signIn(INVITED_PHONE);

  await press('Join as cashier');

  expect(await see('0 transactions')).toBeVisible();
  expect(screen.queryByText('Balance')).not.toBeOnTheScreen();
});

test("an invitation doesn't take the place of a form that is being filled in", async () => {
  await signIn(INVITED_PHONE);
  await type('Business name', 'Kopi Senja');

  await invite();

  expect(await see('Warung Sederhana invited you to be a cashier.')).toBeVisible();
  expect(screen.getByText('Submit for review')).toBeVisible();
});

test('declining an invitation that came during Onboarding gives back what was typed', async () => {
  await signIn(INVITED_PHONE);
  await type('Business name', 'Kopi Senja');
  await invite();

  await press('View invitation');
  await press('Decline');

  expect(await seeLabel('Business name')).toHaveDisplayValue('Kopi Senja');
});

test('a number with no shop can sign out', async () => {
  await signIn(INVITED_PHONE);

  await press('Sign out');
  await press('Yes, sign out');

  expect(await see('Send code')).toBeVisible();
});
