import { bankName } from '@qris/core/rules/banks';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { Database } from '../../db/database';
import type { CaseRow } from '../../db/tables/payments';
import type { MerchantRow } from '../../db/tables/people';
import { MerchantLink } from '../MerchantLink';

export const accountDetailsSchema = z.object({
  bankCode: z.string(),
  accountNumber: z.string(),
  accountName: z.string(),
});

export function describeAccount(account: z.infer<typeof accountDetailsSchema>): Record<string, string> {
  return {
    'Name at the bank': account.accountName,
    Bank: bankName(account.bankCode),
    'Account number': account.accountNumber,
  };
}

/** For the kinds of case that always have a merchant. */
export function merchantOf(db: Database, { merchantId }: CaseRow): Promise<MerchantRow> {
  return db.selectFrom('merchants').selectAll().where('id', '=', merchantId).executeTakeFirstOrThrow();
}

export async function linkMerchant(db: Database, theCase: CaseRow): Promise<ReactElement> {
  return <MerchantLink merchant={await merchantOf(db, theCase)} />;
}
