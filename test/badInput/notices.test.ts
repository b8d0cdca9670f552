import { expect } from 'vitest';
import { NOTICE_PATH } from '../../server/src/ports/PaymentGateway';
import { test } from '../providers/snapTest';
import { spoiling, spoilingsOf } from './badValues';

const MONEY = { originalReferenceNo: 'A1', amount: { value: '50000.00', currency: 'IDR' } };
const DETAILS = {
  originalPartnerReferenceNo: '1002',
  paidTime: '2025-03-14T10:00:00+07:00',
  merchantId: 'M1',
  additionalInfo: { nmid: 'ID1020000000001', rrn: '56a852b0ca69', issuer: 'DANA', qris: { issuerName: 'DANA' } },
};
const PAID = { latestTransactionStatus: '00', ...MONEY, ...DETAILS };
/** Few spoiled amounts can be read at all, so these come close. */
const ODD_AMOUNTS = ['50001.00', '50000', '050000.00', '50000.50', '50.000', '50,000.00'];

/** How the SNAP adapter reads signed notices that are each spoiled in one of these ways. */
function readSpoiled(provider, gateway, spoilings) {
  return spoilings.map(({ label, spoil }) => {
    const sent = spoil(PAID);
    const { headers, body } = provider.signNotice(sent);
    return { label, sent, ...gateway.readNotice({ path: NOTICE_PATH, headers, body: Buffer.from(body) }) };
  });
}

test('a spoiled detail never costs the shop its payment', ({ provider, gateway }) => {
  const readings = readSpoiled(provider, gateway, spoilingsOf(DETAILS, 'notices'));

  expect(readings.filter(({ payment }) => payment?.reference !== 'A1' || payment.amount !== 50_000)).toEqual([]);
});

test('a spoiled amount or reference gives the amount as written, or is left for an operator', ({
  provider,
  gateway,
}) => {
  const spoilings = [
    ...spoilingsOf(MONEY, 'notices'),
    ...ODD_AMOUNTS.map((text) => spoiling(['amount', 'value'], text)),
  ];

  const taken = readSpoiled(provider, gateway, spoilings).filter(({ kind }) => kind !== 'malformed');

  expect(taken).not.toEqual([]);
  expect(taken.filter(({ payment, sent }) => payment?.amount !== Number(sent.amount.value))).toEqual([]);
});
