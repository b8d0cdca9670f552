import type { Generated, Selectable } from 'kysely';

/** One row for each number that has asked for a code, whether or not it has an account. */
export type SignInCodesTable = {
  phone: string;
  /** Of the latest code. Null once that is used or void. */
  codeHash: Buffer | null;
  sentAt: Date;
  /** Codes that were sent on the Jakarta day of `sentAt`, and not used. */
  unusedCount: Generated<number>;
  failureCount: Generated<number>;
  lockedUntil: Date | null;
};
export type SignInCodeRow = Selectable<SignInCodesTable>;
