import { getMerchantRoute } from '@qris/core/api/merchant';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { readMerchant, toMerchant } from './merchant';

export function addMerchantRoutes(api: Api, { db }: Services): void {
  api.route({
    ...getMerchantRoute,
    handler: async (request) => {
      const { merchantId, role } = memberOf(request);
      return toMerchant(await readMerchant(db, merchantId), role);
    },
  });
}
