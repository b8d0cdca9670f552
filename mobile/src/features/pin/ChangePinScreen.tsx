import { changePinRoute } from '@qris/core/api/pin';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { NetworkError } from '../../api/errors';
import type { StackParams } from '../../navigation/routes';
import { useFinish } from '../../navigation/useFinish';
import { Screen } from '../../ui/Screen';
import { NewPinEntry } from './NewPinEntry';
import { PinPrompt } from './PinPrompt';

export function ChangePinScreen({ navigation }: NativeStackScreenProps<StackParams, 'ChangePin'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const finish = useFinish();
  const [newPin, setNewPin] = useState<string | null>(null);
  const [mayHaveChanged, setMayHaveChanged] = useState(false);

  async function change(currentPin: string, pin: string): Promise<void> {
    try {
      await api.call(changePinRoute, { body: { currentPin, pin } });
    } catch (error) {
      // Unwarned, an owner whose reply was lost would repeat the old PIN until it locked.
      if (error instanceof NetworkError) setMayHaveChanged(true);
      throw error;
    }
    setNewPin(null);
    finish(t('pin.wasChanged'));
  }

  return (
    <Screen>
      <NewPinEntry message={t('pin.changeMessage')} onChosen={setNewPin} />
      {newPin !== null && (
        <PinPrompt
          message={t(mayHaveChanged ? 'pin.mayHaveChanged' : 'pin.confirmChange')}
          onPin={(currentPin) => change(currentPin, newPin)}
          onForgot={() => navigation.replace('ResetPin')}
          onClose={() => setNewPin(null)}
        />
      )}
    </Screen>
  );
}
