import type { Role } from '@qris/core/api/auth';
import type { StreamMessage } from '@qris/core/api/stream';
import { rowsOf } from '../db/bulk';
import { preparedSql } from '../db/prepared';
import type { Services } from '../services';
import { sessionCutoff, type Member } from '../sessions/sessions';
import { eventAsSeenBy } from './eventView';

const PAGE_SIZE = 100;

export type Reader = { member: Member; cursor: number };

/** `role` is null once the session or the membership has ended. */
type PageRow = { role: Role | null; cursor: number; events: StreamMessage['events'] };

/**
 * The next message for each reader, in the readers' order, or null for one that is no longer signed in to its shop.
 * Sessions are checked in the statement that reads the events, so nothing that follows a sign-out is ever sent.
 */
export async function readPages({ db, clock }: Services, readers: Reader[]): Promise<(StreamMessage | null)[]> {
  const now = clock.now();
  const wanted = readers.map(({ member, cursor }, position) => ({ ...member, cursor, position }));
  const { rows } = await preparedSql<PageRow>`
    select
      reader.cursor,
      (
        select members.role from sessions join members using (uid)
        where sessions.id = reader."sessionId" and sessions.last_used_at > ${sessionCutoff(now)}
          and members.merchant_id = reader."merchantId" and members.active
      ) as role,
      (
        select coalesce(json_agg(page order by number), '[]') from (
          select number, body as event from events
          where merchant_id = reader."merchantId" and number > reader.cursor
          order by number limit ${PAGE_SIZE}
        ) as page
      ) as events
    from ${rowsOf(wanted)} as reader ("sessionId" uuid, "merchantId" uuid, cursor bigint, position integer)
    order by position`.execute(db);
  return rows.map((row) => toMessage(row, now));
}

function toMessage({ role, cursor, events }: PageRow, now: Date): StreamMessage | null {
  if (role === null) return null;

  const visibleEvents = events.flatMap(({ number, event }) => {
    const visible = eventAsSeenBy(role, event);
    return visible ? [{ number, event: visible }] : [];
  });
  return {
    events: visibleEvents,
    cursor: events.at(-1)?.number ?? cursor,
    caughtUp: events.length < PAGE_SIZE,
    serverTime: now.toISOString(),
  };
}
