import { linkSoundboxRoute, listSoundboxesRoute, soundboxLinkSchema } from '@qris/core/api/soundboxes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useForm, type FieldRefusal } from '../../api/useForm';
import { useRefetch } from '../../api/useRefetch';
import { useFinish } from '../../navigation/useFinish';
import { FormField } from '../../ui/FormField';
import { FormScreen } from '../../ui/FormScreen';

const emptyForm = { serial: '' };
const fieldRefusals: FieldRefusal[] = [{ code: 'unknown_soundbox', field: 'serial' }];

export function LinkSoundboxScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const refetchSoundboxes = useRefetch(listSoundboxesRoute);
  const finish = useFinish();
  const { form, failure } = useForm(soundboxLinkSchema, emptyForm, link, fieldRefusals);

  async function link(values: typeof emptyForm): Promise<void> {
    await api.call(linkSoundboxRoute, { body: values });
    void refetchSoundboxes();
    finish(t('soundbox.linked'));
  }

  return (
    <FormScreen form={form} submitLabel={t('soundbox.linkSubmit')} failure={failure}>
      <FormField
        name="serial"
        label={t('soundbox.serial')}
        hint={t('soundbox.serialHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
    </FormScreen>
  );
}
