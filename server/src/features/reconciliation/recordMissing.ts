import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { ReconciliationRow } from '../../db/tables/reconciliations';
import type { Payment } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { openCase } from '../cases/openCase';
import { recordPayments } from '../payments/recordPayments';
import { historyPeriod } from './periods';

const BATCH_SIZE = 200;

type Missing = { payment: Omit<Payment, 'paidAt'>; paidAt: Date | null; isDoubtful: boolean };

/**
 * Records the payments that the history has and we lack. If it named a payment differently from its notice, that
 * would credit it twice. So one that looks like a payment of ours which the history doesn't list becomes a case instead.
 */
export async function recordMissing(services: Services, run: ReconciliationRow): Promise<void> {
  const { db, clock } = services;
  let lastReference: string | undefined = '';
  while (lastReference !== undefined) {
    const batch = await findMissing(db, run, lastReference);
    const certain: Payment[] = [];
    for (const { payment, paidAt, isDoubtful } of batch) {
      const details = { ...payment, paidAt };
      if (isDoubtful) {
        await openCase(
          db,
          { kind: 'possible_duplicate', subject: payment.reference, merchantId: null, details },
          clock.now(),
        );
      } else {
        certain.push(details);
      }
    }
    await recordPayments(services, certain);
    lastReference = batch.at(-1)?.payment.reference;
  }
}

/** What either side leaves out is no difference. A doubt that became a case stays the operator's. */
async function findMissing(db: Database, run: ReconciliationRow, afterReference: string): Promise<Missing[]> {
  const { rows } = await sql<Missing>`
    select payment, theirs.paid_at,
      exists (select from cases where kind = 'possible_duplicate' and subject = theirs.reference)
      or exists (
        select from payments as ours
        left join qr_orders on qr_orders.id = ours.qr_order_id
        where ours.received_at > ${historyPeriod(run.startedAt).from}::timestamptz - interval '1 hour'
          and ours.amount = (payment ->> 'amount')::bigint
          and (ours.nmid = payment ->> 'nmid') is not false
          and (ours.acquirer_merchant_id = payment ->> 'acquirerMerchantId') is not false
          and (qr_orders.reference = payment ->> 'orderReference') is not false
          and (ours.paid_at - theirs.paid_at between interval '-1 hour' and interval '1 hour') is not false
          and not exists (select from history_references where reconciliation_id = ${run.id} and reference = ours.reference)
      ) as is_doubtful
    from (
      select reference, missing_payment as payment, (missing_payment ->> 'paidAt')::timestamptz as paid_at
      from history_references
      where reconciliation_id = ${run.id} and missing_payment is not null and reference > ${afterReference}
      order by reference limit ${BATCH_SIZE}
    ) as theirs
    order by theirs.reference`.execute(db);
  return rows;
}
