import { formatDayAndTime, formatTime, jakartaDay } from '@qris/core/rules/jakartaTime';
import type { Language } from '@qris/core/rules/language';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { TFunction } from 'i18next';
import type { StreamedPayment } from '../../api/streamSocket';

/** An older payment must not pass for that of the customer at the counter. */
const FRESH_MILLISECONDS = 5 * 60_000;

/** `afterGap` says that the payments were missed when they came in. */
export type PaymentNews = { payments: StreamedPayment[]; afterGap: boolean };

type Wording = { t: TFunction; language: Language; now: number };

/** A line for each payment, except that several earlier ones share a line. */
export function alertTitles({ payments, afterGap }: PaymentNews, wording: Wording): string[] {
  const isEarlier = (payment: StreamedPayment): boolean => afterGap || !isFresh(payment, wording.now);
  const earlier = payments.filter(isEarlier);
  if (earlier.length <= 1) {
    return payments.map((payment) => paymentTitle(payment, wording));
  }

  const total = earlier.reduce((sum, payment) => sum + payment.gross, 0);
  const summary = wording.t('alerts.missed', { payments: earlier.length, total: formatRupiah(total) });
  const current = payments.filter((payment) => !isEarlier(payment));
  return [summary, ...current.map((payment) => paymentTitle(payment, wording))];
}

function paymentTitle(payment: StreamedPayment, { t, language, now }: Wording): string {
  const amount = formatRupiah(payment.gross);
  if (isFresh(payment, now)) {
    return t('alerts.received', { amount });
  }
  const format = jakartaDay(payment.createdAt) === jakartaDay(new Date(now)) ? formatTime : formatDayAndTime;
  return t('alerts.paidEarlier', { amount, time: format(payment.createdAt, language) });
}

function isFresh(payment: StreamedPayment, now: number): boolean {
  return now - Date.parse(payment.createdAt) <= FRESH_MILLISECONDS;
}
