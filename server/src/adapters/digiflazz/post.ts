import { createHash } from 'node:crypto';
import { z } from 'zod';
import { PROVIDER_TIMEOUT_SECONDS } from '../../ports/Outcome';
import type { Services } from '../../services';
import type { DigiflazzSettings } from './settings';

export type Connection = Pick<Services, 'db' | 'clock' | 'log'> & { settings: DigiflazzSettings };

/** `signed` is the one value that the call's signature covers. */
type Call = { path: string; signed: string; fields: object };

/** Gives the reply's `data`, or null if there was none that the schema could read. */
export async function post<Data>(
  { settings, log }: Connection,
  { path, signed, fields }: Call,
  schema: z.ZodType<Data>,
): Promise<Data | null> {
  const username = settings.DIGIFLAZZ_USERNAME;
  const sign = createHash('md5').update(`${username}${settings.DIGIFLAZZ_API_KEY}${signed}`).digest('hex');
  try {
    const response = await fetch(settings.DIGIFLAZZ_URL.replace(/\/$/, '') + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ username, sign, ...fields }),
      redirect: 'error',
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_SECONDS * 1_000),
    });
    // A refusal can come as HTTP 400 with the usual body, so the body alone decides.
    const { data } = z.object({ data: z.unknown() }).parse(await response.json());
    return schema.parse(data);
  } catch (error) {
    // An error's text can quote the reply, and so a customer's number.
    log.error(
      { path, errorName: error instanceof Error ? error.name : null },
      'Digiflazz gave no answer that could be read',
    );
    return null;
  }
}
