import type { Commit } from '../../db/database';
import type { CaseKind } from '../../db/tables/payments';

type SettledCase = { kind: CaseKind; subject: string; reason: string };

/** Closes a case, if there is one, that has settled itself. The commit must hold its merchant's lock. */
export async function closeSettledCase(
  commit: Commit,
  { kind, subject, reason }: SettledCase,
  now: Date,
): Promise<void> {
  await commit
    .updateTable('cases')
    .set({ closedAt: now, closedBy: 'the server', outcome: 'Needed no decision', reason })
    .where('kind', '=', kind)
    .where('subject', '=', subject)
    .where('closedAt', 'is', null)
    .execute();
}
