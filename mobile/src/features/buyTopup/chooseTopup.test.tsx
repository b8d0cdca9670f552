import { screen } from '@testing-library/react-native';
import { chooseData10, openTopups, payWithPin } from '../../../test/buyTopup';
import { goBack, press, see, seeLabel, type } from '../../../test/user';

const METER = 'Meter number or customer ID';

beforeEach(() => openTopups());

test("a number's first digits bring its operator's products, with their cost", async () => {
  await type('Phone number', '0817');

  expect(await see('Pulsa XL 5.000')).toBeOnTheScreen();
  expect(screen.getByText('Cost Rp5.750')).toBeOnTheScreen();
  expect(screen.queryByText(/Telkomsel/)).not.toBeOnTheScreen();
});

test('a prefix that two operators share lets the merchant pick one', async () => {
  await type('Phone number', '0851');

  await press('by.U', 'radio');

  expect(await see('Pulsa by.U 5.000')).toBeOnTheScreen();
});

test("a product can't be chosen for half a number", async () => {
  await chooseData10('08123');

  expect(await see(/Enter the whole mobile number/)).toBeVisible();
});

test('a phone number is not carried over as a meter number', async () => {
  await type('Phone number', '081234567890');

  await press('Electricity', 'tab');

  expect(screen.getByLabelText(METER)).toHaveDisplayValue('');
});

test("a meter's owner is shown before paying", async () => {
  await press('Electricity', 'tab');
  await type(METER, '1402 3456 789');

  await press(/Token PLN 20\.000/);

  expect(await see('PELANGGAN CONTOH')).toBeVisible();
});

test("an unknown meter gets the biller's own words, and no way to pay", async () => {
  await press('Electricity', 'tab');
  await type(METER, '14023450000');

  await press(/Token PLN 20\.000/);

  expect(await see('Nomor Tujuan Salah')).toBeVisible();
  expect(screen.queryByText(/^Pay /)).not.toBeOnTheScreen();
});

test('a bill is looked up, and then paid', async () => {
  await press('Bills', 'tab');
  await type('Customer number', '8888801234100');
  await press('BPJS Kesehatan');
  expect(await seeLabel('Bill: Rp60.000')).toBeVisible();

  await payWithPin();

  expect(await see('Success')).toBeVisible();
});

test('the profit follows the selling price, and a loss is pointed out', async () => {
  await chooseData10();
  expect(await seeLabel('Your profit: Rp1.800')).toBeVisible();

  await type('Your selling price', '10.000');

  expect(await see('This price is Rp200 below your cost.')).toBeVisible();
});

test('after a sale the number is cleared, and offered as a recent customer', async () => {
  await chooseData10();
  await payWithPin();
  await see('Success');
  await goBack();

  await press('0812-3456-7890', 'radio');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0812-3456-7890');
});
