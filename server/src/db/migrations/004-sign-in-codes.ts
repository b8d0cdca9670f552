export const signInCodes = `
create table sign_in_codes (
  phone text primary key,
  code_hash bytea,
  sent_at timestamptz not null,
  unused_count integer not null default 0 check (unused_count >= 0),
  failure_count integer not null default 0,
  locked_until timestamptz
);
create index sign_in_codes_by_age on sign_in_codes (sent_at);
`;
