import type { Generated, Selectable } from 'kysely';

export type PinsTable = {
  merchantId: string;
  hash: string;
  /** The id of the request that last set the PIN. */
  changeId: string;
  /** Wrong PINs in a row, at any prompt. */
  failureCount: Generated<number>;
  lockedUntil: Date | null;
  /** Wrong ID numbers in a row, when resetting. */
  resetFailureCount: Generated<number>;
  resetLockedUntil: Date | null;
  moneyHeldUntil: Date | null;
};
export type PinRow = Selectable<PinsTable>;

export type PinVerifiersTable = {
  sessionId: string;
  tokenHash: Buffer;
  /** Of the PIN that earned it, so that changing the PIN ends it. */
  pinHash: string;
  expiresAt: Date;
};
