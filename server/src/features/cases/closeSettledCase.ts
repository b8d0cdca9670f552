import type { Commit } from '../../db/database';
import type { CaseKind } from '../../db/tables/payments';

type SettledCase = { kind: CaseKind; subject: string; reason: string };

/**
 * Closes a case, if there is one, that has settled itself. One that an operator is closing at this moment is left to
 * them: they lock the case and then its merchant, so waiting for it under the merchant's lock would deadlock.
 */
export async function closeSettledCase(
  commit: Commit,
  { kind, subject, reason }: SettledCase,
  now: Date,
): Promise<void> {
  const open = commit
    .selectFrom('cases')
    .select('id')
    .where('kind', '=', kind)
    .where('subject', '=', subject)
    .where('closedAt', 'is', null)
    .forNoKeyUpdate()
    .skipLocked();
  await commit
    .updateTable('cases')
    .set({ closedAt: now, closedBy: 'the server', outcome: 'Needed no decision', reason })
    .where('id', 'in', open)
    .execute();
}
