import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Payment } from '../../ports/PaymentGateway';

type Booked = {
  /** Null if nobody has been credited with it. */
  transactionId: string | null;
  /** From the history or, failing that, from its notice. */
  rrn: string | null;
  /** It has been left to an operator, as a possible duplicate. */
  isDoubted: boolean;
};

/** What we know of each payment in the acquirer's history. Those credited to another shop are left out. */
export async function compareWithBooks(
  db: Database,
  merchantId: string,
  payments: Payment[],
): Promise<(Booked & { payment: Payment })[]> {
  // A transaction whose notice had no RRN holds the reference in its place.
  const { rows } = await sql<Booked & { listed: string }>`
    select listed, transaction_id, nullif(rrn, listed) as rrn,
      exists (select from cases where kind = 'possible_duplicate' and subject = listed) as is_doubted
    from unnest(${payments.map(({ reference }) => reference)}::text[]) as listed
    left join payments on payments.reference = listed
    left join transactions on transactions.id = transaction_id
    where (merchant_id = ${merchantId}) is not false`.execute(db);

  const booked = new Map(rows.map((row) => [row.listed, row]));
  return payments.flatMap((payment) => {
    const row = booked.get(payment.reference);
    return row ? [{ ...row, payment, rrn: payment.rrn ?? row.rrn }] : [];
  });
}
