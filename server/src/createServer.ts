import { addBackOffice } from './back-office/addBackOffice';
import { createDueWork, type DueWork } from './due-work/createDueWork';
import { createFeed } from './events/createFeed';
import { listenForEvents } from './events/listenForEvents';
import { addStreamRoute } from './events/routes';
import { addBankAccountRoutes } from './features/bank-accounts/routes';
import { addHomeRoutes } from './features/home/routes';
import { expireInvoices } from './features/invoices/expireInvoices';
import { addInvoiceRoutes } from './features/invoices/routes';
import { addMerchantRoutes } from './features/merchant/routes';
import { addOnboardingRoutes } from './features/onboarding/routes';
import { addPaymentCheckRoutes } from './features/payment-checks/routes';
import { followUpDueOrders } from './features/payments/followUpOrder';
import { addNoticeWebhook } from './features/payments/noticeWebhook';
import { addPaymentRoutes } from './features/payments/routes';
import { addPinRoutes } from './features/pin/routes';
import { addProductRoutes } from './features/products/routes';
import { addQrOrderRoutes } from './features/qr-orders/routes';
import { reconcile } from './features/reconciliation/reconcile';
import { followUpDueRefunds } from './features/refunds/refundChannel';
import { addRefundRoutes } from './features/refunds/routes';
import { addReportRoutes } from './features/reports/routes';
import { addSaleRoutes } from './features/sales/routes';
import { addShiftRoutes } from './features/shifts/routes';
import { forgetOldCodes } from './features/sign-in/forgetOldCodes';
import { addSignInRoutes } from './features/sign-in/routes';
import { Announcer } from './features/soundboxes/Announcer';
import { addSoundboxRoutes } from './features/soundboxes/routes';
import { addStaffRoutes } from './features/staff/routes';
import { followUpDueTopups } from './features/topups/followUpTopup';
import { addReportWebhook } from './features/topups/reportWebhook';
import { addTopupRoutes } from './features/topups/routes';
import { addTransactionRoutes } from './features/transactions/routes';
import { followUpDuePayouts } from './features/withdrawals/payoutChannel';
import { addWithdrawalRoutes } from './features/withdrawals/routes';
import { acceptWebSockets } from './http/acceptWebSockets';
import type { Api } from './http/api';
import { createHttp } from './http/createHttp';
import { finishHandlersOnClose } from './http/finishHandlersOnClose';
import { addHealthRoutes } from './http/health';
import { addOpenApi } from './http/openApi';
import { protect } from './http/protect';
import { sendDueMail } from './mail/sendDueMail';
import { addMetrics } from './monitoring/addMetrics';
import { logRequests } from './monitoring/logRequests';
import { addPayPage } from './pay-page/addPayPage';
import type { Services } from './services';
import { enforceAccess } from './sessions/access';
import { forgetEndedSessions } from './sessions/forgetEndedSessions';
import { addAssets } from './web/servePages';

/** The entry point calls `http.listen` and `dueWork.start`. `http.close` stops both. */
export type Server = { http: Api; dueWork: DueWork };

export function createServer(services: Services): Server {
  const http = createHttp(services);
  const announcer = new Announcer(services);
  finishHandlersOnClose(http);
  acceptWebSockets(http);
  enforceAccess(http, services);
  logRequests(http);
  if (services.settings.metricsToken) addMetrics(http, services, services.settings.metricsToken);
  addNoticeWebhook(http, services);
  addReportWebhook(http, services);
  http.register((api: Api) => addAppApi(api, services, announcer));
  http.register((office: Api) => addBackOffice(office, services));
  http.register((pages: Api) => addPayPage(pages, services));
  http.register(addAssets);

  const dueWork = createDueWork(services, [
    followUpDueOrders,
    followUpDueTopups,
    expireInvoices,
    followUpDuePayouts,
    followUpDueRefunds,
    reconcile,
    sendDueMail,
    announcer.tendSoundboxes.bind(announcer),
    forgetOldCodes,
    forgetEndedSessions,
  ]);
  http.addHook('onClose', dueWork.stop);
  return { http, dueWork };
}

async function addAppApi(api: Api, services: Services, announcer: Announcer): Promise<void> {
  await protect(api, services);
  await addOpenApi(api);
  addHealthRoutes(api, services);
  addSignInRoutes(api, services);
  addLiveConnections(api, services, announcer);
  addOnboardingRoutes(api, services);
  addMerchantRoutes(api, services);
  addStaffRoutes(api, services);
  addPinRoutes(api, services);
  addHomeRoutes(api, services);
  addQrOrderRoutes(api, services);
  addPaymentRoutes(api, services);
  addPaymentCheckRoutes(api, services);
  addProductRoutes(api, services);
  addSaleRoutes(api, services);
  addShiftRoutes(api, services);
  addInvoiceRoutes(api, services);
  addBankAccountRoutes(api, services);
  addWithdrawalRoutes(api, services);
  addTopupRoutes(api, services);
  addSoundboxRoutes(api, services);
  addRefundRoutes(api, services);
  addTransactionRoutes(api, services);
  addReportRoutes(api, services);
}

function addLiveConnections(api: Api, services: Services, announcer: Announcer): void {
  const feed = createFeed(services);
  addStreamRoute(api, services, feed);

  services.soundboxChannel.listen(api, (credentials, line) => announcer.admit(credentials, line));
  api.addHook('onClose', () => announcer.stop());

  listenForEvents(api, services, [{ wake: feed.wakeShop, wakeAll: feed.wakeAll }, announcer]);
}
