import { formatRupiah } from '@qris/core/rules/rupiah';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/errors';
import { errorText } from '../../api/errorText';
import { useTimeText } from '../../api/useTimeText';

const MINUTE_MILLISECONDS = 60_000;
const LOCKS = ['pin_locked', 'pin_reset_locked', 'sign_in_locked', 'money_held'] as const;

type PinText = {
  /** When a lock or a hold ends, rounded up, so that it is over at the minute named. */
  endText: (time: string) => string;
  /** `errorText`, with the tries left, the end of the lock or hold, or what the balance lacks. */
  failureText: (error: Error) => string;
};

export function usePinText(): PinText {
  const { t } = useTranslation();
  const timeText = useTimeText();

  function endText(time: string): string {
    return timeText(new Date(Math.ceil(Date.parse(time) / MINUTE_MILLISECONDS) * MINUTE_MILLISECONDS));
  }

  function failureText(error: Error): string {
    for (const lock of LOCKS) {
      if (isRefusal(error, lock) && error.retryAt !== undefined) {
        return t(`pin.lock.${lock}`, { time: endText(error.retryAt) });
      }
    }
    if (isRefusal(error, 'wrong_pin') && error.triesLeft !== undefined) {
      return t('pin.wrong', { count: error.triesLeft });
    }
    if (isRefusal(error, 'insufficient_balance') && error.shortfall !== undefined) {
      return t('pin.balanceShort', { shortfall: formatRupiah(error.shortfall) });
    }
    return errorText(t, error);
  }

  return { endText, failureText };
}
