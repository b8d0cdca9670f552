import type { Database } from '../../db/database';
import type { CaseRow } from '../../db/tables/payments';
import { Refusal } from '../../Refusal';
import { PAGE_LIMIT, toPage, type Paged } from '../../db/paging';
import { paths } from '../paths';

export type CaseList = { show: 'open' | 'closed'; cursor?: string };

export function casePath(id: string): string {
  return `${paths.cases}/${id}`;
}

export function readCase(db: Database, id: string): Promise<CaseRow> {
  return db
    .selectFrom('cases')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

/** Open cases are a queue, oldest first. Closed ones are history, newest first. */
export async function listCases(db: Database, { show, cursor }: CaseList): Promise<Paged<CaseRow>> {
  const cases = db.selectFrom('cases').selectAll().limit(PAGE_LIMIT);
  const open = cases
    .where('closedAt', 'is', null)
    .where('sequence', '>', Number(cursor ?? 0))
    .orderBy('sequence');
  const closed = cases
    .where('closedAt', 'is not', null)
    .where('sequence', '<', Number(cursor ?? Number.MAX_SAFE_INTEGER))
    .orderBy('sequence', 'desc');
  const found = await (show === 'open' ? open : closed).execute();
  return toPage(found, (row) => row.sequence);
}
