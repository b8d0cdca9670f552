import type { Generated } from 'kysely';

export type OperatorRow = {
  id: string;
  email: string;
  passwordHash: string;
  authenticatorSalt: Buffer;
  /** The 30-second step of the last code accepted. Only a later one is accepted next. */
  lastCodeStep: number;
  active: boolean;
  createdAt: Date;
};

export type OperatorSessionsTable = { tokenHash: Buffer; operatorId: string; lastUsedAt: Date; createdAt: Date };

/** Sign-in attempts since the last success. `judgedAt` is the time of the last one that wasn't locked out. */
export type OperatorAttemptsTable = { email: string; count: number; judgedAt: Date };

export type AuditAction =
  | 'operator_created'
  | 'operator_reset'
  | 'operator_disabled'
  | 'signed_in'
  | 'locked_out'
  | 'identity_viewed'
  | 'merchant_approved'
  | 'merchant_sent_back'
  | 'pricing_set'
  | 'merchant_suspended'
  | 'merchant_restored'
  | 'case_credited'
  | 'case_settled'
  | 'case_closed'
  | 'reconciliation_started'
  | 'soundbox_registered'
  | 'soundbox_reset'
  | 'program_created';

export type AuditLogTable = {
  sequence: Generated<number>;
  /** Null for the command line. */
  operatorId: string | null;
  action: AuditAction;
  merchantId: string | null;
  detail: string;
  createdAt: Date;
};
