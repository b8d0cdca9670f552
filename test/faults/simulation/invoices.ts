import { randomUUID } from 'node:crypto';
import { askForCode, INVOICE } from '../../support/invoices';
import { addOrder } from './payments';
import type { Run } from './Run';

export async function makeInvoice(run: Run) {
  const isOneTime = run.oneIn(2);
  const limit = isOneTime || run.oneIn(2) ? undefined : run.between(1, 3);
  const total = run.between(1, 200_000);
  const fields = {
    type: isOneTime ? 'one_time' : 'reusable',
    maxUses: limit,
    lines: [{ desc: 'Pesanan', qty: 1, price: total }],
  };

  const { id, link } = await run.post('/invoices', { ...INVOICE, ...fields, id: randomUUID() }, { total });
  const maxUses = isOneTime ? 1 : (limit ?? Infinity);
  run.model.invoices.push({ id, link, total, isOneTime, maxUses, uses: 0, isOpen: true });
}

export async function askForInvoiceCode(run: Run) {
  const invoice = run.pickRecent(run.model.invoices);
  if (!invoice) return false;
  const id = randomUUID();
  const ask = async (expected) =>
    run.checkReply(await askForCode(run.world, invoice, id).catch((refusal) => refusal), expected);

  if (!invoice.isOpen) return ask({ code: 'invoice_not_open' });
  const live = run.model.orders.find((order) => order.invoice === invoice && order.status === 'open');
  if (live && invoice.isOneTime) return ask({ id: live.id });

  return run.withFault('qr', async (fault) => {
    await ask({ id });
    addOrder(run, { id, amount: invoice.total, invoice }, fault);
  });
}

export function deactivateInvoice(run: Run) {
  const invoice = run.pickRecent(run.model.invoices);
  if (!invoice) return false;
  run.model.closeInvoice(invoice);
  const status = invoice.isOneTime && invoice.uses > 0 ? 'paid' : 'inactive';
  return run.post(`/invoices/${invoice.id}/deactivate`, undefined, { status });
}
