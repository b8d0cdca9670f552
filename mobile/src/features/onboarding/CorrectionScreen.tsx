import type { Merchant } from '@qris/core/api/merchant';
import { correctApplicationRoute, correctionSchema } from '@qris/core/api/onboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useForm } from '../../api/useForm';
import { useMerchant } from '../../api/useMerchant';
import { useRememberMerchant } from '../../api/useRememberMerchant';
import { useFinish } from '../../navigation/useFinish';
import { Banner } from '../../ui/Banner';
import { FormScreen } from '../../ui/FormScreen';
import { taxIdToSend } from '../profile/profileValues';
import { ApplicationFields } from './ApplicationFields';
import { applicationRefusals, applicationValuesOf, type ApplicationValues } from './applicationValues';

export function CorrectionScreen(): ReactElement {
  const merchant = useMerchant();
  return merchant.data ? <CorrectionForm merchant={merchant.data} /> : <UnloadedScreen query={merchant} />;
}

function CorrectionForm({ merchant }: { merchant: Merchant }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const finish = useFinish();
  const rememberMerchant = useRememberMerchant();
  const { form, failure } = useForm(correctionSchema, applicationValuesOf(merchant), correct, applicationRefusals);
  const reason = merchant.statusReason;

  async function correct(values: ApplicationValues): Promise<void> {
    rememberMerchant(await api.call(correctApplicationRoute, { body: { ...values, taxId: taxIdToSend(values) } }));
    finish(t('onboarding.corrected'));
  }

  return (
    <FormScreen form={form} failure={failure} submitLabel={t('onboarding.submit')}>
      {reason && <Banner tone="waiting" message={t('onboarding.reason', { reason })} />}
      <ApplicationFields merchant={merchant} />
    </FormScreen>
  );
}
