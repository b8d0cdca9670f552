export const caseDecisions = `
alter table cases
  add sequence bigint generated always as identity,
  add closed_at timestamptz,
  add closed_by text,
  add outcome text,
  add reason text,
  add check (num_nulls(closed_at, closed_by, outcome, reason) in (0, 4));
create index cases_open on cases (sequence) where closed_at is null;
create index cases_closed on cases (sequence) where closed_at is not null;

alter table payments add case_id uuid;
`;
