import { rowsOf } from '../../db/bulk';
import type { Commit } from '../../db/database';
import { preparedSql } from '../../db/prepared';
import type { Payment } from '../../ports/PaymentGateway';
import { findPayee, type Arrival, type KnownOrder, type Payee } from './findPayee';

/** Finds whom each payment is for and locks those merchants. Locking in id order keeps batches from deadlocking. */
export async function lockPayees(commit: Commit, payments: Payment[]): Promise<Arrival[]> {
  const orders = await findOrders(commit, payments);
  const names = payments.map(({ nmid, acquirerMerchantId, orderReference }) => ({
    nmid,
    acquirerMerchantId,
    orderReference,
  }));
  // This only picks whom to lock. `findPayee` decides who is paid.
  const merchants = await preparedSql<Payee>`
    select id, nmid, acquirer_merchant_id, rate_basis_points, rate_free_up_to
    from merchants
    where id = any(array(
      select coalesce(
        (select id from merchants where nmid = named.nmid),
        (select id from merchants where acquirer_merchant_id = named."acquirerMerchantId"),
        (select merchant_id from qr_orders where reference = named."orderReference")
      )
      from ${rowsOf(names)} as named (nmid text, "acquirerMerchantId" text, "orderReference" text)
    ))
    order by id
    for no key update`.execute(commit);
  return payments.map((payment) => findPayee(payment, merchants.rows, orders));
}

async function findOrders(commit: Commit, payments: Payment[]): Promise<KnownOrder[]> {
  const references = payments.flatMap((payment) => payment.orderReference ?? []);
  if (references.length === 0) return [];
  const orders = await preparedSql<KnownOrder>`
    select id, reference, merchant_id from qr_orders where reference = any(${references})`.execute(commit);
  return orders.rows;
}
