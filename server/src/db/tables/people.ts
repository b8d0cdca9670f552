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
  postalCode: string | null;
  ownerName: string | null;
  encryptedIdNumber: Buffer | null;
  encryptedTaxId: Buffer | null;
  /** When the owner agreed to our processing these details. */
  consentedAt: Date | null;
  partnerProgram: string | null;
  status: Merchant['status'];
  /** Set while the application waits for an operator, so null once it is approved or sent back. */
  reviewRequestedAt: Date | null;
  /** Why the application was sent back, or the shop suspended. The owner reads it. */
  statusReason: string | null;
  nmid: string | null;
  acquirerMerchantId: string | null;
  staticQrPayload: string | null;
  rateBasisPoints: Generated<number>;
  rateFreeUpTo: Generated<number>;
  withdrawalFee: Generated<number>;
  /** Only the ledger writes these two. */
  balance: Generated<number>;
  balanceChangedAt: Date | null;
  createdAt: Date;
};
export type MerchantRow = Selectable<MerchantsTable>;

export type PartnerProgramsTable = { code: string; name: string; createdAt: Date };

export type MembersTable = {
  merchantId: string;
  uid: string;
  role: Role;
  /** What the shop calls a cashier. Empty for the owner. */
  name: Generated<string>;
  active: boolean;
  createdAt: Date;
};

export type SessionsTable = { id: string; uid: string; tokenHash: Buffer; lastUsedAt: Date; createdAt: Date };
