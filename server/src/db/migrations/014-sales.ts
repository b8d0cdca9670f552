export const sales = `
create table sales (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  items jsonb not null,
  discount rupiah not null,
  total rupiah not null,
  method text not null check (method in ('qris', 'cash')),
  tendered rupiah check (tendered >= total),
  replaces_sale_id uuid,
  cart_id uuid not null,
  transaction_id uuid references transactions deferrable initially deferred,
  counts_goods boolean not null default false,
  cashier_uid uuid not null references users,
  created_at timestamptz not null,
  check ((method = 'cash') = (tendered is not null))
);
create index sales_by_cart on sales (merchant_id, cart_id);
create unique index sales_count_a_cart_once on sales (merchant_id, cart_id) where counts_goods;

alter table transactions add sale_id uuid;

create table daily_goods (
  merchant_id uuid not null references merchants,
  day date not null,
  method text not null,
  product_id uuid not null,
  name text not null,
  quantity bigint not null,
  gross rupiah not null,
  primary key (merchant_id, day, method, product_id)
) with (fillfactor = 70);

create table sale_queues (
  merchant_id uuid not null references merchants,
  id uuid not null,
  position bigint not null,
  primary key (merchant_id, id)
);
`;
