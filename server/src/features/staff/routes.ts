import {
  acceptOfferRoute,
  declineOfferRoute,
  getStaffRoute,
  inviteRoute,
  listOffersRoute,
  removeCashierRoute,
  withdrawInvitationRoute,
} from '@qris/core/api/staff';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf, sessionOf } from '../../sessions/access';
import { getStaff } from './getStaff';
import { invite } from './invite';
import { acceptOffer, declineOffer, listOffers } from './offers';
import { removeCashier } from './removeCashier';
import { withdrawInvitation } from './withdrawInvitation';

export function addStaffRoutes(api: Api, services: Services): void {
  api.route({
    ...getStaffRoute,
    handler: (request) => getStaff(services.db, memberOf(request).merchantId, services.clock.now()),
  });
  api.route({ ...inviteRoute, handler: (request) => invite(services, memberOf(request), request.body) });
  api.route({
    ...withdrawInvitationRoute,
    async handler(request) {
      await withdrawInvitation(services, memberOf(request), request.params.id);
      return {};
    },
  });
  api.route({
    ...removeCashierRoute,
    async handler(request) {
      await removeCashier(services, memberOf(request), request.params.id);
      return {};
    },
  });

  api.route({ ...listOffersRoute, handler: (request) => listOffers(services, sessionOf(request)) });
  api.route({
    ...acceptOfferRoute,
    handler: (request) => acceptOffer(services, sessionOf(request), request.params.id),
  });
  api.route({
    ...declineOfferRoute,
    async handler(request) {
      await declineOffer(services, sessionOf(request), request.params.id);
      return {};
    },
  });
}
