import { screen } from '@testing-library/react-native';
import { makeInvoice, payByLink } from '../../../../test/support/invoices';
import { asReseller } from '../../../../test/support/topups';
import { openApp, shop, world } from '../../../test/app';
import { cashSale } from '../../../test/queuedSales';
import { press, see, seeLabel } from '../../../test/user';

async function openDetail(member = shop.owner) {
  await openApp(member);
  await press('Transactions');
  await press(/^Rp/);
  await see('Time');
}

test("a payment's detail gives its fee with the rate, its net and its RRN", async () => {
  const { rrn } = await shop.paySticker(50_000);

  await openDetail();

  expect(screen.getByLabelText('Fee (0.3%): Rp150')).toBeVisible();
  expect(screen.getByLabelText('Net: Rp49.850')).toBeVisible();
  expect(screen.getByLabelText(`RRN: ${rrn}`)).toBeVisible();
});

test('a sale names its cashier', async () => {
  const cashier = await shop.addCashier();
  await cashier.post('/sales', { ...cashSale(18_000, { cashierUid: cashier.uid }), method: 'cash' });

  await openDetail();

  expect(await seeLabel('Cashier: Kasir Pagi')).toBeVisible();
});

test("an invoice's payment leads to the invoice", async () => {
  const invoice = await makeInvoice(shop);
  await payByLink(world, invoice);
  await openDetail();

  await press('View invoice');

  expect(await see(invoice.link)).toBeOnTheScreen();
});

test('a cashier sees no fee, net or invoice', async () => {
  await payByLink(world, await makeInvoice(shop));

  await openDetail(await shop.addCashier());

  expect(screen.queryByText(/^(Fee|Net|View invoice)/)).not.toBeOnTheScreen();
});

test('a payment after its code expired is explained', async () => {
  const { payload } = await shop.createOrder(25_000);
  await world.advanceMinutes(16);
  await world.gateway.pay({ payload, late: true });

  await openDetail();

  expect(screen.getByText(/Paid after its code had expired/)).toBeVisible();
});

test("a top-up's transaction leads to the top-up", async () => {
  await shop.paySticker(50_000);
  await (await asReseller(shop)).buy();
  await openApp();
  await press('Transactions');

  await press(/Rp10\.200/);
  await press('View top-up');

  expect(await see('Success')).toBeVisible();
});
