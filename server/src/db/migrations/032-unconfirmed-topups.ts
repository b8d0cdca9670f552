export const unconfirmedTopups = `
update cases set kind = 'topup_unconfirmed' where kind = 'bill_unconfirmed';
`;
