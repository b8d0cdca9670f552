import { formatRupiah } from '@qris/core/rules/rupiah';
import { withdrawalDebit } from '@qris/core/rules/withdrawal';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../api/useIsOffline';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { Figure } from '../../ui/Figure';
import { Keypad } from '../../ui/Keypad';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { PinPrompt } from '../pin/PinPrompt';
import { accountText } from '../bankAccounts/accountText';
import { useSendWithdrawal } from './useSendWithdrawal';
import { useWithdrawalBar } from './useWithdrawalBar';
import { useWithdrawForm, type Terms } from './useWithdrawForm';

/** Any larger, and the fee would take a third line at the first digit, moving the keys. */
const MAX_FEE_SCALE = 1.7;

export function WithdrawForm(terms: Terms): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const bar = useWithdrawalBar();
  const { send, failure } = useSendWithdrawal();
  const { form, amountProblem, setAmount, withdrawAll, proposal, dropProposal } = useWithdrawForm(terms);
  const choices = terms.accounts.map((account) => ({
    value: account.id,
    label: accountText(account),
    detail: account.accountName,
  }));
  const warning = bar ?? failure ?? (isOffline ? t('common.offline') : null);

  return (
    <FormikProvider value={form}>
      <Screen footer={<Button label={t('withdraw.submit')} disabled={bar !== null} onPress={form.submitForm} />}>
        {warning !== null && <Banner tone="waiting" message={warning} />}
        <ChoiceField
          name="bankAccountId"
          label={t('withdraw.account')}
          choices={choices}
          action={{ label: t('bankAccounts.title'), onPress: () => navigation.navigate('BankAccounts') }}
        />
        <NetAndFee amount={form.values.amount} fee={terms.fee} problem={amountProblem} />
        <View>
          <View style={styles.balance}>
            <Text>{t('withdraw.balance', { balance: formatRupiah(terms.balance) })}</Text>
            <Button variant="plain" label={t('withdraw.all')} onPress={withdrawAll} />
          </View>
          <Keypad value={form.values.amount} onChange={setAmount} />
        </View>
      </Screen>
      {proposal && (
        <PinPrompt
          message={t('withdraw.pinMessage', {
            amount: formatRupiah(proposal.amount),
            account: accountText(proposal.account),
            name: proposal.account.accountName,
            fee: formatRupiah(proposal.fee),
          })}
          onPin={(pin) =>
            send({ bankAccountId: proposal.account.id, amount: proposal.amount, fee: proposal.fee, pin }).then(
              dropProposal,
            )
          }
          onClose={dropProposal}
        />
      )}
    </FormikProvider>
  );
}

function NetAndFee({ amount, fee, problem }: { amount: number; fee: number; problem?: string }): ReactElement {
  const { t } = useTranslation();
  const figures = { fee: formatRupiah(fee), debit: formatRupiah(withdrawalDebit(amount, fee)) };
  return (
    <Figure label={t('withdraw.net')} value={amount}>
      <Text color={problem ? 'failed' : 'muted'} centered maxScale={MAX_FEE_SCALE}>
        {problem ?? t(amount === 0 ? 'withdraw.feeAlone' : 'withdraw.feeOnTop', figures)}
      </Text>
    </Figure>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.md,
  },
});
