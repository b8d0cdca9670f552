import type { ReactElement } from 'react';
import { DEMO_NMID } from '../../demo/Demo';
import type { AcquirerBooks } from '../../fakes/AcquirerBooks';
import { writeStaticQris } from '../../fakes/writeQris';
import { Field, Form, LiveList, Row, Section } from './parts';

export function Enrolments({ books }: { books: AcquirerBooks }): ReactElement {
  const merchants = [...books.merchants.values()].filter((merchant) => merchant.nmid !== DEMO_NMID).reverse();
  return (
    <Section
      title="Register a shop"
      hint="The acquirer issues the id and the payload that approval in the back office takes."
    >
      <Form action="/merchants" done="Registered. Copy its id and payload into the back office.">
        <Field label="Business name" name="name" required />
        <Field label="City" name="city" required />
        <button>Register</button>
      </Form>
      <LiveList id="enrolments" whenEmpty="Only the demo shop is registered.">
        {merchants.map((merchant) => (
          <Row key={merchant.nmid} title={merchant.name} detail={merchant.city}>
            <dl>
              <dt className="muted">Merchant id</dt>
              <dd>{merchant.acquirerMerchantId}</dd>
              <dt className="muted">Static payload</dt>
              <dd>{writeStaticQris(merchant)}</dd>
            </dl>
          </Row>
        ))}
      </LiveList>
    </Section>
  );
}
