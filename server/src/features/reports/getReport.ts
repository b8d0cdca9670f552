import type { Report, ReportQuery, Totals } from '@qris/core/api/reports';
import { INCOME_TYPES, QRIS_TYPES } from '@qris/core/api/transactions';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { StoredType } from '../../db/tables/ledger';
import { isIncome, REFUND_TYPES } from '../../ledger/transactionView';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { typesMatching } from '../transactions/typesMatching';
import { isDayWithin } from './isDayWithin';

/** One type's totals for the day or month that begins on `start`. */
type Line = Totals & { start: string; type: StoredType };

/** Reads only daily totals, so its cost follows the days in the range, and not the transactions in them. */
export async function getReport({ db }: Services, { merchantId, role }: Member, query: ReportQuery): Promise<Report> {
  const types = typesMatching(role, query);
  const { rows: lines } = await sql<Line>`
    select date_trunc(${query.by ?? 'day'}, day::timestamp)::date as start, type,
      sum(count) as count, sum(gross) as gross, sum(fee) as fee, sum(net) as net
    from daily_totals
    where merchant_id = ${merchantId} and ${isDayWithin(query)} and type = any(${types})
    group by start, type
    order by start`.execute(db);

  const income = sumOf(lines, INCOME_TYPES);
  const refunds = sumOf(lines, REFUND_TYPES);
  return {
    income,
    incomeByMethod: { qris: sumOf(lines, QRIS_TYPES), cash: sumOf(lines, ['cash_in']) },
    refunds,
    incomeAfterRefunds: { gross: income.gross - refunds.gross, net: income.net - refunds.gross },
    buckets: toBuckets(lines.filter(({ type }) => isIncome(type) || REFUND_TYPES.includes(type))),
    moneyOut: {
      withdrawals: sumOf(lines, ['withdrawal']),
      fees: sumOf(lines, ['fee']),
      topups: sumOf(lines, ['topup']),
    },
    topupProfit: types.includes('topup') ? await readTopupProfit(db, merchantId, query) : 0,
  };
}

async function readTopupProfit(db: Database, merchantId: string, query: ReportQuery): Promise<number> {
  const { profit } = await db
    .selectFrom('dailyTopupProfits')
    .select(sql<number>`coalesce(sum(profit), 0)`.as('profit'))
    .where('merchantId', '=', merchantId)
    .where(isDayWithin(query))
    .executeTakeFirstOrThrow();
  return profit;
}

function toBuckets(lines: Line[]): Report['buckets'] {
  const linesByStart = new Map<string, Line[]>();
  for (const line of lines) linesByStart.set(line.start, [...(linesByStart.get(line.start) ?? []), line]);
  return [...linesByStart].map(([start, ofPeriod]) => ({
    start,
    ...sumOf(ofPeriod, INCOME_TYPES),
    refunded: sumOf(ofPeriod, REFUND_TYPES).gross,
  }));
}

function sumOf(lines: Line[], types: readonly StoredType[]): Totals {
  const sum = { count: 0, gross: 0, fee: 0, net: 0 };
  for (const line of lines.filter(({ type }) => types.includes(type))) {
    sum.count += line.count;
    sum.gross += line.gross;
    sum.fee += line.fee;
    sum.net += line.net;
  }
  return sum;
}
