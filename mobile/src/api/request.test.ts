import { pathOf } from './request';

test('a parameter stays one segment of the path', () => {
  expect(pathOf('/qr-orders/:id/cancel', { params: { id: 'a/b?c' } })).toBe('/qr-orders/a%2Fb%3Fc/cancel');
});

test('a query escapes its values and leaves out those not given', () => {
  const query = { cursor: '10:15+07&x', type: undefined, limit: 0 };

  expect(pathOf('/transactions', { query })).toBe('/transactions?cursor=10%3A15%2B07%26x&limit=0');
});
