import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../api/useNow';
import { secondsUntil } from '../../api/waits';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import type { PressHandler } from '../../ui/useSinglePress';

type Props = { resendAt: string; onPress: PressHandler; busy?: boolean };

/** Counts down to `resendAt`, and then offers a new code. */
export function ResendCode({ resendAt, onPress, busy }: Props): ReactElement {
  const { t } = useTranslation();
  const seconds = secondsUntil(resendAt, useNow());

  if (seconds > 0) {
    return (
      <Text color="muted" centered>
        {t('signIn.resendIn', { seconds })}
      </Text>
    );
  }
  return <Button variant="plain" label={t('signIn.resend')} onPress={onPress} busy={busy} />;
}
