import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMerchant } from '../../api/useMerchant';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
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

  const reason = status === 'suspended' ? t('home.status.suspended') : t('home.status.pending_review');
  return (
    <Screen edges={['top']}>
      <EmptyState icon={Store} title={t('qr.unavailable')} message={reason} />
    </Screen>
  );
}
