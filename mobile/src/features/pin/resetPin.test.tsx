import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { openApp, phone, shop, world } from '../../../test/app';
import { chooseNewPin } from '../../../test/pin';
import { press, see, type } from '../../../test/user';

const ID_NUMBER = "Owner's ID number (NIK)";
const sentCode = () => String(world.otpSender.lastCode(shop.owner.phone));

async function askForCode(idNumber: string) {
  await type(ID_NUMBER, idNumber);
  await press('Send code');
  await see('6-digit code');
}

async function resetWith(code: string) {
  await type('6-digit code', code);
  await press('Reset PIN');
}

beforeEach(async () => {
  await shop.owner.post('/pin', { id: randomUUID(), pin: '135790' });
  await openApp();
  await press('Settings');
  await press('Forgot PIN?');
  await chooseNewPin('246813');
});

test('the ID number and a fresh code replace the PIN, and Settings says how long money is held', async () => {
  await askForCode(shop.idNumber);

  await resetWith(sentCode());

  expect(await see(/No money can leave until 15 Mar 2025, 10:0\d WIB/)).toBeVisible();
  expect((await shop.owner.put('/pin', { id: randomUUID(), currentPin: '246813', pin: '975310' })).status).toBe(200);
});

test('a wrong code is refused, and the ID number stays typed', async () => {
  await askForCode(shop.idNumber);

  await resetWith(sentCode() === '000000' ? '000001' : '000000');

  expect(await see('Invalid code')).toBeVisible();
  expect(screen.getByLabelText(ID_NUMBER)).toHaveDisplayValue(shop.idNumber);
});

test('a mistyped ID number can be corrected at once, with a new code', async () => {
  await askForCode('3273011505800099');
  await resetWith(sentCode());
  await see(/not the owner's ID number/);

  await askForCode(shop.idNumber);
  await resetWith(sentCode());

  expect(await see(/Just reset/)).toBeVisible();
});

test('a reset whose reply was lost is reported as done when it is tried again', async () => {
  await askForCode(shop.idNumber);
  phone.network.loseReplies();
  await resetWith(sentCode());
  await see("You're offline");
  phone.network.turnOn();

  await press('Reset PIN');

  await see(/Just reset/);
  expect(phone.toasts).toEqual(['PIN reset']);
});
