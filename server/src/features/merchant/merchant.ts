import type { Role } from '@qris/core/api/auth';
import type { Merchant } from '@qris/core/api/merchant';
import type { Database } from '../../db/database';
import type { MerchantRow } from '../../db/tables/people';
import { Refusal } from '../../Refusal';

export type ActiveMerchant = MerchantRow & { acquirerMerchantId: string };

export function readMerchant(db: Database, id: string): Promise<MerchantRow> {
  return db.selectFrom('merchants').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function requireActive(merchant: MerchantRow): ActiveMerchant {
  const { status, acquirerMerchantId } = merchant;
  if (status !== 'active' || acquirerMerchantId === null) throw new Refusal('merchant_not_active');
  return { ...merchant, acquirerMerchantId };
}

export function toMerchant(row: MerchantRow, role: Role): Merchant {
  return {
    id: row.id,
    ownerUid: row.ownerUid,
    businessName: row.businessName,
    category: row.category,
    city: row.city,
    status: row.status,
    nmid: row.nmid,
    staticQrPayload: row.staticQrPayload,
    balance: role === 'owner' ? row.balance : undefined,
    createdAt: row.createdAt.toISOString(),
  };
}
