import { screen } from '@testing-library/react-native';
import { makeInvoice } from '../../../../test/support/invoices';
import { openApp, phone, shop } from '../../../test/app';
import { eventually, pickDay, press, see, seeLabel, type, untilGone } from '../../../test/user';

async function openInvoices() {
  await openApp();
  await press('Invoices');
}

async function fillNewInvoice() {
  await openInvoices();
  await press('Create invoice');
  await type('Title', 'Sewa kios');
  await type('Item 1: Description', 'Kios A');
  await type('Item 1: Price each (Rp)', 'Rp 20.000,-');
}

async function choose(field: string, choice: RegExp) {
  await press(field);
  await press(choice, 'radio');
}

/** Submits the form, and gives the invoices that the server then has. */
async function submit(button: string) {
  await press(button);
  await untilGone('Customer (optional)');
  return (await shop.owner.get('/invoices')).body.items;
}

async function loseReplyTo(button: string) {
  phone.network.loseReplies();
  await press(button);
  await see("You're offline");
  phone.network.turnOn();
}

test('a reusable invoice is published with every field', async () => {
  await fillNewInvoice();
  await type('Item 1: Quantity', '3');
  await press(/^Reusable/, 'radio');
  await choose('Repeats', /Monthly/);
  await pickDay('First due date', '2025-03-31');
  await type('Maximum payments (optional)', '1.000');
  await type("Customer's name", 'Penyewa A');
  await type('Phone or email', 'sewa@example.com');

  const [invoice] = await submit('Publish');

  expect(invoice).toMatchObject({ status: 'open', type: 'reusable', title: 'Sewa kios', total: 60_000 });
  expect(invoice).toMatchObject({ recurrence: 'monthly', dueDate: '2025-03-31', maxUses: 1_000 });
  expect(invoice).toMatchObject({ customerName: 'Penyewa A', customerContact: 'sewa@example.com' });
});

test('publishing leads to the link, ready to share', async () => {
  await fillNewInvoice();

  await press('Publish');

  expect(await see('Share link')).toBeVisible();
});

test('a draft is saved without a link', async () => {
  await fillNewInvoice();

  expect(await submit('Save draft')).toMatchObject([{ status: 'draft', link: null }]);
});

test('an empty form marks the title, description and price at once', async () => {
  await openInvoices();
  await press('Create invoice');

  await press('Publish');

  await eventually(() => expect(screen.getAllByText('Fill this in')).toHaveLength(3));
});

test.each([
  ['20,5', 'Enter whole rupiah, with no cents'],
  ['0', 'This amount is too small'],
])('a lone price of %s is refused, with the reason', async (price, reason) => {
  await fillNewInvoice();
  await type('Item 1: Price each (Rp)', price);

  await press('Publish');

  expect(await see(reason)).toBeVisible();
});

test('a recurrence needs a due date', async () => {
  await fillNewInvoice();
  await press(/^Reusable/, 'radio');
  await choose('Repeats', /Weekly/);

  await press('Publish');

  expect(await see('Fill this in')).toBeVisible();
});

test('changing back to one-time drops the recurrence and the maximum', async () => {
  await fillNewInvoice();
  await press(/^Reusable/, 'radio');
  await choose('Repeats', /Weekly/);
  await type('Maximum payments (optional)', '5');

  await press(/^One-time/, 'radio');

  expect(await submit('Publish')).toMatchObject([{ recurrence: 'none', maxUses: null }]);
});

test('removing an item keeps the others', async () => {
  await fillNewInvoice();
  await press('Add an item');
  await type('Item 2: Description', 'Listrik');
  await type('Item 2: Price each (Rp)', '5000');

  await press('Remove item 1');

  expect(await submit('Publish')).toMatchObject([{ lines: [{ desc: 'Listrik', qty: 1, price: 5_000 }] }]);
});

test("typing in one item doesn't redraw another", async () => {
  await fillNewInvoice();
  await press('Add an item');
  const drawnBefore = (await seeLabel('Item 2: Description')).props;

  await type('Item 1: Price each (Rp)', '7000');
  await screen.findAllByText('Rp7.000');

  expect(screen.getByLabelText('Item 2: Description').props).toBe(drawnBefore);
});

test('a total above the national cap gets a warning, not a refusal', async () => {
  await fillNewInvoice();

  await type('Item 1: Price each (Rp)', '10.000.001');

  expect(await see(/at most Rp10\.000\.000/)).toBeVisible();
  expect(await submit('Publish')).toMatchObject([{ total: 10_000_001 }]);
});

test('offline, publishing says so and keeps what was typed', async () => {
  await fillNewInvoice();
  phone.network.turnOff();

  await press('Publish');

  expect(await see("You're offline")).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sewa kios');
});

test('a draft whose reply was lost can be corrected and published, as one invoice', async () => {
  await fillNewInvoice();
  await loseReplyTo('Save draft');

  await type('Title', 'Sewa Maret');

  expect(await submit('Publish')).toMatchObject([{ title: 'Sewa Maret', status: 'open' }]);
});

test('going back to the first title after two lost replies saves that title', async () => {
  await fillNewInvoice();
  await loseReplyTo('Save draft');
  await type('Title', 'Sewa Maret');
  phone.network.whenPhoneSends('PUT /invoices', () => phone.network.loseReplies());
  await press('Save draft');
  await eventually(async () => expect((await shop.owner.get('/invoices')).body.items[0].title).toBe('Sewa Maret'));
  await see("You're offline");
  phone.network.turnOn();

  await type('Title', 'Sewa kios');

  expect(await submit('Save draft')).toMatchObject([{ title: 'Sewa kios' }]);
});

test('a correction after a lost reply says that the invoice was published already', async () => {
  await fillNewInvoice();
  await loseReplyTo('Publish');

  await type('Title', 'Sewa Maret');
  await press('Publish');

  expect(await see(/has been published already/)).toBeVisible();
});

test('editing a draft can clear its due date', async () => {
  await makeInvoice(shop, { status: 'draft', dueDate: '2025-03-20' });
  await openInvoices();
  await press(/Nasi kotak rapat/);
  await press('Edit');

  await press('Clear the date');

  expect(await submit('Save draft')).toMatchObject([{ number: 'INV-0001', dueDate: null }]);
});

test('a duplicate has the same items, with its own number and no due date', async () => {
  const original = await makeInvoice(shop, { dueDate: '2025-03-20' });
  await openInvoices();
  await press(/Nasi kotak rapat/);
  await press('Duplicate');

  const [copy] = await submit('Publish');

  expect(copy).toMatchObject({ number: 'INV-0002', lines: original.lines, dueDate: null });
});
