import { describe, expect } from 'vitest';
import { test } from '../../../../test/providers/digiflazzTest';
import { REPORT_PATH } from '../../ports/BillerCatalog';

const DATA = { reference: '1001', productCode: 'DATA10', customerNumber: '081234567890', isBill: false, cost: 10_200 };
const BILL = { reference: '1002', productCode: 'pln', customerNumber: '530000000001', isBill: true, cost: 101_000 };
const DELIVERED = { state: 'success', serialOrToken: '0412345678' };

test('a purchase gives its serial number', async ({ biller }) => {
  expect(await biller.purchase(DATA)).toEqual({ kind: 'succeeded', value: DELIVERED });
});

test('asking about a purchase buys nothing more', async ({ digiflazz, biller }) => {
  await biller.purchase(DATA);

  expect(await biller.checkPurchase(DATA)).toEqual({ kind: 'succeeded', value: DELIVERED });
  expect([...digiflazz.purchases]).toEqual(['1001']);
});

test('a price above the cost that was shown is refused', async ({ biller }) => {
  expect(await biller.purchase({ ...DATA, cost: 10_000 })).toMatchObject({ kind: 'refused' });
});

test.for([
  { status: 'Pending', rc: '03', outcome: { kind: 'succeeded', value: { state: 'pending' } } },
  { status: 'Pending', rc: '99', outcome: { kind: 'succeeded', value: { state: 'pending' } } },
  { status: 'Gagal', rc: '54', outcome: { kind: 'succeeded', value: { state: 'failed', message: 'Pesan' } } },
  { status: 'Gagal', rc: '68', outcome: { kind: 'refused', message: 'Pesan' } },
  { status: 'Gagal', rc: '85', outcome: { kind: 'refused', message: 'Pesan' } },
  { status: 'Gagal', rc: '49', outcome: { kind: 'unknown' } },
  { status: 'Gagal', rc: '98', outcome: { kind: 'unknown' } },
])('$status with code $rc is $outcome', async ({ status, rc, outcome }, { digiflazz, biller }) => {
  digiflazz.answerNext({ status, rc, message: 'Pesan' });

  expect(await biller.purchase(DATA)).toEqual(outcome);
});

test.for([[null], [undefined], [7]])(
  'a success counts although its message is %s',
  async ([message], { digiflazz, biller }) => {
    digiflazz.answerNext({ status: 'Sukses', rc: '00', message, sn: '0412345678' });

    expect(await biller.purchase(DATA)).toEqual({ kind: 'succeeded', value: DELIVERED });
  },
);

test('a serial number that is padded with NULs is kept without them', async ({ digiflazz, biller }) => {
  digiflazz.answerNext({ status: 'Sukses', rc: '00', message: 'Sukses', sn: '0412345678\0\0' });

  expect(await biller.purchase(DATA)).toEqual({ kind: 'succeeded', value: DELIVERED });
});

test('no answer is unknown', async ({ digiflazz, biller }) => {
  await digiflazz.stop();

  expect(await biller.purchase(DATA)).toEqual({ kind: 'unknown' });
});

test("a fault in our own account is not put to the merchant in Digiflazz's words", async ({ digiflazz }) => {
  const biller = digiflazz.connect({ DIGIFLAZZ_API_KEY: 'a-wrong-key' });

  expect(await biller.purchase(DATA)).toEqual({
    kind: 'refused',
    message: 'Layanan sedang gangguan. Coba lagi nanti.',
  });
});

test("a meter's look-up gives its owner", async ({ biller }) => {
  expect(await biller.lookUpMeter('14123456789')).toMatchObject({ value: { customerName: 'PELANGGAN CONTOH' } });
});

describe('a bill', () => {
  test('is looked up with its amount apart from the fee', async ({ biller }) => {
    expect(await biller.lookUpBill(BILL)).toMatchObject({
      value: { amount: 100_000, cost: 101_000, suggested: 102_500 },
    });
  });

  test("that isn't out yet is refused in Digiflazz's words", async ({ digiflazz, biller }) => {
    digiflazz.answerNext({ status: 'Gagal', rc: '60', message: 'Tagihan belum tersedia' });

    expect(await biller.lookUpBill(BILL)).toEqual({ kind: 'refused', message: 'Tagihan belum tersedia' });
  });

  test('is not taken for paid when it was only looked up', async ({ biller }) => {
    await biller.lookUpBill(BILL);

    expect(await biller.checkPurchase(BILL)).toEqual({ kind: 'succeeded', value: { state: 'not_found' } });
  });

  test("is paid under its look-up's reference", async ({ biller }) => {
    await biller.lookUpBill(BILL);
    await biller.purchase(BILL);

    expect(await biller.checkPurchase(BILL)).toEqual({ kind: 'succeeded', value: DELIVERED });
  });
});

describe('a report', () => {
  const success = { ref_id: '1001', status: 'Sukses', rc: '00', message: 'Transaksi Sukses', sn: '0412345678' };

  test("gives a purchase's status", ({ digiflazz, biller }) => {
    const report = biller.readReport({ path: REPORT_PATH, ...digiflazz.signReport({ data: success }) });

    expect(report).toEqual({ kind: 'status', reference: '1001', status: DELIVERED });
  });

  test("of a prepaid success counts although its serial number hasn't come yet", ({ digiflazz, biller }) => {
    const { headers, body } = digiflazz.signReport({ data: { ...success, sn: '' } });

    const report = biller.readReport({
      path: REPORT_PATH,
      headers: { ...headers, 'user-agent': 'Digiflazz-Hookshot' },
      body,
    });

    expect(report).toMatchObject({ status: { state: 'success', serialOrToken: null } });
  });

  test("that can't be read is refused with a reason", async ({ world, digiflazz, biller }) => {
    const { url } = await world.startServer({ biller });

    const response = await fetch(url + REPORT_PATH, {
      method: 'POST',
      ...digiflazz.signReport({ data: { ...success, ref_id: null } }),
    });

    expect([response.status, await response.json()]).toEqual([400, { message: "This report can't be read" }]);
  });

  test('is refused once altered', ({ digiflazz, biller }) => {
    const { headers } = digiflazz.signReport({ data: success });
    const body = Buffer.from(JSON.stringify({ data: { ...success, status: 'Gagal', rc: '02' } }));

    expect(biller.readReport({ path: REPORT_PATH, headers, body })).toEqual({ kind: 'bad_signature' });
  });

  test.for([
    { about: 'a ping', report: { sed: 'ping', hook_id: 1 } },
    { about: "a bill's look-up", report: { data: { ...success, sn: undefined } } },
    { about: 'a rate-limited resend', report: { data: { ...success, status: 'Gagal', rc: '85' } } },
  ])('of $about settles nothing', ({ report }, { digiflazz, biller }) => {
    expect(biller.readReport({ path: REPORT_PATH, ...digiflazz.signReport(report) })).toEqual({ kind: 'no_status' });
  });
});
