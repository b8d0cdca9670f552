import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { ReactElement } from 'react';
import { Table, type Column } from '../../web/parts';
import { Layout } from '../Layout';
import { merchantColumns } from '../merchants/merchantColumns';
import type { Paged } from '../../db/paging';
import { NextPage } from '../paging';
import type { Applicant } from './readQueue';

const columns: Column<Applicant>[] = [
  ...merchantColumns,
  { heading: 'Program', cell: ({ partnerProgram }) => partnerProgram },
  {
    heading: 'Waiting since',
    cell: ({ reviewRequestedAt }) => formatDayAndTime(reviewRequestedAt, 'en'),
    numeric: true,
  },
];

export function QueuePage({ queue }: { queue: Paged<Applicant> }): ReactElement {
  return (
    <Layout title="Review">
      <Table
        columns={columns}
        rows={queue.rows}
        whenEmpty="No application is waiting. New and corrected ones appear here, oldest first."
      />
      <NextPage cursor={queue.nextCursor} />
    </Layout>
  );
}
