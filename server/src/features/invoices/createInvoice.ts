import type { Invoice, InvoiceRequest } from '@qris/core/api/invoices';
import { sql } from 'kysely';
import { createHash, randomBytes } from 'node:crypto';
import type { Commit } from '../../db/database';
import type { InvoiceRow } from '../../db/tables/invoices';
import { withMerchantLock } from '../../db/withMerchantLock';
import { appendEvent } from '../../events/appendEvents';
import { isRetry } from '../../isRetry';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { requireActive } from '../merchant/merchant';
import { invoiceContent } from './invoiceContent';
import { findInvoice, toInvoice } from './invoices';
import { publish } from './publishInvoice';

const LINK_TOKEN_BYTES = 16;

export async function createInvoice(services: Services, owner: Member, request: InvoiceRequest): Promise<Invoice> {
  const invoice = await withMerchantLock(services.db, owner.merchantId, async (commit, merchant) => {
    const stored = await findInvoice(commit, request.id);
    if (isRetry(stored, { merchantId: merchant.id, requestHash: hashRequest(request) })) return stored;

    requireActive(merchant);
    const draft = await insertDraft(commit, merchant.id, request, services.clock.now());
    return request.status === 'open' ? publish(services, commit, draft, merchant) : draft;
  });
  return toInvoice(services, invoice);
}

async function insertDraft(
  commit: Commit,
  merchantId: string,
  request: InvoiceRequest,
  now: Date,
): Promise<InvoiceRow> {
  await appendEvent(commit, merchantId, { type: 'invoice', id: request.id });
  return commit
    .insertInto('invoices')
    .values({
      ...invoiceContent(request),
      lines: JSON.stringify(request.lines),
      id: request.id,
      merchantId,
      number: sql`(select coalesce(max(number), 0) + 1 from invoices where merchant_id = ${merchantId})`,
      requestHash: hashRequest(request),
      // Hex, because chat apps read an underscore as italics, and leave a final dash out of a link.
      linkToken: randomBytes(LINK_TOKEN_BYTES).toString('hex'),
      status: 'draft',
      language: request.language ?? 'id',
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('id_reused'));
}

function hashRequest(request: InvoiceRequest): Buffer {
  const content = JSON.stringify([request.status, invoiceContent(request)]);
  return createHash('sha256').update(content).digest();
}
