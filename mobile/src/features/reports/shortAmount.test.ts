import { shortAmount } from './shortAmount';

test.each([
  { amount: 0, id: '0', en: '0' },
  { amount: 250_000, id: '250 rb', en: '250K' },
  { amount: 1_500_000, id: '1,5 jt', en: '1.5M' },
  { amount: 2_000_000_000, id: '2 M', en: '2B' },
])('$amount is $id in Indonesian and $en in English', ({ amount, id, en }) => {
  expect([shortAmount(amount, 'id'), shortAmount(amount, 'en')]).toEqual([id, en]);
});
