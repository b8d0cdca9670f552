import { createHash } from 'node:crypto';
import type { Services } from '../../services';
import { openCase } from './openCase';

/** For a notice or a row of history. It came from the acquirer, so it may be all that we ever hear of some money. */
export function keepUnreadable({ db, clock }: Services, body: Buffer): Promise<void> {
  const subject = createHash('sha256').update(body).digest('hex');
  const details = { bodyBase64: body.toString('base64') };
  return openCase(db, { kind: 'unreadable_notice', subject, merchantId: null, details }, clock.now());
}
