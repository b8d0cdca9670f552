import { MAX_RUPIAH } from '@qris/core/rules/rupiah';
import { pino } from 'pino';
import { afterAll, describe, expect, test } from 'vitest';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { writeDynamicQris } from '../../dev/fakes/writeQris';
import { createDigiflazzBiller } from '../../server/src/adapters/digiflazz/createDigiflazzBiller';
import { digiflazzSettings } from '../../server/src/adapters/digiflazz/settings';
import { createSnapGateway } from '../../server/src/adapters/snap/createSnapGateway';
import { snapSettings } from '../../server/src/adapters/snap/settings';
import { startSnapServer } from '../providers/snapServer';
import { DATA10_ROW, startDigiflazzServer } from '../providers/startDigiflazzServer';
import { borrowDatabase, giveBackDatabase } from '../support/testDatabase';
import { spoilingsOf } from './badValues';

/** Holds what any of the adapters' calls takes. */
const REQUEST = {
  reference: '1001',
  orderReference: '1002',
  paymentReference: 'A1',
  acquirerMerchantId: 'M1',
  amount: 50_000,
  bankCode: '014',
  accountNumber: '0123456789',
  productCode: 'DATA10',
  customerNumber: '081234567890',
  createdAt: new Date(0),
  expiresAt: new Date(0),
  from: new Date(0),
  to: new Date(0),
  page: 0,
};

const PAYEE = {
  acquirerMerchantId: 'M1',
  nmid: 'ID1',
  name: 'Warung',
  city: 'Bandung',
  postalCode: '40115',
  mcc: '5812',
};
const amount = { value: '50000.00', currency: 'IDR' };
const time = '2025-03-14T10:00:00+07:00';
const snapSuccess = (fields: object) => ({ responseCode: '2000000', ...fields });
const SNAP_REFUSAL = { responseCode: '4030015', responseMessage: 'Transaction Not Permitted' };

const SNAP_REPLIES = [
  ['createQr', 'succeeded', snapSuccess({ qrContent: writeDynamicQris(PAYEE, 50_000, '1002'), referenceNo: 'A1' })],
  [
    'queryQr',
    'succeeded',
    snapSuccess({ latestTransactionStatus: '00', originalReferenceNo: 'A1', amount, paidTime: time }),
  ],
  ['cancelQr', 'refused', SNAP_REFUSAL],
  [
    'listPayments',
    'succeeded',
    snapSuccess({
      detailData: [
        { type: 'PAYMENT', status: 'SUCCESS', amount, dateTime: time, additionalInfo: { referenceNo: 'A1' } },
      ],
    }),
  ],
  ['refundPayment', 'refused', SNAP_REFUSAL],
  ['queryRefund', 'succeeded', snapSuccess({ latestTransactionStatus: '04' })],
  ['inquireAccount', 'succeeded', snapSuccess({ beneficiaryAccountName: 'PEMILIK DEMO' })],
  ['sendPayout', 'refused', SNAP_REFUSAL],
  ['queryPayout', 'succeeded', snapSuccess({ latestTransactionStatus: '06', transactionStatusDesc: 'Closed' })],
];

const SUKSES = { status: 'Sukses', rc: '00', message: 'Transaksi Sukses' };
const BILL = { customer_name: 'PELANGGAN', periode: '202503', admin: 2_500, price: 101_000, selling_price: 102_500 };

const DIGIFLAZZ_REPLIES = [
  ['listProducts', 'succeeded', [DATA10_ROW]],
  ['lookUpMeter', 'succeeded', { ...SUKSES, name: 'PELANGGAN', segment_power: 'R1 /000001300' }],
  ['lookUpBill', 'succeeded', { ...SUKSES, ...BILL }],
  ['purchase', 'refused', { status: 'Gagal', rc: '68', message: 'Stok habis' }],
  ['checkPurchase', 'succeeded', { ...SUKSES, sn: '0412345678' }],
];

const database = await borrowDatabase();
const surroundings = { db: database.db, clock: new FakeClock(), log: pino({ level: 'silent' }) };
const [snap, digiflazz] = await Promise.all([startSnapServer(), startDigiflazzServer()]);
afterAll(() => Promise.all([snap.stop(), digiflazz.stop(), giveBackDatabase(database)]));
const gateway = createSnapGateway(snapSettings.parse(snap.env), surroundings);
const biller = createDigiflazzBiller(digiflazzSettings.parse(digiflazz.env), surroundings);

async function askSnap(call: string, reply: unknown) {
  snap.answerNext(JSON.stringify(reply));
  return gateway[call](REQUEST);
}

async function askDigiflazz(call: string, reply: unknown) {
  await database.db.deleteFrom('digiflazzPrices').execute(); // So that the price list is read again.
  digiflazz.answerNext(reply);
  return biller[call](call === 'lookUpMeter' ? REQUEST.customerNumber : REQUEST);
}

/** An adapter must never throw, nor hand the server a value that it couldn't store. */
async function faultsOf(ask: typeof askSnap, call: string, reply: object) {
  const faults = [];
  for (const { label, spoil } of spoilingsOf({ reply }, call)) {
    const outcome = await ask(call, spoil({ reply }).reply).catch(() => null);
    if (outcome === null) faults.push(`${label} throws`);
    else if (!isStorable(outcome)) faults.push(`${label} is passed on`);
  }
  return faults;
}

function isStorable(value: unknown): boolean {
  if (typeof value === 'string') return value.isWellFormed() && !value.includes('\0');
  if (typeof value === 'number') return Number.isInteger(value) && value >= 0 && value <= MAX_RUPIAH;
  if (value instanceof Date) return value.getUTCFullYear() >= 1 && value.getUTCFullYear() <= 9999;
  return Object.values(value ?? {}).every(isStorable);
}

describe.each([
  ['SNAP', askSnap, SNAP_REPLIES],
  ['Digiflazz', askDigiflazz, DIGIFLAZZ_REPLIES],
])("%s's reply", (_provider, ask, replies) => {
  test.each(replies)('to %s is read as %s when nothing is spoiled', async (call, kind, reply) => {
    expect(await ask(call, reply)).toMatchObject({ kind });
  });

  test.each(replies)('to %s does no harm with a bad value in any one place', async (call, _kind, reply) => {
    expect(await faultsOf(ask, call, reply)).toEqual([]);
  });
});
