import { z } from 'zod';
import type { Outcome } from '../../ports/Outcome';
import type { HistoryPage, HistoryQuery, Payment } from '../../ports/PaymentGateway';
import { merchantFields, type Acquirer } from './acquiring';
import { detailSchema, snapTime } from './fields';
import { readPayment } from './payments';

/** The most that Midtrans gives. */
const PAGE_SIZE = 50;

/** The standard's rows have no reference. Providers put both in `additionalInfo`. */
const referencesSchema = z.looseObject({ referenceNo: detailSchema, partnerReferenceNo: detailSchema });
const rowSchema = z.looseObject({
  type: detailSchema,
  status: detailSchema,
  additionalInfo: referencesSchema.catch(referencesSchema.parse({})),
});
const historySchema = z.object({ detailData: z.array(rowSchema).nullish() });

export async function listPayments(
  acquirer: Acquirer,
  { from, to, page, acquirerMerchantId }: HistoryQuery,
): Promise<Outcome<HistoryPage>> {
  const body = {
    fromDateTime: snapTime(from),
    toDateTime: snapTime(to),
    pageSize: PAGE_SIZE,
    pageNumber: page,
    additionalInfo: acquirerMerchantId && merchantFields(acquirer, acquirerMerchantId),
  };
  const { outcome } = await acquirer.connection.call({ path: '/v1.0/transaction-history-list', body }, historySchema);
  if (outcome.kind !== 'succeeded') return outcome;
  // Taking a reply of another shape for an empty history would make a case of every payment that we have.
  if (page === 0 && !outcome.value.detailData) return { kind: 'unknown' };

  const rows = outcome.value.detailData ?? [];
  const paidRows = rows.filter(({ type, status }) => type === 'PAYMENT' && status === 'SUCCESS');
  const payments = paidRows.flatMap((row) => paymentOf(row, acquirer) ?? []);
  const unreadableRows = paidRows.filter((row) => !paymentOf(row, acquirer)).map((row) => JSON.stringify(row));
  // There is no total, and a provider may give fewer rows a page than were asked for, so only an empty page ends it.
  const isLast = rows.length === 0;
  return { kind: 'succeeded', value: { payments, unreadableRows, isLast } };
}

function paymentOf(row: z.infer<typeof rowSchema>, { platformId }: Acquirer): Payment | null {
  const { referenceNo, partnerReferenceNo } = row.additionalInfo;
  return readPayment(
    {
      ...row,
      originalReferenceNo: referenceNo,
      originalPartnerReferenceNo: partnerReferenceNo,
      paidTime: row.dateTime,
    },
    platformId,
  );
}
