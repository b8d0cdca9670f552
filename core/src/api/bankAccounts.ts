import { z } from 'zod';
import { isBankCode } from '../rules/banks';
import { withoutSeparators } from '../rules/identity';
import { emptySchema, idParamsSchema, idSchema, listOf, problem } from './fields';
import { pinSchema } from './pin';
import type { Route } from './route';

export const bankDetailsSchema = z.object({
  bankCode: z.string().refine(isBankCode, problem('not_a_bank')),
  /** Text, to keep leading zeros. Lengths vary even within a bank, so the name check decides. */
  accountNumber: z
    .string()
    .max(80, problem('not_an_account_number'))
    .overwrite(withoutSeparators)
    .regex(/^\d{5,34}$/, problem('not_an_account_number')),
});
export type BankDetails = z.infer<typeof bankDetailsSchema>;

const bankAccountRequestSchema = bankDetailsSchema.extend({ id: idSchema, pin: pinSchema });
export type BankAccountRequest = z.infer<typeof bankAccountRequestSchema>;

const nameCheckSchema = z.object({
  accountName: z.string(),
  /** Whether it is the name of the owner or the business. If not, the account will wait for an operator. */
  matches: z.boolean(),
});
export type NameCheck = z.infer<typeof nameCheckSchema>;

const bankAccountSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  bankCode: z.string(),
  accountNumber: z.string(),
  accountName: z.string(),
  verified: z.boolean(),
  /** The operator's words, if they turned the account down. An unverified account without them is still waiting. */
  rejectionReason: z.string().nullable(),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const listBankAccountsRoute = {
  method: 'GET',
  url: '/bank-accounts',
  config: { access: 'owner' },
  schema: { summary: "The shop's bank accounts, oldest first", response: { 200: listOf(bankAccountSchema) } },
} satisfies Route;

export const checkAccountNameRoute = {
  method: 'POST',
  url: '/bank-accounts/name-check',
  config: { access: 'owner' },
  schema: {
    summary: 'Ask the bank whose account this is, for the owner to confirm',
    body: bankDetailsSchema,
    response: { 200: nameCheckSchema },
  },
} satisfies Route;

export const addBankAccountRoute = {
  method: 'POST',
  url: '/bank-accounts',
  config: { access: 'owner' },
  schema: {
    summary: "Add an account, under the bank's name for it",
    body: bankAccountRequestSchema,
    response: { 200: bankAccountSchema },
  },
} satisfies Route;

/** Not a DELETE, because it carries the PIN, and proxies may drop a DELETE's body. */
export const deleteBankAccountRoute = {
  method: 'POST',
  url: '/bank-accounts/:id/delete',
  config: { access: 'owner' },
  schema: {
    summary: 'Delete an account that has no withdrawal under way',
    params: idParamsSchema,
    body: z.object({ pin: pinSchema }),
    response: { 200: emptySchema },
  },
} satisfies Route;
