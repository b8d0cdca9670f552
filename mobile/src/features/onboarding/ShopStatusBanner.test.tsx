import { screen } from '@testing-library/react-native';
import { openApp, shop } from '../../../test/app';
import { operator } from '../../../test/operator';
import { see } from '../../../test/user';

test('a suspension reaches the open app, with its reason', async () => {
  await openApp();

  await operator.suspend(shop.id, 'Surcharges were reported');

  expect(await see(/Your shop is suspended.*Reason: Surcharges were reported/)).toBeVisible();
  expect(screen.queryByText('Charge an amount')).not.toBeOnTheScreen();
});

test('restoring the shop unlocks the open app', async () => {
  await operator.suspend(shop.id, 'Surcharges were reported');
  await openApp();

  await operator.restore(shop.id);

  expect(await see('Charge an amount')).toBeVisible();
});
