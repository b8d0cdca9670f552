import { getWithdrawalRoute, listWithdrawalsRoute, requestWithdrawalRoute } from '@qris/core/api/withdrawals';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { requestWithdrawal } from './requestWithdrawal';
import { getWithdrawal, listWithdrawals } from './withdrawals';

export function addWithdrawalRoutes(api: Api, services: Services): void {
  const { db } = services;
  api.route({
    ...requestWithdrawalRoute,
    handler: (request) => requestWithdrawal(services, memberOf(request), request.body),
  });
  api.route({ ...getWithdrawalRoute, handler: (request) => getWithdrawal(db, memberOf(request), request.params.id) });
  api.route({
    ...listWithdrawalsRoute,
    handler: (request) => listWithdrawals(db, memberOf(request), request.query.cursor),
  });
}
