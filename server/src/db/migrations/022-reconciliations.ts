export const reconciliations = `
create table reconciliations (
  id uuid primary key,
  sequence bigint generated always as identity unique,
  daily_for date unique,
  started_at timestamptz not null,
  next_page integer not null default 0,
  progressed_at timestamptz not null,
  unreadable_count bigint not null default 0,
  finished_at timestamptz,
  failure text,
  history_count bigint,
  recovered_count bigint,
  only_ours_count bigint,
  discrepancies jsonb,
  next_check_at timestamptz,
  claimed_until timestamptz
);
create unique index reconciliations_one_at_a_time on reconciliations ((true)) where finished_at is null;
create index reconciliations_due on reconciliations (next_check_at) where next_check_at is not null;

create table history_references (
  reconciliation_id uuid not null,
  reference text collate "C" not null,
  was_missing boolean not null,
  primary key (reconciliation_id, reference)
);

-- Rows arrive in time order, so a block-range index finds a week of them, and costs a payment next to nothing.
create index payments_by_arrival on payments using brin (received_at);
`;
