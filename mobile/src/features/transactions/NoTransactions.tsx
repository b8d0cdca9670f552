import { MIN_REFERENCE_ENDING, type TransactionQuery } from '@qris/core/api/transactions';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';

export function NoTransactions({ query, onShowAll }: { query: TransactionQuery; onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFiltered = Object.values(query).some((value) => value !== undefined);

  if (isFiltered) {
    const help = query.search === undefined ? undefined : t('history.searchHelp', { length: MIN_REFERENCE_ENDING });
    const showAll = { label: t('history.showAll'), onPress: onShowAll };
    return <EmptyState icon={SearchX} title={t('history.noMatches')} message={help} action={showAll} />;
  }
  const openPos = { label: t('pos.open'), onPress: () => navigation.navigate('Tabs', { screen: 'Pos' }) };
  return (
    <EmptyState icon={ReceiptText} title={t('home.emptyTitle')} message={t('home.emptyMessage')} action={openPos} />
  );
}
