export const pins = `
create table pins (
  merchant_id uuid primary key references merchants,
  hash text not null,
  change_id uuid not null,
  failure_count integer not null default 0,
  locked_until timestamptz,
  reset_failure_count integer not null default 0,
  reset_locked_until timestamptz,
  money_held_until timestamptz
);
`;
