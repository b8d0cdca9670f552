import { QRIS_TYPES, type Transaction } from '@qris/core/api/transactions';
import { withoutSeparators } from '@qris/core/rules/identity';
import { jakartaDay, startOfJakartaDay } from '@qris/core/rules/jakartaTime';
import dayjs from 'dayjs';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { TransactionRow } from '../../db/tables/ledger';
import { referenceEndsWith } from '../../ledger/findTransactions';
import { toTransaction } from '../../ledger/transactionView';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';

const MAX_MATCHES = 10;
const MAX_LISTED = 50;

export function endsWith(rrn: string | null, ending: string): boolean {
  return rrn !== null && withoutSeparators(rrn).toLowerCase().endsWith(ending);
}

export function findByReference(db: Database, member: Member, ending: string): Promise<Transaction[]> {
  return findNewest(db, member, referenceEndsWith(ending), MAX_MATCHES);
}

export function findByIds(db: Database, member: Member, ids: string[]): Promise<Transaction[]> {
  return findNewest(db, member, sql`id = any(${ids})`, MAX_MATCHES);
}

export function findTodaysByAmount({ db, clock }: Services, member: Member, amount: number): Promise<Transaction[]> {
  const midnight = startOfJakartaDay(jakartaDay(clock.now()));
  return findNewest(db, member, sql`gross = ${amount} and created_at >= ${midnight}`, MAX_LISTED);
}

export function findAttachable({ db, clock }: Services, member: Member, total: number): Promise<Transaction[]> {
  const condition = sql`
    created_at >= ${dayjs(clock.now()).subtract(1, 'hour').toDate()} and gross >= ${total}
    and source_id is null and sale_id is null and refund_id is null`;
  return findNewest(db, member, condition, MAX_LISTED);
}

/** The matches are gathered before they are sorted, or PostgreSQL might walk the shop's whole history by time. */
async function findNewest(
  db: Database,
  member: Member,
  condition: RawBuilder<unknown>,
  limit: number,
): Promise<Transaction[]> {
  const { rows } = await sql<TransactionRow>`
    with matches as materialized (
      select * from transactions where merchant_id = ${member.merchantId} and type = any(${QRIS_TYPES}) and ${condition}
    )
    select * from matches order by created_at desc, sequence desc limit ${limit}`.execute(db);
  return rows.map((row) => toTransaction(row, member.role));
}
