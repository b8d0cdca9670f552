import type { BankAccount } from '@qris/core/api/bankAccounts';
import { problem } from '@qris/core/api/fields';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { mostToWithdraw } from '@qris/core/rules/withdrawal';
import { useFormik, type FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export type Terms = { balance: number; fee: number; accounts: BankAccount[] };

type Values = { bankAccountId: string; amount: number };

/** What the PIN is asked for. It doesn't follow later changes, so the server refuses a fee that wasn't shown. */
type Proposal = { account: BankAccount; amount: number; fee: number };

type WithdrawForm = {
  form: FormikContextType<Values>;
  amountProblem: string | undefined;
  setAmount: (amount: number) => void;
  withdrawAll: () => void;
  proposal: Proposal | null;
  dropProposal: () => void;
};

export function useWithdrawForm({ balance, fee, accounts }: Terms): WithdrawForm {
  const { t } = useTranslation();
  const [proposal, setProposal] = useState<Proposal | null>(null);
  const most = mostToWithdraw(balance, fee);

  function problemWith(amount: number): string | undefined {
    if (amount === 0) return t('qr.amountRequired');
    if (amount > most) return t('withdraw.tooMuch', { fee: formatRupiah(fee), most: formatRupiah(most) });
    return undefined;
  }

  const form = useFormik<Values>({
    initialValues: { bankAccountId: accounts[0]?.id ?? '', amount: 0 },
    async onSubmit({ bankAccountId, amount }, { setFieldError }) {
      const account = accounts.find(({ id }) => id === bankAccountId);
      if (account === undefined) setFieldError('bankAccountId', problem('required').error);
      else if (problemWith(amount) === undefined) setProposal({ account, amount, fee });
    },
  });
  const { amount } = form.values;
  const setAmount = (newAmount: number): void => void form.setFieldValue('amount', newAmount);

  return {
    form,
    // Worked out afresh, and not kept by Formik, because a payment can raise the balance at any moment.
    amountProblem: amount > 0 || form.submitCount > 0 ? problemWith(amount) : undefined,
    setAmount,
    withdrawAll: () => setAmount(most),
    proposal,
    dropProposal: () => setProposal(null),
  };
}
