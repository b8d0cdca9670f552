export const dailyMoneyOut = `
create table daily_money_out (
  merchant_id uuid not null references merchants,
  day date not null,
  type text not null,
  taken rupiah not null,
  returned rupiah not null,
  primary key (merchant_id, day, type)
);

insert into daily_money_out
select transfers.merchant_id, (transfers.created_at at time zone 'Asia/Jakarta')::date, type,
  coalesce(sum(amount) filter (where from_account = 'merchant'), 0),
  coalesce(sum(amount) filter (where to_account = 'merchant'), 0)
from transfers join transactions on transactions.id = transaction_id
where type in ('withdrawal', 'fee', 'topup')
group by 1, 2, 3;
`;
