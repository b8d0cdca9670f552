import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useAttempt } from '../../api/useAttempt';
import { useDevice } from '../../device/DeviceContext';
import type { StackParams } from '../../navigation/routes';
import { useSession } from '../../session/useSession';
import { useAppDispatch } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { Keypad } from '../../ui/Keypad';
import { Screen } from '../../ui/Screen';
import { recordShift } from './shiftThunks';

export function OpenShiftScreen({ navigation }: NativeStackScreenProps<StackParams, 'OpenShift'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useAppDispatch();
  const { uid } = useSession();
  const { attempt, failure } = useAttempt();
  const [id] = useState(useDevice().newId);
  const [openingFloat, setOpeningFloat] = useState(0);

  async function open(): Promise<void> {
    const openedAt = new Date(api.now()).toISOString();
    await dispatch(recordShift({ id, cashierUid: uid, openedAt, openingFloat, movements: [], closing: null }));
    navigation.replace('Shift', { id });
  }

  return (
    <Screen footer={<Button label={t('shifts.open')} onPress={() => attempt(open)} />}>
      {failure !== null && <Banner tone="failed" message={failure} />}
      <Figure label={t('shifts.float')} value={openingFloat} />
      <Keypad value={openingFloat} onChange={setOpeningFloat} />
    </Screen>
  );
}
