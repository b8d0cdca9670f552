import { verifyCodeRoute } from '@qris/core/api/auth';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../api/ApiContext';
import { isRefusal } from '../../api/errors';
import { useNow } from '../../api/useNow';
import { retryAtOf, secondsUntil } from '../../api/waits';
import { startSession } from '../../session/sessionThunks';
import { useAppDispatch } from '../../store/store';
import { requestCode } from './requestCode';

type CodeEntry = {
  verify: (code: string) => void;
  isVerifying: boolean;
  resend: () => void;
  isResending: boolean;
  wasResent: boolean;
  resendAt: string;
  isLocked: boolean;
  /** The code last tried, if it was refused as wrong. */
  wrongCode: string | undefined;
  /** Any other failure of the latest attempt to verify or resend. */
  error: Error | null;
};

export function useCodeEntry(phone: string, firstResendAt: string): CodeEntry {
  const api = useApi();
  const dispatch = useAppDispatch();
  const now = useNow();
  const [resendAt, setResendAt] = useState(firstResendAt);

  const verification = useMutation({
    async mutationFn(code: string) {
      const session = await api.call(verifyCodeRoute, { body: { phone, code } });
      await dispatch(startSession(session));
    },
  });
  const resending = useMutation({
    mutationFn: () => requestCode(api, phone),
    onSuccess: (sent) => setResendAt(sent.resendAt),
  });
  const error = verification.error ?? resending.error;
  const isWrongCode = isRefusal(error, 'invalid_code');

  return {
    verify(code) {
      if (!verification.isPending) {
        resending.reset();
        verification.mutate(code);
      }
    },
    isVerifying: verification.isPending,
    resend() {
      verification.reset();
      resending.mutate();
    },
    isResending: resending.isPending,
    wasResent: resending.isSuccess,
    resendAt,
    isLocked: secondsUntil(retryAtOf(error, 'sign_in_locked'), now) > 0,
    wrongCode: isWrongCode ? verification.variables : undefined,
    error: isWrongCode ? null : error,
  };
}
