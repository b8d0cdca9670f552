import type { Commit } from '../../db/database';
import type { CaseRow } from '../../db/tables/payments';
import { lockMerchant } from '../../db/withMerchantLock';
import type { Services } from '../../services';
import { FormProblem } from '../../web/rejection';
import type { Operator } from '../operators/sessions';
import { writeAudit } from '../writeAudit';
import type { Resolution } from './CaseGuide';
import { readCase } from './cases';
import { caseGuides } from './kinds';

type Closing = { id: string; operator: Operator; reason: string };
type Resolve = (commit: Commit, theCase: CaseRow, now: Date) => Promise<Resolution>;

/**
 * Closes a case, and gives what was done. Of two operators, the second waits for the row's lock and finds it closed.
 * The row is changed last, so a repeated notice, which holds its merchant's lock, never waits on a commit that needs it.
 */
export function closeCase(
  { db, clock }: Services,
  { id, operator, reason }: Closing,
  resolve: Resolve = doNothing,
): Promise<string> {
  return db.transaction().execute(async (commit) => {
    const unlocked = await readCase(commit, id);
    // A case that ends by itself does so under its merchant's lock, so the locks are taken in that same order.
    if (caseGuides[unlocked.kind].holdsMerchantUp && unlocked.merchantId)
      await lockMerchant(commit, unlocked.merchantId);

    const theCase = await commit
      .selectFrom('cases')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (theCase.closedAt) throw new FormProblem('This case is closed already, so nothing more was done.');

    const now = clock.now();
    const { action, merchantId, outcome } = await resolve(commit, theCase, now);
    const guide = caseGuides[theCase.kind];
    const detail = `${guide.title} (${guide.summary(theCase)}). ${outcome}. Reason: ${reason}`;
    await writeAudit(commit, { operator, action, merchantId, detail }, now);
    await commit
      .updateTable('cases')
      .set({ closedAt: now, closedBy: operator.email, outcome, reason })
      .where('id', '=', id)
      .execute();
    return outcome;
  });
}

async function doNothing(_commit: Commit, { merchantId }: CaseRow): Promise<Resolution> {
  return { action: 'case_closed', merchantId, outcome: 'Closed with no money moved' };
}
