import { QRIS_TYPES, type Oddity } from '@qris/core/api/transactions';
import { paymentWords, TEST_WORDS, wasPaidEarlier } from '@qris/core/rules/announcement';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { SoundboxRow } from '../../db/tables/soundboxes';
import type { Announcement } from '../../ports/SoundboxChannel';

/** Any later, and it would be taken for the next customer's payment. */
const MAX_AGE_MINUTES = 2;

/** `sequence` is the transaction's, or null for a test. */
export type Owed = { announcement: Announcement; sequence: number | null };

export type Standing = Pick<SoundboxRow, 'id' | 'merchantId' | 'connectionId'> & { owed: Owed | null };

type Payment = { id: string; sequence: number; gross: number; oddities: Oddity[]; paidAt: string };
type Row = Omit<Standing, 'owed'> & { testId: string | null; payment: Payment | null };

/**
 * Each device's shop, and the oldest announcement that it hasn't acknowledged. Announcements are read from the ledger
 * and never queued, so a payment does no work for a soundbox, and can't be delayed by one.
 */
export async function readStandings(db: Database, soundboxIds: string[], now: Date): Promise<Map<string, Standing>> {
  const oldest = dayjs(now).subtract(MAX_AGE_MINUTES, 'minutes').toDate();
  const { rows } = await sql<Row>`
    select
      id, merchant_id, connection_id,
      case when test_requested_at > ${oldest} then test_id end as test_id,
      (
        select to_json(payment) from (
          select paid.id, paid.sequence, paid.gross, paid.oddities, paid.created_at as "paidAt"
          from transfers join transactions as paid on paid.id = transfers.transaction_id
          where transfers.merchant_id = soundboxes.merchant_id
            and transfers.created_at >= greatest(${oldest}, linked_at)
            and paid.type = any(${QRIS_TYPES}) and paid.sequence > announced_through
          order by paid.sequence limit 1
        ) as payment
      ) as payment
    from soundboxes where id = any(${soundboxIds})`.execute(db);
  return new Map(rows.map((row) => [row.id, { ...row, owed: owedTo(row, now) }]));
}

export async function recordAcknowledgement(db: Database, soundboxId: string, owed: Owed): Promise<void> {
  const update = db.updateTable('soundboxes').where('id', '=', soundboxId);
  if (owed.sequence === null) await update.set({ testId: null }).where('testId', '=', owed.announcement.id).execute();
  else await update.set({ announcedThrough: owed.sequence }).where('announcedThrough', '<', owed.sequence).execute();
}

function owedTo({ payment, testId }: Row, now: Date): Owed | null {
  if (payment) {
    const words = paymentWords(payment, wasPaidEarlier(payment.paidAt, now));
    return {
      announcement: { id: payment.id, kind: 'payment', amount: payment.gross, words },
      sequence: payment.sequence,
    };
  }
  return testId
    ? { announcement: { id: testId, kind: 'test', amount: null, words: TEST_WORDS }, sequence: null }
    : null;
}
