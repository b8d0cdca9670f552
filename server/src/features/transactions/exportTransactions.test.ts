import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { toPayment } from '../../../../dev/fakes/standInNotice';
import { downloadCsv } from '../../../../test/support/reports';
import { test } from '../../../../test/support/serverTest';
import { recordPayments } from '../payments/recordPayments';

test.for([
  {
    language: 'en',
    heading: '\ufeffTime (WIB),Type,',
    line: "2025-03-01 10:15:00,QRIS,Success,50000,150,49850,'012300998877,",
  },
  {
    language: 'id',
    heading: '\ufeffWaktu (WIB);Jenis;',
    line: "2025-03-01 10:15:00;QRIS;Berhasil;50000;150;49850;'012300998877;",
  },
])(
  "in $language, the CSV has a byte-order mark, that language's delimiter and bare integers",
  async ({ language, heading, line }, { world, shop }) => {
    await world.gateway.sendNotice(shop.notice({ rrn: '012300998877', paidAt: '2025-03-01T03:15:00Z' }));

    const lines = (await downloadCsv(world, shop, { language })).split('\r\n');

    expect(lines).toEqual([expect.stringContaining(heading), expect.stringContaining(line), '']);
  },
);

test.for([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['@meja', "'@meja"],
  ['1-2', "'1-2"],
  ['Meja "4";\nbungkus', 'Meja "4";\nbungkus'],
])('the note %j stays text, as %j', async ([note, cell], { world, shop }) => {
  await world.gateway.pay(await shop.createOrder(1_000, note));

  const rows = parse(await downloadCsv(world, shop), { bom: true, columns: true });

  expect(rows).toMatchObject([{ Note: cell }]);
});

test('2,001 payments of one millisecond are each exported once', async ({ world, shop }) => {
  const notices = Array.from({ length: 2_001 }, () => shop.notice({ paidAt: '2025-03-01T03:15:00Z' }));
  await recordPayments(world.services, notices.map(toPayment));

  const rows = parse(await downloadCsv(world, shop), { bom: true, columns: true });

  expect(rows.map((row) => row.Reference).sort()).toEqual(notices.map(({ rrn }) => `'${rrn}`).sort());
});
