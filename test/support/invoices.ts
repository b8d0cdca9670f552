import { randomUUID } from 'node:crypto';
import { codeForPayer } from '../../server/src/features/invoices/codeForPayer';
import { succeeding } from './client';
import type { Shop } from './shop';
import type { World } from './world';

/** A published, one-time invoice for 150,000. */
export const INVOICE = {
  status: 'open',
  type: 'one_time',
  title: 'Nasi kotak rapat',
  lines: [{ desc: 'Nasi kotak', qty: 6, price: 25_000 }],
  recurrence: 'none',
};

/** Fields replace the usual ones. */
export function makeInvoice(shop: Shop, fields = {}) {
  return succeeding(shop.owner.post('/invoices', { id: randomUUID(), ...INVOICE, ...fields }));
}

export function rereadInvoice(shop: Shop, { id }: { id: string }) {
  return succeeding(shop.owner.get(`/invoices/${id}`));
}

/** The order that a payer gets for pressing Pay. */
export function askForCode(world: World, { link }: { link: string }, orderId: string = randomUUID()) {
  return codeForPayer(world.services, link.slice(link.lastIndexOf('/') + 1), orderId);
}

export async function payByLink(world: World, invoice: { link: string }) {
  const { payload } = await askForCode(world, invoice);
  if (payload === null) throw new Error('The invoice gave no code');
  return world.gateway.pay({ payload });
}
