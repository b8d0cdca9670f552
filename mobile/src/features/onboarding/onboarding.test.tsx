import { screen } from '@testing-library/react-native';
import { phone, renderApp, restartApp, untilLive, world } from '../../../test/app';
import { operator } from '../../../test/operator';
import { scanScreen } from '../../../test/scan';
import { signIn } from '../../../test/signIn';
import { press, see, type } from '../../../test/user';

const UNDER_REVIEW = /Your shop is being reviewed/;

function storedApplication() {
  return world.db
    .selectFrom('merchants')
    .selectAll()
    .where('businessName', '=', 'Kopi Senja')
    .executeTakeFirstOrThrow();
}

async function fillIn() {
  await type('Business name', 'Kopi Senja');
  await press('Category');
  await press('Restaurant or café', 'radio');
  await type('City or regency', 'Bandung');
  await type('Postal code', '40115');
  await type('Full name, as on your ID card', 'Pemilik Contoh');
  await type('ID number (NIK)', '3273 0145 0190 0001');
  await press(/^I agree/, 'checkbox');
}

async function submit() {
  await press('Submit for review');
  await untilLive();
  return storedApplication();
}

beforeEach(async () => {
  renderApp();
  await signIn('081234567890');
  await fillIn();
});

test('submitting leads to Home with a banner, and no way to take QRIS', async () => {
  const merchant = await submit();

  expect(merchant).toMatchObject({ status: 'pending_review', category: '5812', postalCode: '40115' });
  expect(await see(UNDER_REVIEW)).toBeVisible();
  expect(screen.queryByText('Charge an amount')).not.toBeOnTheScreen();
});

test('the new shop is remembered across a restart, even offline', async () => {
  await submit();
  await see(UNDER_REVIEW);
  phone.network.turnOff();

  restartApp();

  expect(await see(UNDER_REVIEW)).toBeVisible();
});

test('while it is under review, the profile can be read but not edited', async () => {
  await submit();
  await press('Settings');

  await press(/Business profile/);

  expect(await see('40115')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

test('approval unlocks the open app', async () => {
  const { id } = await submit();

  const { staticQrPayload } = await operator.approve(id);

  await press('Shop QR');
  expect(await scanScreen()).toBe(staticQrPayload);
});

test('an application whose reply was lost still leads to Home', async () => {
  phone.network.loseReplies();
  await press('Submit for review');
  await see("You're offline");

  phone.network.turnOn();

  expect(await see(UNDER_REVIEW)).toBeVisible();
});

test('an ID number with a digit missing is refused beside its field', async () => {
  await type('ID number (NIK)', '327301450190000');

  await press('Submit for review');

  expect(await screen.findByRole('alert', { name: /16/ })).toBeVisible();
  expect(screen.getByText('Check the marked fields.')).toBeVisible();
});

test('nothing is sent without consent', async () => {
  await press(/^I agree/, 'checkbox');

  await press('Submit for review');

  await see('Check the marked fields.');
  await expect(storedApplication()).rejects.toThrow('no result');
});

test('an unknown partner code is refused, and what was typed stays', async () => {
  await type('Partner program code (optional)', 'NOSUCH');

  await press('Submit for review');

  expect(await see(/partner program has this code/)).toBeVisible();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Kopi Senja');
});

test('a refused partner code stays marked while another field is edited', async () => {
  await type('Partner program code (optional)', 'NOSUCH');
  await press('Submit for review');
  await see(/partner program has this code/);

  await type('City or regency', '');

  await see('Fill this in');
  expect(screen.getByText(/partner program has this code/)).toBeVisible();
});

describe('an application that was sent back', () => {
  beforeEach(async () => {
    const { id } = await submit();
    await operator.sendBack(id, 'The postal code is not in Bandung');
  });

  test("shows the operator's reason", async () => {
    expect(await see('Your application was sent back: The postal code is not in Bandung')).toBeVisible();
  });

  test('goes back to review once corrected, without typing the ID number again', async () => {
    await press('Correct application');
    await type('Postal code', '40111');

    await press('Submit for review');

    expect(await see(UNDER_REVIEW)).toBeVisible();
    expect(await storedApplication()).toMatchObject({ postalCode: '40111', ownerName: 'Pemilik Contoh' });
  });
});
