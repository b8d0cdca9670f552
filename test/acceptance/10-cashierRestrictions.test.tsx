import { screen } from '@testing-library/react-native';
import { phone, renderApp, shop, untilLive } from '../../mobile/test/app';
import { signIn } from '../../mobile/test/signIn';
import { press, see } from '../../mobile/test/user';

describe('Cashier restrictions', () => {
  beforeEach(async () => {
    await shop.paySticker(50_000);
    const cashier = await shop.addCashier();
    renderApp();
    await signIn(cashier.phone);
    await untilLive();
  });

  test('Home hides the balance and Withdraw', () => {
    expect(screen.getByText('1 transaction')).toBeVisible();
    expect(screen.queryByText(/Balance|Rp49\.850|Withdraw/i)).not.toBeOnTheScreen();
  });

  test("Settings hides Bank Accounts and the rest of the owner's rows", async () => {
    await press('Settings');

    expect(await see('Payment sound')).toBeVisible();
    expect(screen.queryByText(/Bank accounts|Business profile|Staff|PIN/i)).not.toBeOnTheScreen();
  });

  test('a receipt hides the fee and the net amount', async () => {
    await press(/Rp50\.000/);

    expect(await see('Reference')).toBeVisible();
    expect(screen.queryByText(/Rp150|Rp49\.850/)).not.toBeOnTheScreen();
  });

  test('the balance never reaches the phone', async () => {
    const replies = JSON.stringify(await phone.database.query('SELECT json FROM saved_replies'));

    expect(replies).toContain(':50000');
    expect(replies).not.toContain(':49850');
  });
});

describe('The owner, by contrast', () => {
  beforeEach(async () => {
    await shop.paySticker(50_000);
    renderApp();
    await signIn(shop.owner.phone);
    await untilLive();
  });

  test('sees the balance and Withdraw on Home', async () => {
    expect(await see('Withdraw')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Balance' })).toHaveTextContent(/Rp49\.850/);
  });

  test('sees Bank Accounts in Settings', async () => {
    await press('Settings');

    expect(await see('Bank Accounts')).toBeVisible();
  });
});
