import {
  buyTopupRoute,
  checkTopupRoute,
  getTopupRoute,
  listTopupProductsRoute,
  listTopupsRoute,
  lookUpBillRoute,
  lookUpMeterRoute,
} from '@qris/core/api/topups';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { buyTopup } from './buyTopup';
import { listTopupProducts } from './catalogue';
import { checkTopup } from './checkTopup';
import { lookUpBill, lookUpMeter } from './lookUps';
import { getTopup, listTopups } from './topups';

/** A look-up gives a stranger's name, and draws on the limits of a biller's account that all shops share. */
const rateLimit = { max: 300, timeWindow: '1 hour' };

export function addTopupRoutes(api: Api, services: Services): void {
  api.route({ ...listTopupProductsRoute, handler: (request) => listTopupProducts(services, request.query) });
  api.route({
    ...lookUpMeterRoute,
    config: { ...lookUpMeterRoute.config, rateLimit },
    handler: (request) => lookUpMeter(services, memberOf(request), request.body.customerNumber),
  });
  api.route({
    ...lookUpBillRoute,
    config: { ...lookUpBillRoute.config, rateLimit },
    handler: (request) => lookUpBill(services, memberOf(request), request.body),
  });
  api.route({ ...buyTopupRoute, handler: (request) => buyTopup(services, memberOf(request), request.body) });
  api.route({
    ...listTopupsRoute,
    handler: (request) => listTopups(services, memberOf(request), request.query.cursor),
  });
  api.route({ ...getTopupRoute, handler: (request) => getTopup(services, memberOf(request), request.params.id) });
  api.route({ ...checkTopupRoute, handler: (request) => checkTopup(services, memberOf(request), request.params.id) });
}
