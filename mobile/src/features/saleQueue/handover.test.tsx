import { screen } from '@testing-library/react-native';
import { openApp, phone, shop, untilLive, world } from '../../../test/app';
import { amountsOnServer, cashSale, restartOfflineWith } from '../../../test/queuedSales';
import { signIn, signOut } from '../../../test/signIn';
import { press, see, untilGone } from '../../../test/user';

test('signing out says that unsynced sales stay on the phone', async () => {
  await openApp();
  await restartOfflineWith([cashSale(1_000)]);

  await press('Settings');
  await press('Sign out');

  expect(await see(/1 unsynced sale stays on this phone/)).toBeVisible();
});

test("the next member to sign in sends a removed cashier's sale, in that cashier's name", async () => {
  const cashier = await shop.addCashier();
  const sale = cashSale(1_000, { cashierUid: cashier.uid });
  await openApp(cashier);
  await restartOfflineWith([sale]);
  await shop.owner.delete(`/staff/${cashier.uid}`);
  phone.network.turnOn();

  await signIn(shop.owner.phone);
  await untilLive();

  await untilGone(/waiting to sync/);
  expect((await shop.owner.get(`/sales/${sale.id}`)).body).toMatchObject({ total: 1_000, cashierUid: cashier.uid });
});

test('another shop neither sees nor sends the sale, which waits for its own', async () => {
  const otherShop = await world.openShop();
  await openApp();
  await restartOfflineWith([cashSale(1_000)]);
  await signOut();
  phone.network.turnOn();

  await signIn(otherShop.owner.phone);
  await untilLive();

  expect(screen.queryByText(/waiting to sync|refused|Rp1\.000/)).not.toBeOnTheScreen();
  expect(await amountsOnServer(otherShop)).toEqual([]);
  expect(await phone.database.query('SELECT status FROM queued_sales')).toEqual([{ status: 'waiting' }]);
});
