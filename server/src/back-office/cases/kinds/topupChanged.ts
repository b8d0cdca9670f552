import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Database } from '../../../db/database';
import type { CaseRow } from '../../../db/tables/payments';
import { refundReversedTopup } from '../../../features/topups/refundReversedTopup';
import { readTopup } from '../../../features/topups/topups';
import { reasonFormSchema } from '../../ReasonField';
import { linkMerchant } from '../caseFacts';
import type { CaseGuide, Remedy } from '../CaseGuide';

const detailsSchema = z.object({ serialOrToken: z.string().nullish(), message: z.string().nullish() });

const refund: Remedy<z.infer<typeof reasonFormSchema>> = {
  title: 'Refund the merchant',
  hint: "The top-up becomes failed, and the owner reads your reason in the app. This can't be undone.",
  button: 'Refund its cost',
  schema: reasonFormSchema,
  async apply(commit, { subject, merchantId }, { reason }, now) {
    await refundReversedTopup(commit, subject, reason, now);
    const { cost, reference } = await readTopup(commit, subject);
    return { action: 'case_settled', merchantId, outcome: `Refunded ${formatRupiah(cost)} for top-up ${reference}` };
  },
};

export const topupSucceededAfterRefund: CaseGuide = {
  title: 'Top-up succeeded after its refund',
  advice: "The merchant's refund stands. Settle the cost with the biller, and say how when you close the case.",
  summary,
  evidence,
  remedy: null,
};

export const topupFailedAfterSuccess: CaseGuide = {
  title: 'Top-up failed after its success',
  advice: 'The merchant has paid for it. Refund it once the biller confirms that the customer got nothing.',
  summary,
  evidence,
  remedy: refund,
};

export const topupUnconfirmed: CaseGuide = {
  title: 'Top-up refunded without an answer',
  advice: "The merchant's refund stands. Ask the biller whether it was delivered, and say so when you close the case.",
  summary,
  evidence,
  remedy: null,
};

function summary({ details }: CaseRow): string {
  const { serialOrToken, message } = detailsSchema.parse(details);
  if (serialOrToken) return `Serial or token ending ${serialOrToken.slice(-4)}`;
  return message ?? 'The biller gave no details';
}

async function evidence(db: Database, theCase: CaseRow): Promise<Record<string, ReactNode>> {
  const topup = await readTopup(db, theCase.subject);
  const { serialOrToken = null, message = null } = detailsSchema.parse(theCase.details);
  return {
    Merchant: await linkMerchant(db, theCase),
    Product: topup.productName,
    "Customer's number": topup.customerNumber,
    Cost: formatRupiah(topup.cost),
    Reference: topup.reference,
    Bought: formatDayAndTime(topup.createdAt, 'en'),
    'Serial or token': serialOrToken,
    'The biller now says': message,
  };
}
