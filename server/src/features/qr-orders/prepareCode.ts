import type { QrOrderRow } from '../../db/tables/payments';
import { release } from '../../due-work/claims';
import type { Services } from '../../services';
import { changeOrderIf } from './orders';
import { nextAttemptAt, nextPollAt } from './schedule';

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
      await changeOrderIf(services, order, ['open'], outcome.value);
      await release(db, 'qrOrders', order.id, nextPollAt(order, clock.now()));
      return true;
    case 'refused':
      // Nobody has seen a code for this order, so nobody can have paid it.
      await changeOrderIf(services, order, ['open', 'expired', 'cancelled'], {
        status: 'cancelled',
        confirmedUnpaid: true,
        refusalMessage: outcome.message,
      });
      await release(db, 'qrOrders', order.id, null);
      return true;
    case 'unknown':
      await release(db, 'qrOrders', order.id, nextAttemptAt(order, clock.now()));
      return false;
  }
}
