import type { ReactElement } from 'react';
import type { OutsideWorld } from '../OutsideWorld';
import { Row, Section } from './parts';

export function Operator({ backOffice }: Pick<OutsideWorld, 'backOffice'>): ReactElement {
  const { email, password, code } = backOffice.credentials();
  return (
    <Section title="The operator" hint={`Signs in as ${email}, with the password ${password}.`}>
      <ul id="operator" data-live>
        <Row title={<span className="figure code">{code}</span>} detail="From the authenticator app">
          <a href={backOffice.url} target="_blank">
            Open the back office
          </a>
        </Row>
      </ul>
    </Section>
  );
}
