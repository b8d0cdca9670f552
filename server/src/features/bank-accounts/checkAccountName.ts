import type { BankDetails, NameCheck } from '@qris/core/api/bankAccounts';
import { answerOf } from '../../answerOf';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { readMerchant } from '../merchant/merchant';
import { isOwnName } from './isOwnName';

export async function checkAccountName(
  { db, gateway }: Services,
  owner: Member,
  { bankCode, accountNumber }: BankDetails,
): Promise<NameCheck> {
  const merchant = await readMerchant(db, owner.merchantId);
  // Until approval the owner's name is unchecked, so matching it would prove nothing.
  if (merchant.status === 'pending_review') throw new Refusal('merchant_not_active');

  const { accountName } = answerOf(await gateway.inquireAccount({ bankCode, accountNumber }));
  return { accountName, matches: isOwnName(accountName, merchant) };
}
