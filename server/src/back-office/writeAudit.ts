import type { Commit } from '../db/database';
import type { AuditAction } from '../db/tables/operators';
import type { Operator } from './operators/sessions';

export const auditActionLabels: Record<AuditAction, string> = {
  operator_created: 'Created an operator',
  operator_reset: "Reset an operator's sign-in",
  operator_disabled: 'Disabled an operator',
  signed_in: 'Signed in',
  locked_out: 'Was locked out',
  identity_viewed: 'Viewed ID and tax numbers',
  merchant_approved: 'Approved',
  merchant_sent_back: 'Sent back',
  pricing_set: 'Set pricing',
  merchant_suspended: 'Suspended',
  merchant_restored: 'Restored',
  case_credited: 'Credited a case',
  case_settled: 'Settled a case',
  case_closed: 'Closed a case',
  soundbox_registered: 'Registered a soundbox',
  soundbox_reset: 'Reset a soundbox',
  reconciliation_started: 'Started a reconciliation',
  program_created: 'Created a partner program',
};

/** `operator` is null for the command line. `detail` is kept for ever, so it never holds an ID or tax number. */
type AuditEntry = { operator: Operator | null; action: AuditAction; merchantId?: string | null; detail?: string };

/** Takes the commit that does the deed, so that neither is ever stored without the other. */
export async function writeAudit(commit: Commit, entry: AuditEntry, now: Date): Promise<void> {
  const { operator, action, merchantId = null, detail = '' } = entry;
  await commit
    .insertInto('auditLog')
    .values({ operatorId: operator?.id ?? null, action, merchantId, detail, createdAt: now })
    .execute();
}
