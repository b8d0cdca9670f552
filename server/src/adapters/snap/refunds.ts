import { z } from 'zod';
import type { Outcome } from '../../ports/Outcome';
import type { PaymentRefund } from '../../ports/PaymentGateway';
import { GENERATE_SERVICE, merchantFields, QUERY_PATH, type Acquirer } from './acquiring';
import { snapAmount, statusSchema } from './fields';
import { IN_PROGRESS } from './responseCodes';

const paymentSchema = z.object({ latestTransactionStatus: statusSchema });

export async function refundPayment(
  acquirer: Acquirer,
  refund: PaymentRefund,
): Promise<Outcome<{ state: 'completed' | 'pending' }>> {
  const body = {
    ...paymentFields(acquirer, refund),
    // It is mandatory here, and a payment to the sticker has no reference of ours.
    originalPartnerReferenceNo: refund.orderReference ?? refund.paymentReference,
    partnerRefundNo: refund.reference,
    refundAmount: snapAmount(refund.amount),
    reason: refund.reason,
  };
  // Midtrans requires the external id to be the reference here.
  const call = { path: '/v1.0/qr/qr-mpm-refund', body, externalId: refund.reference };
  const { outcome, code } = await acquirer.connection.call(call, z.unknown());
  if (code === IN_PROGRESS) return { kind: 'succeeded', value: { state: 'pending' } };
  return outcome.kind === 'succeeded' ? { kind: 'succeeded', value: { state: 'completed' } } : outcome;
}

/** SNAP has no status for a refund, only for its payment. So "refunded" is success here, and "success" is no news. */
export async function queryRefund(
  acquirer: Acquirer,
  refund: PaymentRefund,
): Promise<Outcome<{ state: 'refunded' | 'still_paid' }>> {
  const body = { ...paymentFields(acquirer, refund), serviceCode: GENERATE_SERVICE };
  const { outcome } = await acquirer.connection.call({ path: QUERY_PATH, body }, paymentSchema);
  if (outcome.kind !== 'succeeded') return outcome;

  const status = outcome.value.latestTransactionStatus;
  if (status === 'refunded') return { kind: 'succeeded', value: { state: 'refunded' } };
  return status === 'success' ? { kind: 'succeeded', value: { state: 'still_paid' } } : { kind: 'unknown' };
}

function paymentFields(acquirer: Acquirer, refund: PaymentRefund): object {
  return {
    originalReferenceNo: refund.paymentReference,
    originalPartnerReferenceNo: refund.orderReference ?? undefined,
    ...merchantFields(acquirer, refund.acquirerMerchantId),
  };
}
