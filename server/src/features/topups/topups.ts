import type { List } from '@qris/core/api/fields';
import type { Topup } from '@qris/core/api/topups';
import type { Database } from '../../db/database';
import { PAGE_LIMIT, toPage } from '../../db/paging';
import type { TopupRow } from '../../db/tables/topups';
import type { Purchase } from '../../ports/BillerCatalog';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';

export function readTopup(db: Database, id: string): Promise<TopupRow> {
  return db.selectFrom('topups').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findTopup(db: Database, id: string): Promise<TopupRow | undefined> {
  return db.selectFrom('topups').selectAll().where('id', '=', id).executeTakeFirst();
}

async function readOwnTopup(db: Database, owner: Member, id: string): Promise<TopupRow> {
  const topup = await findTopup(db, id);
  if (topup?.merchantId !== owner.merchantId) throw new Refusal('not_found');
  return topup;
}

export async function getTopup({ db }: Services, owner: Member, id: string): Promise<Topup> {
  return toTopup(await readOwnTopup(db, owner, id));
}

export async function listTopups({ db }: Services, owner: Member, cursor?: string): Promise<List<Topup>> {
  let query = db
    .selectFrom('topups')
    .selectAll()
    .where('merchantId', '=', owner.merchantId)
    .orderBy('sequence', 'desc')
    .limit(PAGE_LIMIT);
  if (cursor) query = query.where('sequence', '<', Number(cursor));

  const { rows, nextCursor } = toPage(await query.execute(), (row) => row.sequence);
  return { items: rows.map(toTopup), nextCursor };
}

export function toPurchase({ reference, productCode, customerNumber, cost, billId }: TopupRow): Purchase {
  return { reference, productCode, customerNumber, cost, isBill: billId !== null };
}

function toTopup(row: TopupRow): Topup {
  const { sequence, billId, transactionId, lastCalledAt, needsResending, nextCheckAt, claimedUntil, ...shown } = row;
  return { ...shown, createdAt: row.createdAt.toISOString() };
}
