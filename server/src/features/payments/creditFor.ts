import { feeFor } from '@qris/core/rules/fee';
import type { TransactionRow } from '../../db/tables/ledger';
import type { Payment } from '../../ports/PaymentGateway';
import type { Payee } from './findPayee';

/** The transaction for a payment to the sticker, at the merchant's present rate. */
export function creditFor(payment: Payment, payee: Payee, id: string, now: Date): TransactionRow {
  const { amount, paidAt } = payment;
  const fee = feeFor(amount, { basisPoints: payee.rateBasisPoints, freeUpTo: payee.rateFreeUpTo });
  return {
    id,
    merchantId: payee.id,
    type: 'qris_in',
    gross: amount,
    fee,
    net: amount - fee,
    rateBasisPoints: amount > payee.rateFreeUpTo ? payee.rateBasisPoints : 0,
    rrn: payment.rrn ?? payment.reference,
    reference: null,
    paymentReference: payment.reference,
    payerIssuer: payment.issuer,
    sourceId: null,
    qrOrderId: null,
    saleId: null,
    cashierUid: null,
    note: null,
    oddities: [],
    status: 'success',
    createdAt: paidAt && paidAt < now ? paidAt : now,
  };
}
