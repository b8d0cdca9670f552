import { generateKeyPairSync } from 'node:crypto';
import { positiveRupiahSchema, requiredTextSchema, textSchema, timeSchema } from '@qris/core/api/fields';
import { z } from 'zod';
import { hasValidRsaSignature, signWithRsa } from '../../server/src/adapters/snap/signature';
import { readMessage } from '../../server/src/http/readMessage';
import { believableTime, NOTICE_PATH, type Notice, type Payment } from '../../server/src/ports/PaymentGateway';
import type { IncomingCall } from '../../server/src/ports/Webhook';
import type { SignedCall } from './postToServer';

const MAX_FIELD_LENGTH = 64;

/** How the fake acquirer tells of a payment. One to the sticker has no `orderRef`. */
export const standInNoticeSchema = z.object({
  rrn: requiredTextSchema(MAX_FIELD_LENGTH),
  nmid: requiredTextSchema(MAX_FIELD_LENGTH),
  orderRef: textSchema(MAX_FIELD_LENGTH).nullish(),
  amount: positiveRupiahSchema,
  issuer: textSchema(MAX_FIELD_LENGTH).nullish(),
  paidAt: timeSchema,
});
export type StandInNotice = z.infer<typeof standInNoticeSchema>;

/** A notice as it is read. A label that is unusable, or a missing time, must not cost the shop its money. */
export const lenientNoticeSchema = standInNoticeSchema.extend({
  orderRef: standInNoticeSchema.shape.orderRef.catch(null),
  issuer: standInNoticeSchema.shape.issuer.catch(null),
  paidAt: timeSchema.nullish(),
});

// Making a key pair is slow, so all the fake acquirers in a process share one.
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export function signStandInNotice(notice: object, sentAt: Date): SignedCall {
  const body = JSON.stringify(notice);
  const timestamp = sentAt.toISOString();
  const signature = signWithRsa(privateKey, { path: NOTICE_PATH, body, timestamp });
  return { headers: { 'content-type': 'application/json', 'x-timestamp': timestamp, 'x-signature': signature }, body };
}

export function readStandInNotice(call: IncomingCall): Notice {
  if (!hasValidRsaSignature(publicKey, call)) return { kind: 'bad_signature' };

  const notice = readMessage(lenientNoticeSchema, call.body.toString());
  return notice ? { kind: 'payment', payment: toPayment(notice) } : { kind: 'malformed' };
}

export function toPayment(notice: z.infer<typeof lenientNoticeSchema>): Payment {
  return {
    reference: notice.rrn,
    rrn: notice.rrn,
    nmid: notice.nmid,
    acquirerMerchantId: null,
    orderReference: notice.orderRef ?? null,
    amount: notice.amount,
    issuer: notice.issuer ?? null,
    paidAt: notice.paidAt ? believableTime(new Date(notice.paidAt)) : null,
  };
}
