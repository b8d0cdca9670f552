import type { Role } from '@qris/core/api/auth';
import type { Merchant } from '@qris/core/api/merchant';
import type { Generated, Selectable } from 'kysely';

export type UsersTable = { id: string; phone: string; createdAt: Date };

export type MerchantsTable = {
  id: string;
  ownerUid: string;
  businessName: string;
  category: string;
  city: string;
  status: Merchant['status'];
  nmid: string | null;
  acquirerMerchantId: string | null;
  staticQrPayload: string | null;
  rateBasisPoints: Generated<number>;
  rateFreeUpTo: Generated<number>;
  /** Only the ledger writes these two. */
  balance: Generated<number>;
  balanceChangedAt: Date | null;
  createdAt: Date;
};
export type MerchantRow = Selectable<MerchantsTable>;

export type MembersTable = { merchantId: string; uid: string; role: Role; active: boolean; createdAt: Date };

export type SessionsTable = { id: string; uid: string; tokenHash: Buffer; lastUsedAt: Date; createdAt: Date };
