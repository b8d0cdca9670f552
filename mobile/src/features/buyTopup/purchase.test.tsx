import { screen } from '@testing-library/react-native';
import { advanceMinutes, openApp, phone, restartApp, world } from '../../../test/app';
import { chooseData10, openTopups, payWithPin, PIN_PROMPT } from '../../../test/buyTopup';
import { chooseNewPin } from '../../../test/pin';
import { signOut } from '../../../test/signIn';
import { goBack, press, see, type, untilGone } from '../../../test/user';

async function sellOneAndRestart() {
  const shop = await openTopups(100_000);
  await chooseData10();
  await payWithPin();
  await see('Success');
  restartApp();
  return shop;
}

test('a top-up takes its cost from the balance, and records the price that was typed', async () => {
  const shop = await openTopups(20_000);
  await chooseData10();
  await type('Your selling price', 'Rp13.000');

  await payWithPin();

  await see('Success');
  expect(await shop.balance()).toBe(9_800);
  expect((await shop.owner.get('/topups')).body.items).toMatchObject([{ cost: 10_200, sellPrice: 13_000 }]);
});

test('an owner with no PIN sets one on the way', async () => {
  const shop = await world.openShop({ balance: 20_000 });
  await openApp(shop.owner);
  await press('Top-ups');
  await chooseData10();

  await press('Pay Rp10.200');
  await chooseNewPin('246813');

  expect(await see('Success')).toBeVisible();
});

test('the PIN covers the next top-up, even after a restart', async () => {
  await sellOneAndRestart();
  await press('Top-ups');
  await chooseData10('081298765432');

  await press('Pay Rp10.200');

  expect(await see('Success')).toBeVisible();
});

test('after 15 minutes the PIN is asked for again', async () => {
  await sellOneAndRestart();
  await press('Top-ups');
  await chooseData10('081298765432');
  await advanceMinutes(16);

  await press('Pay Rp10.200');

  expect(await see(PIN_PROMPT)).toBeVisible();
});

test("signing out erases the PIN's verifier", async () => {
  await sellOneAndRestart();

  await signOut();

  expect(phone.keychainEntries.size).toBe(0);
});

test('the same product for the same number is bought again only after a question', async () => {
  const shop = await sellOneAndRestart();
  await press('Top-ups');
  await chooseData10();
  await press('Pay Rp10.200');
  await see(/already bought .* The last time was at 10:00 WIB/);
  expect(await shop.balance()).toBe(89_800);

  await press('Yes, buy again');

  await see('Success');
  expect(await shop.balance()).toBe(79_600);
});

test('a cost that has changed is shown, and nothing is bought until it is confirmed', async () => {
  const shop = await openTopups(20_000);
  await chooseData10();
  world.biller.books.changeProduct('DATA10', { cost: 10_900, suggested: 13_000 });
  await world.advanceMinutes(60);

  await payWithPin();

  await see(/The cost has changed/);
  expect(screen.getByText('Pay Rp10.900')).toBeVisible();
  expect(screen.getByLabelText('Your selling price')).toHaveDisplayValue('Rp13.000');
  expect(await shop.balance()).toBe(20_000);
});

test('a balance that is too low says by how much, before any PIN', async () => {
  await openTopups(10_000);

  await chooseData10();

  expect(await see('Your balance is Rp200 short.')).toBeVisible();
});

test('a top-up whose reply was lost shows its status once the connection is back', async () => {
  const shop = await openTopups(100_000);
  await chooseData10();
  phone.network.whenPhoneSends('POST /topups ', () => phone.network.loseReplies());
  await payWithPin();
  await see(/may have gone through/);

  phone.network.turnOff();
  phone.network.turnOn();

  await see('Success');
  expect(await shop.balance()).toBe(89_800);
});

test('going back while a purchase is under way leads to the history, with a warning', async () => {
  await openTopups();
  await chooseData10();
  const wasSent = new Promise((resolve) =>
    phone.network.whenPhoneSends('POST /topups ', () => resolve(phone.network.hang())),
  );
  await payWithPin();
  await wasSent;
  await untilGone(PIN_PROMPT);

  await goBack();

  expect(await see('No top-ups yet')).toBeVisible();
  expect(phone.toasts).toEqual(['It may have gone through. Check here.']);
});
