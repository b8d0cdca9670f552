import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../api/errorText';
import { useNow } from '../../api/useNow';
import { retryAtOf, secondsUntil } from '../../api/waits';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { Sheet } from '../../ui/Sheet';
import { FirstPin } from './FirstPin';
import { PinEntry } from './PinEntry';
import { usePinState } from './usePinState';
import { usePinText } from './usePinText';

type Request = {
  /** Says what the PIN is about to confirm. */
  message: string;
  /** Does the work that takes the PIN. If it throws, the prompt says why and asks again. */
  onPin: (pin: string) => Promise<void>;
  onForgot: () => void;
};

type Props = Omit<Request, 'onForgot'> & { onClose: () => void; onForgot?: () => void };

/** Asks for the owner's PIN. An owner who has none yet sets it here, and the work goes ahead with it. */
export function PinPrompt({ onClose, onForgot, ...request }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openReset(): void {
    onClose();
    navigation.navigate('ResetPin');
  }

  return (
    <Sheet visible title={t('pin.promptTitle')} onClose={onClose}>
      <PromptContent {...request} onForgot={onForgot ?? openReset} />
    </Sheet>
  );
}

function PromptContent({ message, onPin, onForgot }: Request): ReactElement {
  const { t } = useTranslation();
  const { endText, failureText } = usePinText();
  const now = useNow();
  const state = usePinState();
  const work = useMutation({ mutationFn: onPin, onError: () => void state.refetch() });

  if (state.data === undefined) {
    return state.isError ? (
      <ErrorState message={errorText(t, state.error)} onRetry={state.refetch} />
    ) : (
      <LoadingState />
    );
  }
  if (!state.data.isSet) {
    return <FirstPin onSet={work.mutate} />;
  }

  const newLockEnd = retryAtOf(work.error, 'pin_locked');
  const lockEnd = newLockEnd ?? state.data.lockedUntil;
  const problem = work.error && newLockEnd === undefined ? failureText(work.error) : null;
  return (
    <>
      {lockEnd !== null && secondsUntil(lockEnd, now) > 0 ? (
        <EmptyState
          icon={Lock}
          title={t('pin.locked')}
          message={t('pin.lock.pin_locked', { time: endText(lockEnd) })}
        />
      ) : (
        <PinEntry message={message} problem={problem} busy={work.isPending} onPin={work.mutate} />
      )}
      <Button variant="plain" label={t('pin.forgot')} onPress={onForgot} disabled={work.isPending} />
    </>
  );
}
