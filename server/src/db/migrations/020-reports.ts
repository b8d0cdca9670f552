export const reports = `
create index transactions_by_amount on transactions (merchant_id, type, gross, created_at, sequence);

-- The same as referenceOf in core, in lower case.
create function reference_of(rrn text, sale_id uuid) returns text language sql immutable as $$
  select lower(coalesce(rrn, left(sale_id::text, 8)))
$$;
create index transactions_by_reference_ending on transactions (merchant_id, right(reference_of(rrn, sale_id), 4));

create table daily_topup_profits (
  merchant_id uuid not null references merchants,
  day date not null,
  profit bigint not null,
  primary key (merchant_id, day)
);
insert into daily_topup_profits
select merchant_id, (created_at at time zone 'Asia/Jakarta')::date, sum(sell_price - cost)
from topups where status = 'success' group by 1, 2;
`;
