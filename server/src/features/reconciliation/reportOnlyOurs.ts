import { sql } from 'kysely';
import type { Commit } from '../../db/database';
import type { ReconciliationRow } from '../../db/tables/reconciliations';
import { openCase } from '../cases/openCase';
import { checkedPeriod } from './periods';

/** More than this is one fault at the acquirer or in our settings, and not so many separate ones. */
const MAX_NEW_CASES = 1_000;

type OnlyOurs = { reference: string; merchantId: string; amount: number; receivedAt: Date; total: number };

/** Opens a case for each payment that we credited and the acquirer's history lacks. Returns how many there are. */
export async function reportOnlyOurs(commit: Commit, run: ReconciliationRow, now: Date): Promise<number> {
  const { from, to } = checkedPeriod(run.startedAt);
  const { rows } = await sql<OnlyOurs>`
    select payments.reference, merchant_id, amount, received_at, count(*) over () as total
    from payments
    join transactions on transactions.id = transaction_id
    where received_at between ${from} and ${to}
      and coalesce(paid_at, received_at) between ${from} and ${to}
      and not exists (select from history_references where reconciliation_id = ${run.id} and reference = payments.reference)
      -- A second payment under one reference is stored with its case's id added, which no history has.
      and (case_id is null or payments.reference not like '% ' || case_id)
    order by exists (select from cases where kind = 'payment_not_in_history' and subject = payments.reference), received_at
    limit ${MAX_NEW_CASES}`.execute(commit);

  for (const { reference, merchantId, amount, receivedAt } of rows) {
    const details = { amount, receivedAt };
    await openCase(commit, { kind: 'payment_not_in_history', subject: reference, merchantId, details }, now);
  }
  return rows[0]?.total ?? 0;
}
