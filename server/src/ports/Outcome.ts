/**
 * How a call to a provider ended. Ports answer with this and don't throw.
 * Unknown (a time-out, a reset, an unlisted code) is never failed: the provider may have done it.
 */
export type Outcome<Value> =
  { kind: 'succeeded'; value: Value } | { kind: 'refused'; message: string } | { kind: 'unknown' };

/** No call to a port takes longer, all its steps together. Past it, the outcome is unknown. */
export const PROVIDER_TIMEOUT_SECONDS = 8;
