import { screen } from '@testing-library/react-native';
import { advanceMinutes, openApp } from '../../mobile/test/app';
import { charge } from '../../mobile/test/charge';
import { see } from '../../mobile/test/user';

describe('Dynamic QR expiry', () => {
  beforeEach(async () => {
    await openApp();
    await charge(25_000);
  });

  test('the status becomes Expired after 15 minutes', async () => {
    await advanceMinutes(15);

    expect(await see('Expired')).toBeVisible();
    expect(screen.queryByRole('img', { name: 'QRIS code' })).not.toBeOnTheScreen();
  });

  test('the code is still waiting after 14 minutes', async () => {
    await advanceMinutes(14);

    expect(await see(/^[01]:\d\d left$/)).toBeVisible();
    expect(screen.getByText('Waiting for payment')).toBeVisible();
  });
});
