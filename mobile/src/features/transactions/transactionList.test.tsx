import { screen } from '@testing-library/react-native';
import { openApp, phone, shop, world } from '../../../test/app';
import { cashSale, restartOfflineWith } from '../../../test/queuedSales';
import { eventually, pickDay, press, see, type, untilGone } from '../../../test/user';

const SEARCH = 'Amount, or end of a reference';

const textsOf = (pattern: RegExp) => screen.queryAllByText(pattern).map((text) => text.props.children);
// FlashList recycles its rows, so their order in the tree isn't their order on screen.
const expectAmounts = (...amounts: string[]) => eventually(() => expect(textsOf(/^Rp/).sort()).toEqual(amounts.sort()));

beforeEach(async () => {
  await world.gateway.sendNotice(
    shop.notice({ amount: 10_000, paidAt: '2025-02-28T23:59:00+07:00', rrn: '412300998877' }),
  );
  await world.gateway.sendNotice(shop.notice({ amount: 20_000, paidAt: '2025-03-13T09:00:00+07:00' }));
  await shop.owner.post('/sales', { ...cashSale(30_000), method: 'cash' });
  await openApp();
  await press('Transactions');
  await expectAmounts('Rp30.000', 'Rp20.000', 'Rp10.000');
});

test('the list is grouped by Jakarta day', () => {
  expect(textsOf(/^(Today|Yesterday|\d+ \w+ 2025)$/)).toEqual(['Today', 'Yesterday', '28 Feb 2025']);
});

test.each([
  ['Dates', 'Last month', 'Rp10.000'],
  ['Method', 'Cash', 'Rp30.000'],
  ['Type', 'Cash', 'Rp30.000'],
])('%s set to %s lists only %s', async (filter, choice, amount) => {
  await press(filter);

  await press(choice, 'radio');

  await expectAmounts(amount);
});

test('any two dates can be picked, in either order', async () => {
  await press('Dates');
  await press('Choose dates', 'radio');

  await pickDay('From', '2025-03-13');
  await pickDay('To', '2025-02-28');
  await press('Apply dates');

  await expectAmounts('Rp20.000', 'Rp10.000');
});

test.each(['10.000', '8877'])('searching for %s finds its payment', async (search) => {
  await type(SEARCH, search);

  await expectAmounts('Rp10.000');
});

test('a search that finds nothing offers the whole list back', async () => {
  await type(SEARCH, '99');

  await press('Show all');

  await expectAmounts('Rp30.000', 'Rp20.000', 'Rp10.000');
});

test('offline, the saved list shows an unsynced sale, which is still listed once after it syncs', async () => {
  await restartOfflineWith([cashSale(40_000)]);
  await press('Transactions');
  await expectAmounts('Rp40.000', 'Rp30.000', 'Rp20.000', 'Rp10.000');
  await see('Not synced');

  phone.network.turnOn();
  await untilGone('Not synced');
  await shop.paySticker(50_000);

  await expectAmounts('Rp50.000', 'Rp40.000', 'Rp30.000', 'Rp20.000', 'Rp10.000');
});

test.each([
  ['Dates', 'Today', ['Rp40.000', 'Rp30.000']],
  ['Dates', 'Last month', ['Rp10.000']],
  ['Method', 'QRIS', ['Rp20.000', 'Rp10.000']],
])('offline, %s set to %s is applied to what the phone has saved', async (filter, choice, amounts) => {
  await restartOfflineWith([cashSale(40_000)]);
  await press('Transactions');

  await press(filter);
  await press(choice, 'radio');

  await see(/Only what is saved on this phone/);
  await expectAmounts(...amounts);
});

test("on a hanging signal, the saved list doesn't pass for the latest", async () => {
  phone.network.hang();

  await press('Home');
  await press('Transactions');

  expect(await see('Still fetching the latest')).toBeOnTheScreen();
});
