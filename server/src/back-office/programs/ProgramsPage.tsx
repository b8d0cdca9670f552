import type { ReactElement } from 'react';
import { Field } from '../../web/fields';
import { Section, Table, type Column } from '../../web/parts';
import { Form } from '../Form';
import { Layout } from '../Layout';
import type { Paged } from '../../db/paging';
import { NextPage } from '../paging';
import { paths } from '../paths';
import { programPath, type ListedProgram } from './programs';

const COLUMNS: Column<ListedProgram>[] = [
  { heading: 'Program', cell: ({ code, name }) => <a href={programPath(code)}>{name}</a> },
  { heading: 'Code', cell: ({ code }) => code },
  { heading: 'Enrolled', cell: ({ enrolled }) => enrolled.toLocaleString('id'), numeric: true },
  { heading: 'Active', cell: ({ active }) => active.toLocaleString('id'), numeric: true },
];

export function ProgramsPage({ programs }: { programs: Paged<ListedProgram> }): ReactElement {
  return (
    <Layout title="Partner programs">
      <Table columns={COLUMNS} rows={programs.rows} whenEmpty="There is no program yet. Create one below." />
      <NextPage cursor={programs.nextCursor} />
      <Section title="New program" hint="A merchant joins by typing the code when it registers.">
        <Form action={paths.programs}>
          <Field label="Name" name="name" required />
          <Field label="Code" name="code" hint="Such as UMKM-BANDUNG. It can't be changed later." required />
          <button className="main">Create program</button>
        </Form>
      </Section>
    </Layout>
  );
}
