import { sql } from 'kysely';
import type { Database } from '../../db/database';

/** Anyone can have codes sent to numbers with no shop. The rest of the budget is kept, so that members still get in. */
const STRANGERS_SHARE = 0.5;

type Spending = { day: string; toStrangers: 0 | 1 };

/** Counts one message against the day's budget, in one statement, so it holds across processes. Null if none is left. */
export async function spendOne(db: Database, budget: number, day: string, phone: string): Promise<Spending | null> {
  const toStrangers = (await isMember(db, phone)) ? 0 : 1;
  const counted = await db
    .insertInto('whatsappDays')
    .values({ day, sent: 1, toStrangers })
    .onConflict((conflict) =>
      conflict
        .column('day')
        .doUpdateSet({
          sent: sql`whatsapp_days.sent + 1`,
          toStrangers: sql`whatsapp_days.to_strangers + ${toStrangers}`,
        })
        .where('whatsappDays.sent', '<', budget)
        .where('whatsappDays.toStrangers', '<', toStrangers === 1 ? Math.floor(budget * STRANGERS_SHARE) : budget),
    )
    .returning('day')
    .executeTakeFirst();
  return counted ? { day, toStrangers } : null;
}

export async function giveBack(db: Database, { day, toStrangers }: Spending): Promise<void> {
  await db
    .updateTable('whatsappDays')
    .set({ sent: sql`sent - 1`, toStrangers: sql`to_strangers - ${toStrangers}` })
    .where('day', '=', day)
    .execute();
}

async function isMember(db: Database, phone: string): Promise<boolean> {
  const member = await db
    .selectFrom('users')
    .innerJoin('members', 'members.uid', 'users.id')
    .select('users.id')
    .where('users.phone', '=', phone)
    .where('members.active', '=', true)
    .executeTakeFirst();
  return member !== undefined;
}
