import { screen } from '@testing-library/react-native';
import { openApp, phone, shop, world } from '../../mobile/test/app';
import { eventually } from '../../mobile/test/user';

async function sendOneNoticeTwice() {
  const notice = shop.notice({ rrn: '412300998877', amount: 50_000 });
  await world.gateway.sendNotice(notice);
  await world.gateway.sendNotice(notice);
}

describe('Duplicate notice', () => {
  test('no second transaction is created, and the balance is unchanged', async () => {
    await sendOneNoticeTwice();

    await openApp();

    expect(screen.getByText('1 transaction')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Balance' })).toHaveTextContent(/Rp49\.850/);
  });

  test('no second toast appears before that of the next payment', async () => {
    await openApp();

    await sendOneNoticeTwice();
    await shop.paySticker(1_000);

    await eventually(() => expect(phone.toasts).toEqual(['Rp50.000 received', 'Rp1.000 received']));
  });
});
