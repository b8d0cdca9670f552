import { createSaleRoute, getSaleRoute } from '@qris/core/api/sales';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { createSale } from './createSale';
import { getSale } from './getSale';

export function addSaleRoutes(api: Api, services: Services): void {
  api.route({ ...createSaleRoute, handler: (request) => createSale(services, memberOf(request), request.body) });
  api.route({ ...getSaleRoute, handler: (request) => getSale(services, memberOf(request), request.params.id) });
}
