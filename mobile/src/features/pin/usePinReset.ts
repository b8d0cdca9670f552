import { getPinStateRoute, pinResetSchema, resetPinRoute, type PinReset, type PinState } from '@qris/core/api/pin';
import type { FormikContextType } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { isRefusal, NetworkError } from '../../api/errors';
import { useForm } from '../../api/useForm';
import { useFinish } from '../../navigation/useFinish';
import { requestCode } from '../signIn/requestCode';
import { useKeepPinState, usePinState } from './usePinState';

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
  const pinState = usePinState();
  const { form, attempt, error } = useForm(pinResetSchema, { idNumber: '', code: '', pin }, reset);
  const [resendAt, setResendAt] = useState<string>();
  const beforeUnansweredTry = useRef<PinState>(undefined);

  async function reset(body: PinReset): Promise<void> {
    keepPinState((await stateIfAlreadyReset()) ?? (await sendReset(body)));
    finish(t('pin.wasReset'));
  }

  /** A reset whose reply was lost has used up its code, and shows only as a new hold on the money. */
  async function stateIfAlreadyReset(): Promise<PinState | null> {
    const before = beforeUnansweredTry.current;
    if (before === undefined) return null;
    const state = await api.call(getPinStateRoute);
    return state.moneyHeldUntil !== null && state.moneyHeldUntil !== before.moneyHeldUntil ? state : null;
  }

  async function sendReset(body: PinReset): Promise<PinState> {
    try {
      return await api.call(resetPinRoute, { body });
    } catch (failure) {
      if (failure instanceof NetworkError) beforeUnansweredTry.current ??= pinState.data;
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
