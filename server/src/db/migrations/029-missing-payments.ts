export const missingPayments = `
alter table history_references drop was_missing, add missing_payment jsonb;
alter table reconciliations add idle_pages integer not null default 0;
`;
