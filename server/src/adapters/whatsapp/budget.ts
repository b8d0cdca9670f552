import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { sql } from 'kysely';
import type { Commit, Database } from '../../db/database';
import type { WhatsappDaysTable } from '../../db/tables/whatsappDays';

/** Anyone can have codes sent to numbers with no shop. The rest of the budget is kept, so that members still get in. */
const STRANGERS_SHARE = 0.5;
/** Of that share, so that one caller can't stop all sign-ups. */
const ONE_ADDRESS_SHARE = 0.1;

type Message = { phone: string; callerAddress: string; now: Date };
type Spent = { kind: 'spent'; day: string; toStrangers: 0 | 1; wasTheLast: boolean };
type Spending = Spent | { kind: 'over_budget' } | { kind: 'over_share' };

/** Counts one message against the day's budget. The lock on the day's row makes all processes take turns. */
export async function spendOne(db: Database, budget: number, message: Message): Promise<Spending> {
  const day = jakartaDay(message.now);
  const toStrangers = (await isKnown(db, message)) ? 0 : 1;
  const share = Math.floor(budget * STRANGERS_SHARE);

  return db.transaction().execute(async (commit): Promise<Spending> => {
    const before = await lockDay(commit, day);
    const after = { sent: before.sent + 1, toStrangers: before.toStrangers + toStrangers };
    if (after.sent > budget) return { kind: 'over_budget' };
    if (toStrangers === 1) {
      if (after.toStrangers > share) return { kind: 'over_share' };
      const asked = await countCaller(commit, day, message.callerAddress);
      if (asked > Math.ceil(share * ONE_ADDRESS_SHARE)) return { kind: 'over_share' };
    }

    await commit.updateTable('whatsappDays').set(after).where('day', '=', day).execute();
    const wasTheLast = after.sent === budget || (toStrangers === 1 && after.toStrangers === share);
    return { kind: 'spent', day, toStrangers, wasTheLast };
  });
}

export async function giveBack(db: Database, { day, toStrangers }: Spent): Promise<void> {
  await db
    .updateTable('whatsappDays')
    .set({ sent: sql`sent - 1`, toStrangers: sql`to_strangers - ${toStrangers}` })
    .where('day', '=', day)
    .execute();
}

function lockDay(commit: Commit, day: string): Promise<WhatsappDaysTable> {
  return commit
    .insertInto('whatsappDays')
    .values({ day, sent: 0, toStrangers: 0 })
    .onConflict((conflict) => conflict.column('day').doUpdateSet({ day })) // Changes nothing, and locks the row.
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Gives how many codes for strangers the address has now asked for today. Earlier days' addresses are forgotten. */
async function countCaller(commit: Commit, day: string, address: string): Promise<number> {
  await commit.deleteFrom('whatsappCallers').where('day', '<', day).execute();
  const { asked } = await commit
    .insertInto('whatsappCallers')
    .values({ day, address, asked: 1 })
    .onConflict((conflict) =>
      conflict.columns(['day', 'address']).doUpdateSet({ asked: sql`whatsapp_callers.asked + 1` }),
    )
    .returning('asked')
    .executeTakeFirstOrThrow();
  return asked;
}

/** A member, or someone invited by an approved shop. Anyone can apply for a shop and invite from it. */
async function isKnown(db: Database, { phone, now }: Message): Promise<boolean> {
  const invitations = db
    .selectFrom('invitations')
    .innerJoin('merchants', 'merchants.id', 'invitations.merchantId')
    .select('invitations.merchantId')
    .where('invitations.phone', '=', phone)
    .where('invitations.status', '=', 'open')
    .where('invitations.expiresAt', '>', now)
    .where('merchants.status', '=', 'active');
  const shop = await db
    .selectFrom('users')
    .innerJoin('members', 'members.uid', 'users.id')
    .select('members.merchantId')
    .where('users.phone', '=', phone)
    .where('members.active', '=', true)
    .unionAll(invitations)
    .limit(1)
    .executeTakeFirst();
  return shop !== undefined;
}
