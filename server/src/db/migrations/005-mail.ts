export const mail = `
create table outgoing_mail (
  id uuid primary key,
  recipient text not null,
  subject text not null,
  text text not null,
  next_check_at timestamptz not null,
  claimed_until timestamptz,
  created_at timestamptz not null
);
create index outgoing_mail_due on outgoing_mail (next_check_at);
`;
