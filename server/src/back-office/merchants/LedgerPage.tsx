import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { referenceOf } from '@qris/core/rules/reference';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import type { StoredType } from '../../db/tables/ledger';
import type { MerchantRow } from '../../db/tables/people';
import { Table, type Column } from '../../web/parts';
import { Layout } from '../Layout';
import type { Paged } from '../../db/paging';
import { NextPage } from '../paging';
import { MerchantLink } from '../MerchantLink';
import type { LedgerLine } from './readLedger';

const typeLabels: Record<StoredType, string> = {
  qris_in: 'QRIS payment',
  invoice_in: 'Invoice payment',
  cash_in: 'Cash sale',
  refund: 'Refund',
  void: 'Void',
  topup: 'Top-up',
  withdrawal: 'Withdrawal',
  fee: 'Withdrawal fee',
};

const columns: Column<LedgerLine>[] = [
  { heading: 'Booked', cell: ({ createdAt }) => formatDayAndTime(createdAt, 'en') },
  { heading: 'For', cell: ({ type }) => typeLabels[type] },
  { heading: 'Reference', cell: referenceOf },
  { heading: 'Moved', cell: ({ fromAccount, toAccount }) => `${fromAccount} → ${toAccount}` },
  { heading: 'Amount', cell: ({ amount }) => formatRupiah(amount), numeric: true },
  { heading: 'Balance after', cell: ({ balanceAfter }) => formatRupiah(balanceAfter), numeric: true },
];

export function LedgerPage({ merchant, lines }: { merchant: MerchantRow; lines: Paged<LedgerLine> }): ReactElement {
  return (
    <Layout title="Ledger" beside={<MerchantLink merchant={merchant} />}>
      <Table columns={columns} rows={lines.rows} whenEmpty="No money has moved for this merchant yet." />
      <NextPage cursor={lines.nextCursor} />
    </Layout>
  );
}
