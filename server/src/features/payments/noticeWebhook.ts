import { addWebhook } from '../../http/addWebhook';
import type { Api } from '../../http/api';
import { NOTICE_PATH, type Payment } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { keepUnreadable } from '../cases/keepUnreadable';
import { recordPayments } from './recordPayments';
import { shareCommits } from './shareCommits';

export function addNoticeWebhook(api: Api, services: Services): void {
  const record = shareCommits((payments: Payment[]) => recordPayments(services, payments));

  addWebhook(api, NOTICE_PATH, async (call) => {
    const notice = services.gateway.readNotice(call);
    if (notice.kind === 'malformed') await keepUnreadable(services, call.body);
    if (notice.kind === 'payment') await record(notice.payment, shopNamedBy(notice.payment));
    return services.gateway.replyToNotice(notice);
  });
}

/** Only speed depends on this. If a shop is named in two ways, its lock still orders the commits. */
function shopNamedBy(payment: Payment): string | null {
  return payment.nmid ?? payment.acquirerMerchantId;
}
