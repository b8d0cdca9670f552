import { expect } from 'vitest';
import { test } from '../../../test/support/serverTest';
import { asReseller } from '../../../test/support/topups';
import { openShopWithAccount } from '../../../test/support/withdrawals';

test('twenty withdrawals and top-ups racing for one balance never overdraw it', async ({ world }) => {
  const shop = await asReseller(await openShopWithAccount(world));

  // With its fee of 2,500, each withdrawal takes 10,200, as each top-up does. Nine fit in 100,000.
  await Promise.all(Array.from({ length: 10 }, () => [shop.withdraw(7_700), shop.buy({ repeat: true })]).flat());

  expect(await shop.balance()).toBe(8_200);
  expect([...world.gateway.banks.payouts('completed'), ...world.biller.books.purchases('success')]).toHaveLength(9);
});
