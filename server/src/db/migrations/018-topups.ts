export const topups = `
create table pin_verifiers (
  session_id uuid primary key references sessions on delete cascade,
  token_hash bytea not null,
  pin_hash text not null,
  expires_at timestamptz not null
);

create table bills (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  reference text not null,
  product_code text not null,
  customer_number text not null,
  customer_name text not null,
  period text,
  cost rupiah not null,
  day date not null
);
create index bills_by_day on bills (merchant_id, day);

create table topups (
  id uuid primary key,
  sequence bigint generated always as identity,
  merchant_id uuid not null references merchants,
  reference text not null unique,
  product_code text not null,
  product_name text not null,
  category text not null,
  bill_id uuid unique,
  customer_number text not null,
  customer_name text,
  period text,
  cost rupiah not null,
  sell_price rupiah not null,
  status text not null check (status in ('pending', 'success', 'failed')),
  serial_or_token text,
  fail_reason text,
  transaction_id uuid not null references transactions,
  last_called_at timestamptz not null,
  needs_resending boolean not null default false,
  next_check_at timestamptz,
  claimed_until timestamptz,
  created_at timestamptz(3) not null
);
create index topups_in_order on topups (merchant_id, sequence);
create index topups_by_customer on topups (merchant_id, customer_number, created_at);
create index topups_due on topups (next_check_at) where next_check_at is not null;
`;
