export const refunds = `
create table refunds (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  transaction_id uuid not null references transactions,
  refund_transaction_id uuid not null references transactions,
  method text not null check (method in ('qris', 'cash')),
  reference text not null unique,
  amount rupiah not null,
  reason text not null,
  status text not null check (status in ('requested', 'processing', 'completed', 'failed')),
  fail_reason text,
  next_check_at timestamptz,
  claimed_until timestamptz,
  created_at timestamptz not null,
  check ((status = 'failed') = (fail_reason is not null))
);
create unique index refunds_once on refunds (transaction_id) where status <> 'failed';
create index refunds_due on refunds (next_check_at) where next_check_at is not null;

alter table transactions add refund_id uuid, add refund_status text, add payment_reference text;
update transactions set payment_reference = payments.reference from payments where transaction_id = transactions.id;
`;
