import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { RECURRENCES } from '@qris/core/rules/recurrence';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { ChoiceField } from '../../ui/ChoiceField';
import { DayField } from '../../ui/DayField';
import { FormField } from '../../ui/FormField';
import type { InvoiceValues } from './invoiceValues';

export function InvoiceTerms(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { type, recurrence } = useFormikContext<InvoiceValues>().values;
  const isReusable = type === 'reusable';
  const recurs = isReusable && recurrence !== 'none';
  const recurrences = RECURRENCES.map((value) => ({ value, label: t(`invoices.recurrence.${value}`) }));

  return (
    <>
      {isReusable && <ChoiceField name="recurrence" label={t('invoiceForm.recurrence')} choices={recurrences} />}
      <DayField
        name="dueDate"
        label={t(recurs ? 'invoiceForm.firstDueDate' : 'invoiceForm.dueDate')}
        hint={t(`invoiceForm.dueDateHints.${recurs ? 'recurring' : type}`)}
        earliest={jakartaDay(new Date(api.now()))}
        clearable={!recurs}
      />
      {isReusable && (
        <FormField
          name="maxUses"
          label={t('invoiceForm.maxUses')}
          hint={t('invoiceForm.maxUsesHint')}
          inputMode="numeric"
          autoComplete="off"
        />
      )}
    </>
  );
}
