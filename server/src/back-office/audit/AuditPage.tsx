import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { ReactElement } from 'react';
import { Table, type Column } from '../../web/parts';
import { Layout } from '../Layout';
import { MerchantLink } from '../MerchantLink';
import type { Paged } from '../../db/paging';
import { NextPage } from '../paging';
import { paths } from '../paths';
import { auditActionLabels } from '../writeAudit';
import type { AuditLine } from './listAudit';

const COLUMNS: Column<AuditLine>[] = [
  { heading: 'When', cell: ({ createdAt }) => formatDayAndTime(createdAt, 'en') },
  { heading: 'Who', cell: ({ email }) => email ?? 'Command line' },
  { heading: 'What', cell: ({ action }) => auditActionLabels[action] },
  {
    heading: 'Merchant',
    cell: ({ merchantId: id, businessName }) => id && businessName && <MerchantLink merchant={{ id, businessName }} />,
  },
  { heading: 'Detail', cell: ({ detail }) => detail },
];

export function AuditPage({ lines, isFiltered }: { lines: Paged<AuditLine>; isFiltered: boolean }): ReactElement {
  return (
    <Layout
      title={isFiltered ? "One merchant's audit log" : 'Audit log'}
      beside={isFiltered && <a href={paths.audit}>See the whole log</a>}
    >
      <Table columns={COLUMNS} rows={lines.rows} whenEmpty="Nothing has been done yet." />
      <NextPage cursor={lines.nextCursor} />
    </Layout>
  );
}
