import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../api/errorText';
import { useHome } from '../../api/useHome';
import { useMerchant } from '../../api/useMerchant';
import { NoteStatusBar } from '../../navigation/NoteStatusBar';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { useSinglePress } from '../../ui/useSinglePress';
import { ShopStatusBanner } from '../onboarding/ShopStatusBanner';
import { SyncBanner } from '../saleQueue/SyncBanner';
import { useUncountedSales } from '../saleQueue/useUncountedSales';
import { Balance } from './Balance';
import { HomeHead } from './HomeHead';
import { LatestTransactions } from './LatestTransactions';
import { Shortcuts } from './Shortcuts';
import { useToday } from './useToday';
import { withQueuedSales } from './withQueuedSales';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const merchant = useMerchant();
  const home = useHome();
  const today = useToday();
  const queuedSales = useUncountedSales(home.data?.queuePosition);
  const figures = home.data && withQueuedSales(home.data, queuedSales, today);
  const refresh = useSinglePress(() => Promise.all([merchant.refetch(), home.refetch()]));
  const isActive = merchant.data?.status === 'active';

  return (
    <>
      <Screen
        edges={[]}
        head={
          <HomeHead
            shopName={merchant.data?.businessName}
            income={figures?.today}
            today={today}
            isUpdating={home.isRefetching}
          />
        }
        footer={
          isActive && (
            <Button icon={Calculator} label={t('home.charge')} onPress={() => navigation.navigate('DynamicQr')} />
          )
        }
        onRefresh={refresh.press}
        refreshing={refresh.isRunning}
      >
        {home.data?.balance !== undefined && <Balance value={home.data.balance} />}
        <SyncBanner query={home} />
        {merchant.data && <ShopStatusBanner merchant={merchant.data} />}
        <Shortcuts isActive={isActive} />
        {figures && <LatestTransactions transactions={figures.latest} />}
        {home.isPending && <LoadingState />}
        {home.isLoadingError && <ErrorState message={errorText(t, home.error)} onRetry={refresh.press} />}
      </Screen>
      <NoteStatusBar />
    </>
  );
}
