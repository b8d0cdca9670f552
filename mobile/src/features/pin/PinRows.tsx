import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../api/errorText';
import { LinkRow } from '../../ui/LinkRow';
import { ListRow } from '../../ui/ListRow';
import { usePinState } from './usePinState';
import { usePinText } from './usePinText';

/** The PIN's rows in Settings. */
export function PinRows(): ReactElement {
  const { t } = useTranslation();
  const { endText } = usePinText();
  const navigation = useNavigation();
  const { data: state, error } = usePinState();

  if (state === undefined) {
    return (
      <ListRow icon={KeyRound} title={t('pin.name')} subtitle={error ? errorText(t, error) : t('common.loading')} />
    );
  }
  if (!state.isSet) {
    return (
      <LinkRow
        icon={KeyRound}
        title={t('pin.set')}
        subtitle={t('pin.notSet')}
        onPress={() => navigation.navigate('SetPin')}
      />
    );
  }

  const { lockedUntil, moneyHeldUntil } = state;
  return (
    <>
      <LinkRow
        icon={KeyRound}
        title={t('pin.change')}
        subtitle={lockedUntil === null ? undefined : t('pin.lockedUntil', { time: endText(lockedUntil) })}
        onPress={() => navigation.navigate('ChangePin')}
      />
      <LinkRow
        icon={RotateCcw}
        title={t('pin.forgot')}
        subtitle={moneyHeldUntil === null ? undefined : t('pin.moneyHeldUntil', { time: endText(moneyHeldUntil) })}
        onPress={() => navigation.navigate('ResetPin')}
      />
    </>
  );
}
