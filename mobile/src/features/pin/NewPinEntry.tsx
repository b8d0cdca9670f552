import { isEasyPin } from '@qris/core/rules/pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinEntry } from './PinEntry';

type Props = { message: string; failure?: string | null; busy?: boolean; onChosen: (pin: string) => void };

/** Takes a new PIN twice. */
export function NewPinEntry({ message, failure = null, busy = false, onChosen }: Props): ReactElement {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  function choose(pin: string): void {
    if (isEasyPin(pin)) {
      setProblem(t('problems.easy_pin'));
    } else {
      setProblem(null);
      setFirstPin(pin);
    }
  }

  function repeat(pin: string): void {
    setFirstPin(null);
    if (pin === firstPin) {
      onChosen(pin);
    } else {
      setProblem(t('pin.mismatch'));
    }
  }

  if (firstPin !== null || busy) {
    return <PinEntry title={t('pin.repeat')} message={message} problem={null} busy={busy} onPin={repeat} />;
  }
  return (
    <PinEntry title={t('pin.choose')} message={message} problem={problem ?? failure} busy={false} onPin={choose} />
  );
}
