import { addWebhook } from '../../http/addWebhook';
import type { Api } from '../../http/api';
import { NOTICE_PATH, type Payment } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { keepUnreadable } from '../cases/keepUnreadable';
import { recordPayments } from './recordPayments';
import { shareCommits } from './shareCommits';

export function addNoticeWebhook(api: Api, services: Services): void {
  const record = createRecorder(services);

  addWebhook(api, NOTICE_PATH, async (call) => {
    const notice = services.gateway.readNotice(call);
    if (notice.kind === 'malformed') await keepUnreadable(services, call.body);
    if (notice.kind === 'payment') await record(notice.payment);
    return services.gateway.replyToNotice(notice);
  });
}

/**
 * Two commits can be under way, so that PostgreSQL works on one while this process prepares the other. A shop's
 * payments always join the same line, so the two don't wait for each other's locks.
 */
function createRecorder(services: Services): (payment: Payment) => Promise<void> {
  const commit = (payments: Payment[]): Promise<void> => recordPayments(services, payments);
  const [joinEven, joinOdd] = [shareCommits(commit), shareCommits(commit)];
  return (payment) => {
    const shopNumber = payment.nmid ?? payment.acquirerMerchantId ?? '';
    return /[13579]$/.test(shopNumber) ? joinOdd(payment) : joinEven(payment);
  };
}
