import type { Role } from '@qris/core/api/auth';
import type { Merchant } from '@qris/core/api/merchant';
import { maskNumber } from '@qris/core/rules/identity';
import type { Database } from '../../db/database';
import type { MerchantRow } from '../../db/tables/people';
import { Refusal } from '../../Refusal';
import { readIdentity } from './identity';

export type ActiveMerchant = MerchantRow & { acquirerMerchantId: string };

export function readMerchant(db: Database, id: string): Promise<MerchantRow> {
  return db.selectFrom('merchants').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function requireActive(merchant: MerchantRow): ActiveMerchant {
  const { status, acquirerMerchantId } = merchant;
  if (status !== 'active' || acquirerMerchantId === null) throw new Refusal('merchant_not_active');
  return { ...merchant, acquirerMerchantId };
}

export function toMerchant(secret: string, row: MerchantRow, role: Role): Merchant {
  const shop = {
    id: row.id,
    ownerUid: row.ownerUid,
    businessName: row.businessName,
    category: row.category,
    city: row.city,
    status: row.status,
    nmid: row.nmid,
    staticQrPayload: row.staticQrPayload,
    createdAt: row.createdAt.toISOString(),
  };
  if (role !== 'owner') return shop;

  const { idNumber, taxId } = readIdentity(secret, row);
  return {
    ...shop,
    balance: row.balance,
    withdrawalFee: row.withdrawalFee,
    rate: { basisPoints: row.rateBasisPoints, freeUpTo: row.rateFreeUpTo },
    statusReason: row.statusReason,
    ownerName: row.ownerName,
    postalCode: row.postalCode,
    idNumber: idNumber && maskNumber(idNumber),
    taxId: taxId && maskNumber(taxId),
    partnerProgram: row.partnerProgram,
  };
}
