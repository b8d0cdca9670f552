import { exportTransactionsRoute, getTransactionRoute, listTransactionsRoute } from '@qris/core/api/transactions';
import { Readable } from 'node:stream';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { exportTransactions } from './exportTransactions';
import { getTransaction } from './getTransaction';
import { listTransactions } from './listTransactions';

export function addTransactionRoutes(api: Api, services: Services): void {
  api.route({
    ...listTransactionsRoute,
    handler: (request) => listTransactions(services, memberOf(request), request.query),
  });
  api.route({
    ...getTransactionRoute,
    handler: (request) => getTransaction(services, memberOf(request), request.params.id),
  });
  api.route({
    ...exportTransactionsRoute,
    handler(request, reply) {
      const { language = 'en', ...filter } = request.query;
      reply.type('text/csv; charset=utf-8').header('content-disposition', 'attachment; filename="transactions.csv"');
      return Readable.from(exportTransactions(services, memberOf(request), filter, language));
    },
  });
}
