import { screen } from '@testing-library/react-native';
import { advanceMinutes, openApp, phone, renderApp, restartApp, shop, world } from '../../../test/app';
import { eventually, press } from '../../../test/user';

const expectToasts = (...titles: string[]) => eventually(() => expect(phone.toasts).toEqual(titles));

test('a payment gets a toast and a chime, on any screen', async () => {
  await openApp();
  await press('Settings');

  await shop.paySticker(50_000);

  await expectToasts('Rp50.000 received');
  expect(phone.chimes).toBe(1);
});

test('a payment made while the socket is silently dead is announced once, after it reconnects', async () => {
  await openApp();
  phone.network.killStreamSilently();
  await shop.paySticker(50_000);

  await advanceMinutes(0.5);
  await expectToasts('Rp50.000 received');

  await shop.paySticker(1_000);
  await expectToasts('Rp50.000 received', 'Rp1.000 received');
});

test('coming back to the app replaces a dead socket without waiting for a heartbeat', async () => {
  await openApp();
  phone.foreground.set(false);
  phone.network.killStreamSilently();
  await shop.paySticker(50_000);

  phone.foreground.set(true);

  await expectToasts('Rp50.000 received');
});

test('a restart does not announce a payment again', async () => {
  await openApp();
  await shop.paySticker(50_000);
  await expectToasts('Rp50.000 received');

  restartApp();
  await shop.paySticker(1_000);

  await expectToasts('Rp50.000 received', 'Rp1.000 received');
});

test('payments made while the app was closed are summed up in one line, with one chime', async () => {
  await openApp();
  screen.unmount();
  await shop.paySticker(50_000);
  await shop.paySticker(20_000);

  renderApp();

  await expectToasts('2 earlier payments, Rp70.000 in all');
  expect(phone.chimes).toBe(1);
});

test('a gap of several pages is still one line', async () => {
  await openApp();
  phone.network.turnOff();
  await Promise.all(Array.from({ length: 250 }, () => shop.paySticker(1_000)));

  phone.network.turnOn();

  await expectToasts('250 earlier payments, Rp250.000 in all');
});

test('a payment whose notice came late is worded with the time that it was paid', async () => {
  await openApp();

  await world.gateway.sendNotice(shop.notice({ amount: 50_000, paidAt: '2025-03-14T09:40:00+07:00' }));

  await expectToasts('Rp50.000 paid earlier, 09:40 WIB');
});

test('in the background, a payment is a notification, and no toast follows it', async () => {
  await openApp();
  phone.foreground.set(false);

  await shop.paySticker(50_000);

  await eventually(() => expect(phone.shownNotifications).toMatchObject([{ title: 'Rp50.000 received', sound: true }]));
  phone.foreground.set(true);
  expect(phone.toasts).toEqual([]);
});

test('without permission to notify, a payment is announced on coming back to the app', async () => {
  phone.permissions.notifications = false;
  await openApp();
  phone.foreground.set(false);
  await shop.paySticker(50_000);
  await screen.findByText('1 transaction');
  expect(phone.toasts).toEqual([]);

  phone.foreground.set(true);

  await expectToasts('Rp50.000 received');
});

test("permission given later, in the phone's settings, takes effect without a restart", async () => {
  phone.permissions.notifications = false;
  await openApp();
  phone.foreground.set(false);
  phone.permissions.notifications = true;

  await shop.paySticker(50_000);

  await eventually(() => expect(phone.shownNotifications).toMatchObject([{ title: 'Rp50.000 received' }]));
});

test('a socket that closes in the background is reopened, although Android has paused the timers', async () => {
  await openApp();
  await shop.paySticker(1_000);
  await expectToasts('Rp1.000 received');
  phone.foreground.set(false);
  phone.clock.pauseTimers();

  phone.network.dropConnections();
  await shop.paySticker(50_000);

  await eventually(() => expect(phone.shownNotifications).toMatchObject([{ title: 'Rp50.000 received' }]));
});
