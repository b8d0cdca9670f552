import type { Database } from '../../db/database';
import type { PartnerProgramsTable } from '../../db/tables/people';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import { FormProblem } from '../../web/rejection';
import type { Operator } from '../operators/sessions';
import { PAGE_LIMIT, toPage, type Paged } from '../../db/paging';
import { paths } from '../paths';
import { writeAudit } from '../writeAudit';

export type Program = Pick<PartnerProgramsTable, 'code' | 'name'>;
export type ListedProgram = Program & { enrolled: number; active: number };

export function programPath(code: string): string {
  return `${paths.programs}/${code}`;
}

export function createProgram({ db, clock }: Services, operator: Operator, { code, name }: Program): Promise<void> {
  return db.transaction().execute(async (commit) => {
    const now = clock.now();
    await commit
      .insertInto('partnerPrograms')
      .values({ code, name, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('code')
      .executeTakeFirstOrThrow(() => new FormProblem('Another program has this code', 'code'));
    await writeAudit(commit, { operator, action: 'program_created', detail: `${name} (${code})` }, now);
  });
}

export function readProgram(db: Database, code: string): Promise<Program> {
  return db
    .selectFrom('partnerPrograms')
    .select(['code', 'name'])
    .where('code', '=', code)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export async function listPrograms(db: Database, cursor: string): Promise<Paged<ListedProgram>> {
  const found = await db
    .selectFrom('partnerPrograms')
    .leftJoin('merchants', 'merchants.partnerProgram', 'partnerPrograms.code')
    .select(({ fn }) => [
      'code',
      'name',
      fn.count<number>('merchants.id').as('enrolled'),
      fn.count<number>('merchants.id').filterWhere('status', '=', 'active').as('active'),
    ])
    .where('code', '>', cursor)
    .groupBy('code')
    .orderBy('code')
    .limit(PAGE_LIMIT)
    .execute();
  return toPage(found, (program) => program.code);
}
