export const shiftClosers = `
alter table shifts add closed_by uuid references users;

create index shifts_by_opening on shifts (merchant_id, cashier_uid, opened_at);
`;
