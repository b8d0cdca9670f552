import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '../../navigation/routes';
import { FormField } from '../../ui/FormField';
import { FormScreen } from '../../ui/FormScreen';
import { RadioList } from '../../ui/RadioList';
import { Text } from '../../ui/Text';
import { InvoiceLines } from './InvoiceLines';
import { InvoiceTerms } from './InvoiceTerms';
import { InvoiceTotal } from './InvoiceTotal';
import { useInvoiceForm } from './useInvoiceForm';

const TYPES = ['one_time', 'reusable'] as const;

export function InvoiceFormScreen({ route }: NativeStackScreenProps<StackParams, 'InvoiceForm'>): ReactElement {
  const { t } = useTranslation();
  const { form, failure, saveDraft } = useInvoiceForm(route.params ?? {});
  const types = TYPES.map((value) => ({
    value,
    label: t(`invoices.type.${value}`),
    detail: t(`invoiceForm.typeDetails.${value}`),
  }));

  return (
    <FormScreen
      form={form}
      submitLabel={t('invoices.publish')}
      otherSubmit={{ label: t('invoiceForm.saveDraft'), onPress: saveDraft }}
      failure={failure}
    >
      <RadioList choices={types} value={form.values.type} onChange={(type) => void form.setFieldValue('type', type)} />
      <FormField name="title" label={t('invoiceForm.title')} hint={t('invoiceForm.titleHint')} autoComplete="off" />
      <InvoiceLines />
      <InvoiceTotal />
      <InvoiceTerms />
      <Text variant="heading" role="heading">
        {t('invoiceForm.customer')}
      </Text>
      <FormField name="customerName" label={t('invoiceForm.customerName')} autoCapitalize="words" autoComplete="off" />
      <FormField
        name="customerContact"
        label={t('invoiceForm.customerContact')}
        hint={t('invoiceForm.customerContactHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
