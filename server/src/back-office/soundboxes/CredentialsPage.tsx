import type { ReactElement } from 'react';
import type { SoundboxCredentials } from '../../ports/SoundboxChannel';
import { Banner, Facts } from '../../web/parts';
import { Form } from '../Form';
import { Layout } from '../Layout';
import { paths } from '../paths';

export function CredentialsPage({ serial, secret }: SoundboxCredentials): ReactElement {
  return (
    <Layout title="Device registered">
      <Banner tone="waiting">Copy the secret into the device now. It can't be shown again.</Banner>
      <Facts
        facts={{ 'Serial, for its label': <code>{serial}</code>, 'Secret, never printed': <code>{secret}</code> }}
      />
      <Form action={paths.soundboxes}>
        <button className="main">Register another</button>
      </Form>
    </Layout>
  );
}
