import type { ReactElement } from 'react';
import { Section } from '../../web/parts';
import { Form } from '../Form';
import { Layout } from '../Layout';
import { ReasonField } from '../ReasonField';
import { resetPath, type ListedDevice } from './listDevices';

export function ResetPage({ device: { serial, businessName } }: { device: ListedDevice }): ReactElement {
  return (
    <Layout title={`Reset ${serial}`}>
      <Section
        title={businessName ? `Linked to ${businessName}` : 'Not linked'}
        hint="For a device that is lost, or whose secret is. It is unlinked, and stays offline until it has the new secret."
      >
        <Form action={resetPath(serial)}>
          <ReasonField />
          <button className="main">Reset the device</button>
        </Form>
      </Section>
    </Layout>
  );
}
