import {
  pinResetFormSchema,
  resetPinRoute,
  type PinReset,
  type PinResetValues,
  type PinState,
} from '@qris/core/api/pin';
import type { FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { isRefusal } from '../../api/errors';
import { useCreateOnce } from '../../api/useCreateOnce';
import { useForm } from '../../api/useForm';
import { useFinish } from '../../navigation/useFinish';
import { requestCode } from '../signIn/requestCode';
import { useKeepPinState } from './usePinState';

type PinResetForm = {
  form: FormikContextType<PinResetValues>;
  sendCode: () => Promise<void>;
  /** Undefined while there is no code to enter. */
  resendAt: string | undefined;
  error: Error | null;
};

export function usePinReset(phone: string, pin: string): PinResetForm {
  const { t } = useTranslation();
  const api = useApi();
  const finish = useFinish();
  const keepPinState = useKeepPinState();
  const createOnce = useCreateOnce();
  const { form, attempt, error } = useForm(pinResetFormSchema, { idNumber: '', code: '', pin }, reset);
  const [resendAt, setResendAt] = useState<string>();

  async function reset(values: PinResetValues): Promise<void> {
    keepPinState(await createOnce({ pin }, (id) => sendReset({ id, ...values })));
    finish(t('pin.wasReset'));
  }

  async function sendReset(body: PinReset): Promise<PinState> {
    try {
      return await api.call(resetPinRoute, { body });
    } catch (failure) {
      const isCodeUsedUp = isRefusal(failure, 'wrong_id_number') || isRefusal(failure, 'pin_reset_locked');
      if (isCodeUsedUp) setResendAt(undefined);
      throw failure;
    }
  }

  async function sendCode(): Promise<void> {
    const sent = await requestCode(api, phone);
    await form.setFieldValue('code', '');
    await form.setFieldTouched('code', false, false);
    setResendAt(sent.resendAt);
  }

  return { form, sendCode: () => attempt(sendCode), resendAt, error };
}
