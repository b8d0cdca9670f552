import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { makeInvoice, payByLink } from '../../../../test/support/invoices';
import { openApp, phone, restartApp, shop, world } from '../../../test/app';
import { eventually, goBack, press, see } from '../../../test/user';

async function openInvoices() {
  await openApp();
  await press('Invoices');
}

test('a shop with no invoices is told what they are for', async () => {
  await openInvoices();

  expect(await see('No invoices yet')).toBeVisible();
  expect(screen.getByText('Create invoice')).toBeVisible();
});

test('a status shows only its own invoices', async () => {
  await makeInvoice(shop, { title: 'Nasi kotak' });
  await makeInvoice(shop, { title: 'Tumpeng', status: 'draft' });
  await openInvoices();

  await press('Draft', 'radio');

  expect(await see('Tumpeng')).toBeOnTheScreen();
  expect(screen.queryByText('Nasi kotak')).not.toBeOnTheScreen();
});

test('offline, the saved list shows with its time, and its invoices open', async () => {
  const { link } = await makeInvoice(shop);
  await openInvoices();
  await see('Nasi kotak rapat');
  phone.network.turnOff();

  restartApp();
  await press('Invoices');

  expect(await see("You're offline. Last updated: 10:00 WIB.")).toBeOnTheScreen();
  await press(/Nasi kotak rapat/);
  expect(await see(link)).toBeOnTheScreen();
});

test('the list goes on past its first page', async () => {
  await Promise.all(Array.from({ length: 51 }, () => makeInvoice(shop)));
  await openInvoices();
  await see('INV-0051');

  fireEvent(screen.getByText('INV-0051'), 'endReached');

  await eventually(() => expect(screen.UNSAFE_getByType(FlashList.type).props.data).toHaveLength(51));
  expect(screen.queryByText('Show more')).not.toBeOnTheScreen();
});

test("a cashier's Home has no way to invoices", async () => {
  await openApp(await shop.addCashier());

  await see('Shop QR');

  expect(screen.queryByText('Invoices')).not.toBeOnTheScreen();
});

test('a paid invoice stays paid when it is opened from an older saved list', async () => {
  const invoice = await makeInvoice(shop);
  await openInvoices();
  await press('Open', 'radio');
  await see('INV-0001');
  await press('All', 'radio');
  await press(/INV-0001/);
  await payByLink(world, invoice);
  await see('Paid');
  phone.network.turnOff();
  await goBack();

  await press('Open', 'radio');
  await press(/INV-0001/);

  await see('Items');
  expect(screen.queryByText('Share link')).not.toBeOnTheScreen();
});
