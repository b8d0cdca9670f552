import crc16ccitt from 'crc/calculators/crc16ccitt';

// Node and Hermes both have it, but core is compiled without the types of either.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Every reason why a text can't be paid as a QRIS code. */
export const qrisRefusals = {
  not_qris: 'This is not a QRIS code',
  too_long: 'A QRIS code holds at most 512 characters',
  malformed: 'This code is cut off or damaged',
  bad_checksum: "This code's checksum doesn't match, so it was changed or misread",
  not_rupiah: 'This code is not in rupiah',
  transfer_code: "This code is for a transfer to a person, and is not a merchant's",
  no_merchant: "This code doesn't say which merchant to pay",
  bad_amount: "This code's amount is not a whole number of rupiah above zero",
} as const;
type QrisRefusal = keyof typeof qrisRefusals;

/** The merchant's account at one acquirer. */
type QrisAccount = { domain: string | null; pan: string | null; merchantId: string | null };

export type QrisCode = {
  kind: 'static' | 'dynamic';
  name: string;
  city: string | null;
  /** As written: published codes carry NMIDs of other shapes than `ID` and 13 digits, or none. */
  nmid: string | null;
  /** Null when the payer types it. */
  amount: number | null;
  reference: string | null;
  accounts: QrisAccount[];
};

type QrisReading = { ok: true; code: QrisCode } | { ok: false; refusal: QrisRefusal };

/** Values by their two-digit tag, in the order written. */
type Fields = Map<string, string>;

export const qrisTags = {
  version: '00',
  initiation: '01',
  firstAccount: '02',
  firstAcquirer: '26',
  transferAccount: '40',
  lastAcquirer: '45',
  national: '51',
  mcc: '52',
  currency: '53',
  amount: '54',
  country: '58',
  name: '59',
  city: '60',
  postalCode: '61',
  additional: '62',
  checksum: '63',
} as const;
export const accountTags = { domain: '00', pan: '01', merchantId: '02', criteria: '03' } as const;
export const additionalTags = { bill: '01', reference: '05', purpose: '08' } as const;

export const initiations = { static: '11', dynamic: '12' } as const;
export const RUPIAH_CURRENCY = '360';

const OPENING = '000201';
const MAX_PAYLOAD_LENGTH = 512;
const HEADER_LENGTH = 4;
const CHECKSUM_LENGTH = 4;
const ASK_THE_PAYER = '***';
const TRANSFER_PURPOSE = 'DMCT';
/** `1000`, `1000.` or `1000.00`. */
const WHOLE_RUPIAH = /^0*[1-9]\d{0,12}(\.0{0,2})?$/;

/**
 * Reads a merchant's QRIS payload. Acquirers publish codes that break the standard in harmless ways, such as an
 * overlong name or an empty field, so this refuses only what leaves the payee or the amount in doubt.
 */
export function parseQris(text: string): QrisReading {
  const payload = text.trim();
  if (!payload.startsWith(OPENING)) return refuse('not_qris');
  if (payload.length > MAX_PAYLOAD_LENGTH) return refuse('too_long');

  const fields = readFields(payload);
  if (fields === null || [...fields.keys()].pop() !== qrisTags.checksum) return refuse('malformed');

  const checksum = qrisChecksum(payload.slice(0, -CHECKSUM_LENGTH));
  if (fields.get(qrisTags.checksum)?.toUpperCase() !== checksum) return refuse('bad_checksum');

  return readCode(fields);
}

/** One text for each field by which a payer's app could route the money, even a field that can't be read. */
export function accountIdentifiers(payload: string): string[] {
  const fields = [...(readFields(payload.trim()) ?? [])];
  return fields
    .filter(([tag]) => tag >= qrisTags.firstAccount && tag <= qrisTags.national)
    .map(([, value]) => {
      const parts = readFields(value);
      // This part gives only the size of the business.
      parts?.delete(accountTags.criteria);
      return parts ? JSON.stringify([...parts].sort()) : value;
    });
}

/** The four characters that end a payload, given all that comes before them. */
export function qrisChecksum(text: string): string {
  const checksum = crc16ccitt(new TextEncoder().encode(text));
  return checksum.toString(16).toUpperCase().padStart(CHECKSUM_LENGTH, '0');
}

function readCode(fields: Fields): QrisReading {
  if (fields.get(qrisTags.currency) !== RUPIAH_CURRENCY) return refuse('not_rupiah');

  const additional = readTemplate(fields, qrisTags.additional);
  const isTransfer = additional.get(additionalTags.purpose) === TRANSFER_PURPOSE;
  if (isTransfer && fields.has(qrisTags.transferAccount)) return refuse('transfer_code');

  const name = readText(fields, qrisTags.name);
  const nmid = readText(readTemplate(fields, qrisTags.national), accountTags.merchantId);
  const accounts = readAccounts(fields);
  if (name === null || (nmid === null && accounts.length === 0)) return refuse('no_merchant');

  const amount = readText(fields, qrisTags.amount);
  if (amount !== null && !WHOLE_RUPIAH.test(amount)) return refuse('bad_amount');

  const code: QrisCode = {
    kind: fields.get(qrisTags.initiation) === initiations.dynamic ? 'dynamic' : 'static',
    name,
    city: readText(fields, qrisTags.city),
    nmid,
    amount: amount === null ? null : Number(amount),
    reference: readText(additional, additionalTags.reference) ?? readText(additional, additionalTags.bill),
    accounts,
  };
  return { ok: true, code };
}

function readAccounts(fields: Fields): QrisAccount[] {
  return [...fields.keys()]
    .filter((tag) => tag >= qrisTags.firstAcquirer && tag <= qrisTags.lastAcquirer)
    .map((tag) => readTemplate(fields, tag))
    .map((account) => ({
      domain: readText(account, accountTags.domain),
      pan: readText(account, accountTags.pan),
      merchantId: readText(account, accountTags.merchantId),
    }))
    .filter((account) => account.pan !== null || account.merchantId !== null);
}

/** Null unless the text is whole fields, each with a tag of its own. Lengths count characters, not bytes. */
function readFields(text: string): Fields | null {
  const unread = Array.from(text);
  const fields: Fields = new Map();
  while (unread.length > 0) {
    const header = unread.splice(0, HEADER_LENGTH).join('');
    if (!/^\d{4}$/.test(header)) return null;

    const tag = header.slice(0, 2);
    const length = Number(header.slice(2));
    if (fields.has(tag) || length > unread.length) return null;
    fields.set(tag, unread.splice(0, length).join(''));
  }
  return fields;
}

/** The fields inside a field. One that is absent or unreadable has none. */
function readTemplate(fields: Fields, tag: string): Fields {
  return readFields(fields.get(tag) ?? '') ?? new Map<string, string>();
}

function readText(fields: Fields, tag: string): string | null {
  const text = fields.get(tag)?.trim() ?? '';
  return text === '' || text === ASK_THE_PAYER ? null : text;
}

function refuse(refusal: QrisRefusal): QrisReading {
  return { ok: false, refusal };
}
