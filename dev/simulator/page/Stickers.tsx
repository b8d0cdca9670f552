import type { ReactElement } from 'react';
import type { AcquirerBooks } from '../../fakes/AcquirerBooks';
import { writeStaticQris } from '../../fakes/writeQris';
import { Field, Form, LiveList, Row, Section } from './parts';

export function Stickers({ books }: { books: AcquirerBooks }): ReactElement {
  return (
    <Section title="Pay a sticker" hint="A shop's static code carries no amount, so the payer types one.">
      <LiveList id="stickers" whenEmpty="No shop has a code yet.">
        {[...books.merchants.values()].map((merchant) => (
          <Row key={merchant.acquirerMerchantId} title={merchant.name} detail={`NMID ${merchant.nmid}`}>
            <Form action="/pay" fixed={{ payload: writeStaticQris(merchant) }} done={`Paid ${merchant.name}`}>
              <Field label="Amount" name="amount" inputMode="numeric" defaultValue="50.000" size={14} required />
              <button className="main">Pay</button>
            </Form>
          </Row>
        ))}
      </LiveList>
    </Section>
  );
}
