import { getBestSellersRoute, getReportRoute, getStatementRoute } from '@qris/core/api/reports';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { getBestSellers } from './getBestSellers';
import { getReport } from './getReport';
import { getStatement } from './getStatement';

export function addReportRoutes(api: Api, services: Services): void {
  api.route({ ...getReportRoute, handler: (request) => getReport(services, memberOf(request), request.query) });
  api.route({
    ...getBestSellersRoute,
    handler: async (request) => ({
      items: await getBestSellers(services, memberOf(request), request.query),
      nextCursor: null,
    }),
  });
  api.route({ ...getStatementRoute, handler: (request) => getStatement(services, memberOf(request), request.query) });
}
