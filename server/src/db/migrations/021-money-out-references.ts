export const moneyOutReferences = `
alter table transactions add reference text;

drop index transactions_by_reference_ending;
create index transactions_by_reference_ending
  on transactions (merchant_id, right(reference_of(coalesce(rrn, reference), sale_id), 4));

update transactions set reference = topups.reference from topups where transactions.id = topups.transaction_id;
update transactions set reference = withdrawals.reference from withdrawals where transactions.id = any(transaction_ids);
`;
