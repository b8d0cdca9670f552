import {
  createInvoiceRoute,
  deactivateInvoiceRoute,
  deleteInvoiceRoute,
  editInvoiceRoute,
  extendInvoiceRoute,
  getInvoiceRoute,
  listInvoicePaymentsRoute,
  listInvoicesRoute,
  publishInvoiceRoute,
} from '@qris/core/api/invoices';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { createInvoice } from './createInvoice';
import { deactivateInvoice } from './deactivateInvoice';
import { deleteDraft, editDraft } from './drafts';
import { extendInvoice } from './extendInvoice';
import { readOwnInvoice, toInvoice } from './invoices';
import { listInvoicePayments, listInvoices } from './listInvoices';
import { publishInvoice } from './publishInvoice';

export function addInvoiceRoutes(api: Api, services: Services): void {
  api.route({ ...listInvoicesRoute, handler: (request) => listInvoices(services, memberOf(request), request.query) });
  api.route({ ...createInvoiceRoute, handler: (request) => createInvoice(services, memberOf(request), request.body) });
  api.route({
    ...getInvoiceRoute,
    handler: async (request) =>
      toInvoice(services, await readOwnInvoice(services.db, memberOf(request), request.params.id)),
  });
  api.route({
    ...listInvoicePaymentsRoute,
    handler: (request) => listInvoicePayments(services, memberOf(request), request.params.id, request.query.cursor),
  });
  api.route({
    ...editInvoiceRoute,
    handler: (request) => editDraft(services, memberOf(request), request.params.id, request.body),
  });
  api.route({
    ...deleteInvoiceRoute,
    async handler(request) {
      await deleteDraft(services, memberOf(request), request.params.id);
      return {};
    },
  });
  api.route({
    ...publishInvoiceRoute,
    handler: (request) => publishInvoice(services, memberOf(request), request.params.id),
  });
  api.route({
    ...deactivateInvoiceRoute,
    handler: (request) => deactivateInvoice(services, memberOf(request), request.params.id),
  });
  api.route({
    ...extendInvoiceRoute,
    handler: (request) => extendInvoice(services, memberOf(request), request.params.id, request.body.dueDate),
  });
}
