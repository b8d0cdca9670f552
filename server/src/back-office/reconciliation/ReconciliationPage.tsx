import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { ReactElement } from 'react';
import type { Paged } from '../../db/paging';
import type { ReconciliationRow } from '../../db/tables/reconciliations';
import type { Discrepancy } from '../../ledger/auditLedger';
import { Banner, Chip, Section, Table, type Column } from '../../web/parts';
import { Form } from '../Form';
import { Layout } from '../Layout';
import { NextPage } from '../paging';
import { merchantPath, paths } from '../paths';

const RUN_COLUMNS: Column<ReconciliationRow>[] = [
  { heading: 'Started', cell: ({ startedAt }) => formatDayAndTime(startedAt, 'en') },
  { heading: 'Result', cell: (run) => <Result run={run} /> },
  { heading: 'In their history', cell: ({ historyCount }) => historyCount?.toLocaleString('id'), numeric: true },
  { heading: 'Newly recorded', cell: ({ recoveredCount }) => recoveredCount?.toLocaleString('id'), numeric: true },
  { heading: 'Only ours', cell: ({ onlyOursCount }) => onlyOursCount?.toLocaleString('id'), numeric: true },
  { heading: 'Unreadable', cell: ({ unreadableCount }) => unreadableCount.toLocaleString('id'), numeric: true },
];

const DISCREPANCY_COLUMNS: Column<Discrepancy>[] = [
  { heading: 'Merchant', cell: ({ merchantId }) => <a href={merchantPath(merchantId)}>{merchantId}</a> },
  { heading: 'Problem', cell: ({ problem }) => problem },
];

export function ReconciliationPage({ runs }: { runs: Paged<ReconciliationRow> }): ReactElement {
  const latest = runs.rows.find((run) => run.finishedAt !== null);
  return (
    <Layout title="Reconciliation">
      {latest?.failure && <Banner tone="failed">The history wasn't read to its end: {latest.failure}</Banner>}
      <p>
        Each night, our payments of the last seven days are compared with the acquirer's. One that we lack is recorded,
        and one that only we have becomes a <a href={paths.cases}>case</a>.
      </p>
      <Form action={paths.reconciliation}>
        <button className="main">Reconcile now</button>
      </Form>
      {latest?.discrepancies && (
        <Section title="Ledger audit" hint={`From the run of ${formatDayAndTime(latest.startedAt, 'en')}.`}>
          <Table columns={DISCREPANCY_COLUMNS} rows={latest.discrepancies} whenEmpty="The books balance." />
        </Section>
      )}
      <Section title="Runs">
        <Table columns={RUN_COLUMNS} rows={runs.rows} whenEmpty="There has been no run yet." />
      </Section>
      <NextPage cursor={runs.nextCursor} />
    </Layout>
  );
}

function Result({ run }: { run: ReconciliationRow }): ReactElement {
  if (!run.finishedAt) return <Chip tone="waiting">{`Under way, at page ${run.nextPage + 1}`}</Chip>;
  if (run.discrepancies?.length) return <Chip tone="failed">Audit failed</Chip>;
  if (run.failure !== null) return <Chip tone="failed">Incomplete</Chip>;
  if (run.onlyOursCount || run.unreadableCount) return <Chip tone="failed">Differences</Chip>;
  return <Chip tone="paid">Done</Chip>;
}
