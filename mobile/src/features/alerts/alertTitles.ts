import type { Oddity } from '@qris/core/api/transactions';
import { paymentWords, wasPaidEarlier } from '@qris/core/rules/announcement';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { StreamedPayment } from '../../api/streamSocket';
import { timeText, type Wording } from '../../i18n/timeText';

/** Goods are handed over on an alert's word, so these are said first. */
const WARNED_ODDITIES: Oddity[] = ['underpaid', 'extra'];

/** `afterGap` says that the payments were missed when they came in. */
export type PaymentNews = { payments: StreamedPayment[]; afterGap: boolean };

/** A line for each payment, except that several earlier ones share a line. */
export function alertTitles(news: PaymentNews, wording: Wording): string[] {
  const { summedUp, named } = splitNews(news, wording.now);
  const titles = named.map((payment) => paymentTitle(payment, wording));
  if (summedUp.length === 0) return titles;

  const total = summedUp.reduce((sum, payment) => sum + payment.gross, 0);
  return [wording.t('alerts.missed', { payments: summedUp.length, total: formatRupiah(total) }), ...titles];
}

/** What the phone says aloud. A sum is left unsaid, since it could be heard as one large payment. */
export function alertWords({ payments }: PaymentNews, now: number): string[] {
  // A customer who paid during a short gap may still be at the counter.
  const { named } = splitNews({ payments, afterGap: false }, now);
  return named.map((payment) => paymentWords(payment, !isFresh(payment, now)));
}

function splitNews({ payments, afterGap }: PaymentNews, now: number): Record<'summedUp' | 'named', StreamedPayment[]> {
  const isEarlier = (payment: StreamedPayment): boolean => afterGap || !isFresh(payment, now);
  const earlier = payments.filter(isEarlier);
  if (earlier.length <= 1) return { summedUp: [], named: payments };
  return { summedUp: earlier, named: payments.filter((payment) => !isEarlier(payment)) };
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
  return !wasPaidEarlier(payment.createdAt, new Date(now));
}
