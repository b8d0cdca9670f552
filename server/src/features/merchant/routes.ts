import { getMerchantRoute, updateProfileRoute } from '@qris/core/api/merchant';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { readMerchant, toMerchant } from './merchant';
import { updateProfile } from './updateProfile';

export function addMerchantRoutes(api: Api, services: Services): void {
  api.route({
    ...getMerchantRoute,
    handler: async (request) => {
      const { merchantId, role } = memberOf(request);
      return toMerchant(services.settings.secret, await readMerchant(services.db, merchantId), role);
    },
  });
  api.route({ ...updateProfileRoute, handler: (request) => updateProfile(services, memberOf(request), request.body) });
}
