import type { ReactElement } from 'react';
import { Field } from '../../web/fields';
import { Form } from '../Form';
import { Layout } from '../Layout';
import { paths } from '../paths';

export function SignInPage(): ReactElement {
  return (
    <Layout title="Sign in">
      <Form action={paths.signIn}>
        <Field label="Email" name="email" type="email" autoComplete="username" required autoFocus />
        <Field label="Password" name="password" type="password" autoComplete="current-password" required />
        <Field
          label="Code"
          name="code"
          hint="The 6 digits in your authenticator app"
          inputMode="numeric"
          autoComplete="one-time-code"
          required
        />
        <button className="main">Sign in</button>
      </Form>
    </Layout>
  );
}
