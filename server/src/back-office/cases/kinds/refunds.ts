import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Database } from '../../../db/database';
import type { CaseRow } from '../../../db/tables/payments';
import { refundChannel } from '../../../features/refunds/refundChannel';
import { linkMerchant } from '../caseFacts';
import type { CaseGuide } from '../CaseGuide';
import { settleRemedy } from '../settleRemedy';

const detailsSchema = z.object({ reference: z.string(), amount: z.int(), transactionId: z.string() });

export const refundUnknown: CaseGuide = {
  title: 'Refund with no final answer',
  advice: 'Ask the acquirer whether the payer got this money back.',
  holdsMerchantUp: true,
  summary,
  evidence,
  remedy: settleRemedy(refundChannel, { title: 'Settle the refund', completed: 'The payer received it' }),
};

export const refundCompletedAfterFailure: CaseGuide = {
  title: 'Refund completed after an operator failed it',
  advice: "The payer has this money, and so has the merchant's balance. Recover it, and say how when you close.",
  summary,
  evidence,
  remedy: null,
};

function summary({ details }: CaseRow): string {
  const { amount, reference } = detailsSchema.parse(details);
  return `${formatRupiah(amount)}, refund ${reference}`;
}

async function evidence(db: Database, theCase: CaseRow): Promise<Record<string, ReactNode>> {
  const { amount, reference, transactionId } = detailsSchema.parse(theCase.details);
  const payment = await db
    .selectFrom('transactions')
    .selectAll()
    .where('id', '=', transactionId)
    .executeTakeFirstOrThrow();
  return {
    Merchant: await linkMerchant(db, theCase),
    Amount: formatRupiah(amount),
    "Refund's reference": reference,
    "Payment's reference": payment.paymentReference,
  };
}
