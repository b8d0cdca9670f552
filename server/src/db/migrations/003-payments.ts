export const payments = `
create table qr_orders (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  reference text not null unique,
  acquirer_merchant_id text not null,
  acquirer_reference text,
  amount bigint not null check (amount > 0),
  note text,
  payload text,
  status text not null check (status in ('open', 'paid', 'expired', 'cancelled')),
  confirmed_unpaid boolean not null default false,
  refusal_message text,
  transaction_id uuid references transactions deferrable initially deferred,
  expires_at timestamptz not null,
  next_check_at timestamptz,
  claimed_until timestamptz,
  created_by uuid not null references users,
  created_at timestamptz not null,
  check ((status = 'paid') = (transaction_id is not null))
);
create index qr_orders_due on qr_orders (next_check_at) where next_check_at is not null;

create table payments (
  reference text collate "C" primary key,
  nmid text,
  acquirer_merchant_id text,
  qr_order_id uuid,
  amount bigint not null check (amount > 0),
  paid_at timestamptz,
  transaction_id uuid,
  received_at timestamptz not null
);

create table cases (
  id uuid primary key,
  kind text not null,
  subject text not null,
  merchant_id uuid references merchants,
  details jsonb not null,
  created_at timestamptz(3) not null,
  unique (kind, subject)
);
`;
