import { profileSchema, updateProfileRoute, type Merchant } from '@qris/core/api/merchant';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useForm } from '../../api/useForm';
import { useMerchant } from '../../api/useMerchant';
import { useRememberMerchant } from '../../api/useRememberMerchant';
import { useFinish } from '../../navigation/useFinish';
import { FormScreen } from '../../ui/FormScreen';
import { BusinessFields } from './BusinessFields';
import { ProfileUnderReview } from './ProfileUnderReview';
import { profileValuesOf, taxIdToSend, type ProfileValues } from './profileValues';
import { Registration } from './Registration';
import { TaxIdField } from './TaxIdField';

export function ProfileScreen(): ReactElement {
  const merchant = useMerchant();
  if (merchant.data === undefined) return <UnloadedScreen query={merchant} />;
  if (merchant.data.status === 'pending_review') return <ProfileUnderReview merchant={merchant.data} />;
  return <ProfileForm merchant={merchant.data} />;
}

function ProfileForm({ merchant }: { merchant: Merchant }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const finish = useFinish();
  const rememberMerchant = useRememberMerchant();
  const { form, failure } = useForm(profileSchema, profileValuesOf(merchant), save);

  async function save(values: ProfileValues): Promise<void> {
    rememberMerchant(await api.call(updateProfileRoute, { body: { ...values, taxId: taxIdToSend(values) } }));
    finish(t('profile.saved'));
  }

  return (
    <FormScreen form={form} failure={failure} submitLabel={t('profile.save')}>
      <BusinessFields nameHint={merchant.nmid === null ? undefined : t('profile.stickersKeepWorking')} />
      <TaxIdField masked={merchant.taxId} />
      <Registration merchant={merchant} />
    </FormScreen>
  );
}
