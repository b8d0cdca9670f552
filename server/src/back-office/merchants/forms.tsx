import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import type { MerchantRow } from '../../db/tables/people';
import { Field } from '../../web/fields';
import { Section } from '../../web/parts';
import { Form } from '../Form';
import { merchantPath } from '../paths';
import { toPercent } from './rates';
import { READ_BY_OWNER, ReasonField } from '../ReasonField';

type Props = { merchant: MerchantRow };

export function PricingForm({ merchant }: Props): ReactElement {
  return (
    <Section title="Pricing" hint="Applies from now on. Earlier transactions keep what they were charged.">
      <Form action={`${merchantPath(merchant.id)}/pricing`}>
        <Field label="Rate (%)" name="rate" defaultValue={toPercent(merchant.rateBasisPoints)} required />
        <Field
          label="Free up to"
          name="freeUpTo"
          hint="Above this, the rate applies to the whole payment."
          defaultValue={formatRupiah(merchant.rateFreeUpTo)}
          required
        />
        <Field
          label="Withdrawal fee"
          name="withdrawalFee"
          defaultValue={formatRupiah(merchant.withdrawalFee)}
          required
        />
        <button className="main">Save pricing</button>
      </Form>
    </Section>
  );
}

export function SuspendForm({ merchant }: Props): ReactElement {
  return (
    <Section title="Suspend" hint="The shop can't make codes or take money out. Its printed sticker is still credited.">
      <Form action={`${merchantPath(merchant.id)}/suspend`}>
        <ReasonField hint={READ_BY_OWNER} />
        <button>Suspend</button>
      </Form>
    </Section>
  );
}

export function RestoreForm({ merchant }: Props): ReactElement {
  return (
    <Section title="Restore" hint="The shop becomes active again at once, with the same sticker.">
      <Form action={`${merchantPath(merchant.id)}/restore`}>
        <button>Restore</button>
      </Form>
    </Section>
  );
}
