import { screen } from '@testing-library/react-native';
import { makeInvoice, rereadInvoice } from '../../../../test/support/invoices';
import { phone, shop } from '../../../test/app';
import { advanceDays, openInvoice } from '../../../test/invoices';
import { goBack, pickDay, press, see } from '../../../test/user';

test('publishing a draft gives it its link', async () => {
  await makeInvoice(shop, { status: 'draft' });
  await openInvoice();

  await press('Publish');

  expect(await see(/\/pay\//)).toBeOnTheScreen();
  expect(screen.queryByText('Delete')).not.toBeOnTheScreen();
});

test('offline, publishing says so, and the invoice stays a draft', async () => {
  await makeInvoice(shop, { status: 'draft' });
  await openInvoice();
  phone.network.turnOff();

  await press('Publish');

  expect(await see("You're offline")).toBeVisible();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('a deleted draft leaves the list', async () => {
  await makeInvoice(shop, { status: 'draft' });
  await openInvoice();

  await press('Delete');
  await press('Yes, delete');

  expect(await see('No invoices yet')).toBeVisible();
});

test('a deactivated invoice shows as inactive in the list too', async () => {
  await makeInvoice(shop);
  await openInvoice();

  await press('Deactivate');
  await press('Yes, deactivate');
  await see("Its link can't be paid any more.");
  await goBack();

  expect(await screen.findByRole('button', { name: 'Inactive' })).toHaveTextContent(/INV-0001/);
});

test('extending an expired invoice opens the same link again', async () => {
  const invoice = await makeInvoice(shop, { dueDate: '2025-03-14' });
  await advanceDays(1);
  await openInvoice();

  await press('Extend due date');
  await pickDay(/New due date/, '2025-03-31');
  await press('Save due date');

  await see('Share link');
  expect(await rereadInvoice(shop, invoice)).toMatchObject({
    status: 'open',
    dueDate: '2025-03-31',
    link: invoice.link,
  });
});
