import { randomUUID } from 'node:crypto';
import { openApp, phone, shop } from '../../../test/app';
import { chooseNewPin, enterPin } from '../../../test/pin';
import { press, see } from '../../../test/user';

beforeEach(async () => {
  await openApp();
  await press('Settings');
  await press(/^Set PIN/);
});

test("a PIN typed twice becomes the shop's PIN", async () => {
  await chooseNewPin('135790');

  await see('Change PIN');
  expect(phone.toasts).toEqual(['PIN set']);
  expect((await shop.owner.put('/pin', { id: randomUUID(), currentPin: '135790', pin: '246813' })).status).toBe(200);
});

test('the PIN is stored nowhere on the phone', async () => {
  await chooseNewPin('135790');
  await see('Change PIN');

  const rows = await phone.database.query('SELECT json FROM saved_replies UNION SELECT json FROM stored_values');

  expect(JSON.stringify([rows, [...phone.keychainEntries]])).not.toMatch(/\b135790\b/);
});

test('an easy PIN is refused before it is repeated', async () => {
  await enterPin('Choose a new 6-digit PIN', '123456');

  expect(await see(/Too easy to guess/)).toBeVisible();
});

test('two PINs that differ start again', async () => {
  await enterPin('Choose a new 6-digit PIN', '135790');

  await enterPin('Enter the new PIN again', '135791');

  expect(await see("The two PINs didn't match. Start again.")).toBeVisible();
  expect((await shop.owner.get('/pin')).body.isSet).toBe(false);
});

test('offline, the screen says so and claims nothing', async () => {
  phone.network.turnOff();

  await chooseNewPin('135790');

  expect(await see("You're offline")).toBeVisible();
  expect(phone.toasts).toEqual([]);
});

test('a PIN whose reply was lost shows as set once the connection is back', async () => {
  phone.network.loseReplies();
  await chooseNewPin('135790');
  await see("You're offline");

  phone.network.turnOff();
  phone.network.turnOn();

  expect(await see('Your PIN is already set')).toBeVisible();
});
