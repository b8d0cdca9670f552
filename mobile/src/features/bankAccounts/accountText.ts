import type { BankDetails } from '@qris/core/api/bankAccounts';
import { bankName } from '@qris/core/rules/banks';

export function accountText({ bankCode, accountNumber }: BankDetails): string {
  return `${bankName(bankCode)} ${accountNumber}`;
}
