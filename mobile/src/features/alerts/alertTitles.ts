import type { Oddity } from '@qris/core/api/transactions';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { StreamedPayment } from '../../api/streamSocket';
import { timeText, type Wording } from '../../i18n/timeText';

/** An older payment must not pass for that of the customer at the counter. */
const FRESH_MILLISECONDS = 5 * 60_000;

/** Goods are handed over on an alert's word, so these are said first. */
const WARNED_ODDITIES: Oddity[] = ['underpaid', 'extra'];

/** `afterGap` says that the payments were missed when they came in. */
export type PaymentNews = { payments: StreamedPayment[]; afterGap: boolean };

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

function paymentTitle(payment: StreamedPayment, wording: Wording): string {
  const { t, now } = wording;
  const amount = formatRupiah(payment.gross);
  const title = isFresh(payment, now)
    ? t('alerts.received', { amount })
    : t('alerts.paidEarlier', { amount, time: timeText(payment.createdAt, wording) });
  const oddity = WARNED_ODDITIES.find((warned) => payment.oddities.includes(warned));
  return oddity === undefined ? title : `${t(`transactions.oddity.${oddity}`)}: ${title}`;
}

function isFresh(payment: StreamedPayment, now: number): boolean {
  return now - Date.parse(payment.createdAt) <= FRESH_MILLISECONDS;
}
