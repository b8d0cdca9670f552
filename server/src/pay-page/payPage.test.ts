import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createVisitor } from '../../../test/support/backOffice';
import { askForCode, makeInvoice, payByLink } from '../../../test/support/invoices';
import { refund } from '../../../test/support/refunds';
import { test } from '../../../test/support/serverTest';

const REUSABLE = { type: 'reusable' };
const orders = (world) => world.db.selectFrom('qrOrders').selectAll().orderBy('createdAt').execute();
const payFirstCode = async (world, options) =>
  world.gateway.pay({ payload: (await orders(world))[0].payload, ...options });

/** One browser, reading in English. */
function payerOf(world, invoice) {
  const visitor = createVisitor(world.url);
  const path = `${new URL(invoice.link).pathname}?lang=en`;
  return {
    open: () => visitor.get(path),
    pressPay: (form) => visitor.submit(path, form),
    reload: (page) => visitor.get(page.path),
  };
}

describe('opening a link', () => {
  test('shows the shop, the lines, the total and the due date', async ({ world, shop }) => {
    const { text } = await payerOf(world, await makeInvoice(shop, { dueDate: '2025-03-31' })).open();

    expect(text).toContain('Warung Sederhana');
    expect(text).toContain('Nasi kotak 6 × Rp25.000 Rp150.000 Total Rp150.000 Due 31 Mar 2025');
  });

  test.for(['.', '),'])('copied from a sentence with %s after it still works', async (punctuation, { world, shop }) => {
    const { link } = await makeInvoice(shop);

    expect((await payerOf(world, { link: link + punctuation }).open()).text).toContain('Pay Rp150.000');
  });

  test('creates no code', async ({ world, shop }) => {
    await payerOf(world, await makeInvoice(shop)).open();

    expect(await orders(world)).toEqual([]);
  });

  test('gives a chat app the amount, the title and a picture', async ({ world, shop }) => {
    const { html } = await payerOf(world, await makeInvoice(shop)).open();

    expect(html).toContain('property="og:title" content="Rp150.000 · Nasi kotak rapat"');
    expect((await fetch(/og:image" content="([^"]+)/.exec(html)[1], { method: 'HEAD' })).status).toBe(200);
  });

  test.for([
    ['id-ID,id;q=0.9,en;q=0.8', 'Bayar Rp150.000'],
    ['ja, en-GB;q=0.9', 'Pay Rp150.000'],
    ['*', 'Bayar Rp150.000'],
  ])('in a browser that prefers %s says %s', async ([preference, button], { shop }) => {
    const response = await fetch((await makeInvoice(shop)).link, { headers: { 'accept-language': preference } });

    expect(await response.text()).toContain(button);
  });

  test('that is reusable and past its date says so, and can still be paid', async ({ world, shop }) => {
    const invoice = await makeInvoice(shop, { ...REUSABLE, dueDate: '2025-03-14' });
    world.clock.advanceMinutes(24 * 60);

    expect((await payerOf(world, invoice).open()).text).toMatch(/Overdue.*Pay Rp150.000/);
  });
});

describe('a link that takes no payment explains why, and gives no code', () => {
  test.for([
    ['This invoice has already been paid', (world, shop, invoice) => payByLink(world, invoice)],
    ['This invoice is no longer active', (world, shop, { id }) => shop.owner.post(`/invoices/${id}/deactivate`)],
    ['This invoice has expired', (world) => world.clock.advanceMinutes(24 * 60)],
    ["This shop can't take payments now", (world, shop) => shop.update({ status: 'suspended' })],
  ])('%s', async ([explanation, close], { world, shop }) => {
    const invoice = await makeInvoice(shop, { dueDate: '2025-03-14' });
    const payer = payerOf(world, invoice);

    await close(world, shop, invoice);

    expect((await payer.open()).text).toContain(explanation);
    expect((await payer.pressPay()).text).toContain(explanation);
    expect(world.gateway.books.openOrders()).toEqual([]);
  });

  test.for(['/pay/unknown', '/pay/cut%00off', '/pay/unknown/code'])('%s is unknown', async (path, { world }) => {
    const page = await createVisitor(world.url).get(`${path}?lang=en`);

    expect(page).toMatchObject({ status: 404, text: expect.stringContaining("This link doesn't lead to an invoice") });
  });
});

describe('pressing Pay', () => {
  test('twice at once makes one code', async ({ world, shop }) => {
    const payer = payerOf(world, await makeInvoice(shop, REUSABLE));
    const form = { orderId: randomUUID() };

    await Promise.all([payer.pressPay(form), payer.pressPay(form)]);

    expect(await orders(world)).toHaveLength(1);
  });

  test("shows an acquirer's refusal verbatim", async ({ world, shop }) => {
    world.gateway.setNextOutcome('qr', 'refuse', 'Exceeds Transaction Amount Limit');

    const { text } = await payerOf(world, await makeInvoice(shop)).pressPay();

    expect(text).toContain('Exceeds Transaction Amount Limit');
  });

  test('while the acquirer is slow gives the code later, on the same page', async ({ world, shop }) => {
    const payer = payerOf(world, await makeInvoice(shop));
    world.gateway.setNextOutcome('qr', 'succeed_then_timeout');

    const page = await payer.pressPay();
    await world.advanceMinutes(1);

    expect(page.text).toContain('Your code is being prepared');
    expect((await payer.reload(page)).text).toContain('Save QR image');
  });

  test('more than 60 times a minute is refused', async ({ world, shop }) => {
    const { link } = await makeInvoice(shop);

    const replies = await Promise.all(
      Array.from({ length: 61 }, () => world.server.http.inject({ method: 'POST', url: link })),
    );

    expect(replies.filter(({ statusCode }) => statusCode !== 303)).toMatchObject([{ statusCode: 429 }]);
  });
});

describe("a code's page", () => {
  test('offers a new code when this one has run out', async ({ world, shop }) => {
    const payer = payerOf(world, await makeInvoice(shop));
    const page = await payer.pressPay();
    await world.advanceMinutes(15);

    expect((await payer.reload(page)).text).toMatch(/This code has expired It was not paid.*Get a new code/);
  });

  test("doesn't call a code unpaid until the acquirer has", async ({ world, shop }) => {
    const payer = payerOf(world, await makeInvoice(shop));
    const page = await payer.pressPay();
    world.gateway.goDown();
    await world.advanceMinutes(15);

    expect((await payer.reload(page)).text).toContain("We can't confirm yet");
  });

  test('still admits its doubt when the invoice closes meanwhile', async ({ world, shop }) => {
    const invoice = await makeInvoice(shop);
    const payer = payerOf(world, invoice);
    const page = await payer.pressPay();
    world.gateway.goDown();
    await shop.owner.post(`/invoices/${invoice.id}/deactivate`);

    expect((await payer.reload(page)).text).toMatch(/no longer active.*We can't confirm yet/);
  });

  test('is no receipt for a part payment', async ({ world, shop }) => {
    const payer = payerOf(world, await makeInvoice(shop));
    const page = await payer.pressPay();
    await payFirstCode(world, { amount: 100_000 });

    expect((await payer.reload(page)).text).toMatch(/Rp100.000 of Rp150.000 has arrived.*Waiting for payment/);
  });

  test('is a receipt for money that arrived after the invoice closed, and says so', async ({ world, shop }) => {
    const invoice = await makeInvoice(shop, { ...REUSABLE, maxUses: 1 });
    const payer = payerOf(world, invoice);
    const page = await payer.pressPay();
    await payByLink(world, invoice);
    await payFirstCode(world, { late: true });

    expect((await payer.reload(page)).text).toMatch(/Paid Rp150.000.*had already closed/);
  });

  test("isn't found under another invoice's link", async ({ world, shop }) => {
    const order = await askForCode(world, await makeInvoice(shop));
    const other = await makeInvoice(shop);

    expect((await createVisitor(other.link).get(`/${order.id}`)).status).toBe(404);
  });
});

describe('coming back through the link', () => {
  test('leads to the code that is still waiting', async ({ world, shop }) => {
    const payer = payerOf(world, await makeInvoice(shop, REUSABLE));
    await payer.pressPay();

    expect((await payer.open()).html).toContain(`name="orderId" value="${(await orders(world))[0].id}"`);
  });

  test('recalls a part payment, also on the page of a new code', async ({ world, shop }) => {
    const payer = payerOf(world, await makeInvoice(shop));
    await payer.pressPay();
    await payFirstCode(world, { amount: 100_000 });
    await world.advanceMinutes(15);

    expect((await payer.open()).text).toContain('Rp100.000 of Rp150.000 has arrived');
    expect((await payer.pressPay()).text).toContain('Rp100.000 of Rp150.000 has arrived');
  });

  test('offers the receipt when an earlier code for a one-time invoice was paid late', async ({ world, shop }) => {
    const payer = payerOf(world, await makeInvoice(shop));
    await payer.pressPay();
    await world.advanceMinutes(15);
    const newCode = await payer.pressPay();

    const { rrn } = await payFirstCode(world, { late: true });

    expect((await payer.open()).text).toContain('View receipt');
    expect((await payer.reload(newCode)).text).toContain(rrn);
  });

  test('offers the receipt to the one who paid, and to nobody else', async ({ world, shop }) => {
    const invoice = await makeInvoice(shop, REUSABLE);
    const payer = payerOf(world, invoice);
    await payer.pressPay();
    await payFirstCode(world);

    expect((await payer.open()).text).toContain('View receipt');
    expect((await payerOf(world, invoice).open()).text).not.toContain('View receipt');
  });
});

test("no page holds the customer's contact, or what the shop kept", async ({ world, shop }) => {
  const payer = payerOf(world, await makeInvoice(shop, { customerContact: 'pelanggan@example.com' }));
  const pages = [await payer.open(), await payer.pressPay()];
  await payFirstCode(world);
  pages.push(await payer.reload(pages[1]), await payer.open());

  expect(pages.map(({ html }) => html).join()).not.toMatch(/pelanggan@|149\.?550/);
});

describe('when the shop refunds a payment', () => {
  async function payAndRefund(world, amount) {
    const shop = await world.openShop({ balance: 100_000 });
    const payer = payerOf(world, await makeInvoice(shop));
    const page = await payer.pressPay();
    await payFirstCode(world, { amount });
    await refund(shop, (await shop.transactions()).at(-1).id);
    return { receipt: (await payer.reload(page)).text, link: (await payer.open()).text };
  }

  test('its receipt and its link say so', async ({ world }) => {
    const { receipt, link } = await payAndRefund(world, 150_000);

    expect(receipt).toContain('Refunded Rp150.000');
    expect(receipt).not.toContain('This page is your receipt');
    expect(link).toContain('The shop has refunded Rp150.000');
  });

  test('a refund that is under way is not called done', async ({ world }) => {
    world.gateway.setNextOutcome('refund', 'timeout');

    expect((await payAndRefund(world, 150_000)).receipt).toContain('Being refunded Rp150.000');
  });

  test('a part payment no longer counts as arrived', async ({ world }) => {
    const { receipt } = await payAndRefund(world, 50_000);

    expect(receipt).toContain('The shop has refunded Rp50.000');
    expect(receipt).not.toContain('has arrived');
  });
});
