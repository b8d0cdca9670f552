import { categoryName } from '@qris/core/rules/categories';
import { maskNumber } from '@qris/core/rules/identity';
import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { formatPhone } from '@qris/core/rules/phone';
import { parseQris } from '@qris/core/rules/qris';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { Facts, Section } from '../../web/parts';
import { Form } from '../Form';
import { merchantPath, paths } from '../paths';
import type { MerchantWithOwner } from './findMerchants';

export type ShownIdentity = { idNumber: string | null; taxId: string | null; masked: boolean };

type Props = { merchant: MerchantWithOwner };

export function AccountFacts({ merchant }: Props): ReactElement {
  const sticker = parseQris(merchant.staticQrPayload ?? '');
  const facts = {
    Balance: <span className="figure">{formatRupiah(merchant.balance)}</span>,
    NMID: merchant.nmid,
    "Acquirer's merchant id": merchant.acquirerMerchantId,
    'Name that payers see': sticker.ok ? sticker.code.name : null,
  };
  return (
    <Section title="Account">
      <Facts facts={facts} />
      <div className="links">
        <a className="button" href={`${merchantPath(merchant.id)}/ledger`}>
          Ledger
        </a>
        <a className="button" href={`${paths.audit}?merchantId=${merchant.id}`}>
          Who did what
        </a>
      </div>
    </Section>
  );
}

export function BusinessFacts({ merchant }: Props): ReactElement {
  const facts = {
    Category: `${categoryName(merchant.category, 'en')} (${merchant.category})`,
    City: merchant.city,
    'Postal code': merchant.postalCode,
    'Partner program': merchant.partnerProgram,
    Applied: formatDayAndTime(merchant.createdAt, 'en'),
  };
  return (
    <Section title="Business">
      <Facts facts={facts} />
    </Section>
  );
}

export function OwnerFacts({ merchant, identity }: Props & { identity: ShownIdentity }): ReactElement {
  const show = (digits: string | null): string | null => (digits && identity.masked ? maskNumber(digits) : digits);
  const facts = {
    Name: merchant.ownerName,
    Phone: formatPhone(merchant.ownerPhone),
    'ID number (NIK)': show(identity.idNumber),
    'Tax number (NPWP)': show(identity.taxId),
  };
  return (
    <Section title="Owner">
      <Facts facts={facts} />
      {identity.masked && identity.idNumber !== null && (
        <Form action={`${merchantPath(merchant.id)}/identity`}>
          <button>Show the whole numbers</button>
          <p className="muted">The audit log records who looked.</p>
        </Form>
      )}
    </Section>
  );
}
