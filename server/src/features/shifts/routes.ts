import { getShiftRoute, listShiftsRoute, recordShiftRoute } from '@qris/core/api/shifts';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { getShift, listShifts } from './readShifts';
import { recordShift } from './recordShift';

export function addShiftRoutes(api: Api, services: Services): void {
  api.route({
    ...recordShiftRoute,
    async handler(request) {
      await recordShift(services, memberOf(request), request.body);
      return {};
    },
  });
  api.route({ ...listShiftsRoute, handler: (request) => listShifts(services, memberOf(request), request.query) });
  api.route({
    ...getShiftRoute,
    handler: (request) => getShift(services, memberOf(request), request.params.id, request.query.queueId),
  });
}
