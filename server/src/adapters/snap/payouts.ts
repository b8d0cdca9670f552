import type { BankDetails } from '@qris/core/api/bankAccounts';
import { nameSchema } from '@qris/core/api/fields';
import { z } from 'zod';
import { newReference } from '../../newReference';
import type { Outcome } from '../../ports/Outcome';
import type { Payout, PayoutStatus } from '../../ports/PaymentGateway';
import { detailSchema, snapAmount, snapTime, statusSchema } from './fields';
import { IN_PROGRESS, NOT_FOUND } from './responseCodes';
import type { SnapConnection } from './SnapConnection';

export type PayoutProvider = {
  connection: SnapConnection;
  sourceAccount: string;
  /** Set when the provider is itself a bank, whose own accounts take other calls. */
  sourceBank: string | undefined;
  bankCodes: Map<string, string> | undefined;
};

type Rail = { inquiryPath: string; transferPath: string; serviceCode: string; beneficiaryBankCode?: string };

const WITHIN_BANK = {
  inquiryPath: '/v1.0/account-inquiry-internal',
  transferPath: '/v1.0/transfer-intrabank',
  serviceCode: '17',
};
const BETWEEN_BANKS = {
  inquiryPath: '/v1.0/account-inquiry-external',
  transferPath: '/v1.0/transfer-interbank',
  serviceCode: '18',
};
const FINAL_FAILURES = ['refunded', 'cancelled', 'failed'];

const accountSchema = z
  .object({ beneficiaryAccountName: nameSchema(100) })
  .transform(({ beneficiaryAccountName }) => ({ accountName: beneficiaryAccountName }));
const transferSchema = z.object({ latestTransactionStatus: statusSchema, transactionStatusDesc: detailSchema });

export async function inquireAccount(
  provider: PayoutProvider,
  account: BankDetails,
): Promise<Outcome<{ accountName: string }>> {
  const { inquiryPath: path, beneficiaryBankCode } = railTo(provider, account);
  const body = { partnerReferenceNo: newReference(), beneficiaryBankCode, beneficiaryAccountNo: account.accountNumber };
  return (await provider.connection.call({ path, body }, accountSchema)).outcome;
}

/** A reply of success only means that the transfer was taken on. Its status says whether it arrived. */
export async function sendPayout(provider: PayoutProvider, payout: Payout): Promise<Outcome<{ state: 'pending' }>> {
  const { transferPath: path, beneficiaryBankCode } = railTo(provider, payout);
  const body = {
    partnerReferenceNo: payout.reference,
    amount: snapAmount(payout.amount),
    beneficiaryAccountName: payout.accountName,
    beneficiaryAccountNo: payout.accountNumber,
    beneficiaryBankCode,
    sourceAccountNo: provider.sourceAccount,
    transactionDate: snapTime(payout.createdAt),
  };
  const { outcome, code } = await provider.connection.call({ path, body }, z.unknown());
  if (outcome.kind === 'succeeded' || code === IN_PROGRESS) return { kind: 'succeeded', value: { state: 'pending' } };
  return outcome;
}

export async function queryPayout(provider: PayoutProvider, payout: Payout): Promise<Outcome<PayoutStatus>> {
  const { serviceCode } = railTo(provider, payout);
  const body = {
    originalPartnerReferenceNo: payout.reference,
    serviceCode,
    transactionDate: snapTime(payout.createdAt),
  };
  const { outcome, code } = await provider.connection.call({ path: '/v1.0/transfer/status', body }, transferSchema);
  if (code === NOT_FOUND) return { kind: 'succeeded', value: { state: 'not_found' } };
  return outcome.kind === 'succeeded' ? { kind: 'succeeded', value: toPayoutStatus(outcome.value) } : outcome;
}

function toPayoutStatus(transfer: z.infer<typeof transferSchema>): PayoutStatus {
  const status = transfer.latestTransactionStatus;
  if (status === 'success') return { state: 'completed' };
  if (status === 'not_found') return { state: 'not_found' };
  if (FINAL_FAILURES.includes(status)) return { state: 'failed', message: transfer.transactionStatusDesc ?? 'Failed' };
  return { state: 'pending' };
}

function railTo({ sourceBank, bankCodes }: PayoutProvider, { bankCode }: BankDetails): Rail {
  if (bankCode === sourceBank) return WITHIN_BANK;
  return { ...BETWEEN_BANKS, beneficiaryBankCode: bankCodes?.get(bankCode) ?? bankCode };
}
