import dayjs from 'dayjs';
import { sql } from 'kysely';
import { openDatabase } from '../../db/database';
import type { ReconciliationRow } from '../../db/tables/reconciliations';
import { release } from '../../due-work/claims';
import { auditLedger } from '../../ledger/auditLedger';
import type { Services } from '../../services';
import { recordMissing } from './recordMissing';
import { reportOnlyOurs } from './reportOnlyOurs';

/** The audit reads the whole ledger, which can outlast a claim. Another process takes over only after this long. */
const FINISH_MINUTES = 60;

/** `failure` says why the history wasn't read to its end. The audit runs either way. */
export async function finishReconciliation(
  services: Services,
  run: ReconciliationRow,
  failure: string | null,
): Promise<void> {
  // A connection of its own, since the server's would give up on statements this long.
  const db = openDatabase(services.settings.databaseUrl, services.log, FINISH_MINUTES * 60_000);
  await auditAndClose({ ...services, db }, run, failure).finally(() => db.destroy());
}

async function auditAndClose(services: Services, run: ReconciliationRow, failure: string | null): Promise<void> {
  const { db, clock, log } = services;
  await release(db, 'reconciliations', run.id, dayjs(clock.now()).add(FINISH_MINUTES, 'minutes').toDate());
  await recordMissing(services, run);
  const discrepancies = await auditLedger(db);

  await db.transaction().execute(async (commit) => {
    // A second finisher would find the history gone, and take every payment for one that only we have.
    const unfinished = await commit
      .selectFrom('reconciliations')
      .select('id')
      .where('id', '=', run.id)
      .where('finishedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!unfinished) return;

    const isRecorded = sql`exists (select from payments where reference = history_references.reference)`;
    const history = sql`history_references where reconciliation_id = ${run.id}`;
    await commit
      .updateTable('reconciliations')
      .set({
        historyCount: sql`(select count(*) from ${history})`,
        recoveredCount: sql`(select count(*) from ${history} and missing_payment is not null and ${isRecorded})`,
        onlyOursCount: failure === null ? await reportOnlyOurs(commit, run, clock.now()) : null,
        discrepancies: JSON.stringify(discrepancies),
        failure,
        finishedAt: clock.now(),
        nextCheckAt: null,
      })
      .where('id', '=', run.id)
      .execute();
    await commit.deleteFrom('historyReferences').where('reconciliationId', '=', run.id).execute();
  });

  if (failure !== null) log.error(new Error("Reconciliation couldn't read the acquirer's history"));
  if (discrepancies.length > 0) log.error(new Error('The ledger audit found discrepancies'));
}
