import {
  accountTags,
  additionalTags,
  initiations,
  qrisChecksum,
  qrisTags,
  RUPIAH_CURRENCY,
} from '@qris/core/rules/qris';

/** A tag and its value. */
type Field = [string, string];

type Payee = { acquirerMerchantId: string; nmid: string; name: string; city: string; postalCode: string; mcc: string };

const ACQUIRER_DOMAIN = 'COM.EXAMPLE.WWW';
/** `93600` and an institution's code. No bank or wallet is known to have 000, so these codes route no real money. */
const ACQUIRER_NUMBER = '93600000';
const PAN_MERCHANT_DIGITS = 10;
const NATIONAL_DOMAIN = 'ID.CO.QRIS.WWW';
const MICRO_MERCHANT = 'UMI';
const MAX_NAME_LENGTH = 25;
const MAX_CITY_LENGTH = 15;

export function writeStaticQris(payee: Payee): string {
  return writePayload([[qrisTags.initiation, initiations.static], ...payeeFields(payee)]);
}

export function writeDynamicQris(payee: Payee, amount: number, reference: string): string {
  return writePayload([
    [qrisTags.initiation, initiations.dynamic],
    [qrisTags.amount, String(amount)],
    [qrisTags.additional, writeFields([[additionalTags.reference, reference]])],
    ...payeeFields(payee),
  ]);
}

function payeeFields(payee: Payee): Field[] {
  const acquirerAccount = writeFields([
    [accountTags.domain, ACQUIRER_DOMAIN],
    [accountTags.pan, ACQUIRER_NUMBER + payee.acquirerMerchantId.slice(-PAN_MERCHANT_DIGITS)],
    [accountTags.merchantId, payee.acquirerMerchantId],
    [accountTags.criteria, MICRO_MERCHANT],
  ]);
  const nationalAccount = writeFields([
    [accountTags.domain, NATIONAL_DOMAIN],
    [accountTags.merchantId, payee.nmid],
    [accountTags.criteria, MICRO_MERCHANT],
  ]);
  return [
    [qrisTags.firstAcquirer, acquirerAccount],
    [qrisTags.national, nationalAccount],
    [qrisTags.mcc, payee.mcc],
    [qrisTags.currency, RUPIAH_CURRENCY],
    [qrisTags.country, 'ID'],
    [qrisTags.name, fitText(payee.name, MAX_NAME_LENGTH)],
    [qrisTags.city, fitText(payee.city, MAX_CITY_LENGTH)],
    [qrisTags.postalCode, payee.postalCode],
  ];
}

function writePayload(fields: Field[]): string {
  const inTagOrder = fields.toSorted(([firstTag], [secondTag]) => Number(firstTag) - Number(secondTag));
  const beforeChecksum = `${writeFields([[qrisTags.version, '01'], ...inTagOrder])}${qrisTags.checksum}04`;
  return beforeChecksum + qrisChecksum(beforeChecksum);
}

function writeFields(fields: Field[]): string {
  return fields.map(([tag, value]) => `${tag}${String(value.length).padStart(2, '0')}${value}`).join('');
}

/** A name or a city is printable ASCII without `|`, and is never empty. */
function fitText(text: string, maxLength: number): string {
  const printable = text.normalize('NFKD').replace(/[^\s!-~]/g, '');
  const words = printable.replace(/[\s|]+/g, ' ').trim();
  return words === '' ? '-' : words.slice(0, maxLength).trimEnd();
}
