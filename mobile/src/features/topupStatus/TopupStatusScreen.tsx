import { getTopupRoute } from '@qris/core/api/topups';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useMerchant } from '../../api/useMerchant';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useLanguage } from '../../i18n/useLanguage';
import type { StackParams } from '../../navigation/routes';
import { DeliveredTopup } from './DeliveredTopup';
import { topupReceipt } from './topupReceipt';
import { UndeliveredTopup } from './UndeliveredTopup';

export function TopupStatusScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackParams, 'TopupStatus'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const merchant = useMerchant();
  const topup = useRouteQuery(getTopupRoute, { params: { id: route.params.id } });
  if (topup.data === undefined) return <UnloadedScreen query={topup} />;
  if (merchant.data === undefined) return <UnloadedScreen query={merchant} />;

  const receipt = topupReceipt(t, language, merchant.data, topup.data);
  const Stage = topup.data.status === 'success' ? DeliveredTopup : UndeliveredTopup;
  return <Stage topup={topup.data} receipt={receipt} onDone={navigation.goBack} />;
}
