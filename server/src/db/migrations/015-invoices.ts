export const invoices = `
create table invoices (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  number bigint not null,
  request_hash bytea not null,
  link_token text not null unique,
  status text not null check (status in ('draft', 'open', 'paid', 'inactive', 'expired')),
  deleted boolean not null default false,
  type text not null check (type in ('one_time', 'reusable')),
  title text not null,
  lines jsonb not null,
  total bigint not null check (total > 0),
  first_due_date date,
  recurrence text not null,
  max_uses integer,
  uses_count integer not null default 0 check (uses_count <= case type when 'one_time' then 1 else max_uses end),
  customer_name text,
  customer_contact text,
  language text not null,
  created_at timestamptz not null,
  unique (merchant_id, number)
);
create index invoices_by_status on invoices (merchant_id, status, number) where not deleted;
create index invoices_to_expire on invoices (first_due_date) where status = 'open' and type = 'one_time';

alter table qr_orders add invoice_id uuid references invoices;
create index qr_orders_open_by_invoice on qr_orders (invoice_id) where invoice_id is not null and status = 'open';
create index transactions_by_invoice on transactions (source_id, sequence) where type = 'invoice_in';
`;
