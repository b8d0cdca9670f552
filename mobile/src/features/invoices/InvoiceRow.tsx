import { getInvoiceRoute, type Invoice } from '@qris/core/api/invoices';
import { formatDay } from '@qris/core/rules/jakartaTime';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepListed } from '../../api/useKeepListed';
import { useLanguage } from '../../i18n/useLanguage';
import { Amount } from '../../ui/Amount';
import { ListRow } from '../../ui/ListRow';
import { InvoiceBadge } from './InvoiceBadge';

export function InvoiceRow({ invoice, fetchedAt }: { invoice: Invoice; fetchedAt: number }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const keepListed = useKeepListed(getInvoiceRoute);
  const { id, number, customerName, dueDate, status, type, usesCount } = invoice;

  const timesPaid = type === 'reusable' && t('invoices.timesPaid', { uses: usesCount });
  const due = status === 'open' && dueDate !== null && t('invoices.message.due', { day: formatDay(dueDate, language) });
  const details = [[number, customerName, timesPaid].filter(Boolean).join(' · '), due].filter(Boolean);

  function open(): void {
    keepListed(invoice, fetchedAt);
    navigation.navigate('Invoice', { invoiceId: id });
  }

  return (
    <ListRow
      title={invoice.title}
      subtitle={details.join('\n')}
      onPress={open}
      trailing={
        <>
          <Amount size="row" value={invoice.total} />
          <InvoiceBadge invoice={invoice} />
        </>
      }
    />
  );
}
