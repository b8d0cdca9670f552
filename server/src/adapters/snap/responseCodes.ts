/** A `responseCode` is an HTTP status, a service and a case. Its meaning doesn't depend on the service: `404 01`. */
export function statusAndCase(responseCode: string): string {
  return `${responseCode.slice(0, 3)} ${responseCode.slice(5)}`;
}

export const IN_PROGRESS = '202 00';
export const NOT_FOUND = '404 01';
export const EXTERNAL_ID_REUSED = '409 00';
export const DUPLICATE = [EXTERNAL_ID_REUSED, '409 01', '404 18'];
export const STALE_TOKEN = ['401 01', '401 03'];
/** Our requests, credentials or deposit are at fault, which only an operator can put right. */
export const OUR_FAULT = ['400 00', '400 01', '400 02', '401 00', '403 14', '404 16', '404 18'];

/**
 * Any code that isn't here is unknown. That includes those that only look like failures: 403 16 (suspended), 404 18
 * (this reference, with other details), 409 (a duplicate) and 429.
 */
const OUTCOMES: Record<string, 'succeeded' | 'refused'> = {
  '200 00': 'succeeded',
  '400 00': 'refused', // Bad request
  '400 01': 'refused', // Malformed field
  '400 02': 'refused', // Missing field
  '401 00': 'refused', // Unauthorised
  '403 00': 'refused', // Expired
  '403 01': 'refused', // Feature not enabled
  '403 02': 'refused', // Over the amount limit
  '403 03': 'refused', // Suspected fraud
  '403 04': 'refused', // Too frequent
  '403 05': 'refused', // Do not honour
  '403 06': 'refused', // Cut-off time
  '403 09': 'refused', // Dormant account
  '403 14': 'refused', // Our deposit is too low
  '403 15': 'refused', // Not permitted
  '403 18': 'refused', // Inactive account
  '403 19': 'refused', // Blacklisted
  '403 20': 'refused', // Over the merchant's daily limit
  '403 23': 'refused', // Over the account's daily limit
  '404 00': 'refused', // Wrong state
  '404 02': 'refused', // No route
  '404 03': 'refused', // Bank not supported
  '404 04': 'refused', // Cancelled
  '404 08': 'refused', // Unknown merchant
  '404 11': 'refused', // Unknown account
  '404 13': 'refused', // Bad amount
  '404 14': 'refused', // Already paid
  '404 16': 'refused', // Unknown partner
  '405 00': 'refused', // Not supported
  '405 01': 'refused', // Not allowed now
};

export function outcomeOf(code: string): 'succeeded' | 'refused' | 'unknown' {
  return OUTCOMES[code] ?? 'unknown';
}

export function isOneOf(codes: string[], code: string | null): boolean {
  return code !== null && codes.includes(code);
}
