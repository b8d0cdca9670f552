import { describe, expect } from 'vitest';
import { openPage } from '../support/browser';
import { makeInvoice, rereadInvoice } from '../support/invoices';
import { openCode, payShownCode, pressPay, waitForPaid } from '../support/payPage';
import { test } from '../support/serverTest';

describe('One-time invoice', () => {
  test('paying it once makes its status paid', async ({ world, shop }) => {
    const invoice = await makeInvoice(shop, { type: 'one_time' });
    const page = await openCode(invoice);

    await payShownCode(world, page);

    await waitForPaid(page);
    expect((await rereadInvoice(shop, invoice)).status).toBe('paid');
  });

  test('a second attempt is refused', async ({ world, shop }) => {
    const invoice = await makeInvoice(shop, { type: 'one_time' });
    const second = await openPage(invoice.link);
    await payShownCode(world, await openCode(invoice));

    await pressPay(second);

    await second.getByText('This invoice has already been paid').waitFor();
    expect(world.gateway.books.openOrders()).toEqual([]);
    expect(await shop.transactions()).toHaveLength(1);
  });
});
