import { addWebhook } from '../../http/addWebhook';
import type { Api } from '../../http/api';
import { REPORT_PATH } from '../../ports/BillerCatalog';
import type { Services } from '../../services';
import { recordStatus } from './recordStatus';

export function addReportWebhook(api: Api, services: Services): void {
  addWebhook(api, REPORT_PATH, async (call) => {
    const report = services.biller.readReport(call);
    if (report.kind === 'bad_signature') return { status: 401, headers: {}, body: { message: 'Bad signature' } };
    if (report.kind === 'malformed')
      return { status: 400, headers: {}, body: { message: "This report can't be read" } };

    if (report.kind === 'status') {
      // The biller's account may also hold purchases that weren't made here.
      const topup = await services.db
        .selectFrom('topups')
        .selectAll()
        .where('reference', '=', report.reference)
        .executeTakeFirst();
      if (topup) await recordStatus(services, topup, report.status);
    }
    return { status: 200, headers: {}, body: {} };
  });
}
