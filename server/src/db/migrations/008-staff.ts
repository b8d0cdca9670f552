export const staff = `
alter table members add column name text not null default '';

create table invitations (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  name text not null,
  phone text not null,
  email text,
  status text not null check (status in ('open', 'accepted', 'declined', 'withdrawn')),
  expires_at timestamptz not null,
  created_at timestamptz not null
);
create unique index invitations_open on invitations (phone, merchant_id) where status = 'open';
create index invitations_by_time on invitations (merchant_id, created_at);
`;
