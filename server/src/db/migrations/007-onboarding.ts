export const onboarding = `
create table partner_programs (
  code text primary key,
  name text not null,
  created_at timestamptz not null
);

alter table merchants
  add owner_name text,
  add postal_code text,
  add encrypted_id_number bytea,
  add encrypted_tax_id bytea,
  add consented_at timestamptz,
  add partner_program text references partner_programs,
  add review_requested_at timestamptz,
  add status_reason text,
  add withdrawal_fee rupiah not null default 2500;

create index merchants_awaiting_review on merchants (review_requested_at, id) where review_requested_at is not null;
create index merchants_by_partner_program on merchants (partner_program) where partner_program is not null;
`;
