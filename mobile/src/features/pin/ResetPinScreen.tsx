import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/Screen';
import { NewPinEntry } from './NewPinEntry';
import { ResetPinForm } from './ResetPinForm';

/** The new PIN comes first, so that a refused code or ID number is corrected without choosing it again. */
export function ResetPinScreen(): ReactElement {
  const { t } = useTranslation();
  const [newPin, setNewPin] = useState<string | null>(null);

  if (newPin !== null) {
    return <ResetPinForm pin={newPin} />;
  }
  return (
    <Screen>
      <NewPinEntry message={t('pin.resetMessage')} onChosen={setNewPin} />
    </Screen>
  );
}
