import { getHomeRoute } from '@qris/core/api/home';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { getHome } from './getHome';

export function addHomeRoutes(api: Api, services: Services): void {
  api.route({ ...getHomeRoute, handler: (request) => getHome(services, memberOf(request), request.query.queueId) });
}
