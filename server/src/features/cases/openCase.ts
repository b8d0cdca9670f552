import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database';
import type { CaseKind } from '../../db/tables/payments';

type NewCase = { kind: CaseKind; subject: string; merchantId: string | null; details: object };

/** Puts something before the operator. Opening the same case again changes nothing. */
export async function openCase(db: Database, newCase: NewCase, now: Date): Promise<void> {
  await db
    .insertInto('cases')
    .values({ ...newCase, id: randomUUID(), details: JSON.stringify(newCase.details), createdAt: now })
    .onConflict((conflict) => conflict.columns(['kind', 'subject']).doNothing())
    .execute();
}
