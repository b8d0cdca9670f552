import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFinish } from '../../navigation/useFinish';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { FirstPin } from './FirstPin';
import { usePinState } from './usePinState';

export function SetPinScreen(): ReactElement {
  const { t } = useTranslation();
  const finish = useFinish();
  const state = usePinState();
  const [wasAnswered, setWasAnswered] = useState(false);

  function onSet(): void {
    setWasAnswered(true);
    finish(t('pin.wasSet'));
  }

  if (state.data?.isSet && !wasAnswered) {
    return (
      <Screen footer={<Button label={t('common.done')} onPress={() => finish(t('pin.wasSet'))} />}>
        <EmptyState icon={KeyRound} title={t('pin.alreadySet')} message={t('pin.alreadySetDetail')} />
      </Screen>
    );
  }
  return (
    <Screen>
      <FirstPin onSet={onSet} />
    </Screen>
  );
}
