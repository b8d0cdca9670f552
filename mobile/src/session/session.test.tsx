import { screen } from '@testing-library/react-native';
import { openApp, phone, renderApp, restartApp, shop, untilLive, world } from '../../test/app';
import { signIn, signOut } from '../../test/signIn';
import { eventually, see } from '../../test/user';

const MINUTES_IN_31_DAYS = 31 * 24 * 60;

test('a sign-in outlives a restart', async () => {
  renderApp();
  await signIn(shop.owner.phone);
  await untilLive();

  restartApp();

  expect(await see('Warung Sederhana')).toBeVisible();
});

test('a session that the server has ended leads to Sign-in, which says why', async () => {
  await openApp();
  world.clock.advanceMinutes(MINUTES_IN_31_DAYS);

  restartApp();

  expect(await see('Your session has ended. Sign in again.')).toBeVisible();
  expect(phone.keychainEntries.size).toBe(0);
});

test('a damaged keychain leads to Sign-in', async () => {
  phone.keychain.read = () => Promise.reject(new Error('The key was invalidated'));

  renderApp();

  expect(await see('Send code')).toBeVisible();
});

test('signing out ends the session on the server', async () => {
  await openApp();

  await signOut();

  await eventually(async () => expect((await shop.owner.get('/merchant')).status).toBe(401));
  expect(screen.queryByText(/session has ended/)).not.toBeOnTheScreen();
});

test('signing out, even offline, leaves no token and no figures on the phone', async () => {
  await shop.paySticker(50_000);
  await openApp();
  phone.network.turnOff();

  await signOut();

  expect(phone.keychainEntries.size).toBe(0);
  expect(await phone.database.query('SELECT * FROM saved_replies')).toEqual([]);
});

test("the next shop to sign in sees nothing of the last one's, and hears none of its own old payments", async () => {
  const nextShop = await world.openShop({ businessName: 'Toko Makmur' });
  await nextShop.paySticker(7_000);
  await openApp();
  await signOut();

  await signIn(nextShop.owner.phone);
  await untilLive();

  expect(await see('Toko Makmur')).toBeVisible();
  expect(phone.toasts).toEqual([]);
});
