import { pinResetSchema, resetPinRoute, type PinReset } from '@qris/core/api/pin';
import { useFormik, type FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { isRefusal } from '../../api/errors';
import { useAttempt } from '../../api/useAttempt';
import { useFinish } from '../../navigation/useFinish';
import { validateWith } from '../../ui/validateWith';
import { requestCode } from '../signIn/requestCode';
import { useKeepPinState } from './usePinState';

type PinResetForm = {
  form: FormikContextType<PinReset>;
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
  const { attempt, error } = useAttempt();
  const [resendAt, setResendAt] = useState<string>();
  const form = useFormik<PinReset>({
    initialValues: { idNumber: '', code: '', pin },
    validate: validateWith(pinResetSchema),
    onSubmit: (body) => attempt(() => reset(body)),
  });

  async function reset(body: PinReset): Promise<void> {
    try {
      keepPinState(await api.call(resetPinRoute, { body }));
      finish(t('pin.wasReset'));
    } catch (failure) {
      // A wrong ID number uses up the code.
      if (isRefusal(failure, 'wrong_id_number')) {
        setResendAt(undefined);
      }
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
