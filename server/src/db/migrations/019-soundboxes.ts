export const soundboxes = `
create table soundboxes (
  id uuid primary key,
  serial text not null unique,
  secret_hash bytea not null,
  merchant_id uuid references merchants,
  linked_at timestamptz,
  connection_id uuid,
  last_seen timestamptz,
  announced_through bigint not null default 0,
  test_id uuid,
  test_requested_at timestamptz,
  created_at timestamptz not null,
  check ((merchant_id is null) = (linked_at is null))
) with (fillfactor = 70);
create index soundboxes_by_merchant on soundboxes (merchant_id);
create index soundboxes_by_age on soundboxes (created_at, id);
`;
