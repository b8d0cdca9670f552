import type { ReactElement } from 'react';
import { Field, Form, Section } from './parts';

export function ScanOrPaste(): ReactElement {
  return (
    <Section title="Scan or paste" hint="Choose a picture of a code, paste a screenshot, or paste the payload itself.">
      <Form action="/pay" done="Paid">
        <label className="wide">
          Payload
          <textarea id="payload" name="payload" rows={3} placeholder="000201…" spellCheck={false} required />
        </label>
        <Field label="Picture" id="picture" type="file" accept="image/*" />
        <Field label="Amount, if the code has none" name="amount" inputMode="numeric" />
        <button className="main">Pay</button>
      </Form>
    </Section>
  );
}
