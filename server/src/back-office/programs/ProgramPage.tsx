import { formatRupiah } from '@qris/core/rules/rupiah';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Chip, Section, Table, type Column } from '../../web/parts';
import { Layout } from '../Layout';
import type { Breakdown, ReportLine } from './programReport';
import { programPath, type Program } from './programs';

const MERCHANTS: Column<ReportLine>[] = [
  { heading: 'Enrolled now', cell: ({ enrolled }) => enrolled?.toLocaleString('id'), numeric: true },
  { heading: 'Active now', cell: ({ active }) => active?.toLocaleString('id'), numeric: true },
];
const PAYMENTS: Column<ReportLine>[] = [
  { heading: 'Merchants with payments', cell: ({ trading }) => trading.toLocaleString('id'), numeric: true },
  { heading: 'Payments', cell: ({ payments }) => payments.toLocaleString('id'), numeric: true },
  { heading: 'Gross', cell: ({ gross }) => formatRupiah(gross), numeric: true },
];

const TABLES: { breakdown: Breakdown; title: string; columns: Column<ReportLine>[] }[] = [
  { breakdown: 'year', title: 'In all', columns: [{ heading: 'Year', cell: nameOf }, ...MERCHANTS, ...PAYMENTS] },
  { breakdown: 'month', title: 'By month', columns: [{ heading: 'Month', cell: monthOf }, ...PAYMENTS] },
  { breakdown: 'city', title: 'By city', columns: [{ heading: 'City', cell: nameOf }, ...MERCHANTS, ...PAYMENTS] },
  {
    breakdown: 'category',
    title: 'By category',
    columns: [{ heading: 'Category', cell: nameOf }, ...MERCHANTS, ...PAYMENTS],
  },
];

type Props = { program: Program; year: number; hasNextYear: boolean; lines: ReportLine[] };

export function ProgramPage({ program, year, hasNextYear, lines }: Props): ReactElement {
  const path = programPath(program.code);
  return (
    <Layout title={program.name} beside={<Chip tone="neutral">{program.code}</Chip>}>
      <div className="links">
        <a className="button" href={`${path}/report.csv?year=${year}`}>
          Download {year} as CSV
        </a>
        <a className="button" href={`${path}?year=${year - 1}`}>
          See {year - 1}
        </a>
        {hasNextYear && (
          <a className="button" href={`${path}?year=${year + 1}`}>
            See {year + 1}
          </a>
        )}
      </div>
      <div className="stack report">
        {TABLES.map(({ breakdown, title, columns }) => (
          <Section key={breakdown} title={title}>
            <Table
              columns={columns}
              rows={lines.filter((line) => line.breakdown === breakdown)}
              whenEmpty={`Nothing to report for ${year}.`}
            />
          </Section>
        ))}
      </div>
    </Layout>
  );
}

function nameOf({ name }: ReportLine): string {
  return name;
}

function monthOf({ name }: ReportLine): string {
  return dayjs(name).format('MMMM YYYY');
}
