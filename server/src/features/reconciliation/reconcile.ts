import dayjs from 'dayjs';
import { sql } from 'kysely';
import { rowsOf } from '../../db/bulk';
import type { ReconciliationRow } from '../../db/tables/reconciliations';
import { followUpDue, release } from '../../due-work/claims';
import type { HistoryPage, Payment } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { keepUnreadable } from '../cases/keepUnreadable';
import { recordPayments } from '../payments/recordPayments';
import { finishReconciliation } from './finishReconciliation';
import { historyPeriod } from './periods';
import { startDailyIfDue } from './startReconciliation';

const RETRY_SECONDS = 30;
const GIVE_UP_MINUTES = 60;
/** A provider that ignores the page number never gives a last page. */
const MAX_IDLE_PAGES = 200;
/** Past this they are one fault of format, and are only counted. */
const MAX_UNREADABLE_CASES = 100;

/** Due work. It takes one page of history at a time, so any process can go on where another stopped. */
export async function reconcile(services: Services): Promise<boolean> {
  await startDailyIfDue(services);
  let hasMorePages = false;
  await followUpDue(services, 'reconciliations', async (id) => {
    hasMorePages = await takeStep(services, id);
  });
  return hasMorePages;
}

/** Returns whether another page is due at once. */
async function takeStep(services: Services, id: string): Promise<boolean> {
  const { db, clock, gateway } = services;
  const run = await db.selectFrom('reconciliations').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  if (run.finishedAt) {
    await release(db, 'reconciliations', id, null);
    return false;
  }

  const outcome = await gateway.listPayments({ ...historyPeriod(run.startedAt), page: run.nextPage });
  if (outcome.kind !== 'succeeded') {
    await retryOrGiveUp(services, run, outcome.kind === 'refused' ? outcome.message : "The acquirer didn't answer");
    return false;
  }

  const page = outcome.value;
  await recordPage(services, run, page);
  if (page.isLast || run.idlePages >= MAX_IDLE_PAGES) {
    await finishReconciliation(
      services,
      run,
      page.isLast ? null : 'Its pages kept coming, with no new payment in them',
    );
    return false;
  }
  await release(db, 'reconciliations', id, clock.now());
  return true;
}

/** Each write is safe to repeat, and the page is turned last. */
async function recordPage(services: Services, run: ReconciliationRow, page: HistoryPage): Promise<void> {
  const { db, clock } = services;
  const { rows: known } = await sql<{ reference: string }>`
    select reference from payments where reference = any(${page.payments.map(({ reference }) => reference)})`.execute(
    db,
  );
  const isKnown = (payment: Payment): boolean => known.some(({ reference }) => reference === payment.reference);

  const listed = page.payments.map((payment) => ({
    reference: payment.reference,
    missing: isKnown(payment) ? null : payment,
  }));
  const { numAffectedRows: newReferences } = await sql`
    insert into history_references (reconciliation_id, reference, missing_payment)
    select ${run.id}, * from ${rowsOf(listed)} as listed (reference text, missing jsonb)
    on conflict do nothing`.execute(db);
  await recordPayments(services, page.payments.filter(isKnown)); // One that differs from ours becomes a case.
  if (run.unreadableCount < MAX_UNREADABLE_CASES) {
    for (const row of page.unreadableRows) await keepUnreadable(services, Buffer.from(row));
  }

  await db
    .updateTable('reconciliations')
    .set({
      nextPage: run.nextPage + 1,
      idlePages: newReferences ? 0 : run.idlePages + 1,
      unreadableCount: run.unreadableCount + page.unreadableRows.length,
      progressedAt: clock.now(),
    })
    .where('id', '=', run.id)
    .where('nextPage', '=', run.nextPage)
    .execute();
}

async function retryOrGiveUp(services: Services, run: ReconciliationRow, failure: string): Promise<void> {
  const now = dayjs(services.clock.now());
  if (now.diff(run.progressedAt, 'minutes') >= GIVE_UP_MINUTES) return finishReconciliation(services, run, failure);
  return release(services.db, 'reconciliations', run.id, now.add(RETRY_SECONDS, 'seconds').toDate());
}
