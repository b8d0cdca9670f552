import { randomUUID } from 'node:crypto';
import { INVOICE } from '../../../support/invoices';
import { addDays } from '../model/calendar';
import { Invoice, type Terms } from '../model/Invoice';
import { withFault } from '../providers';
import type { Run } from '../Run';
import { addOrder } from './codes';

/** Days of the month that February lacks. */
const AWKWARD_DUE_DATES = ['2024-12-30', '2025-01-31'];

export async function makeInvoice(run: Run) {
  const { model } = run;
  const terms = chooseTerms(run);
  const total = run.between(1, 200_000);
  const request = { ...INVOICE, ...terms, id: randomUUID(), lines: [{ desc: 'Pesanan', qty: 1, price: total }] };
  const isPastDue = terms.dueDate !== null && terms.dueDate < model.today();

  if (model.isSuspended) return run.post('/invoices', request, { code: 'merchant_not_active' });
  if (terms.type === 'one_time' && isPastDue) return run.post('/invoices', request, { code: 'due_date_past' });
  const { id, link } = await run.post('/invoices', request, { status: 'open', total });
  return model.invoices.push(new Invoice(id, link, total, terms));
}

export async function askForInvoiceCode(run: Run) {
  const { model } = run;
  const invoice = run.pickRecent(model.invoices);
  if (!invoice) return false;
  const id = randomUUID();

  if (invoice.statusOn(model.today()) !== 'open') return pressPay(run, invoice, id, { status: 409 });
  if (model.isSuspended) return pressPay(run, invoice, id, { status: 403 });
  const live = model.orders.find((order) => order.invoice === invoice && order.status === 'open');
  if (live && invoice.terms.type === 'one_time') return pressPay(run, invoice, id, { orderId: live.id });

  return withFault(run, 'qr', async (fault) => {
    await pressPay(run, invoice, id, { orderId: id });
    await addOrder(run, { id, amount: invoice.total, invoice }, fault);
  });
}

export function extendInvoice(run: Run) {
  const { model } = run;
  const expired = model.invoices.filter((invoice) => invoice.statusOn(model.today()) === 'expired');
  const invoice = run.pickRecent(run.oneIn(3) ? expired : model.invoices);
  if (!invoice) return false;
  const dueDate = nearbyDay(run);
  const extend = (expected) => run.post(`/invoices/${invoice.id}/extend`, { dueDate }, expected);

  if (model.isSuspended) return extend({ code: 'merchant_not_active' });
  if (!invoice.isOwedOn(model.today())) return extend({ code: 'invoice_not_open' });
  if (invoice.terms.recurrence !== 'none') return extend({ code: 'invoice_recurs' });
  if (dueDate < model.today()) return extend({ code: 'due_date_past' });
  invoice.terms.dueDate = dueDate;
  return extend({ status: 'open', dueDate });
}

export function deactivateInvoice(run: Run) {
  const { model } = run;
  const invoice = run.pickRecent(model.invoices);
  if (!invoice) return false;
  invoice.isDeactivated = true;
  model.closeOrders((order) => order.invoice === invoice);
  return run.post(`/invoices/${invoice.id}/deactivate`, undefined, { status: invoice.statusOn(model.today()) });
}

function chooseTerms(run: Run): Terms {
  const dueDate = run.oneIn(4) ? null : nearbyDay(run);
  if (run.oneIn(2)) return { type: 'one_time', recurrence: 'none', dueDate, maxUses: null };

  const recurrence = dueDate ? run.pick(['none', 'weekly', 'monthly']) : 'none';
  return {
    type: 'reusable',
    recurrence,
    dueDate: recurrence === 'monthly' ? run.pick([dueDate, ...AWKWARD_DUE_DATES]) : dueDate,
    maxUses: run.oneIn(2) ? null : run.between(1, 3),
  };
}

function nearbyDay(run: Run) {
  return addDays(run.model.today(), run.pick([-1, 0, 0, 0, 1]));
}

/** On the pay page, which limits the presses from one address. Payers have addresses of their own. */
async function pressPay(run: Run, { link }: Invoice, orderId: string, expected: { status?: number; orderId?: string }) {
  const { statusCode, headers } = await run.world.server.http.inject({
    method: 'POST',
    url: new URL(link).pathname,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: `orderId=${orderId}`,
    remoteAddress: `127.0.0.${run.between(1, 254)}`,
  });
  const shownOrderId = headers.location && new URL(headers.location, link).pathname.split('/').at(-1);
  run.checkReply({ status: statusCode, orderId: shownOrderId }, expected);
}
