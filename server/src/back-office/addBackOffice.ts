import type { Api } from '../http/api';
import { Refusal } from '../Refusal';
import type { Services } from '../services';
import { servePages } from '../web/servePages';
import { forOperators, guardBackOffice } from './access';
import { addAuditRoutes } from './audit/routes';
import { addCaseRoutes } from './cases/routes';
import { addMerchantPages } from './merchants/routes';
import { addOperatorRoutes } from './operators/routes';
import { BACK_OFFICE_PATH, paths } from './paths';
import { addProgramRoutes } from './programs/routes';
import { addReconciliationRoutes } from './reconciliation/routes';
import { addReviewRoutes } from './review/routes';
import { showError } from './showError';
import { addDeviceRoutes } from './soundboxes/routes';

/** The operator's pages. `office` is a scope of their own, so its cookies and hooks never touch the app's API. */
export async function addBackOffice(office: Api, services: Services): Promise<void> {
  await servePages(office, services);
  await guardBackOffice(office, services);
  office.setErrorHandler(showError);

  for (const start of [BACK_OFFICE_PATH, `${BACK_OFFICE_PATH}/`]) {
    office.get(start, { config: forOperators }, (_request, reply) => reply.redirect(paths.review, 303));
  }
  office.get(`${BACK_OFFICE_PATH}/*`, { config: forOperators }, () => {
    throw new Refusal('not_found');
  });

  addOperatorRoutes(office, services);
  addReviewRoutes(office, services);
  addMerchantPages(office, services);
  addCaseRoutes(office, services);
  addReconciliationRoutes(office, services);
  addProgramRoutes(office, services);
  addDeviceRoutes(office, services);
  addAuditRoutes(office, services);
}
