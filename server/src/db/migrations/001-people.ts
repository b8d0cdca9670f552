export const people = `
create domain rupiah as bigint check (value >= 0);

create table users (
  id uuid primary key,
  phone text not null unique,
  created_at timestamptz not null
);

-- Every payment rewrites its merchant's row. Spare room in the page lets it do so without touching the indexes.
create table merchants (
  id uuid primary key,
  owner_uid uuid not null unique references users,
  business_name text not null,
  category text not null,
  city text not null,
  status text not null check (status in ('pending_review', 'active', 'suspended')),
  nmid text unique,
  acquirer_merchant_id text unique,
  static_qr_payload text,
  rate_basis_points integer not null default 0 check (rate_basis_points between 0 and 10000),
  rate_free_up_to rupiah not null default 0,
  balance bigint not null default 0 check (balance >= 0),
  balance_changed_at timestamptz,
  created_at timestamptz not null,
  check (status = 'pending_review' or (nmid, acquirer_merchant_id, static_qr_payload) is not null)
) with (fillfactor = 70);

create table members (
  merchant_id uuid not null references merchants,
  uid uuid not null references users,
  role text not null check (role in ('owner', 'cashier')),
  active boolean not null,
  created_at timestamptz not null,
  primary key (merchant_id, uid)
);
create unique index members_one_shop_at_a_time on members (uid) where active;

create table sessions (
  id uuid primary key,
  uid uuid not null references users,
  token_hash bytea not null unique,
  last_used_at timestamptz not null,
  created_at timestamptz not null
);
create index sessions_by_user on sessions (uid);
create index sessions_by_last_use on sessions (last_used_at);
`;
