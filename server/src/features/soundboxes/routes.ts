import {
  linkSoundboxRoute,
  listSoundboxesRoute,
  testSoundboxRoute,
  unlinkSoundboxRoute,
} from '@qris/core/api/soundboxes';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { linkSoundbox, listSoundboxes, testSoundbox, unlinkSoundbox } from './shopSoundboxes';

export function addSoundboxRoutes(api: Api, services: Services): void {
  api.route({
    ...listSoundboxesRoute,
    handler: async (request) => ({
      items: await listSoundboxes(services, memberOf(request).merchantId),
      nextCursor: null,
    }),
  });
  api.route({
    ...linkSoundboxRoute,
    handler: (request) => linkSoundbox(services, memberOf(request).merchantId, request.body.serial),
  });
  api.route({
    ...testSoundboxRoute,
    async handler(request) {
      await testSoundbox(services, memberOf(request).merchantId, request.params.id);
      return {};
    },
  });
  api.route({
    ...unlinkSoundboxRoute,
    async handler(request) {
      await unlinkSoundbox(services.db, memberOf(request).merchantId, request.params.id);
      return {};
    },
  });
}
