import { listInvoicesRoute } from '@qris/core/api/invoices';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../api/PagedList';
import { usePagedList } from '../../api/usePagedList';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/ChipRow';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { InvoiceRow } from './InvoiceRow';

/** The most used come first, since the row scrolls. */
const FILTERS = ['all', 'open', 'paid', 'draft', 'expired', 'inactive'] as const;

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const invoices = usePagedList(listInvoicesRoute, { query: { status: filter === 'all' ? undefined : filter } });

  const choices = FILTERS.map((value) => ({
    value,
    label: t(value === 'all' ? 'invoices.all' : `invoices.status.${value}`),
  }));
  const whenEmpty =
    filter === 'all' ? (
      <EmptyState icon={FileText} title={t('invoices.emptyTitle')} message={t('invoices.emptyMessage')} />
    ) : (
      <EmptyState icon={FileText} title={t('invoices.noneMatch')} />
    );

  return (
    <Screen
      scrolls={false}
      footer={<Button icon={Plus} label={t('invoices.create')} onPress={() => navigation.navigate('InvoiceForm')} />}
    >
      <ChipRow choices={choices} value={filter} onChange={setFilter} />
      <PagedList
        key={filter}
        list={invoices}
        renderItem={(invoice) => <InvoiceRow invoice={invoice} fetchedAt={invoices.dataUpdatedAt} />}
        whenEmpty={whenEmpty}
      />
    </Screen>
  );
}
