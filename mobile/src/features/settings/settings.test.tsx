import { fireEvent } from '@testing-library/react-native';
import { openApp, phone, renderApp, restartApp, shop } from '../../../test/app';
import { signIn } from '../../../test/signIn';
import { eventually, press, see, seeLabel } from '../../../test/user';

test("the app speaks the phone's language", async () => {
  phone.locale = 'id-ID';

  renderApp();

  expect(await see('Kirim kode')).toBeVisible();
});

test('a chosen language applies at once and outlives a restart', async () => {
  await openApp();
  await press('Settings');

  await press('Bahasa Indonesia', 'radio');
  await see('Suara pembayaran');
  restartApp();

  expect(await see('Pemasukan hari ini')).toBeVisible();
});

test('with the sound off, a payment gets a toast and no chime', async () => {
  await openApp();
  await press('Settings');
  fireEvent(await seeLabel('Payment sound'), 'valueChange', false);

  await shop.paySticker(50_000);

  await eventually(() => expect(phone.toasts).toEqual(['Rp50.000 received']));
  expect(phone.chimes).toBe(0);
});

test('signing out on other phones leaves this one signed in', async () => {
  renderApp();
  await signIn(shop.owner.phone);
  await press('Settings');

  await press('Sign out on other phones');
  await press('Yes, sign them out');

  await eventually(() => expect(phone.toasts).toEqual(['Signed out on all other phones']));
  expect((await shop.owner.get('/home')).status).toBe(401);
  await press(/^Staff/);
  expect(await see('No cashiers yet')).toBeVisible();
});
