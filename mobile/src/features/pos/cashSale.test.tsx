import { fireEvent, screen } from '@testing-library/react-native';
import { addProduct } from '../../../../test/support/products';
import { openApp, phone, restartApp, shop } from '../../../test/app';
import { typeAmount } from '../../../test/charge';
import { operator } from '../../../test/operator';
import { openPos, ringUp, takeCash } from '../../../test/pos';
import { eventually, press, see, seeLabel, untilGone } from '../../../test/user';

const EMPTY_CART = 'Tap a product, or type an amount.';

beforeEach(async () => {
  await addProduct(shop, { name: 'Nasi Goreng', price: 18_000 });
  await openApp();
});

test('an exact-cash sale of one product takes four taps from Home', async () => {
  await press('POS');
  await press(/^Nasi Goreng/);
  await press('Charge Rp18.000');
  await press('Exact amount');

  await eventually(async () => expect(await shop.transactions()).toMatchObject([{ gross: 18_000 }]));
});

describe('with a cart of 18,000', () => {
  beforeEach(async () => {
    await openPos();
    await ringUp('Nasi Goreng');
  });

  test('the receipt is one tap from an empty cart', async () => {
    await takeCash();

    await press('Next sale');

    expect(await see(EMPTY_CART)).toBeVisible();
  });

  test('a typed amount shows its change before the sale is recorded', async () => {
    await takeCash('Other amount');

    await typeAmount(23_000);

    expect(screen.getByRole('summary', { name: /Change/ })).toHaveTextContent(/Rp5\.000/);
  });

  test("less than the total can't be recorded", async () => {
    await takeCash('Other amount');

    await typeAmount(17_999);

    expect(screen.getByRole('button', { name: 'Record sale' })).toBeDisabled();
  });

  test('a thumb on two cash buttons records one sale', async () => {
    await press('Charge Rp18.000');
    const buttons = [await see('Rp20.000'), await see('Rp50.000')];

    buttons.forEach((button) => fireEvent.press(button));

    expect(await seeLabel('Change: Rp2.000')).toBeVisible();
    await eventually(async () => expect(await shop.transactions()).toHaveLength(1));
  });

  test("a sale that the phone can't store gets no receipt", async () => {
    await phone.database.query(
      "CREATE TRIGGER full BEFORE INSERT ON queued_sales BEGIN SELECT RAISE(FAIL, 'disk is full'); END",
    );

    await takeCash();

    expect(await see(/couldn't be saved on the phone/)).toBeVisible();
  });

  test("a sold cart doesn't come back if the app was killed before emptying it", async () => {
    await phone.database.query('CREATE TRIGGER killed BEFORE INSERT ON stored_values BEGIN SELECT RAISE(IGNORE); END');
    await takeCash();
    await see('Next sale');

    restartApp();
    await openPos();

    expect(await see(EMPTY_CART)).toBeVisible();
  });

  test('a suspended shop is offered cash, and not QRIS', async () => {
    await press('Charge Rp18.000');
    await see('QRIS');

    await operator.suspend(shop.id, 'Surcharges were reported');

    await untilGone('QRIS');
    expect(screen.getByText('Exact amount')).toBeVisible();
  });
});
