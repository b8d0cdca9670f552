import type { Merchant } from '@qris/core/api/merchant';
import { categoryName } from '@qris/core/rules/categories';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { Fact } from '../../ui/Fact';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ShopStatusBanner } from '../onboarding/ShopStatusBanner';
import { Registration } from './Registration';

/** Until approval the profile is the application, which changes only by a correction. */
export function ProfileUnderReview({ merchant }: { merchant: Merchant }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Screen>
      <ShopStatusBanner merchant={merchant} />
      <Section title={merchant.businessName}>
        <Fact label={t('profile.category')} value={categoryName(merchant.category, language)} />
        <Fact label={t('profile.city')} value={merchant.city} />
        {merchant.postalCode && <Fact label={t('profile.postalCode')} value={merchant.postalCode} />}
        {merchant.taxId && <Fact label="NPWP" value={merchant.taxId} />}
      </Section>
      <Registration merchant={merchant} />
    </Screen>
  );
}
