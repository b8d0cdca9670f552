import { stringify } from 'csv-stringify/sync';
import type { ReportLine } from './programReport';

const HEADINGS: Record<keyof ReportLine, string> = {
  breakdown: 'By',
  name: 'Group',
  enrolled: 'Enrolled merchants',
  active: 'Active merchants',
  trading: 'Merchants with payments',
  payments: 'Payments',
  gross: 'Gross (Rp)',
};

/** Merchants type their own city, so it must not be able to run as a formula in the partner's spreadsheet. */
export function reportCsv(lines: ReportLine[]): string {
  // Indonesian Excel starts a new cell at a semicolon, even inside quotes that follow a comma.
  const safeLines = lines.map((line) => ({ ...line, name: line.name.replaceAll(';', ' ') }));
  return stringify(safeLines, { columns: HEADINGS, header: true, bom: true, escape_formulas: true });
}
