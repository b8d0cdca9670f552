import { z } from 'zod';
import { readMessage } from '../../http/readMessage';
import type { Notice } from '../../ports/PaymentGateway';
import type { IncomingCall, Reply } from '../../ports/Webhook';
import { snapTime, statusSchema } from './fields';
import { readPayment } from './payments';
import type { SnapSettings } from './settings';
import { hasValidRsaSignature } from './signature';

const noticeSchema = z.looseObject({ latestTransactionStatus: statusSchema });

const ACCEPTED = { status: 200, body: { responseCode: '2005200', responseMessage: 'Successful' } };
const REPLIES = {
  payment: ACCEPTED,
  no_payment: ACCEPTED,
  malformed: { status: 400, body: { responseCode: '4005200', responseMessage: 'Bad Request' } },
  bad_signature: { status: 401, body: { responseCode: '4015200', responseMessage: 'Unauthorized' } },
};

export function readNotice(settings: SnapSettings, call: IncomingCall): Notice {
  if (!hasValidRsaSignature(settings.SNAP_ACQUIRER_PUBLIC_KEY, call)) return { kind: 'bad_signature' };

  const notice = readMessage(noticeSchema, call.body.toString());
  if (!notice) return { kind: 'malformed' };
  if (notice.latestTransactionStatus !== 'success') return { kind: 'no_payment' };

  const payment = readPayment(notice, settings.SNAP_ACQUIRER_MERCHANT_ID);
  return payment ? { kind: 'payment', payment } : { kind: 'malformed' };
}

export function replyToNotice(notice: Notice, now: Date): Reply {
  return { ...REPLIES[notice.kind], headers: { 'x-timestamp': snapTime(now) } };
}
