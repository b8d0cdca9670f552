import { cancelQrOrderRoute, checkQrOrderRoute } from '@qris/core/api/qrOrders';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { cancelQrOrder } from './cancelQrOrder';
import { checkQrOrder } from './checkQrOrder';

/** Checking and cancelling an order belong to payments, because either may find that it was paid. */
export function addPaymentRoutes(api: Api, services: Services): void {
  api.route({
    ...checkQrOrderRoute,
    handler: (request) => checkQrOrder(services, memberOf(request), request.params.id),
  });
  api.route({
    ...cancelQrOrderRoute,
    handler: (request) => cancelQrOrder(services, memberOf(request), request.params.id),
  });
}
