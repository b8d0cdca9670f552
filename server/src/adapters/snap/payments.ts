import { z } from 'zod';
import { believableTime, type Payment } from '../../ports/PaymentGateway';
import { amountSchema, detailSchema, referenceSchema, timeDetailSchema } from './fields';

/** The standard has no RRN, NMID or issuer. These are the names that providers give them, in `additionalInfo`. */
const extrasSchema = z.object({
  rrn: detailSchema,
  issuerRrn: detailSchema,
  retrievalReferenceNo: detailSchema,
  issuer: detailSchema,
  issuerName: detailSchema,
  brandName: detailSchema,
  qris: z.object({ issuerName: detailSchema }).nullable().catch(null),
  nmid: detailSchema,
  merchantId: detailSchema,
  subMerchantId: detailSchema,
});

/** A paid transaction, as a notice and a query's reply both give it. */
const paidSchema = z.object({
  originalReferenceNo: referenceSchema,
  originalPartnerReferenceNo: detailSchema,
  amount: amountSchema,
  paidTime: timeDetailSchema,
  merchantId: detailSchema,
  subMerchantId: detailSchema,
  additionalInfo: extrasSchema.catch(extrasSchema.parse({})),
});

/** Null without a reference or a whole amount. `platformId` is our own merchant id, which names no shop. */
export function readPayment(fields: object, platformId: string | undefined): Payment | null {
  const paid = paidSchema.safeParse(fields).data;
  if (!paid) return null;

  const extras = paid.additionalInfo;
  const merchantIds = [paid.subMerchantId, extras.subMerchantId, paid.merchantId, extras.merchantId];
  return {
    reference: paid.originalReferenceNo,
    rrn: extras.rrn ?? extras.issuerRrn ?? extras.retrievalReferenceNo,
    nmid: extras.nmid,
    acquirerMerchantId: merchantIds.find((id) => id !== null && id !== platformId) ?? null,
    orderReference: paid.originalPartnerReferenceNo,
    amount: paid.amount,
    issuer: extras.issuer ?? extras.issuerName ?? extras.brandName ?? extras.qris?.issuerName ?? null,
    paidAt: believableTime(paid.paidTime),
  };
}
