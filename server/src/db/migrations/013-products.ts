export const products = `
create table products (
  id uuid primary key,
  merchant_id uuid not null references merchants,
  name text not null,
  price rupiah not null check (price > 0),
  sku text,
  active boolean not null,
  version bigint not null,
  unique (merchant_id, version)
);
create unique index products_by_sku on products (merchant_id, lower(sku)) where active;
`;
