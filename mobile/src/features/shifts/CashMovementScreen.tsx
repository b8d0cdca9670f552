import { MAX_MOVEMENT_NOTE_LENGTH, shiftRecordSchema } from '@qris/core/api/shifts';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useForm } from '../../api/useForm';
import { useDevice } from '../../device/DeviceContext';
import type { StackParams } from '../../navigation/routes';
import { useAppDispatch } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { FormField } from '../../ui/FormField';
import { Keypad } from '../../ui/Keypad';
import { Screen } from '../../ui/Screen';
import { recordShift } from './shiftThunks';

const formSchema = shiftRecordSchema.shape.movements.element.pick({ amount: true, note: true });
const emptyForm = { amount: 0, note: '' };

export function CashMovementScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackParams, 'CashMovement'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const dispatch = useAppDispatch();
  const [id] = useState(useDevice().newId);
  const { form, failure } = useForm(formSchema, emptyForm, save);
  const { amount } = form.values;

  async function save(values: typeof emptyForm): Promise<void> {
    const { shift, direction } = route.params;
    const movement = { id, direction, createdAt: new Date(api.now()).toISOString(), ...formSchema.parse(values) };
    await dispatch(recordShift({ ...shift, movements: [...shift.movements, movement] }));
    navigation.goBack();
  }

  return (
    <FormikProvider value={form}>
      <Screen footer={<Button label={t('shifts.save')} disabled={amount === 0} onPress={form.submitForm} />}>
        {failure !== null && <Banner tone="failed" message={failure} />}
        <Figure label={t('shifts.amount')} value={amount} />
        <FormField name="note" label={t('shifts.note')} maxLength={MAX_MOVEMENT_NOTE_LENGTH} autoComplete="off" />
        <Keypad value={amount} onChange={(value) => void form.setFieldValue('amount', value)} />
      </Screen>
    </FormikProvider>
  );
}
