import { screen } from '@testing-library/react-native';
import { makeInvoice, payByLink } from '../../../../test/support/invoices';
import { phone, shop, world } from '../../../test/app';
import { advanceDays, openInvoice } from '../../../test/invoices';
import { eventually, press, see, seeLabel } from '../../../test/user';

const WEEKLY = { type: 'reusable', recurrence: 'weekly', dueDate: '2025-03-15' };

test('sharing gives the shop, the amount, the due date and the link', async () => {
  const { link } = await makeInvoice(shop, { dueDate: '2025-03-20', customerName: 'PT Contoh' });
  await openInvoice();

  await press('Share link');

  expect(phone.sharedTexts[0]?.split('\n')).toEqual([
    'Hello PT Contoh,',
    'Here is invoice INV-0001 from Warung Sederhana.',
    '',
    'Nasi kotak rapat: Rp150.000',
    'Due: 20 Mar 2025',
    '',
    'Pay by QRIS:',
    link,
  ]);
});

test('an open invoice turns to Paid by itself, and lists the payment', async () => {
  const invoice = await makeInvoice(shop);
  await openInvoice();

  await payByLink(world, invoice);

  expect(await see('Paid')).toBeOnTheScreen();
  expect(await see('Sample Bank')).toBeOnTheScreen();
  await eventually(() => expect(phone.toasts).toEqual(['Rp150.000 received']));
});

test("a payment's receipt names its invoice", async () => {
  await payByLink(world, await makeInvoice(shop));
  await openInvoice();

  await press(/Sample Bank/);

  expect(await seeLabel('Invoice: INV-0001 Nasi kotak rapat')).toBeVisible();
  expect(screen.getByLabelText('Method: QRIS')).toBeVisible();
});

test('a recurring invoice shows the period that is due, and how many are behind', async () => {
  await payByLink(world, await makeInvoice(shop, WEEKLY));
  await advanceDays(16);

  await openInvoice();

  expect(screen.getByLabelText('Period 2 due: 22 Mar 2025')).toBeOnTheScreen();
  expect(screen.getByText(/^2 periods behind, Rp300\.000 in all/)).toBeOnTheScreen();
});

test('an overdue invoice offers a reminder that says what is owed', async () => {
  await makeInvoice(shop, WEEKLY);
  await advanceDays(9);
  await openInvoice();

  await press('Send a reminder');

  expect(phone.sharedTexts[0]).toContain('This is a reminder of invoice INV-0001');
  expect(phone.sharedTexts[0]).toContain('2 periods are unpaid, Rp300.000 in all.');
});

test('an invoice to an email address says that it is mailed', async () => {
  await makeInvoice(shop, { customerContact: 'keuangan@example.com' });

  await openInvoice();

  expect(screen.getByText('The invoice and its receipts also go by email.')).toBeOnTheScreen();
});
