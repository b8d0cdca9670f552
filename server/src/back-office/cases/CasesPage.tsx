import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { ReactElement } from 'react';
import type { CaseRow } from '../../db/tables/payments';
import { Table, type Column } from '../../web/parts';
import { Layout } from '../Layout';
import type { Paged } from '../../db/paging';
import { NextPage } from '../paging';
import { paths } from '../paths';
import { casePath, type CaseList } from './cases';
import { caseGuides } from './kinds';

const COLUMNS: Column<CaseRow>[] = [
  { heading: 'Case', cell: ({ id, kind }) => <a href={casePath(id)}>{caseGuides[kind].title}</a> },
  { heading: 'About', cell: (theCase) => caseGuides[theCase.kind].summary(theCase) },
  { heading: 'Opened', cell: ({ createdAt }) => formatDayAndTime(createdAt, 'en') },
];
const CLOSED_COLUMNS: Column<CaseRow>[] = [...COLUMNS, { heading: 'Outcome', cell: ({ outcome }) => outcome }];

export function CasesPage({ show, cases }: { show: CaseList['show']; cases: Paged<CaseRow> }): ReactElement {
  if (show === 'closed') {
    return (
      <Layout title="Closed cases" beside={<a href={paths.cases}>See open cases</a>}>
        <Table columns={CLOSED_COLUMNS} rows={cases.rows} whenEmpty="No case has been closed yet." />
        <NextPage cursor={cases.nextCursor} />
      </Layout>
    );
  }
  return (
    <Layout title="Open cases" beside={<a href={`${paths.cases}?show=closed`}>See closed cases</a>}>
      <Table columns={COLUMNS} rows={cases.rows} whenEmpty="Nothing needs a decision." />
      <NextPage cursor={cases.nextCursor} />
    </Layout>
  );
}
