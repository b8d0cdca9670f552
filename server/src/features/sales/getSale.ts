import type { Sale } from '@qris/core/api/sales';
import { changeFor } from '@qris/core/rules/cart';
import type { Database } from '../../db/database';
import type { SaleRow } from '../../db/tables/sales';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { getQrOrder } from '../qr-orders/getQrOrder';
import { getTransaction } from '../transactions/getTransaction';
import { findPaidSaleId } from './carts';

export async function getSale(services: Services, member: Member, id: string): Promise<Sale> {
  const sale = await findSale(services.db, id);
  if (sale?.merchantId !== member.merchantId) throw new Refusal('not_found');

  // A payment may land between these reads, so a QRIS sale takes both its status and its transaction from the order.
  const qrOrder = hasOrder(sale) ? await getQrOrder(services, member, id) : null;
  const { transactionId } = qrOrder ?? sale;
  return {
    id,
    merchantId: sale.merchantId,
    items: sale.items,
    discount: sale.discount,
    total: sale.total,
    method: sale.method,
    status: qrOrder ? qrOrder.status : 'paid',
    tendered: sale.tendered,
    change: sale.tendered === null ? null : changeFor(sale.total, sale.tendered),
    qrOrderId: qrOrder ? qrOrder.id : null,
    qrOrder,
    transaction: transactionId ? await getTransaction(services, member, transactionId) : null,
    replacesSaleId: sale.replacesSaleId,
    paidSaleId: sale.countsGoods ? id : await findPaidSaleId(services.db, sale),
    cashierUid: sale.cashierUid,
    createdAt: sale.createdAt.toISOString(),
  };
}

export function findSale(db: Database, id: string): Promise<SaleRow | undefined> {
  return db.selectFrom('sales').selectAll().where('id', '=', id).executeTakeFirst();
}

/** A sale shares its id with its order. One that has no order and shares an id is unrelated, and may be another shop's. */
export async function findSaleOfOrder(db: Database, orderId: string): Promise<SaleRow | null> {
  const sale = await findSale(db, orderId);
  return sale && hasOrder(sale) ? sale : null;
}

export function hasOrder({ method, paymentId }: SaleRow): boolean {
  return method === 'qris' && paymentId === null;
}
