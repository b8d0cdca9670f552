import { extendInvoiceRoute } from '@qris/core/api/invoices';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useForm, type FieldRefusal } from '../../api/useForm';
import type { StackParams } from '../../navigation/routes';
import { useFinish } from '../../navigation/useFinish';
import { DayField } from '../../ui/DayField';
import { FormScreen } from '../../ui/FormScreen';
import { Text } from '../../ui/Text';
import { useKeepInvoice } from './useKeepInvoice';

const DAYS_SUGGESTED = 7;

const fieldRefusals: FieldRefusal[] = [{ code: 'due_date_past', field: 'dueDate' }];

export function ExtendInvoiceScreen({ route }: NativeStackScreenProps<StackParams, 'ExtendInvoice'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const finish = useFinish();
  const keepInvoice = useKeepInvoice();
  const { id, number, title, dueDate } = route.params.invoice;
  const today = jakartaDay(new Date(api.now()));
  const earliest = dueDate !== null && dueDate > today ? dueDate : today;
  const suggestion = { dueDate: dayjs(earliest).add(DAYS_SUGGESTED, 'day').format('YYYY-MM-DD') };
  const { form, failure } = useForm(extendInvoiceRoute.schema.body, suggestion, extend, fieldRefusals);

  async function extend(body: typeof suggestion): Promise<void> {
    keepInvoice(await api.call(extendInvoiceRoute, { params: { id }, body }));
    finish(t('invoices.extended'));
  }

  return (
    <FormScreen form={form} submitLabel={t('invoices.extendSubmit')} failure={failure}>
      <Text variant="heading">{`${number} · ${title}`}</Text>
      <DayField
        name="dueDate"
        label={t('invoices.newDueDate')}
        hint={t('invoices.extendMessage')}
        earliest={earliest}
      />
    </FormScreen>
  );
}
