import { randomUUID } from 'node:crypto';
import { COFFEE } from '../../../support/sales';
import type { Cart } from '../model/Row';
import { withFault } from '../providers';
import type { Run } from '../Run';
import { addOrder, replyToNewCode } from './codes';

export function sellForCash(run: Run) {
  return sendCashSale(run, run.model.now());
}

/** It was rung up at the time of some earlier row, and so belongs to that day and that shift. */
export function syncOfflineSale(run: Run) {
  const { rows } = run.model;
  return rows.length === 0 ? false : sendCashSale(run, run.pick(rows).time);
}

export function sellByQris(run: Run) {
  const { cart, request } = chargeSomeCart(run);
  if (run.model.isSuspended) return run.post('/sales', request, { code: 'merchant_not_active' });
  if (cart.isPaid) return run.post('/sales', request, { code: 'sale_already_paid' });

  return withFault(run, 'qr', async (fault) => {
    await run.post('/sales', request, replyToNewCode(fault));
    run.model.closeOrders((order) => order.cart === cart);
    await addOrder(run, { id: request.id, amount: cart.total, cart }, fault);
  });
}

export async function sellForStickerPayment(run: Run) {
  const payment = run.pickRecent(run.model.payments.filter(({ row }) => row?.type === 'qris_in'));
  if (!payment?.row) return false;
  const { row, order } = payment;
  const { cart, request } = chargeSomeCart(run);
  const body = { ...request, paymentId: await run.idOf(row) };

  if (row.refund) return run.post('/sales', body, { code: 'already_refunded' });
  if (order || row.cart) return run.post('/sales', body, { code: 'payment_already_used' });
  if (row.gross < cart.total) return run.post('/sales', body, { code: 'payment_too_small' });
  if (cart.isPaid) return run.post('/sales', body, { code: 'sale_already_paid' });

  row.cart = cart;
  if (row.gross > cart.total) row.oddities.push('overpaid');
  run.model.payCart(cart);
  return run.post('/sales', body, { status: 'paid' });
}

function sendCashSale(run: Run, rungUpAt: Date) {
  const { cart, request } = chargeSomeCart(run);
  const change = run.between(0, 5_000);
  const body = { ...request, method: 'cash', tendered: cart.total + change, createdAt: rungUpAt.toISOString() };
  run.model.takeCash(cart, rungUpAt);
  return run.post('/sales', body, { total: cart.total, change });
}

/** A new cart or, at times, an earlier one again. */
function chargeSomeCart(run: Run) {
  const earlier = run.oneIn(3) ? run.pickRecent(run.model.carts) : undefined;
  const cart = earlier ?? newCart(run);
  const request = {
    id: earlier ? randomUUID() : cart.id,
    replacesSaleId: earlier?.id,
    items: [{ ...COFFEE, qty: cart.quantity }],
    discount: cart.quantity * COFFEE.price - cart.total,
    method: 'qris',
    createdAt: run.model.now().toISOString(),
  };
  return { cart, request };
}

function newCart(run: Run): Cart {
  const quantity = run.between(1, 9);
  const cart = { id: randomUUID(), quantity, total: quantity * COFFEE.price - run.between(0, 5_000), isPaid: false };
  run.model.carts.push(cart);
  return cart;
}
