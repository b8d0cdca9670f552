import { createInvoiceRoute, editInvoiceRoute, type Invoice, type InvoiceFields } from '@qris/core/api/invoices';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { isRefusal } from '../../api/errors';
import { useCreateOrEdit } from '../../api/useCreateOrEdit';
import { useForm, type FieldRefusal, type Form } from '../../api/useForm';
import { useDevice } from '../../device/DeviceContext';
import { useLanguage } from '../../i18n/useLanguage';
import { useKeepInvoice } from '../invoices/useKeepInvoice';
import { emptyInvoice, fieldsOf, invoiceFormSchema, valuesOf, type InvoiceValues } from './invoiceValues';

type Origin = { draft?: Invoice; copyOf?: Invoice };
type InvoiceForm = Pick<Form<InvoiceValues>, 'form' | 'failure'> & { saveDraft: () => Promise<void> };

const fieldRefusals: FieldRefusal[] = [{ code: 'due_date_past', field: 'dueDate' }];

/** Submitting the form publishes the invoice. */
export function useInvoiceForm(origin: Origin): InvoiceForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const api = useApi();
  const createOrEdit = useCreateOrEdit(origin.draft?.id);
  const showSaved = useShowSaved(origin);
  const status = useRef<InvoiceFields['status']>('open');
  const { form, error, failure } = useForm(invoiceFormSchema, initialValues(origin), save, fieldRefusals);

  async function save(values: InvoiceValues): Promise<void> {
    const fields = { ...fieldsOf(values, status.current), language };
    const invoice = await createOrEdit({
      create: (id) => api.call(createInvoiceRoute, { body: { id, ...fields } }),
      edit: (id) => api.call(editInvoiceRoute, { params: { id }, body: fields }),
    });
    showSaved(invoice);
  }

  async function saveDraft(): Promise<void> {
    status.current = 'draft';
    await form.submitForm();
    status.current = 'open';
  }

  return {
    form,
    saveDraft,
    failure: isRefusal(error, 'invoice_not_draft') ? t('invoiceForm.alreadyPublished') : failure,
  };
}

/** A copy is for another occasion, so it gets a due date of its own. */
function initialValues({ draft, copyOf }: Origin): InvoiceValues {
  if (draft) return valuesOf(draft);
  if (copyOf) return { ...valuesOf(copyOf), dueDate: '' };
  return emptyInvoice;
}

/** Leaves the form for the invoice's own screen, which is where a draft was opened from. */
function useShowSaved({ draft }: Origin): (invoice: Invoice) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useDevice();
  const keepInvoice = useKeepInvoice();

  return (invoice) => {
    const { id, number, status } = invoice;
    keepInvoice(invoice);
    toast(t(status === 'draft' ? 'invoiceForm.draftSaved' : 'invoiceForm.published', { number }));
    if (navigation.isFocused()) {
      navigation.dispatch(draft ? StackActions.pop() : StackActions.replace('Invoice', { invoiceId: id }));
    }
  };
}
