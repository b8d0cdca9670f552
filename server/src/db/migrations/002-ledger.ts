export const ledger = `
create table transactions (
  id uuid primary key,
  sequence bigint generated always as identity,
  merchant_id uuid not null references merchants,
  type text not null,
  gross rupiah not null,
  fee rupiah not null,
  net rupiah not null,
  rate_basis_points integer not null,
  rrn text,
  payer_issuer text,
  source_id uuid,
  qr_order_id uuid,
  cashier_uid uuid,
  note text,
  oddities text[] not null,
  status text not null check (status in ('pending', 'success', 'failed')),
  created_at timestamptz(3) not null,
  check (net = gross - fee)
);
create index transactions_by_time on transactions (merchant_id, type, created_at, sequence);
create index transactions_by_order on transactions (qr_order_id) where qr_order_id is not null;

create table transfers (
  merchant_id uuid not null,
  created_at timestamptz(3) not null,
  sequence bigint generated always as identity,
  transaction_id uuid not null references transactions,
  from_account text not null,
  to_account text not null,
  amount bigint not null check (amount > 0),
  balance_after rupiah not null,
  primary key (merchant_id, created_at, sequence)
);

create function refuse_change() returns trigger language plpgsql as $$
  begin raise exception '% is append-only', tg_table_name; end
$$;
create trigger transfers_are_append_only before update or delete or truncate on transfers
  execute function refuse_change();

create table daily_totals (
  merchant_id uuid not null references merchants,
  day date not null,
  type text not null,
  count bigint not null,
  gross rupiah not null,
  fee rupiah not null,
  net rupiah not null,
  primary key (merchant_id, day, type)
) with (fillfactor = 70);

create table events (
  merchant_id uuid not null,
  number bigint not null,
  body json not null,
  primary key (merchant_id, number)
);
`;
