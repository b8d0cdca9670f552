import { screen } from '@testing-library/react-native';
import { asReseller } from '../../../../test/support/topups';
import { openApp, shop, world } from '../../../test/app';
import { press, seeLabel } from '../../../test/user';

test('the statement runs from the opening balance, through each movement, to the closing one', async () => {
  await shop.paySticker(100_000);
  await world.advanceMinutes(8 * 24 * 60);
  await shop.paySticker(50_000);
  await openApp();

  await press('Balance');

  expect(await seeLabel('Opening balance: Rp99.700')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: '+Rp49.850' })).toHaveTextContent(/fee Rp150.*Balance Rp149\.550/);
  expect(screen.getByRole('summary', { name: 'Closing balance' })).toHaveTextContent(/Rp149\.550/);
});

test('a failed top-up shows as money out, and as money returned', async () => {
  await shop.paySticker(100_000);
  world.biller.setNextOutcome('topup', 'refuse');
  await (await asReseller(shop)).buy();
  await openApp();

  await press('Balance');

  expect(await seeLabel(/^Top-ups: [-−]Rp10\.200$/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Returned: Top-up' })).toHaveTextContent(/\+Rp10\.200/);
});
