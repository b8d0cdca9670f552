import { getRefundRoute, requestRefundRoute } from '@qris/core/api/refunds';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { getRefund } from './getRefund';
import { requestRefund } from './requestRefund';

export function addRefundRoutes(api: Api, services: Services): void {
  api.route({ ...requestRefundRoute, handler: (request) => requestRefund(services, memberOf(request), request.body) });
  api.route({ ...getRefundRoute, handler: (request) => getRefund(services.db, memberOf(request), request.params.id) });
}
