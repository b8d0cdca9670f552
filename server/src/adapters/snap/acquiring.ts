import { textSchema } from '@qris/core/api/fields';
import { parseQris } from '@qris/core/rules/qris';
import { z } from 'zod';
import type { Outcome } from '../../ports/Outcome';
import type { AcquirerOrder, QrCode, QrRequest, QrStatus } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { detailSchema, snapAmount, snapTime, statusSchema } from './fields';
import { readPayment } from './payments';
import { DUPLICATE, isOneOf, NOT_FOUND } from './responseCodes';
import type { SnapConnection } from './SnapConnection';

/** With a `platformId`, shops are its sub-merchants. */
export type Acquirer = { connection: SnapConnection; platformId: string | undefined; log: Services['log'] };

export const GENERATE_SERVICE = '47';
export const QUERY_PATH = '/v1.0/qr/qr-mpm-query';
const MAX_PAYLOAD_LENGTH = 512;
const UNPAID: Outcome<QrStatus> = { kind: 'succeeded', value: { state: 'unpaid' } };

const codeSchema = z
  .object({
    qrContent: textSchema(MAX_PAYLOAD_LENGTH).refine((payload) => parseQris(payload).ok),
    referenceNo: detailSchema,
  })
  .transform(({ qrContent, referenceNo }) => ({ payload: qrContent, acquirerReference: referenceNo }));
const orderSchema = z.looseObject({ latestTransactionStatus: statusSchema });

export async function createQr(acquirer: Acquirer, request: QrRequest): Promise<Outcome<QrCode>> {
  const body = {
    partnerReferenceNo: request.orderReference,
    amount: snapAmount(request.amount),
    ...merchantFields(acquirer, request.acquirerMerchantId),
    validityPeriod: snapTime(request.expiresAt),
  };
  // Midtrans requires the external id to be the reference here.
  const call = { path: '/v1.0/qr/qr-mpm-generate', body, externalId: request.orderReference };
  const { outcome, code } = await acquirer.connection.call(call, codeSchema);
  // An earlier attempt made the code, and no call can fetch it. Nobody has seen it, so the order can safely end.
  return isOneOf(DUPLICATE, code) ? { kind: 'refused', message: 'Kode gagal dibuat. Buat kode baru.' } : outcome;
}

export async function queryQr(acquirer: Acquirer, order: AcquirerOrder): Promise<Outcome<QrStatus>> {
  const body = { ...orderFields(acquirer, order), serviceCode: GENERATE_SERVICE };
  const { outcome, code } = await acquirer.connection.call({ path: QUERY_PATH, body }, orderSchema);
  if (code === NOT_FOUND) return UNPAID;
  if (outcome.kind !== 'succeeded') return outcome;

  const status = outcome.value.latestTransactionStatus;
  if (status === 'paying' || status === 'refunded') return { kind: 'unknown' };
  if (status !== 'success') return UNPAID;

  const known = { originalPartnerReferenceNo: order.orderReference, amount: snapAmount(order.amount) };
  const payment = readPayment({ ...known, ...outcome.value }, acquirer.platformId);
  if (payment) return { kind: 'succeeded', value: { state: 'paid', payment } };

  // Without the reference that its notice will carry, recording the payment now would count it twice.
  acquirer.log.error("An order is paid, but the acquirer's answer has no usable reference or amount");
  return { kind: 'unknown' };
}

export async function cancelQr(acquirer: Acquirer, order: AcquirerOrder): Promise<Outcome<null>> {
  const body = { ...orderFields(acquirer, order), reason: 'Cancelled by the merchant' };
  const { outcome, code } = await acquirer.connection.call({ path: '/v1.0/qr/qr-mpm-cancel', body }, z.unknown());
  if (code === NOT_FOUND) return { kind: 'refused', message: 'Transaction Not Found' };
  return outcome.kind === 'succeeded' ? { kind: 'succeeded', value: null } : outcome;
}

function orderFields(acquirer: Acquirer, order: AcquirerOrder): object {
  return {
    originalPartnerReferenceNo: order.orderReference,
    originalExternalId: order.orderReference,
    originalReferenceNo: order.acquirerReference ?? undefined,
    ...merchantFields(acquirer, order.acquirerMerchantId),
  };
}

export function merchantFields({ platformId }: Acquirer, shopId: string): object {
  return platformId === undefined ? { merchantId: shopId } : { merchantId: platformId, subMerchantId: shopId };
}
