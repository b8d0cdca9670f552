import { z } from 'zod';
import { providerWordsSchema } from '../providerWords';

/** The status and the code decide, so a reply counts without its message. */
const NO_MESSAGE = 'Tidak ada keterangan dari penyedia.';

/** What every reply about a purchase or a look-up holds. */
export const verdictSchema = z.object({
  status: z.string().nullish(),
  rc: z.string(),
  message: providerWordsSchema.min(1).catch(NO_MESSAGE),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const NOT_FOUND = '50';

/** The purchase was made, and has failed for good. */
const FAILED = [
  '01',
  '02',
  NOT_FOUND,
  '51',
  '52',
  '53',
  '54',
  '55',
  '57',
  '58',
  '59',
  '60',
  '70',
  '71',
  '72',
  '73',
  '74',
  '84',
];

/** This request made no purchase, which says nothing of an earlier one. 85 and 86 are rate limits. */
const REFUSED = ['43', '62', '63', '66', '67', '68', '69', '85', '86', '87'];

/** As above, but the fault is in our own account: its key, its address or its deposit. */
const ACCOUNT_AT_FAULT = ['40', '41', '42', '44', '45', '61', '64', '80', '81', '82', '88'];

type Meaning = 'success' | 'pending' | 'failed' | 'refused' | 'account_at_fault' | 'unknown';

/** A code that isn't listed is unknown. So are 47 and 49, which say that the reference has been used. */
export function meaningOf({ status, rc }: Verdict): Meaning {
  if (status === 'Sukses') return rc === '00' ? 'success' : 'unknown';
  if (status === 'Pending') return 'pending';
  if (status === 'Gagal' && FAILED.includes(rc)) return 'failed';
  if (REFUSED.includes(rc)) return 'refused';
  return ACCOUNT_AT_FAULT.includes(rc) ? 'account_at_fault' : 'unknown';
}
