export const withdrawals = `
create table bank_accounts (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  bank_code text not null,
  account_number text not null,
  account_name text not null,
  verified boolean not null,
  rejection_reason text,
  deleted boolean not null default false,
  created_at timestamptz not null
);
create unique index bank_accounts_of_a_shop on bank_accounts (merchant_id, bank_code, account_number) where not deleted;

create table withdrawals (
  id uuid primary key,
  sequence bigint generated always as identity,
  merchant_id uuid not null references merchants,
  bank_account_id uuid not null references bank_accounts,
  bank_code text not null,
  account_number text not null,
  account_name text not null,
  reference text not null unique,
  amount bigint not null check (amount > 0),
  fee rupiah not null,
  status text not null check (status in ('requested', 'processing', 'completed', 'failed')),
  fail_reason text,
  transaction_ids uuid[] not null,
  next_check_at timestamptz,
  claimed_until timestamptz,
  created_at timestamptz not null,
  check ((status = 'failed') = (fail_reason is not null))
);
create index withdrawals_by_merchant on withdrawals (merchant_id, sequence);
create index withdrawals_under_way on withdrawals (bank_account_id) where status in ('requested', 'processing');
create index withdrawals_due on withdrawals (next_check_at) where next_check_at is not null;
`;
