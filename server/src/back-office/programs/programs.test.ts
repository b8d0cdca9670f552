import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { signInToBackOffice } from '../../../../test/support/backOffice';
import { test as serverTest } from '../../../../test/support/serverTest';

const test = serverTest.extend('operator', async ({ world }) => {
  const operator = await signInToBackOffice(world);
  await operator.submit('/back-office/programs', { name: 'UMKM Jawa Barat', code: ' jabar ' });

  /** The CSV's lines of one breakdown: group, enrolled, active, merchants with payments, payments, gross. */
  async function report(by: string, query = '') {
    const { html } = await operator.get(`/back-office/programs/JABAR/report.csv${query}`);
    const lines = parse(html, { bom: true }).filter(([breakdown]) => breakdown === by);
    return lines.map((line) => line.slice(1));
  }
  return { ...operator, report };
});

test('a code that differs only in case is taken', async ({ operator }) => {
  const page = await operator.submit('/back-office/programs', { name: 'Another', code: 'Jabar' });

  expect(page.text).toContain('Another program has this code');
});

test('a code with other signs than dashes is refused', async ({ operator }) => {
  const page = await operator.submit('/back-office/programs', { name: 'Another', code: 'A/B' });

  expect(page.text).toContain('Use only letters, digits and dashes');
});

test('the list counts enrolled and active merchants', async ({ world, operator }) => {
  await world.openShop({ partnerProgram: 'JABAR' });
  await world.openShop({ partnerProgram: 'JABAR', status: 'suspended' });
  await world.openShop();

  const page = await operator.get('/back-office/programs');

  expect(page.text).toContain('UMKM Jawa Barat JABAR 2 1');
});

test("the page totals only the program's own merchants", async ({ world, shop, operator }) => {
  const member = await world.openShop({ partnerProgram: 'JABAR', category: '5411' });
  await member.paySticker(10_000);
  await member.paySticker(15_000);
  await shop.paySticker(99_000);

  const page = await operator.get('/back-office/programs/JABAR');

  expect(page.text).toContain('March 2025 1 2 Rp25.000');
  expect(page.text).toContain('Grocery 1 1 1 2 Rp25.000');
});

test('17:30 UTC on 31 January belongs to February', async ({ world, operator }) => {
  const member = await world.openShop({ partnerProgram: 'JABAR' });
  await world.gateway.sendNotice(member.notice({ paidAt: '2025-01-31T17:30:00Z' }));

  expect(await operator.report('month')).toEqual([['2025-02', '', '', '1', '1', '50000']]);
});

test("last year's payments are in last year's report", async ({ world, operator }) => {
  const member = await world.openShop({ partnerProgram: 'JABAR' });
  await world.gateway.sendNotice(member.notice({ paidAt: '2024-12-31T23:00:00+07:00' }));

  expect(await operator.report('year')).toEqual([['2025', '1', '1', '0', '0', '0']]);
  expect(await operator.report('year', '?year=2024')).toEqual([['2024', '1', '1', '1', '1', '50000']]);
});

test('a city is one group however it was capitalised', async ({ world, operator }) => {
  await world.openShop({ partnerProgram: 'JABAR', city: 'BOGOR' });
  await world.openShop({ partnerProgram: 'JABAR', city: 'bogor' });

  expect(await operator.report('city')).toEqual([['Bogor', '2', '2', '0', '0', '0']]);
});

test("a city can't run as a formula", async ({ world, operator }) => {
  await world.openShop({ partnerProgram: 'JABAR', city: '=1+1' });

  const [[city]] = await operator.report('city');

  expect(city).toBe("'=1+1");
});

test("a city can't start a new cell where semicolons part them", async ({ world, operator }) => {
  await world.openShop({ partnerProgram: 'JABAR', city: 'Bandung;=1+1' });

  const [[city]] = await operator.report('city');

  expect(city).toBe('Bandung =1+1');
});
