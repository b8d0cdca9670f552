import type { Merchant } from '@qris/core/api/merchant';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../ui/FormField';
import { Text } from '../../ui/Text';
import { BusinessFields } from '../profile/BusinessFields';
import { TaxIdField } from '../profile/TaxIdField';

/** `merchant` is given when an application is being corrected. */
export function ApplicationFields({ merchant }: { merchant?: Merchant }): ReactElement {
  const { t } = useTranslation();
  const masked = merchant?.idNumber;
  return (
    <>
      <Text variant="heading" role="heading">
        {t('onboarding.business')}
      </Text>
      <BusinessFields />
      <Text variant="heading" role="heading">
        {t('onboarding.owner')}
      </Text>
      <FormField name="ownerName" label={t('onboarding.ownerName')} autoCapitalize="words" autoComplete="name" />
      <FormField
        name="idNumber"
        label={t('onboarding.idNumber')}
        hint={masked ? t('profile.keptIfEmpty', { masked }) : t('onboarding.idNumberHint')}
        inputMode="numeric"
        autoComplete="off"
      />
      <TaxIdField masked={merchant?.taxId} />
      <FormField
        name="partnerProgram"
        label={t('onboarding.partnerProgram')}
        hint={t('onboarding.partnerProgramHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
