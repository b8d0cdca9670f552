import type { QrOrderRow } from '../../db/tables/payments';
import { release } from '../../due-work/claims';
import type { Services } from '../../services';
import { changeOrderIf, releaseOrder } from './orders';
import { nextAttemptAt, nextPollAt } from './schedule';

const UNPAID: QrOrderRow['status'][] = ['open', 'expired', 'cancelled'];

/**
 * Asks the acquirer for a claimed order's code, always under the same reference, and releases the claim.
 * Returns whether the acquirer answered.
 */
export async function prepareCode(services: Services, order: QrOrderRow): Promise<boolean> {
  const { db, clock, gateway } = services;
  const { reference, acquirerMerchantId, amount, expiresAt } = order;
  const outcome = await gateway.createQr({ orderReference: reference, acquirerMerchantId, amount, expiresAt });

  switch (outcome.kind) {
    case 'succeeded':
      // Kept even if the order has closed meanwhile, since cancelling it takes the acquirer's reference.
      await changeOrderIf(services, order, UNPAID, outcome.value);
      await releaseOrder(services, order, nextPollAt(order, clock.now()));
      return true;
    case 'refused':
      // Nobody has seen a code for this order, so nobody can have paid it.
      await changeOrderIf(services, order, UNPAID, {
        status: 'cancelled',
        confirmedUnpaid: true,
        refusalMessage: outcome.message,
      });
      await release(db, 'qrOrders', order.id, null);
      return true;
    case 'unknown':
      await releaseOrder(services, order, nextAttemptAt(order, clock.now()));
      return false;
  }
}
