import { randomUUID } from 'node:crypto';
import { COFFEE } from '../../support/sales';
import type { Cart } from './Model';
import { addOrder, replyToNewCode } from './payments';
import type { Run } from './Run';

export async function sellForCash(run: Run) {
  const { cart, request } = chargeSomeCart(run);
  const change = run.between(0, 5_000);
  await run.post(
    '/sales',
    { ...request, method: 'cash', tendered: cart.total + change },
    { total: cart.total, change },
  );
  run.model.takeCash(cart);
}

export function sellByQris(run: Run) {
  const { cart, request } = chargeSomeCart(run);
  if (cart.isPaid) return run.post('/sales', request, { code: 'sale_already_paid' });

  return run.withFault('qr', async (fault) => {
    await run.post('/sales', request, replyToNewCode(fault));
    run.model.closeOrders((order) => order.cart === cart);
    addOrder(run, { id: request.id, amount: cart.total, cart }, fault);
  });
}

export async function attachPayment(run: Run) {
  const payment = run.pickRecent(run.creditedRows().filter(({ type }) => type === 'qris_in'));
  if (!payment) return false;
  const { cart, request } = chargeSomeCart(run);
  const body = { ...request, paymentId: await run.idOf(payment) };

  if (payment.refund) return run.post('/sales', body, { code: 'already_refunded' });
  if (payment.order || payment.cart) return run.post('/sales', body, { code: 'payment_already_used' });
  if (payment.gross < cart.total) return run.post('/sales', body, { code: 'payment_too_small' });
  if (cart.isPaid) return run.post('/sales', body, { code: 'sale_already_paid' });

  payment.cart = cart;
  if (payment.gross > cart.total) payment.oddities.push('overpaid');
  run.model.payCart(cart);
  return run.post('/sales', body, { status: 'paid' });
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
    createdAt: run.world.clock.now().toISOString(),
  };
  return { cart, request };
}

function newCart(run: Run): Cart {
  const quantity = run.between(1, 9);
  const cart = { id: randomUUID(), quantity, total: quantity * COFFEE.price - run.between(0, 5_000), isPaid: false };
  run.model.carts.push(cart);
  return cart;
}
