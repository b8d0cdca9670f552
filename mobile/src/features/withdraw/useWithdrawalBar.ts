import { useTranslation } from 'react-i18next';
import { useNow } from '../../api/useNow';
import { secondsUntil } from '../../api/waits';
import { usePinState } from '../pin/usePinState';
import { usePinText } from '../pin/usePinText';

const TICK_MILLISECONDS = 10_000;

/** Why nothing can be withdrawn just now, and until when. Null if nothing stands in the way. */
export function useWithdrawalBar(): string | null {
  const { t } = useTranslation();
  const { endText } = usePinText();
  const now = useNow(TICK_MILLISECONDS);
  const { moneyHeldUntil, lockedUntil } = usePinState().data ?? {};

  if (moneyHeldUntil && secondsUntil(moneyHeldUntil, now) > 0)
    return t('pin.lock.money_held', { time: endText(moneyHeldUntil) });
  if (lockedUntil && secondsUntil(lockedUntil, now) > 0)
    return t('pin.lock.pin_locked', { time: endText(lockedUntil) });
  return null;
}
