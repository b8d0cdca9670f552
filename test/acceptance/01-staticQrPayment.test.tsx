import { screen } from '@testing-library/react-native';
import { openApp, phone, shop, world } from '../../mobile/test/app';
import { eventually, press, see } from '../../mobile/test/user';

describe('Static QR payment', () => {
  beforeEach(async () => {
    await shop.update({ rateBasisPoints: 30 });
    await openApp();
    await world.gateway.sendNotice(shop.notice({ amount: 50_000 }));
  });

  test('a transaction shows gross 50,000, fee 150 and net 49,850', async () => {
    await press(/Rp50\.000/);

    expect(await see('Rp150')).toBeVisible();
    expect(screen.getByText('Rp50.000')).toBeVisible();
    expect(screen.getByText('Rp49.850')).toBeVisible();
  });

  test('the balance becomes 49,850', async () => {
    await eventually(() => expect(screen.getByRole('button', { name: 'Balance' })).toHaveTextContent(/Rp49\.850/));
  });

  test('a toast appears', async () => {
    await eventually(() => expect(phone.toasts).toEqual(['Rp50.000 received']));
  });
});
