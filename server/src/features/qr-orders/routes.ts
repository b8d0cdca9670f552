import { createQrOrderRoute, getQrOrderRoute } from '@qris/core/api/qrOrders';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { createQrOrder } from './createQrOrder';
import { getQrOrder } from './getQrOrder';

export function addQrOrderRoutes(api: Api, services: Services): void {
  api.route({ ...createQrOrderRoute, handler: (request) => createQrOrder(services, memberOf(request), request.body) });
  api.route({ ...getQrOrderRoute, handler: (request) => getQrOrder(services, memberOf(request), request.params.id) });
}
