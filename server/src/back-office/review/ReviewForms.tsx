import { standardRates } from '@qris/core/rules/standardRates';
import type { ReactElement } from 'react';
import type { MerchantRow } from '../../db/tables/people';
import { Checkbox, Choice, Field, TextArea } from '../../web/fields';
import { Section } from '../../web/parts';
import { Form } from '../Form';
import { describeRate } from '../merchants/rates';
import { READ_BY_OWNER, ReasonField } from '../ReasonField';
import { merchantPath } from '../paths';

const rateOptions = Object.fromEntries(
  standardRates.map(({ id, name, rate }) => [id, `${describeRate(rate)} · ${name}`]),
);

export function ReviewForms({ merchant }: { merchant: MerchantRow }): ReactElement {
  if (merchant.statusReason !== null) {
    return <p className="empty">This application returns to the queue when its owner has corrected it.</p>;
  }
  return (
    <>
      <Section title="Approve" hint="First register the shop with the acquirer. Then paste what it issued.">
        <Form action={`${merchantPath(merchant.id)}/approve`}>
          <Field label="Acquirer's merchant id" name="acquirerMerchantId" required />
          <TextArea
            label="Static payload"
            name="staticQrPayload"
            hint="The text in the shop's QR code. The NMID is read from it."
            className="payload"
            spellCheck={false}
            rows={4}
            required
          />
          <Checkbox label="The acquirer knows this shop by another name" name="hasOtherName" />
          <Choice label="Rate" name="rate" options={rateOptions} />
          <button className="main">Approve</button>
        </Form>
      </Section>
      <Section title="Send back">
        <Form action={`${merchantPath(merchant.id)}/send-back`}>
          <ReasonField hint={READ_BY_OWNER} />
          <button>Send back</button>
        </Form>
      </Section>
    </>
  );
}
