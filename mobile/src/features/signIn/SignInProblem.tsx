import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../../api/errors';
import { useNow } from '../../api/useNow';
import { retryAtOf, secondsUntil } from '../../api/waits';
import { refusalText } from '../../i18n/refusalText';
import { Banner } from '../../ui/Banner';

/** Why signing in failed. A lockout counts down, and goes when it is over. */
export function SignInProblem({ error }: { error: Error }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const lockedUntil = retryAtOf(error, 'sign_in_locked');

  if (lockedUntil === undefined) {
    return (
      <Banner tone="failed" message={error instanceof Refusal ? refusalText(t, error) : t('signIn.unreachable')} />
    );
  }
  const minutesLeft = Math.ceil(secondsUntil(lockedUntil, now) / 60);
  return minutesLeft > 0 ? <Banner tone="failed" message={t('signIn.locked', { count: minutesLeft })} /> : null;
}
