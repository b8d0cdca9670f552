import { expect } from 'vitest';
import { test } from '../../../../test/providers/snapTest';

const PAID = {
  originalReferenceNo: 'A1',
  latestTransactionStatus: '00',
  amount: { value: '50000.00', currency: 'IDR' },
};

function read(provider, fields, alter = (body) => body) {
  const { headers, body } = provider.signNotice({ ...PAID, ...fields });
  const gateway = provider.connect({ SNAP_ACQUIRER_MERCHANT_ID: 'PLATFORM' });
  return gateway.readNotice({ path: '/v1.0/qr/qr-mpm-notify', headers, body: Buffer.from(alter(body)) });
}

test.for([
  [{}, { rrn: null, paidAt: null }],
  [
    { additionalInfo: { rrn: '56a852b0ca69', brandName: 'DANA', nmid: 'ID1' } },
    { rrn: '56a852b0ca69', issuer: 'DANA', nmid: 'ID1' },
  ],
  [{ additionalInfo: { issuerRrn: '7', issuerName: 'BRI' } }, { rrn: '7', issuer: 'BRI' }],
  [{ additionalInfo: { qris: { issuerName: 'GoPay' } } }, { issuer: 'GoPay' }],
  [
    { additionalInfo: 'none', paidTime: 'today' },
    { issuer: null, paidAt: null },
  ],
  [{ merchantId: 'PLATFORM', additionalInfo: { merchantId: 'M1' } }, { acquirerMerchantId: 'M1' }],
  [{ paidTime: '2025-03-01T10:15:00' }, { paidAt: new Date('2025-03-01T03:15:00Z') }],
])('a notice with %j is a payment', ([fields, details], { provider }) => {
  expect(read(provider, fields).payment).toMatchObject({ reference: 'A1', amount: 50_000, ...details });
});

test.for([
  [{ latestTransactionStatus: '08' }, 'no_payment'],
  [{ latestTransactionStatus: '04' }, 'no_payment'],
  [{ amount: null }, 'malformed'],
  [{ amount: { value: '50000.50', currency: 'IDR' } }, 'malformed'],
  [{ amount: { value: '50.000', currency: 'IDR' } }, 'malformed'],
  [{ amount: { value: '50000.00', currency: 'THB' } }, 'malformed'],
])('a notice with %j credits nothing: %s', ([fields, kind], { provider }) => {
  expect(read(provider, fields)).toEqual({ kind });
});

test('a notice that was altered has a bad signature', ({ provider }) => {
  expect(read(provider, {}, (body) => body.replace('50000', '90000'))).toEqual({ kind: 'bad_signature' });
});
