export const stickerSales = `
alter table sales add payment_id uuid references transactions;
create unique index sales_claim_a_payment_once on sales (payment_id) where payment_id is not null;
`;
