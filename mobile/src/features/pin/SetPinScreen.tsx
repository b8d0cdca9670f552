import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFinish } from '../../navigation/useFinish';
import { Screen } from '../../ui/Screen';
import { FirstPin } from './FirstPin';

export function SetPinScreen(): ReactElement {
  const { t } = useTranslation();
  const finish = useFinish();
  return (
    <Screen>
      <FirstPin onSet={() => finish(t('pin.wasSet'))} />
    </Screen>
  );
}
