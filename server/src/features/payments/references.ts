import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { rowsOf } from '../../db/bulk';
import type { Commit, Database } from '../../db/database';
import { preparedSql } from '../../db/prepared';
import type { PaymentsTable } from '../../db/tables/payments';
import { openCase } from '../cases/openCase';
import type { Arrival } from './findPayee';
import { selectTwins } from './twins';

/** An arrival, with the id that its transaction gets if it is credited. */
export type Entry = Arrival & { transactionId: string };

type Sorted = { firsts: Entry[]; repeats: Entry[]; twins: Entry[] };

/**
 * Sorts payments into first arrivals, repeats and twins, and takes the first arrivals' references. A commit that is
 * taking the same reference in another process makes this one wait, and then find a repeat.
 */
export async function takeReferences(commit: Commit, arrivals: Arrival[], now: Date): Promise<Sorted> {
  const entries = arrivals.map((arrival) => ({ ...arrival, transactionId: randomUUID() }));
  const rows = entries.map((entry, position) => ({ ...toRow(entry), position }));
  const found = await preparedSql<{ reference: string; isTwin: boolean }>`
    with twins as (${selectTwins(arrivals, now)}),
    taken as (
      insert into payments (reference, nmid, acquirer_merchant_id, qr_order_id, amount, paid_at, transaction_id, received_at)
      select reference, nmid, "acquirerMerchantId", "qrOrderId", amount, "paidAt", "transactionId", ${now}
      from ${rowsOf(rows)} as arrived (
        reference text, nmid text, "acquirerMerchantId" text, "qrOrderId" uuid, amount bigint, "paidAt" timestamptz,
        "transactionId" uuid, position integer
      )
      where reference not in (select reference from twins)
      order by reference, position
      on conflict do nothing
      returning reference
    )
    select reference, true as is_twin from twins union all select reference, false from taken`.execute(commit);

  const twins = new Set(found.rows.filter((row) => row.isTwin).map((row) => row.reference));
  const unused = new Set(found.rows.filter((row) => !row.isTwin).map((row) => row.reference));
  const sorted: Sorted = { firsts: [], repeats: [], twins: [] };
  for (const entry of entries) {
    const isFirst = unused.delete(entry.payment.reference);
    if (isFirst) sorted.firsts.push(entry);
    else if (twins.has(entry.payment.reference)) sorted.twins.push(entry);
    else sorted.repeats.push(entry);
  }
  return sorted;
}

/** A repeat is nearly always the same payment again. One that differs may be new money, since RRNs can recur. */
export async function reportReusedReferences(commit: Commit, repeats: Entry[], now: Date): Promise<void> {
  if (repeats.length === 0) return;
  const references = repeats.map(({ payment }) => payment.reference);
  const taken = await commit.selectFrom('payments').selectAll().where('reference', 'in', references).execute();

  for (const repeat of repeats) {
    const row = toRow(repeat);
    if (taken.some((first) => isSamePayment(first, row))) continue;
    const reported = await listReuses(commit, row.reference);
    if (reported.some((reuse) => isSamePayment(reuse, row))) continue;

    const subject = [row.reference, row.nmid ?? row.acquirerMerchantId, row.amount, row.qrOrderId ?? dayPaid(row)].join(
      ' ',
    );
    const merchantId = repeat.payee?.id ?? null;
    await openCase(commit, { kind: 'reference_reused', subject, merchantId, details: repeat.payment }, now);
  }
}

type PaymentRow = Omit<PaymentsTable, 'receivedAt'>;
type Reuse = PaymentRow & { caseId: string };

/** The later payments that came under a taken reference. Each is a case, open or closed. */
export async function listReuses(db: Database, reference: string): Promise<Reuse[]> {
  const reuses = await sql<Reuse>`
    select
      details ->> 'reference' as reference,
      coalesce(merchants.nmid, details ->> 'nmid') as nmid,
      coalesce(merchants.acquirer_merchant_id, details ->> 'acquirerMerchantId') as acquirer_merchant_id,
      qr_orders.id as qr_order_id,
      (details ->> 'amount')::bigint as amount,
      (details ->> 'paidAt')::timestamptz as paid_at,
      null as transaction_id,
      cases.id as case_id
    from cases
    left join merchants on merchants.id = cases.merchant_id
    left join qr_orders on qr_orders.reference = details ->> 'orderReference'
    where kind = 'reference_reused' and details ->> 'reference' = ${reference}
    order by cases.sequence`.execute(db);
  return reuses.rows;
}

function toRow({ payment, payee, orderId, transactionId }: Entry): PaymentRow {
  const { nmid, acquirerMerchantId } = payee ?? payment;
  return {
    reference: payment.reference,
    nmid,
    acquirerMerchantId,
    qrOrderId: orderId,
    amount: payment.amount,
    paidAt: payment.paidAt,
    transactionId: payee ? transactionId : null,
    caseId: null,
  };
}

function isSamePayment(first: PaymentRow, repeat: PaymentRow): boolean {
  if (first.reference !== repeat.reference || first.amount !== repeat.amount) return false;
  if (!agree(first.qrOrderId, repeat.qrOrderId)) return false;
  // A statement may date an order's payment when its code was made, which can be the day before.
  const isSameOrder = first.qrOrderId !== null && first.qrOrderId === repeat.qrOrderId;
  if (!isSameOrder && !agree(dayPaid(first), dayPaid(repeat))) return false;
  // A notice that named the wrong merchant is a case already. Polling its order finds the same money again.
  const becameCase = first.transactionId === null || first.caseId !== null;
  if (becameCase && isSameOrder) return true;
  return agree(first.nmid, repeat.nmid) && agree(first.acquirerMerchantId, repeat.acquirerMerchantId);
}

/** A notice, a poll and a statement each leave different things out. What one of them omits is no difference. */
function agree(first: string | null, repeat: string | null): boolean {
  return first === null || repeat === null || first === repeat;
}

function dayPaid({ paidAt }: PaymentRow): string | null {
  return paidAt && jakartaDay(paidAt);
}
