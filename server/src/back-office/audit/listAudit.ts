import type { Database } from '../../db/database';
import type { AuditAction } from '../../db/tables/operators';
import { PAGE_LIMIT, toPage, type Paged } from '../../db/paging';

export type AuditLine = {
  sequence: number;
  createdAt: Date;
  email: string | null;
  action: AuditAction;
  merchantId: string | null;
  businessName: string | null;
  detail: string;
};

type Filter = { merchantId?: string; cursor?: string };

/** Newest first. */
export async function listAudit(db: Database, { merchantId, cursor }: Filter): Promise<Paged<AuditLine>> {
  let lines = db
    .selectFrom('auditLog')
    .leftJoin('operators', 'operators.id', 'auditLog.operatorId')
    .leftJoin('merchants', 'merchants.id', 'auditLog.merchantId')
    .select([
      'auditLog.sequence',
      'auditLog.createdAt',
      'operators.email',
      'action',
      'merchantId',
      'businessName',
      'detail',
    ])
    .orderBy('auditLog.sequence', 'desc')
    .limit(PAGE_LIMIT);
  if (merchantId !== undefined) lines = lines.where('merchantId', '=', merchantId);
  if (cursor !== undefined) lines = lines.where('auditLog.sequence', '<', Number(cursor));
  return toPage(await lines.execute(), (line) => line.sequence);
}
