import { sql } from 'kysely';
import type { Commit } from '../../db/database';
import type { Payment } from '../../ports/PaymentGateway';
import { findPayee, type Arrival, type KnownOrder, type Payee } from './findPayee';

/** Finds whom each payment is for and locks those merchants. Locking in id order keeps batches from deadlocking. */
export async function lockPayees(commit: Commit, payments: Payment[]): Promise<Arrival[]> {
  const orders = await findOrders(commit, payments);
  const merchants = await sql<Payee>`
    select id, nmid, acquirer_merchant_id, rate_basis_points, rate_free_up_to
    from merchants
    where nmid = any(${payments.flatMap((payment) => payment.nmid ?? [])})
      or acquirer_merchant_id = any(${payments.flatMap((payment) => payment.acquirerMerchantId ?? [])})
      or id = any(${orders.map((order) => order.merchantId)})
    order by id
    for no key update`.execute(commit);
  return payments.map((payment) => findPayee(payment, merchants.rows, orders));
}

async function findOrders(commit: Commit, payments: Payment[]): Promise<KnownOrder[]> {
  const references = payments.flatMap((payment) => payment.orderReference ?? []);
  if (references.length === 0) return [];
  const orders = await sql<KnownOrder>`
    select id, reference, merchant_id from qr_orders where reference = any(${references})`.execute(commit);
  return orders.rows;
}
