import { categoryName } from '@qris/core/rules/categories';
import { sql } from 'kysely';
import type { Database } from '../../db/database';

export type Breakdown = 'year' | 'month' | 'city' | 'category';

/** Sums over the merchants of one group, such as a city. No line names a merchant or a person. */
export type ReportLine = {
  breakdown: Breakdown;
  name: string;
  /** These two are as of now, so a month has neither. */
  enrolled: number | null;
  active: number | null;
  /** Merchants that took at least one payment. */
  trading: number;
  payments: number;
  gross: number;
};

/** A year of a program's QRIS and invoice payments. It reads daily totals, so its cost doesn't grow with payments. */
export async function programReport(db: Database, code: string, year: number): Promise<ReportLine[]> {
  const { rows } = await sql<ReportLine>`
    with merchant_months as (
      select id, status, initcap(city) as city, category, to_char(first_day, 'YYYY-MM') as month, payments, gross
      from merchants
      left join lateral (
        select date_trunc('month', day::timestamp) as first_day, sum(count) as payments, sum(gross) as gross
        from daily_totals
        where merchant_id = merchants.id
          and day between make_date(${year}, 1, 1) and make_date(${year}, 12, 31)
          and type in ('qris_in', 'invoice_in')
        group by first_day
      ) as totals on true
      where partner_program = ${code}
    )
    select
      case
        when grouping(month) = 0 then 'month'
        when grouping(city) = 0 then 'city'
        when grouping(category) = 0 then 'category'
        else 'year'
      end as breakdown,
      coalesce(month, city, category, ${String(year)}) as name,
      count(distinct id) as enrolled,
      count(distinct id) filter (where status = 'active') as active,
      count(distinct id) filter (where payments > 0) as trading,
      coalesce(sum(payments), 0) as payments,
      coalesce(sum(gross), 0) as gross
    from merchant_months
    group by grouping sets ((), (month), (city), (category))
    having grouping(month) = 1 or month is not null -- Merchants without payments belong to no month.
    order by breakdown desc, month, gross desc, name`.execute(db);
  return rows.map(present);
}

function present(line: ReportLine): ReportLine {
  if (line.breakdown === 'month') return { ...line, enrolled: null, active: null };
  if (line.breakdown === 'category') return { ...line, name: categoryName(line.name, 'en') };
  return line;
}
