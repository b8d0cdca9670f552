import { screen } from '@testing-library/react-native';
import { advanceMinutes, openApp, phone, restartApp, shop } from '../../../test/app';
import { press, see, untilGone } from '../../../test/user';

const MINUTES_IN_A_DAY = 24 * 60;

test("an owner sees the balance, and today's total and count", async () => {
  await shop.paySticker(50_000);
  await shop.paySticker(20_000);

  await openApp();

  expect(screen.getByRole('button', { name: 'Balance' })).toHaveTextContent(/Rp69\.790/);
  expect(screen.getByText('Rp70.000')).toBeVisible();
  expect(screen.getByText('2 transactions')).toBeVisible();
});

test("a cashier sees today's figures and no balance", async () => {
  await shop.paySticker(50_000);

  await openApp(await shop.addCashier());

  expect(screen.getByText('1 transaction')).toBeVisible();
  expect(screen.queryByText('Balance')).not.toBeOnTheScreen();
});

test('a shop with no transactions is told where they will show', async () => {
  await openApp();

  expect(screen.getByText('No transactions yet')).toBeVisible();
});

test.each([
  ['pending_review', /being reviewed/],
  ['suspended', /is suspended/],
] as const)('a shop that is %s gets an explanation in place of the QR buttons', async (status, explanation) => {
  await shop.update({ status });

  await openApp();

  expect(await see(explanation)).toBeVisible();
  expect(screen.queryByText('Charge an amount')).not.toBeOnTheScreen();
  expect(screen.queryByText('Shop QR')).not.toBeOnTheScreen();
});

test("opened offline, Home shows its saved figures and their time by the server's clock", async () => {
  await shop.paySticker(50_000);
  await openApp();
  phone.network.turnOff();
  await advanceMinutes(90);

  restartApp();

  expect(await see("You're offline. Last updated: 10:00 WIB.")).toBeVisible();
  expect(screen.getByText('Rp49.850')).toBeVisible();
});

test("yesterday's saved total doesn't pass for today's", async () => {
  await openApp();
  phone.network.turnOff();

  await advanceMinutes(MINUTES_IN_A_DAY);

  expect(await see('Income on 14 Mar 2025')).toBeVisible();
});

test('while the server is slow, Home shows its saved figures with a spinner', async () => {
  await shop.paySticker(50_000);
  await openApp();
  phone.network.hang();

  restartApp();

  expect(await see('Rp49.850')).toBeVisible();
  expect(screen.getByLabelText('Updating')).toBeVisible();
});

test('the offline warning goes by itself when the connection returns', async () => {
  await openApp();
  phone.network.turnOff();
  await see(/You're offline/);

  phone.network.turnOn();

  await untilGone(/You're offline/);
  expect(screen.getByText("Today's income")).toBeVisible();
});

test('a phone that wrongly believes itself offline still gets its figures', async () => {
  await openApp();
  phone.network.connected.set(false);

  await shop.paySticker(50_000);

  expect(await see('Rp49.850')).toBeVisible();
  expect(screen.queryByText(/You're offline/)).not.toBeOnTheScreen();
});

test('offline with nothing saved, Home offers to try again and still reaches Settings', async () => {
  await openApp();
  phone.network.turnOff();
  await see(/You're offline/);
  await phone.database.query('DELETE FROM saved_replies');

  restartApp();

  expect(await see('Try again')).toBeVisible();
  await press('Settings');
  expect(await see('Payment sound')).toBeVisible();
});

test('offline, a payment on Home still opens its receipt', async () => {
  const { rrn } = await shop.paySticker(50_000);
  await openApp();
  phone.network.turnOff();

  await press(/Rp50\.000/);

  expect(await see(rrn)).toBeVisible();
});
