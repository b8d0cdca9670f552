import {
  changePinRoute,
  getPinStateRoute,
  issuePinVerifierRoute,
  resetPinRoute,
  setPinRoute,
} from '@qris/core/api/pin';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf, sessionOf } from '../../sessions/access';
import { getPinState } from './pins';
import { issuePinVerifier } from './pinVerifier';
import { resetPin } from './resetPin';
import { changePin, setFirstPin } from './setPin';

export function addPinRoutes(api: Api, services: Services): void {
  api.route({ ...getPinStateRoute, handler: (request) => getPinState(services, memberOf(request).merchantId) });
  api.route({ ...setPinRoute, handler: (request) => setFirstPin(services, memberOf(request), request.body) });
  api.route({
    ...changePinRoute,
    handler: (request) => changePin(services, memberOf(request), request.body),
  });
  api.route({
    ...resetPinRoute,
    handler: (request) => resetPin(services, sessionOf(request), memberOf(request), request.body),
  });
  api.route({
    ...issuePinVerifierRoute,
    handler: (request) => issuePinVerifier(services, memberOf(request), request.body.pin),
  });
}
