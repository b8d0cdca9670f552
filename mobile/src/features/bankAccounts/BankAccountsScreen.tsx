import { listBankAccountsRoute } from '@qris/core/api/bankAccounts';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '../../api/LastUpdated';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useMerchant } from '../../api/useMerchant';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ShopStatusBanner } from '../onboarding/ShopStatusBanner';
import { BankAccountRow } from './BankAccountRow';

export function BankAccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const merchant = useMerchant();
  const accounts = useRouteQuery(listBankAccountsRoute);
  if (accounts.data === undefined) return <UnloadedScreen query={accounts} />;
  if (merchant.data === undefined) return <UnloadedScreen query={merchant} />;

  const { items } = accounts.data;
  const add = (
    <Button icon={Plus} label={t('bankAccounts.add')} onPress={() => navigation.navigate('AddBankAccount')} />
  );
  return (
    <Screen footer={merchant.data.status === 'active' && add}>
      <LastUpdated query={accounts} />
      <ShopStatusBanner merchant={merchant.data} />
      {items.length === 0 && (
        <EmptyState icon={Landmark} title={t('bankAccounts.emptyTitle')} message={t('bankAccounts.emptyMessage')} />
      )}
      {items.map((account) => (
        <BankAccountRow key={account.id} account={account} />
      ))}
    </Screen>
  );
}
