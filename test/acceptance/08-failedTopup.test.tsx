import { screen } from '@testing-library/react-native';
import { world } from '../../mobile/test/app';
import { chooseData10, openTopups, payWithPin } from '../../mobile/test/buyTopup';
import { eventually, see } from '../../mobile/test/user';

describe('Failed top-up', () => {
  test('the order is marked failed, and the balance returns to 20,000', async () => {
    const shop = await openTopups(20_000);
    world.biller.setNextOutcome('topup', 'timeout');
    await chooseData10();
    await payWithPin();
    await see('Pending');
    expect(await shop.balance()).toBe(9_800);

    await eventually(() => world.biller.settle(world.biller.books.purchases('pending')[0].reference, 'failed'));

    expect(await see('Failed')).toBeVisible();
    expect(screen.getByText(/Rp10\.200 is back in your balance/)).toBeVisible();
    expect(await shop.balance()).toBe(20_000);
  });
});
