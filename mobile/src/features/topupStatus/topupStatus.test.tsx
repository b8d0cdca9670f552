import { screen, within } from '@testing-library/react-native';
import { asReseller } from '../../../../test/support/topups';
import { openApp, phone, renderApp, restartApp, shop, world } from '../../../test/app';
import { eventually, press, see, seeLabel } from '../../../test/user';
import { ReceiptSheet } from '../receipt/ReceiptSheet';

const ELECTRICITY = { productCode: 'PLN20', customerNumber: '14123456789', cost: 20_400, sellPrice: 23_000 };
const TOKEN_IN_FOURS = /\d{4} \d{4} \d{4} \d{4} \d{4}/;

/** Buys through the API, and opens the top-up from its row on Home. */
async function openTopup(fields = {}) {
  await shop.paySticker(100_000);
  const topup = await (await asReseller(shop)).buy(fields);
  await openApp();
  await press(/^-Rp/);
  return topup;
}

test("the owner sees the cost and the profit, and the customer's picture has neither", async () => {
  await openTopup();

  expect(await seeLabel('Profit: Rp1.800')).toBeVisible();
  expect(within(screen.UNSAFE_getByType(ReceiptSheet)).queryByText(/10\.200|1\.800/)).not.toBeOnTheScreen();
});

test('an electricity token is shown in groups of four', async () => {
  await openTopup(ELECTRICITY);

  expect(await see(TOKEN_IN_FOURS)).toBeVisible();
});

test('the shared text has the token and the selling price, and not the cost', async () => {
  await openTopup(ELECTRICITY);

  await press('Share text');

  await eventually(() => expect(phone.sharedTexts[0]).toMatch(TOKEN_IN_FOURS));
  expect(phone.sharedTexts[0]).toContain('Rp23.000');
  expect(phone.sharedTexts[0]).not.toContain('20.400');
});

test('a token can be found again in the history, even offline', async () => {
  await shop.paySticker(100_000);
  await (await asReseller(shop)).buy(ELECTRICITY);
  await openApp();
  await press('Top-ups');
  await press(/history/i);
  await see('Success');
  phone.network.turnOff();

  await press(/Success/);

  expect(await see(TOKEN_IN_FOURS)).toBeVisible();
});

describe('a pending top-up', () => {
  let reference: string;

  beforeEach(async () => {
    world.biller.setNextOutcome('topup', 'timeout');
    ({ reference } = await openTopup());
    await see('Check now');
  });

  test('has no receipt to share', () => {
    expect(screen.queryByRole('button', { name: /Share/ })).not.toBeOnTheScreen();
  });

  test("turns to Failed by itself, with the biller's reason and the refund", async () => {
    await world.biller.settle(reference, 'failed', { message: 'Nomor tujuan salah' });

    expect(await see('Nomor tujuan salah')).toBeVisible();
    expect(screen.getByText('Its cost of Rp10.200 is back in your balance.')).toBeVisible();
  });

  test('is found by Check now when its report never came', async () => {
    await world.biller.settle(reference, 'success', { report: false });

    await press('Check now');

    expect(await see('Success')).toBeVisible();
  });

  test("doesn't go back to Pending when it is opened from a history saved before it succeeded", async () => {
    await press('Done');
    await press('Top-ups');
    await press('History');
    await see('Pending');
    screen.unmount();
    await world.biller.settle(reference, 'success');
    renderApp();
    await press(/^-Rp/);
    await see('Success');
    phone.network.turnOff();
    restartApp();
    await press('Top-ups');
    await press('History');

    await press(/Rp12\.000/);

    expect(await see('Share text')).toBeVisible();
  });

  test('is said to be still pending after Check now', async () => {
    await press('Check now');

    expect(await see('Still pending at 10:00 WIB')).toBeVisible();
  });
});
