import type { Merchant } from '@qris/core/api/merchant';
import type { Transaction } from '@qris/core/api/transactions';
import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { Language } from '@qris/core/rules/language';
import { referenceOf } from '@qris/core/rules/reference';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { TFunction } from 'i18next';
import type { FactProps } from '../../ui/Fact';
import type { Tone } from '../../ui/theme';
import { refundMarkOf } from '../refunds/refundMarkOf';
import { basketLines, type Basket, type BasketLines } from './basketLines';

/** What the customer may see, so never the fee. The image and the text are both made from it. */
export type Receipt = {
  shopName: string;
  city: string;
  status: { tone: Tone; label: string };
  amount: number;
  /** A prepaid electricity token. */
  token?: string;
  basket: BasketLines | undefined;
  facts: FactProps[];
};

type Subject = { merchant: Merchant; transaction: Transaction; basket: Basket | undefined };

export function receiptOf(t: TFunction, language: Language, { merchant, transaction, basket }: Subject): Receipt {
  // An invoice is paid by QRIS, and its payment's note holds its number and title.
  const isForInvoice = transaction.type === 'invoice_in';
  const facts = [
    { label: t('receipt.method'), value: t(`transactions.type.${isForInvoice ? 'qris_in' : transaction.type}`) },
    { label: t('receipt.paidWith'), value: transaction.payerIssuer },
    { label: t('receipt.time'), value: formatDayAndTime(transaction.createdAt, language) },
    { label: t('receipt.reference'), value: referenceOf(transaction) },
    { label: t(isForInvoice ? 'transactions.type.invoice_in' : 'receipt.note'), value: transaction.note },
  ];
  return {
    shopName: merchant.businessName,
    city: merchant.city,
    status: refundMarkOf(t, transaction) ?? statusOf(t, transaction),
    amount: transaction.gross,
    basket: basket && basketLines(t, basket),
    facts: knownFacts(facts),
  };
}

export function knownFacts(facts: { label: string; value: string | null | undefined }[]): FactProps[] {
  return facts.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

export function receiptText(t: TFunction, receipt: Receipt): string {
  return [
    receipt.shopName,
    receipt.city,
    '',
    ...basketText(receipt),
    `${receipt.status.label}: ${formatRupiah(receipt.amount)}`,
    ...knownFacts([{ label: t('topupStatus.token'), value: receipt.token }, ...receipt.facts]).map(factText),
    '',
    t('receipt.thanks'),
  ].join('\n');
}

function basketText({ basket }: Receipt): string[] {
  if (basket === undefined) return [];
  const items = basket.items.flatMap(({ name, count, amount }) => [name, `${count} = ${amount}`]);
  return [...items, '', ...basket.sums.map(factText), ''];
}

function factText({ label, value }: FactProps): string {
  return `${label}: ${value}`;
}

function statusOf(t: TFunction, { status, oddities }: Transaction): Receipt['status'] {
  if (status === 'failed') return { tone: 'failed', label: t('transactions.status.failed') };
  if (status === 'pending') return { tone: 'waiting', label: t('transactions.status.pending') };
  if (oddities.includes('underpaid')) return { tone: 'waiting', label: t('transactions.oddity.underpaid') };
  return { tone: 'paid', label: t('transactions.status.success') };
}
