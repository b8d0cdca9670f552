import { createHash } from 'node:crypto';
import { addWebhook } from '../../http/addWebhook';
import type { Api } from '../../http/api';
import { NOTICE_PATH, type Payment } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { openCase } from '../cases/openCase';
import { recordPayments } from './recordPayments';
import { shareCommits } from './shareCommits';

export function addNoticeWebhook(api: Api, services: Services): void {
  const record = shareCommits((payments: Payment[]) => recordPayments(services, payments));

  addWebhook(api, NOTICE_PATH, async (call) => {
    const notice = services.gateway.readNotice(call);
    if (notice.kind === 'malformed') await keepUnreadable(services, call.body);
    if (notice.kind === 'payment') await record(notice.payment);
    return services.gateway.replyToNotice(notice);
  });
}

/** The acquirer signed it, so it may be all that we ever hear of some money. */
function keepUnreadable({ db, clock }: Services, body: Buffer): Promise<void> {
  const subject = createHash('sha256').update(body).digest('hex');
  const details = { bodyBase64: body.toString('base64') };
  return openCase(db, { kind: 'unreadable_notice', subject, merchantId: null, details }, clock.now());
}
