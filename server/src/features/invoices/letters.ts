import type { Invoice, InvoiceLine } from '@qris/core/api/invoices';
import { lineTotal } from '@qris/core/rules/cart';
import { formatDay, formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { Language } from '@qris/core/rules/language';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { InvoiceRow } from '../../db/tables/invoices';
import type { TransactionRow } from '../../db/tables/ledger';
import type { Mail } from '../../ports/Mailer';
import { invoiceNumber } from './invoices';

export type Letter = Omit<Mail, 'to'>;

const words = {
  en: {
    hello: 'Hello',
    invoice: (number: string, shop: string) => `Invoice ${number} from ${shop}`,
    receipt: (number: string, shop: string) => `Receipt for invoice ${number} from ${shop}`,
    due: 'Due',
    howToPay: 'Pay with any QRIS app',
    paid: 'Paid',
    time: 'Time',
    reference: 'Reference',
    extra: 'This payment was not owed. Contact the shop to have it returned.',
    underpaid: 'This is less than the total, so the invoice is still unpaid. Contact the shop.',
  },
  id: {
    hello: 'Halo',
    invoice: (number: string, shop: string) => `Tagihan ${number} dari ${shop}`,
    receipt: (number: string, shop: string) => `Struk tagihan ${number} dari ${shop}`,
    due: 'Jatuh tempo',
    howToPay: 'Bayar dengan aplikasi QRIS apa pun',
    paid: 'Dibayar',
    time: 'Waktu',
    reference: 'Nomor referensi',
    extra: 'Ini pembayaran lebih. Hubungi toko agar dananya dikembalikan.',
    underpaid: 'Jumlah ini kurang dari total, jadi tagihan belum lunas. Hubungi toko.',
  },
};

export function invoiceLetter(invoice: Invoice, shop: string, language: Language): Letter {
  const say = words[language];
  const due = invoice.dueDate === null ? [] : [`${say.due}: ${formatDay(invoice.dueDate, language)}`];
  return letter(invoice, language, say.invoice(invoice.number, shop), [...due, `${say.howToPay}: ${invoice.link}`]);
}

export function receiptLetter(invoice: InvoiceRow, payment: TransactionRow, shop: string): Letter {
  const { language } = invoice;
  const say = words[language];
  return letter(invoice, language, say.receipt(invoiceNumber(invoice), shop), [
    `${say.paid}: ${formatRupiah(payment.gross)}`,
    `${say.time}: ${formatDayAndTime(payment.createdAt, language)}`,
    `${say.reference}: ${payment.rrn}`,
    ...payment.oddities.flatMap((oddity) => (oddity === 'extra' || oddity === 'underpaid' ? say[oddity] : [])),
  ]);
}

function letter(invoice: Invoice | InvoiceRow, language: Language, subject: string, facts: string[]): Letter {
  const { hello } = words[language];
  const paragraphs = [
    invoice.customerName ? `${hello} ${invoice.customerName},` : `${hello},`,
    `${subject}: ${invoice.title}`,
    [...invoice.lines.map(describeLine), `Total: ${formatRupiah(invoice.total)}`].join('\n'),
    facts.join('\n'),
  ];
  return { subject, text: paragraphs.join('\n\n') };
}

function describeLine(line: InvoiceLine): string {
  return `${line.desc}: ${line.qty} × ${formatRupiah(line.price)} = ${formatRupiah(lineTotal(line))}`;
}
