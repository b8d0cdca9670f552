import { getStaffRoute, invitationFormSchema, inviteRoute } from '@qris/core/api/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useCreateOnce } from '../../api/useCreateOnce';
import { useForm, type FieldRefusal } from '../../api/useForm';
import { useRefetch } from '../../api/useRefetch';
import { useLanguage } from '../../i18n/useLanguage';
import { useFinish } from '../../navigation/useFinish';
import { FormField } from '../../ui/FormField';
import { FormScreen } from '../../ui/FormScreen';
import { Text } from '../../ui/Text';

const emptyForm = { name: '', phone: '', email: '' };
const fieldRefusals: FieldRefusal[] = [{ code: 'already_staff', field: 'phone' }];

export function InviteCashierScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const api = useApi();
  const createOnce = useCreateOnce();
  const refetchStaff = useRefetch(getStaffRoute);
  const finish = useFinish();
  const { form, failure } = useForm(invitationFormSchema, emptyForm, invite, fieldRefusals);

  async function invite(values: typeof emptyForm): Promise<void> {
    const { name } = await createOnce(values, (id) => api.call(inviteRoute, { body: { id, language, ...values } }));
    void refetchStaff();
    finish(t('staff.invited', { name }));
  }

  return (
    <FormScreen form={form} submitLabel={t('staff.submit')} failure={failure}>
      <Text color="muted">{t('staff.rights')}</Text>
      <FormField
        name="name"
        label={t('staff.name')}
        hint={t('staff.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField name="phone" label={t('staff.phone')} hint={t('staff.phoneHint')} inputMode="tel" autoComplete="off" />
      <FormField
        name="email"
        label={t('staff.email')}
        hint={t('staff.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
