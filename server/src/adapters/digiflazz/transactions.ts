import { textSchema } from '@qris/core/api/fields';
import type { Meter } from '@qris/core/api/topups';
import { z } from 'zod';
import { readMessage } from '../../http/readMessage';
import type { BillDetails, BillInquiry, Purchase, PurchaseStatus, Report } from '../../ports/BillerCatalog';
import type { Outcome } from '../../ports/Outcome';
import type { IncomingCall } from '../../ports/Webhook';
import { providerWordsSchema } from '../providerWords';
import { post, type Connection } from './post';
import { countSchema } from './products';
import { meaningOf, NOT_FOUND, verdictSchema, type Verdict } from './responseCodes';
import { hasValidReportSignature } from './signature';

/** Digiflazz's own words, such as "Saldo tidak cukup", would read as being about the merchant's balance. */
const ACCOUNT_FAULT_MESSAGE = 'Layanan sedang gangguan. Coba lagi nanti.';
/** Far above ours, since other programs may buy through the same account. */
const MAX_REFERENCE_LENGTH = 255;

const purchaseSchema = verdictSchema.extend({ sn: providerWordsSchema.nullish() });
type PurchaseReply = z.infer<typeof purchaseSchema>;

/** A ping has no `data`. */
const reportSchema = z.object({ data: purchaseSchema.extend({ ref_id: textSchema(MAX_REFERENCE_LENGTH) }).optional() });
const meterSchema = z.object({ name: providerWordsSchema, segment_power: providerWordsSchema.nullish() });
const billSchema = z
  .object({
    customer_name: providerWordsSchema,
    periode: providerWordsSchema.nullish(),
    admin: countSchema,
    price: countSchema.pipe(z.int().positive()),
    selling_price: countSchema,
  })
  .refine((bill) => bill.admin <= bill.selling_price);

export async function lookUpMeter(connection: Connection, customerNumber: string): Promise<Outcome<Meter>> {
  const call = { path: '/inquiry-pln', signed: customerNumber, fields: { customer_no: customerNumber } };
  const reply = await post(connection, call, verdictSchema.loose());
  const meter = meterSchema.safeParse(reply).data;
  if (!reply || !meter || meaningOf(reply) !== 'success') return refusalOf(connection, reply);
  return { kind: 'succeeded', value: { customerName: meter.name, tariff: meter.segment_power || null } };
}

export async function lookUpBill(connection: Connection, inquiry: BillInquiry): Promise<Outcome<BillDetails>> {
  const reply = await transact(connection, inquiry, { commands: 'inq-pasca' }, verdictSchema.loose());
  const bill = billSchema.safeParse(reply).data;
  if (!reply || !bill || meaningOf(reply) !== 'success') return refusalOf(connection, reply);

  const prices = { amount: bill.selling_price - bill.admin, cost: bill.price, suggested: bill.selling_price };
  return { kind: 'succeeded', value: { customerName: bill.customer_name, period: bill.periode || null, ...prices } };
}

export async function purchase(connection: Connection, order: Purchase): Promise<Outcome<PurchaseStatus>> {
  const fields = order.isBill ? { commands: 'pay-pasca' } : { max_price: order.cost };
  return outcomeOf(connection, await transact(connection, order, fields, purchaseSchema));
}

export async function checkPurchase(
  connection: Connection,
  order: Purchase,
): Promise<Outcome<PurchaseStatus | { state: 'not_found' }>> {
  // The only way to ask about a prepaid purchase is to send it again.
  if (!order.isBill) return purchase(connection, order);

  const reply = await transact(connection, order, { commands: 'status-pasca' }, purchaseSchema);
  const mayBeUnpaid = reply !== null && (reply.rc === NOT_FOUND || mayBeLookUp(reply));
  if (mayBeUnpaid) return { kind: 'succeeded', value: { state: 'not_found' } };
  return outcomeOf(connection, reply);
}

export function readReport({ settings, log }: Connection, call: IncomingCall): Report {
  if (!hasValidReportSignature(settings.DIGIFLAZZ_WEBHOOK_SECRET, call)) return { kind: 'bad_signature' };

  const report = readMessage(reportSchema, call.body.toString());
  if (!report) {
    log.error("Digiflazz sent a report that couldn't be read");
    return { kind: 'malformed' };
  }

  const reply = report.data;
  const isPrepaid = call.headers['user-agent'] === 'Digiflazz-Hookshot';
  if (!reply || (!isPrepaid && mayBeLookUp(reply))) return { kind: 'no_status' };
  const status = statusOf(reply);
  return status ? { kind: 'status', reference: reply.ref_id, status } : { kind: 'no_status' };
}

function transact<Data>(
  connection: Connection,
  subject: BillInquiry,
  fields: object,
  schema: z.ZodType<Data>,
): Promise<Data | null> {
  const ids = { ref_id: subject.reference, buyer_sku_code: subject.productCode, customer_no: subject.customerNumber };
  const testing = connection.settings.DIGIFLAZZ_TESTING || undefined;
  return post(
    connection,
    { path: '/transaction', signed: subject.reference, fields: { ...ids, ...fields, testing } },
    schema,
  );
}

/** A bill's look-up and its payment both answer Sukses under one reference. Only the payment has a serial number. */
function mayBeLookUp(reply: PurchaseReply): boolean {
  return meaningOf(reply) === 'success' && !reply.sn;
}

function outcomeOf(connection: Connection, reply: PurchaseReply | null): Outcome<PurchaseStatus> {
  const status = reply && statusOf(reply);
  return status ? { kind: 'succeeded', value: status } : refusalOf(connection, reply);
}

function statusOf(reply: PurchaseReply): PurchaseStatus | null {
  const meaning = meaningOf(reply);
  if (meaning === 'success') return { state: 'success', serialOrToken: reply.sn || null };
  if (meaning === 'failed') return { state: 'failed', message: reply.message };
  return meaning === 'pending' ? { state: 'pending' } : null;
}

function refusalOf({ log }: Connection, reply: Verdict | null): Outcome<never> {
  if (reply === null) return { kind: 'unknown' };

  const meaning = meaningOf(reply);
  if (meaning === 'refused' || meaning === 'failed') return { kind: 'refused', message: reply.message };
  log.error({ responseCode: reply.rc, meaning }, 'Digiflazz gave an answer that needs the operator');
  return meaning === 'account_at_fault' ? { kind: 'refused', message: ACCOUNT_FAULT_MESSAGE } : { kind: 'unknown' };
}
