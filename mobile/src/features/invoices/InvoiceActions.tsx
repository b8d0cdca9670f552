import { deactivateInvoiceRoute, deleteInvoiceRoute, listInvoicesRoute, type Invoice } from '@qris/core/api/invoices';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { ConfirmCall } from '../../api/ConfirmCall';
import { useRefetch } from '../../api/useRefetch';
import { useFinish } from '../../navigation/useFinish';
import { Tile, Tiles } from '../../ui/Tiles';
import { useKeepInvoice } from './useKeepInvoice';

/** What else can be done with an invoice, beside its main action. */
export function InvoiceActions({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, dueDate, recurrence } = invoice;
  if (status === 'paid' || status === 'inactive') return null;

  return (
    <Tiles>
      {status === 'draft' && (
        <Tile
          icon={Pencil}
          label={t('invoices.edit')}
          onPress={() => navigation.navigate('InvoiceForm', { draft: invoice })}
        />
      )}
      {status === 'open' && dueDate !== null && recurrence === 'none' && (
        <Tile
          icon={CalendarPlus}
          label={t('invoices.extendShort')}
          onPress={() => navigation.navigate('ExtendInvoice', { invoice })}
        />
      )}
      <Tile
        icon={Copy}
        label={t('invoices.duplicate')}
        onPress={() => navigation.navigate('InvoiceForm', { copyOf: invoice })}
      />
      {status === 'draft' ? <DeleteTile id={id} /> : <DeactivateTile id={id} />}
    </Tiles>
  );
}

function DeleteTile({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const finish = useFinish();
  const refetchList = useRefetch(listInvoicesRoute);
  const [isAsking, setIsAsking] = useState(false);

  async function deleteDraft(): Promise<void> {
    await api.call(deleteInvoiceRoute, { params: { id } });
    void refetchList();
    finish(t('invoices.deleted'));
  }

  return (
    <>
      <Tile icon={Trash} label={t('invoices.delete')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmCall
          title={t('invoices.deleteTitle')}
          message={t('invoices.deleteMessage')}
          confirmLabel={t('invoices.deleteConfirm')}
          call={deleteDraft}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function DeactivateTile({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const keepInvoice = useKeepInvoice();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Tile icon={Ban} label={t('invoices.deactivate')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmCall
          title={t('invoices.deactivateTitle')}
          message={t('invoices.deactivateMessage')}
          confirmLabel={t('invoices.deactivateConfirm')}
          call={() => api.call(deactivateInvoiceRoute, { params: { id } }).then(keepInvoice)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
