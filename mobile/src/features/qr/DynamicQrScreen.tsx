import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Figure } from '../../ui/Figure';
import { FormField } from '../../ui/FormField';
import { Keypad } from '../../ui/Keypad';
import { Screen } from '../../ui/Screen';
import { useDynamicQrForm } from './useDynamicQrForm';

export function DynamicQrScreen({ navigation, route }: NativeStackScreenProps<StackParams, 'DynamicQr'>): ReactElement {
  const { t } = useTranslation();
  const { form, failure } = useDynamicQrForm(route.params ?? { amount: 0, note: '' }, showOrder);
  const isAmountMissing = form.submitCount > 0 && form.errors.amount !== undefined;

  function showOrder(orderId: string): void {
    // On a slow connection, the merchant may have given up and gone back.
    if (navigation.isFocused()) navigation.replace('QrOrder', { orderId });
  }

  return (
    <FormikProvider value={form}>
      <Screen footer={<Button label={t('qr.create')} onPress={form.submitForm} />}>
        {failure !== null && <Banner tone="failed" message={failure} />}
        <Figure
          label={isAmountMissing ? t('qr.amountRequired') : t('qr.amount')}
          value={form.values.amount}
          color={isAmountMissing ? 'failed' : undefined}
        />
        <FormField name="note" label={t('qr.note')} returnKeyType="done" />
        <Keypad value={form.values.amount} onChange={(amount) => void form.setFieldValue('amount', amount)} />
      </Screen>
    </FormikProvider>
  );
}
