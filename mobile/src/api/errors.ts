import type { RefusalBody, RefusalCode } from '@qris/core/api/refusals';

// A call fails with one of these errors. Any other is a bug in the app.

/** No reply came. The server may have done what was asked all the same. */
export class NetworkError extends Error {
  constructor() {
    super('The server could not be reached');
  }
}

/** The server failed, or its reply made no sense. */
export class ServerError extends Error {}

/** The server said no, and why. */
export class Refusal extends Error {
  readonly code: string;
  readonly retryAt: string | undefined;
  readonly triesLeft: number | undefined;
  readonly shortfall: number | undefined;

  constructor(body: RefusalBody) {
    super(body.message);
    this.code = body.code;
    this.retryAt = body.retryAt;
    this.triesLeft = body.triesLeft;
    this.shortfall = body.shortfall;
  }
}

export function isRefusal(error: unknown, code: RefusalCode): error is Refusal {
  return error instanceof Refusal && error.code === code;
}

/** A refusal of the request itself, which sending it again would only repeat. */
export function isFinalRefusal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.code !== 'signed_out' && error.code !== 'too_many_requests';
}
