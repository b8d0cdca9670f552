import {
  getAccountRoute,
  requestCodeRoute,
  signOutOthersRoute,
  signOutRoute,
  verifyCodeRoute,
} from '@qris/core/api/auth';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { sessionOf } from '../../sessions/access';
import { endOtherSessions, endSession } from '../../sessions/sessions';
import { toAccount } from './account';
import { sendCode } from './sendCode';
import { signIn } from './signIn';

/** Each message costs money, so one address can't have codes sent to number after number. Carriers share addresses. */
const MAX_CODE_REQUESTS_A_MINUTE = 120;

export function addSignInRoutes(api: Api, services: Services): void {
  api.route({
    ...requestCodeRoute,
    config: { ...requestCodeRoute.config, rateLimit: { max: MAX_CODE_REQUESTS_A_MINUTE } },
    handler: ({ body, ip }) => sendCode(services, body.phone, ip),
  });
  api.route({ ...verifyCodeRoute, handler: ({ body }) => signIn(services, body.phone, body.code) });
  api.route({ ...getAccountRoute, handler: (request) => toAccount(sessionOf(request)) });
  api.route({
    ...signOutRoute,
    async handler(request) {
      await endSession(services.db, sessionOf(request));
      return {};
    },
  });
  api.route({
    ...signOutOthersRoute,
    async handler(request) {
      await services.db.transaction().execute((commit) => endOtherSessions(commit, sessionOf(request)));
      return {};
    },
  });
}
