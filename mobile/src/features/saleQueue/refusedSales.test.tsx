import { screen } from '@testing-library/react-native';
import { openApp, phone, restartApp, shop, world } from '../../../test/app';
import { amountsOnServer, cashSale, restartOfflineWith } from '../../../test/queuedSales';
import { press, see } from '../../../test/user';

async function syncWithFirstRefused(fields: object = { tendered: 500 }) {
  await restartOfflineWith([cashSale(1_000, fields), cashSale(2_000)]);
  phone.network.turnOn();
  await see('1 sale was refused');
}

test("a refused sale doesn't hold up the rest", async () => {
  await openApp();

  await syncWithFirstRefused();

  expect(await amountsOnServer()).toEqual([2_000]);
});

test('a refused sale stays, with the reason, across a restart', async () => {
  await openApp();
  await syncWithFirstRefused();

  restartApp();
  await press('1 sale was refused');

  expect(await see(/less than the total/)).toBeVisible();
});

test('a refused sale can be sent again once the cause is gone', async () => {
  const { uid } = await world.signInNewUser();
  await openApp();
  await syncWithFirstRefused({ cashierUid: uid });
  const member = { merchantId: shop.id, uid, active: true, createdAt: world.clock.now() };
  await world.db
    .insertInto('members')
    .values({ ...member, role: 'cashier' })
    .execute();

  await press('1 sale was refused');
  await press('Send again');

  await see('All sales are synced');
  expect(await amountsOnServer()).toEqual([2_000, 1_000]);
});

test('a sale that the owner discards is gone for good', async () => {
  await openApp();
  await syncWithFirstRefused();

  await press('1 sale was refused');
  await press('Discard');
  await press('Yes, discard');
  await see('All sales are synced');
  restartApp();

  expect(await see('1 transaction')).toBeVisible();
  expect(screen.queryByText(/refused/)).not.toBeOnTheScreen();
});

test("a cashier can't discard a sale", async () => {
  await openApp(await shop.addCashier());
  await syncWithFirstRefused();

  await press('1 sale was refused');

  expect(await see('Send again')).toBeVisible();
  expect(screen.queryByText('Discard')).not.toBeOnTheScreen();
});
