import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { z } from 'zod';
import { linkMerchant } from '../caseFacts';
import type { CaseGuide } from '../CaseGuide';

const detailsSchema = z.object({ amount: z.int(), receivedAt: z.string() });

export const paymentNotInHistory: CaseGuide = {
  title: "Payment missing from the acquirer's history",
  advice: 'The merchant was credited. Ask the acquirer about this reference, and record its answer when you close.',
  summary: ({ details, subject }) => `${formatRupiah(detailsSchema.parse(details).amount)}, reference ${subject}`,
  async evidence(db, theCase) {
    const { amount, receivedAt } = detailsSchema.parse(theCase.details);
    return {
      Merchant: await linkMerchant(db, theCase),
      Amount: formatRupiah(amount),
      Reference: theCase.subject,
      'We were told': formatDayAndTime(receivedAt, 'en'),
    };
  },
  remedy: null,
};
