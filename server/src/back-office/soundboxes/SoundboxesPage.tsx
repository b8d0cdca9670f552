import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { ReactElement } from 'react';
import type { Paged } from '../../db/paging';
import { Field } from '../../web/fields';
import { Chip, Table, type Column } from '../../web/parts';
import { Form } from '../Form';
import { Layout } from '../Layout';
import { MerchantLink } from '../MerchantLink';
import { NextPage } from '../paging';
import { paths } from '../paths';
import { resetPath, type ListedDevice } from './listDevices';

const COLUMNS: Column<ListedDevice>[] = [
  { heading: 'Serial', cell: ({ serial }) => serial },
  {
    heading: 'Merchant',
    cell: ({ merchantId: id, businessName }) =>
      id && businessName ? <MerchantLink merchant={{ id, businessName }} /> : 'Not linked',
  },
  {
    heading: 'Status',
    cell: ({ online }) => (online ? <Chip tone="paid">Online</Chip> : <Chip tone="neutral">Offline</Chip>),
  },
  { heading: 'Last online', cell: ({ lastSeen }) => (lastSeen ? formatDayAndTime(lastSeen, 'en') : 'Never') },
  { heading: 'Registered', cell: ({ createdAt }) => formatDayAndTime(createdAt, 'en') },
  { heading: 'If lost', cell: ({ serial }) => <a href={resetPath(serial)}>Reset</a> },
];

export function SoundboxesPage({ serial, devices }: { serial: string; devices: Paged<ListedDevice> }): ReactElement {
  return (
    <Layout title="Soundboxes">
      <Form action={paths.soundboxes}>
        <button className="main">Register a device</button>
      </Form>
      <form className="inline" role="search">
        <Field label="Serial" name="serial" defaultValue={serial} />
        <button>Find</button>
      </form>
      <Table
        columns={COLUMNS}
        rows={devices.rows}
        whenEmpty={serial ? 'No device has this serial.' : 'No device is registered yet.'}
      />
      <NextPage cursor={devices.nextCursor} />
    </Layout>
  );
}
