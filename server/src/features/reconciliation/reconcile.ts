import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { ReconciliationRow } from '../../db/tables/reconciliations';
import { followUpDue, release } from '../../due-work/claims';
import type { HistoryPage } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { recordPayments } from '../payments/recordPayments';
import { finishReconciliation } from './finishReconciliation';
import { historyPeriod } from './periods';
import { startDailyIfDue } from './startReconciliation';

const RETRY_SECONDS = 30;
const GIVE_UP_MINUTES = 60;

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
  if (page.isLast) await finishReconciliation(services, run, null);
  else await release(db, 'reconciliations', id, clock.now());
  return !page.isLast;
}

/** Each of the three writes is safe to repeat, and the page is turned last. */
async function recordPage(services: Services, run: ReconciliationRow, page: HistoryPage): Promise<void> {
  const { db } = services;
  await sql`
    insert into history_references (reconciliation_id, reference, was_missing)
    select ${run.id}, listed, (select reference from payments where reference = listed) is null
    from unnest(${page.payments.map((payment) => payment.reference)}::text[]) as listed
    on conflict do nothing`.execute(db);
  await recordPayments(services, page.payments);
  await db
    .updateTable('reconciliations')
    .set({
      nextPage: run.nextPage + 1,
      unreadableCount: run.unreadableCount + page.unreadableCount,
      progressedAt: services.clock.now(),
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
