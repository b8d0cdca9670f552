export const operators = `
create table operators (
  id uuid primary key,
  email text not null unique,
  password_hash text not null,
  authenticator_salt bytea not null,
  last_code_step bigint not null,
  active boolean not null,
  created_at timestamptz not null
);

create table operator_sessions (
  token_hash bytea primary key,
  operator_id uuid not null references operators,
  last_used_at timestamptz not null,
  created_at timestamptz not null
);

create table operator_attempts (
  email text primary key,
  count integer not null,
  judged_at timestamptz not null
);
create index operator_attempts_by_time on operator_attempts (judged_at);

create table audit_log (
  sequence bigint generated always as identity primary key,
  operator_id uuid references operators,
  action text not null,
  merchant_id uuid references merchants,
  detail text not null,
  created_at timestamptz not null
);
create index audit_log_by_merchant on audit_log (merchant_id, sequence) where merchant_id is not null;
create trigger audit_log_is_append_only before update or delete or truncate on audit_log
  execute function refuse_change();
`;
