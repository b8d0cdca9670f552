import { getTransactionRoute } from '@qris/core/api/transactions';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { getTransaction } from './getTransaction';

export function addTransactionRoutes(api: Api, services: Services): void {
  api.route({
    ...getTransactionRoute,
    handler: (request) => getTransaction(services, memberOf(request), request.params.id),
  });
}
