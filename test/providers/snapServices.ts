import type { FakeGateway } from '../../dev/fakes/FakeGateway';
import type { Payment } from '../../server/src/ports/PaymentGateway';

const PAYMENT_STATUSES = { still_paid: '00', unpaid: '03', refunded: '04' };
const PAYOUT_STATUSES = { completed: '00', pending: '03', failed: '06', not_found: '07' };

/** The fields of a paid transaction. The acquirer's own reference is deliberately not the RRN. */
export function paidFields(payment: Payment) {
  return {
    originalReferenceNo: `A${payment.rrn}`,
    originalPartnerReferenceNo: payment.orderReference ?? undefined,
    latestTransactionStatus: '00',
    amount: { value: `${payment.amount}.00`, currency: 'IDR' },
    additionalInfo: { rrn: payment.rrn, issuer: payment.issuer, nmid: payment.nmid },
  };
}

/** By path: a service's code, its mandatory fields, what it asks of the fake, and how it words the fake's answer. */
export function snapServices(fake: FakeGateway) {
  const order = (body) => ({ orderReference: body.originalPartnerReferenceNo });
  const rrnOf = (body) => body.originalReferenceNo?.slice(1);
  const isPaymentNamed = (body) => fake.books.payments.get(rrnOf(body)) !== undefined;
  return {
    '/v1.0/qr/qr-mpm-generate': {
      service: '47',
      mandatory: ['partnerReferenceNo', 'amount', 'merchantId', 'validityPeriod'],
      ask: (body) =>
        fake.createQr({
          orderReference: body.partnerReferenceNo,
          acquirerMerchantId: body.subMerchantId ?? body.merchantId,
          amount: Number(body.amount.value),
          expiresAt: new Date(body.validityPeriod),
        }),
      word: (code) => ({ qrContent: code.payload, referenceNo: code.acquirerReference }),
    },
    '/v1.0/qr/qr-mpm-query': {
      service: '51',
      mandatory: ['merchantId', 'serviceCode'],
      ask: (body) =>
        isPaymentNamed(body) ? fake.queryRefund({ paymentReference: rrnOf(body) }) : fake.queryQr(order(body)),
      word: ({ state, payment }) =>
        payment
          ? { ...paidFields(payment), paidTime: payment.paidAt }
          : { latestTransactionStatus: PAYMENT_STATUSES[state] },
    },
    '/v1.0/qr/qr-mpm-refund': {
      service: '78',
      mandatory: ['originalPartnerReferenceNo', 'partnerRefundNo'],
      ask: (body) =>
        fake.refundPayment({
          reference: body.partnerRefundNo,
          paymentReference: rrnOf(body),
          amount: Number(body.refundAmount.value),
        }),
      word: () => ({}),
    },
    '/v1.0/qr/qr-mpm-cancel': {
      service: '77',
      mandatory: ['originalPartnerReferenceNo', 'merchantId', 'reason'],
      ask: (body) => fake.cancelQr(order(body)),
      word: () => ({}),
    },
    '/v1.0/transaction-history-list': {
      service: '12',
      mandatory: ['fromDateTime', 'toDateTime'],
      ask: (body) =>
        fake.listPayments({ from: new Date(body.fromDateTime), to: new Date(body.toDateTime), page: body.pageNumber }),
      word: ({ payments }) => ({ detailData: payments.map(historyRow) }),
    },
    '/v1.0/account-inquiry-external': {
      service: '16',
      mandatory: ['beneficiaryBankCode', 'beneficiaryAccountNo'],
      ask: (body) => fake.inquireAccount({ accountNumber: body.beneficiaryAccountNo }),
      word: ({ accountName }) => ({ beneficiaryAccountName: accountName }),
    },
    '/v1.0/transfer-interbank': {
      service: '18',
      mandatory: [
        'partnerReferenceNo',
        'amount',
        'beneficiaryAccountName',
        'beneficiaryAccountNo',
        'beneficiaryBankCode',
        'sourceAccountNo',
        'transactionDate',
      ],
      ask: (body) =>
        fake.sendPayout({
          reference: body.partnerReferenceNo,
          bankCode: body.beneficiaryBankCode,
          accountNumber: body.beneficiaryAccountNo,
          amount: Number(body.amount.value),
        }),
      word: () => ({}),
    },
    '/v1.0/transfer/status': {
      service: '36',
      mandatory: ['originalPartnerReferenceNo', 'serviceCode'],
      ask: (body) => fake.queryPayout({ reference: body.originalPartnerReferenceNo }),
      word: ({ state, message }) => ({
        latestTransactionStatus: PAYOUT_STATUSES[state],
        transactionStatusDesc: message,
      }),
    },
  };
}

function historyRow(payment: Payment) {
  const {
    originalReferenceNo: referenceNo,
    originalPartnerReferenceNo: partnerReferenceNo,
    amount,
    additionalInfo,
  } = paidFields(payment);
  return {
    dateTime: payment.paidAt,
    type: 'PAYMENT',
    status: 'SUCCESS',
    amount,
    additionalInfo: { ...additionalInfo, referenceNo, partnerReferenceNo },
  };
}
