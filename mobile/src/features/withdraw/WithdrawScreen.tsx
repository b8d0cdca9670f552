import { listBankAccountsRoute } from '@qris/core/api/bankAccounts';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useMerchant } from '../../api/useMerchant';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { Screen } from '../../ui/Screen';
import { BankAccountRow } from '../bankAccounts/BankAccountRow';
import { ShopStatusBanner } from '../onboarding/ShopStatusBanner';
import { WithdrawForm } from './WithdrawForm';

export function WithdrawScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const merchant = useMerchant();
  const accounts = useRouteQuery(listBankAccountsRoute);

  if (merchant.data && merchant.data.status !== 'active') {
    return (
      <Screen>
        <ShopStatusBanner merchant={merchant.data} />
      </Screen>
    );
  }

  const { balance, withdrawalFee } = merchant.data ?? {};
  if (balance === undefined || withdrawalFee === undefined) return <UnloadedScreen query={merchant} />;
  if (accounts.data === undefined) return <UnloadedScreen query={accounts} />;

  const verifiedAccounts = accounts.data.items.filter((account) => account.verified);
  if (verifiedAccounts.length > 0)
    return <WithdrawForm balance={balance} fee={withdrawalFee} accounts={verifiedAccounts} />;

  // An account that is waiting or was turned down is explained in the list.
  const nextStep =
    accounts.data.items.length === 0
      ? { label: t('bankAccounts.add'), onPress: () => navigation.navigate('AddBankAccount') }
      : { label: t('bankAccounts.title'), onPress: () => navigation.navigate('BankAccounts') };
  return (
    <Screen footer={<Button {...nextStep} />}>
      <Fact label={t('home.balance')} value={formatRupiah(balance)} />
      {accounts.data.items.map((account) => (
        <BankAccountRow key={account.id} account={account} />
      ))}
      <EmptyState icon={Landmark} title={t('withdraw.noAccount')} message={t('withdraw.noAccountDetail')} />
    </Screen>
  );
}
