import type { Merchant } from '@qris/core/api/merchant';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';

/** Says why a shop isn't active. Only its owner gets the operator's reason. */
export function ShopStatusBanner({ merchant }: { merchant: Merchant }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, statusReason: reason } = merchant;

  if (status === 'active') return null;
  if (!reason) return <Banner tone="waiting" message={t(`home.status.${status}`)} />;
  if (status === 'suspended') {
    return <Banner tone="waiting" message={`${t('home.status.suspended')}\n${t('onboarding.reason', { reason })}`} />;
  }
  return (
    <Banner
      tone="failed"
      message={t('onboarding.sentBack', { reason })}
      action={{ label: t('onboarding.correct'), onPress: () => navigation.navigate('Correction') }}
    />
  );
}
