import { applyRoute, correctApplicationRoute } from '@qris/core/api/onboarding';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf, sessionOf } from '../../sessions/access';
import { correctApplication } from './correctApplication';
import { submitApplication } from './submitApplication';

export function addOnboardingRoutes(api: Api, services: Services): void {
  api.route({ ...applyRoute, handler: (request) => submitApplication(services, sessionOf(request).uid, request.body) });
  api.route({
    ...correctApplicationRoute,
    handler: (request) => correctApplication(services, memberOf(request), request.body),
  });
}
