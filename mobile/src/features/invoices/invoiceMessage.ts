import type { Invoice } from '@qris/core/api/invoices';
import { formatDay } from '@qris/core/rules/jakartaTime';
import type { Language } from '@qris/core/rules/language';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { TFunction } from 'i18next';

/** What the customer is sent: the invoice, or a reminder if it is overdue. */
export function invoiceMessage(t: TFunction, language: Language, shop: string, invoice: Invoice): string {
  const { number, title, total, dueDate, customerName, periodsBehind, link } = invoice;
  const lines = customerName ? [t('invoices.message.greeting', { name: customerName })] : [];

  lines.push(t(periodsBehind > 0 ? 'invoices.message.reminder' : 'invoices.message.invoice', { number, shop }));
  lines.push('', `${title}: ${formatRupiah(total)}`);
  if (dueDate !== null) lines.push(t('invoices.message.due', { day: formatDay(dueDate, language) }));
  if (periodsBehind > 1) {
    lines.push(t('invoices.message.periods', { count: periodsBehind, owed: formatRupiah(periodsBehind * total) }));
  }
  // Alone on the last line, so that no chat app takes punctuation for part of the link.
  return [...lines, '', t('invoices.message.pay'), link].join('\n');
}
