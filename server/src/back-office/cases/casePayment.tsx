import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Database } from '../../db/database';
import type { CaseRow } from '../../db/tables/payments';
import type { Payment } from '../../ports/PaymentGateway';
import { MerchantLink } from '../MerchantLink';

const storedPaymentSchema = z.object({
  reference: z.string(),
  rrn: z.string().nullable(),
  nmid: z.string().nullable(),
  acquirerMerchantId: z.string().nullable(),
  orderReference: z.string().nullable(),
  amount: z.int(),
  issuer: z.string().nullable(),
  paidAt: z.coerce.date().nullable(),
});

/** For the kinds of case whose details are a payment. */
export function paymentOf({ details }: CaseRow): Payment {
  return storedPaymentSchema.parse(details);
}

export function summarizePayment(theCase: CaseRow): string {
  const { amount, reference } = paymentOf(theCase);
  return `${formatRupiah(amount)}, reference ${reference}`;
}

export async function describePayment(db: Database, theCase: CaseRow): Promise<Record<string, ReactNode>> {
  const payment = paymentOf(theCase);
  const merchants = db.selectFrom('merchants').select(['merchants.id', 'businessName']);
  const named = await merchants
    .where((row) => row('nmid', '=', payment.nmid).or('acquirerMerchantId', '=', payment.acquirerMerchantId))
    .executeTakeFirst();
  const orderOwner = await merchants
    .innerJoin('qrOrders', 'qrOrders.merchantId', 'merchants.id')
    .where('reference', '=', payment.orderReference)
    .executeTakeFirst();

  return {
    Amount: formatRupiah(payment.amount),
    Reference: payment.reference,
    RRN: payment.rrn,
    Paid: payment.paidAt && formatDayAndTime(payment.paidAt, 'en'),
    'Paid from': payment.issuer,
    'Names the NMID': payment.nmid,
    'Names the merchant id': payment.acquirerMerchantId,
    'Which belongs to': named ? <MerchantLink merchant={named} /> : null,
    'Names the order': payment.orderReference,
    'Which was made by': orderOwner ? <MerchantLink merchant={orderOwner} /> : null,
  };
}
