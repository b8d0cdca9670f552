import { sql } from 'kysely';
import type { Commit, Database } from '../../db/database';

type Place = { id: string; position: number };

/** Commits with the sale, so a position read beside the day's total says exactly which queued sales it includes. */
export async function advanceQueue(commit: Commit, merchantId: string, { id, position }: Place): Promise<void> {
  await commit
    .insertInto('saleQueues')
    .values({ merchantId, id, position })
    .onConflict((conflict) =>
      conflict
        .columns(['merchantId', 'id'])
        .doUpdateSet({ position: sql`greatest(sale_queues.position, excluded.position)` }),
    )
    .execute();
}

/** 0 for a queue from which nothing has been recorded. */
export async function readQueuePosition(db: Database, merchantId: string, id: string): Promise<number> {
  const queue = await db
    .selectFrom('saleQueues')
    .select('position')
    .where('merchantId', '=', merchantId)
    .where('id', '=', id)
    .executeTakeFirst();
  return queue?.position ?? 0;
}
