import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StackParams } from '../../navigation/routes';
import { Amount } from '../../ui/Amount';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Keypad } from '../../ui/Keypad';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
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
        <View accessible aria-live="polite" style={styles.amount}>
          <Text color={isAmountMissing ? 'failed' : 'muted'}>
            {isAmountMissing ? t('qr.amountRequired') : t('qr.amount')}
          </Text>
          <Amount size="hero" value={form.values.amount} color={form.values.amount === 0 ? 'muted' : 'ink'} />
        </View>
        <FormField name="note" label={t('qr.note')} returnKeyType="done" />
        <Keypad value={form.values.amount} onChange={(amount) => void form.setFieldValue('amount', amount)} />
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
