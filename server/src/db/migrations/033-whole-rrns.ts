export const wholeRrns = `
-- Every payment looks for an earlier one with its RRN. With only the ending here, it would read all that share that.
drop index transactions_by_reference_ending;
create index transactions_by_reference_ending
  on transactions (merchant_id, right(reference_of(coalesce(rrn, reference), sale_id), 4), rrn);
`;
