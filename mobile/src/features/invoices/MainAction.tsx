import { publishInvoiceRoute, type Invoice } from '@qris/core/api/invoices';
import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useAttempt } from '../../api/useAttempt';
import { useMerchant } from '../../api/useMerchant';
import { useDevice } from '../../device/DeviceContext';
import { useLanguage } from '../../i18n/useLanguage';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { invoiceMessage } from './invoiceMessage';
import { useKeepInvoice } from './useKeepInvoice';

/** The one thing most likely to be wanted of an invoice in its present status. */
export function MainAction({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (invoice.status) {
    case 'draft':
      return <PublishButton id={invoice.id} />;
    case 'open':
      return <ShareButton invoice={invoice} />;
    case 'expired':
      return <Button label={t('invoices.extend')} onPress={() => navigation.navigate('ExtendInvoice', { invoice })} />;
    case 'paid':
    case 'inactive':
      return (
        <Button
          label={t('invoices.duplicate')}
          onPress={() => navigation.navigate('InvoiceForm', { copyOf: invoice })}
        />
      );
  }
}

function PublishButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const keepInvoice = useKeepInvoice();
  const { attempt, failure } = useAttempt();
  const publish = (): Promise<void> => api.call(publishInvoiceRoute, { params: { id } }).then(keepInvoice);

  return (
    <>
      {failure !== null && <Banner tone="failed" message={failure} />}
      <Button label={t('invoices.publish')} onPress={() => attempt(publish)} />
    </>
  );
}

function ShareButton({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shareText } = useDevice();
  const shop = useMerchant().data;

  return (
    <Button
      icon={Share2}
      label={t(invoice.periodsBehind > 0 ? 'invoices.remind' : 'invoices.share')}
      disabled={shop === undefined}
      onPress={() => shop && shareText(invoiceMessage(t, language, shop.businessName, invoice))}
    />
  );
}
