import { changePinRoute } from '@qris/core/api/pin';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useCreateOnce } from '../../api/useCreateOnce';
import type { StackParams } from '../../navigation/routes';
import { useFinish } from '../../navigation/useFinish';
import { Screen } from '../../ui/Screen';
import { NewPinEntry } from './NewPinEntry';
import { PinPrompt } from './PinPrompt';

export function ChangePinScreen({ navigation }: NativeStackScreenProps<StackParams, 'ChangePin'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const createOnce = useCreateOnce();
  const finish = useFinish();
  const [newPin, setNewPin] = useState<string | null>(null);

  async function change(currentPin: string, pin: string): Promise<void> {
    await createOnce({ pin }, (id) => api.call(changePinRoute, { body: { id, currentPin, pin } }));
    setNewPin(null);
    finish(t('pin.wasChanged'));
  }

  return (
    <Screen>
      <NewPinEntry message={t('pin.changeMessage')} onChosen={setNewPin} />
      {newPin !== null && (
        <PinPrompt
          message={t('pin.confirmChange')}
          onPin={(currentPin) => change(currentPin, newPin)}
          onForgot={() => navigation.replace('ResetPin')}
          onClose={() => setNewPin(null)}
        />
      )}
    </Screen>
  );
}
