import { openApp, phone, restartApp, shop, world } from '../../test/app';
import { signIn, signOut } from '../../test/signIn';
import { eventually, goBack, press, see } from '../../test/user';

const MINUTES_IN_31_DAYS = 31 * 24 * 60;

async function sharePoster() {
  await press('Shop QR');
  await press('Share image');
  await eventually(() => expect(phone.files.size).toBe(1));
}

test('signing out removes an exported CSV from the phone', async () => {
  await openApp();
  await press('Reports');
  await press('Export CSV');
  await eventually(() => expect(phone.files.size).toBe(1));
  goBack();

  await signOut();

  expect(phone.files.size).toBe(0);
});

test('a session that the server ends leaves no shared picture on the phone', async () => {
  await openApp();
  await sharePoster();
  world.clock.advanceMinutes(MINUTES_IN_31_DAYS);

  restartApp();
  await see('Your session has ended. Sign in again.');

  expect(phone.files.size).toBe(0);
});

test('signing in removes the files of a session that was lost with the keychain', async () => {
  await openApp();
  await sharePoster();
  phone.keychainEntries.clear();
  restartApp();

  await signIn(shop.owner.phone);
  await see("Today's income");

  expect(phone.files.size).toBe(0);
});

test("files that can't be removed don't stop a member from signing out", async () => {
  phone.removeFiles = () => Promise.reject(new Error('The cache is read-only'));
  await openApp();

  await signOut();

  expect(phone.keychainEntries.size).toBe(0);
});

test("files that can't be removed are reported", async () => {
  const error = new Error('The cache is read-only');
  phone.removeFiles = () => Promise.reject(error);
  await openApp();

  await signOut();

  expect(phone.monitor.crashes).toMatchObject([{ error }]);
});
