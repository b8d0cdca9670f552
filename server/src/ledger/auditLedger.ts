import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { inSnapshot } from '../db/inSnapshot';

export type Discrepancy = { merchantId: string; problem: string };

const MAX_MERCHANTS_A_PROBLEM = 100;

/** What a row of `transfers` adds to an account. */
function flowInto(account: string): RawBuilder<number> {
  return sql`case ${account} when to_account then amount when from_account then -amount else 0 end`;
}

/** Each query lists the merchants that have the problem. They restate the rules, and share no code with the writer. */
const checks: Record<string, RawBuilder<unknown>> = {
  'The balance is not the sum of the transfers': sql`
    select id as merchant_id
    from merchants
    left join (select merchant_id, sum(${flowInto('merchant')}) as moved from transfers group by 1) as sums on merchant_id = id
    where balance <> coalesce(moved, 0)`,

  "A transfer's balance doesn't follow from the one before": sql`
    select merchant_id
    from (
      select merchant_id, balance_after,
        sum(${flowInto('merchant')}) over (partition by merchant_id order by created_at, sequence) as running
      from transfers
    ) as chain
    where balance_after <> running`,

  "A transaction's transfers don't match it": sql`
    select merchant_id
    from transactions
    left join (
      select transaction_id, sum(${flowInto('merchant')}) as to_merchant, sum(${flowInto('fees')}) as to_fees
      from transfers group by 1
    ) as sums on transaction_id = id
    where coalesce(to_merchant, 0) <> case
        when status = 'failed' or type in ('cash_in', 'void') then 0
        when type in ('qris_in', 'invoice_in') then net
        else -gross
      end
      or coalesce(to_fees, 0) <> case when status = 'failed' then 0 when type = 'fee' then gross else fee end`,

  "A day's totals are not the sum of its transactions": sql`
    select merchant_id
    from (select * from daily_totals where (count, gross, fee, net) <> (0, 0, 0, 0)) as totals
    full join (
      select merchant_id, (created_at at time zone 'Asia/Jakarta')::date as day, type,
        count(*) as count, sum(gross) as gross, sum(fee) as fee, sum(net) as net
      from transactions where status = 'success' group by 1, 2, 3
    ) as sums using (merchant_id, day, type)
    where (totals.count, totals.gross, totals.fee, totals.net) is distinct from (sums.count, sums.gross, sums.fee, sums.net)`,

  "Credits and the acquirer's payments don't pair up": sql`
    select coalesce(credits.merchant_id, (select id from merchants where nmid = paid.nmid)) as merchant_id
    from (select * from transactions where type in ('qris_in', 'invoice_in')) as credits
    full join (select * from payments where transaction_id is not null) as paid on paid.transaction_id = credits.id
    where credits.gross is distinct from paid.amount`,

  "Cash sales and their transactions don't pair up": sql`
    select coalesce(cash.merchant_id, sold.merchant_id) as merchant_id
    from (select * from transactions where type = 'cash_in') as cash
    full join (select * from sales where method = 'cash') as sold on sold.transaction_id = cash.id
    where cash.gross is distinct from sold.total`,

  "Refunds and what they refund don't pair up": sql`
    select coalesce(standing.merchant_id, original.merchant_id, booked.merchant_id) as merchant_id
    from (select * from refunds where status <> 'failed') as standing
    full join (select * from transactions where refund_id is not null) as original on original.refund_id = standing.id
    full join (select * from transactions where type in ('refund', 'void') and status <> 'failed') as booked
      on booked.id = standing.refund_transaction_id
    where original.id is null or (booked.gross, booked.status) is distinct from (original.gross, original.refund_status)`,

  "Debits and the top-ups and withdrawals behind them don't pair up": sql`
    select merchant_id
    from (select * from transactions where type in ('topup', 'withdrawal', 'fee')) as debits
    full join (
      select merchant_id, id as source_id, 'topup' as type, cost as amount, status from topups
      union all select merchant_id, id, 'withdrawal', amount, status from withdrawals
      union all select merchant_id, id, 'fee', fee, status from withdrawals where fee > 0
    ) as orders using (merchant_id, source_id, type)
    where debits.gross is distinct from orders.amount
      or debits.status <> case
        when orders.status in ('success', 'completed') then 'success'
        when orders.status = 'failed' then 'failed'
        else 'pending'
      end`,
};

/** Checks the books against themselves, as they stood at one moment. Sound books give an empty list. */
export function auditLedger(db: Database): Promise<Discrepancy[]> {
  return inSnapshot(db, async (snapshot) => {
    const discrepancies: Discrepancy[] = [];
    for (const [problem, query] of Object.entries(checks)) {
      const { rows } = await sql<{ merchantId: string }>`
        select distinct merchant_id from (${query}) as found limit ${MAX_MERCHANTS_A_PROBLEM}`.execute(snapshot);
      discrepancies.push(...rows.map(({ merchantId }) => ({ merchantId, problem })));
    }
    return discrepancies;
  });
}
