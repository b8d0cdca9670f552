import { randomUUID } from 'node:crypto';
import { lockPin } from '../../../../test/support/pin';
import { advanceMinutes, openApp, phone, shop, world } from '../../../test/app';
import { chooseNewPin, enterPin } from '../../../test/pin';
import { eventually, press, see } from '../../../test/user';

const CURRENT_PIN = 'Enter your current PIN.';

async function beginChange() {
  await openApp();
  await press('Settings');
  await press(/^Change PIN/);
  await chooseNewPin('246813');
}

async function lockOnAnotherPhone() {
  world.clock.setTo(new Date('2025-03-14T10:00:01+07:00'));
  await lockPin(shop);
}

beforeEach(() => shop.owner.post('/pin', { id: randomUUID(), pin: '135790' }));

test('the current PIN confirms a new one', async () => {
  await beginChange();

  await enterPin(CURRENT_PIN, '135790');

  await eventually(() => expect(phone.toasts).toEqual(['PIN changed']));
  expect((await shop.owner.put('/pin', { id: randomUUID(), currentPin: '246813', pin: '975310' })).status).toBe(200);
});

test('wrong PINs count down to a lock, which says when it ends', async () => {
  await beginChange();
  await enterPin(CURRENT_PIN, '000001');
  await enterPin('Wrong PIN. 2 tries left.', '000002');
  world.clock.setTo(new Date('2025-03-14T10:05:01+07:00'));

  await enterPin('Wrong PIN. 1 try left.', '000003');

  expect(await see('Too many wrong PINs. Try again after 10:36 WIB.')).toBeVisible();
});

test('a lock from another phone shows before any PIN is asked for', async () => {
  await lockOnAnotherPhone();

  await beginChange();

  expect(await see('Too many wrong PINs. Try again after 10:31 WIB.')).toBeVisible();
});

test('when the lock ends, the open prompt takes the PIN again', async () => {
  await lockOnAnotherPhone();
  await beginChange();
  await see('Your PIN is locked');

  await advanceMinutes(31);
  await enterPin(CURRENT_PIN, '135790');

  await eventually(() => expect(phone.toasts).toEqual(['PIN changed']));
});

test('"Forgot PIN?" in the prompt leads to a reset', async () => {
  await beginChange();

  await press('Forgot PIN?');

  expect(await see(/owner's ID number and a code/)).toBeVisible();
});

test('after a lost reply, entering the old PIN again finishes the change', async () => {
  await beginChange();
  phone.network.loseReplies();
  await enterPin(CURRENT_PIN, '135790');
  await see("You're offline");
  phone.network.turnOn();

  await enterPin(CURRENT_PIN, '135790');

  await eventually(() => expect(phone.toasts).toEqual(['PIN changed']));
});
