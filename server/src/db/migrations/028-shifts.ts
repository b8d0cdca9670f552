export const shifts = `
create table shifts (
  id uuid primary key,
  sequence bigint generated always as identity,
  merchant_id uuid not null,
  cashier_uid uuid not null,
  opening_float rupiah not null,
  movements jsonb not null,
  counted rupiah,
  opened_at timestamptz(3) not null,
  closed_at timestamptz(3),
  foreign key (merchant_id, cashier_uid) references members,
  check ((closed_at is null) = (counted is null))
);
create index shifts_in_order on shifts (merchant_id, sequence);
create index shifts_by_cashier on shifts (merchant_id, cashier_uid, sequence);
`;
