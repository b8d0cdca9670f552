import { screen } from '@testing-library/react-native';
import { advanceMinutes, openApp, phone, shop } from '../../../test/app';
import { cashSale, restartOfflineWith } from '../../../test/queuedSales';
import { see, untilGone } from '../../../test/user';

beforeEach(async () => {
  await shop.paySticker(50_000);
  await openApp();
});

test("an unsynced sale is marked, and counts in today's total but not in the balance", async () => {
  await restartOfflineWith([cashSale(18_000)]);

  expect(screen.getByText('Rp68.000')).toBeVisible();
  expect(screen.getByText('2 transactions')).toBeVisible();
  expect(screen.getByRole('button', { name: /Rp18\.000/ })).toHaveTextContent(/Not synced/);
  expect(screen.getByText('Rp49.850')).toBeVisible();
});

test('a sale counts once after it has synced', async () => {
  await restartOfflineWith([cashSale(18_000)]);
  phone.network.turnOn();
  await untilGone(/waiting to sync/);

  await shop.paySticker(1_000);

  await see('Rp1.000');
  expect(screen.getByText('Rp69.000')).toBeVisible();
  expect(screen.getAllByText('Rp18.000')).toHaveLength(1);
});

test('a sale that the server has counts once, although the phone has yet to record the reply', async () => {
  await restartOfflineWith([cashSale(18_000)]);
  const { query } = phone.database;
  const replyCame = new Promise((resolve) => {
    phone.database.query = (sql, params) => {
      if (!sql.startsWith('UPDATE queued_sales')) return query(sql, params);
      return new Promise(() => resolve(null));
    };
  });
  phone.network.turnOn();
  await replyCame;

  await shop.paySticker(1_000);

  await see('Rp1.000');
  expect(screen.getByText('1 sale waiting to sync')).toBeVisible();
  expect(screen.getByText('Rp69.000')).toBeVisible();
});

test("offline since yesterday, today's total holds only today's sales", async () => {
  const yesterdays = cashSale(7_000);
  phone.network.turnOff();
  await advanceMinutes(24 * 60);

  await restartOfflineWith([yesterdays, cashSale(18_000), cashSale(2_000)]);

  expect(screen.getByText("Today's income")).toBeVisible();
  expect(screen.getByText('Rp20.000')).toBeVisible();
});
