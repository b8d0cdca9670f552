import {
  addBankAccountRoute,
  checkAccountNameRoute,
  deleteBankAccountRoute,
  listBankAccountsRoute,
} from '@qris/core/api/bankAccounts';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { addBankAccount } from './addBankAccount';
import { listBankAccounts } from './bankAccounts';
import { checkAccountName } from './checkAccountName';
import { deleteBankAccount } from './deleteBankAccount';

/** For the routes that ask a bank whose account a number is, so that they can't be used to collect names. */
const rateLimit = { max: 60, timeWindow: '1 hour' };

export function addBankAccountRoutes(api: Api, services: Services): void {
  api.route({
    ...listBankAccountsRoute,
    handler: async (request) => ({
      items: await listBankAccounts(services.db, memberOf(request).merchantId),
      nextCursor: null,
    }),
  });
  api.route({
    ...checkAccountNameRoute,
    config: { ...checkAccountNameRoute.config, rateLimit },
    handler: (request) => checkAccountName(services, memberOf(request), request.body),
  });
  api.route({
    ...addBankAccountRoute,
    config: { ...addBankAccountRoute.config, rateLimit },
    handler: (request) => addBankAccount(services, memberOf(request), request.body),
  });
  api.route({
    ...deleteBankAccountRoute,
    async handler(request) {
      await deleteBankAccount(services, memberOf(request), request.params.id, request.body.pin);
      return {};
    },
  });
}
