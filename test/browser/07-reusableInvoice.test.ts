import { describe, expect } from 'vitest';
import { openPage } from '../support/browser';
import { makeInvoice, rereadInvoice } from '../support/invoices';
import { openCode, payShownCode, pressPay } from '../support/payPage';
import { test } from '../support/serverTest';

describe('Reusable invoice', () => {
  test('with at most 2 uses, the third payment is refused and the status is inactive', async ({ world, shop }) => {
    const invoice = await makeInvoice(shop, { type: 'reusable', maxUses: 2 });
    const third = await openPage(invoice.link);
    await payShownCode(world, await openCode(invoice));
    await payShownCode(world, await openCode(invoice));

    await pressPay(third);

    await third.getByText('This invoice is no longer active').waitFor();
    expect(await rereadInvoice(shop, invoice)).toMatchObject({ status: 'inactive', usesCount: 2 });
    expect(world.gateway.books.openOrders()).toEqual([]);
  });
});
