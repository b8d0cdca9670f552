import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMerchant } from '../../api/useMerchant';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ShopStatusBanner } from '../onboarding/ShopStatusBanner';
import { payeeOf } from './payeeOf';
import { StaticCode } from './StaticCode';

export function StaticQrScreen(): ReactElement {
  const { t } = useTranslation();
  const merchant = useMerchant();
  if (merchant.data === undefined) return <UnloadedScreen query={merchant} />;

  const { status, staticQrPayload } = merchant.data;
  if (status === 'active' && staticQrPayload !== null) {
    return <StaticCode payload={staticQrPayload} payee={payeeOf(staticQrPayload, merchant.data)} />;
  }

  return (
    <Screen edges={['top']}>
      <ShopStatusBanner merchant={merchant.data} />
      <EmptyState icon={Store} title={t('qr.unavailable')} />
    </Screen>
  );
}
