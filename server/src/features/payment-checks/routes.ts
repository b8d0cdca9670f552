import { checkPaymentRoute, listAttachablePaymentsRoute, listTodaysPaymentsRoute } from '@qris/core/api/paymentChecks';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { checkPayment } from './checkPayment';
import { findAttachable, findTodaysByAmount } from './findPayments';

/** For each session. A check can cost several calls to the acquirer. */
const CHECK_RATE = { max: 30, timeWindow: '1 minute' };

export function addPaymentCheckRoutes(api: Api, services: Services): void {
  api.route({
    ...checkPaymentRoute,
    config: { ...checkPaymentRoute.config, rateLimit: CHECK_RATE },
    handler: (request) => checkPayment(services, memberOf(request), request.body.reference),
  });
  api.route({
    ...listTodaysPaymentsRoute,
    handler: async (request) => ({
      items: await findTodaysByAmount(services, memberOf(request), request.query.amount),
      nextCursor: null,
    }),
  });
  api.route({
    ...listAttachablePaymentsRoute,
    handler: async (request) => ({
      items: await findAttachable(services, memberOf(request), request.query.amount),
      nextCursor: null,
    }),
  });
}
