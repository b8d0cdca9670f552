export const invoiceMail = `
alter table invoices add column mail_status text check (mail_status in ('queued', 'over_limit'));

create table invoice_mail_counts (
  merchant_id uuid not null references merchants,
  day date not null,
  count integer not null,
  primary key (merchant_id, day)
);
`;
