import { expectedCash } from '@qris/core/rules/drawer';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { ConfirmCall } from '../../api/ConfirmCall';
import { LastUpdated } from '../../api/LastUpdated';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import type { StackParams } from '../../navigation/routes';
import { useAppDispatch } from '../../store/store';
import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { Keypad } from '../../ui/Keypad';
import { Screen } from '../../ui/Screen';
import { recordShift } from './shiftThunks';
import type { ShiftView } from './shiftView';
import { useShift } from './useShift';

export function CloseShiftScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackParams, 'CloseShift'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useAppDispatch();
  const { shift, query } = useShift(route.params.id);
  const [counted, setCounted] = useState(0);
  const [isAsking, setIsAsking] = useState(false);
  if (shift === undefined) return <UnloadedScreen query={query} />;

  async function close(open: ShiftView): Promise<void> {
    await dispatch(recordShift({ ...open, closing: { counted, closedAt: new Date(api.now()).toISOString() } }));
    navigation.goBack();
  }

  return (
    <Screen footer={<Button label={t('shifts.close')} onPress={() => setIsAsking(true)} />}>
      <LastUpdated query={query} />
      <Figure label={t('shifts.countPrompt')} value={counted} />
      <Keypad value={counted} onChange={setCounted} />
      {isAsking && (
        <ConfirmCall
          title={t('shifts.closeQuestion')}
          message={t('shifts.closeDetail', {
            counted: formatRupiah(counted),
            expected: formatRupiah(expectedCash(shift)),
          })}
          confirmLabel={t('shifts.closeConfirm')}
          call={() => close(shift)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}
