import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import type { MerchantRow } from '../../db/tables/people';
import { Field } from '../../web/fields';
import { Table, type Column } from '../../web/parts';
import { Layout } from '../Layout';
import type { Paged } from '../../db/paging';
import { NextPage } from '../paging';
import { paths } from '../paths';
import { merchantColumns } from './merchantColumns';
import { MerchantStatus } from './MerchantStatus';

export const MAX_SEARCH_LENGTH = 200;

const columns: Column<MerchantRow>[] = [
  ...merchantColumns,
  { heading: 'NMID', cell: ({ nmid }) => nmid },
  { heading: 'Status', cell: (merchant) => <MerchantStatus merchant={merchant} /> },
  { heading: 'Balance', cell: ({ balance }) => formatRupiah(balance), numeric: true },
];

export function MerchantsPage({ search, found }: { search: string; found: Paged<MerchantRow> }): ReactElement {
  return (
    <Layout title="Merchants">
      <form action={paths.merchants} role="search" className="inline">
        <Field
          label="Name, city, owner's phone, NMID or acquirer's id"
          name="search"
          type="search"
          defaultValue={search}
          maxLength={MAX_SEARCH_LENGTH}
        />
        <button className="main">Find</button>
      </form>
      <Table
        columns={columns}
        rows={found.rows}
        whenEmpty={search ? 'No merchant matches. Try fewer words.' : 'Nobody has applied yet.'}
      />
      <NextPage cursor={found.nextCursor} />
    </Layout>
  );
}
