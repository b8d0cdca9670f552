import { listTransactionsRoute, type Transaction, type TransactionQuery } from '@qris/core/api/transactions';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../api/errorText';
import { PagedList } from '../../api/PagedList';
import { usePagedList } from '../../api/usePagedList';
import { Banner } from '../../ui/Banner';
import { useUncountedSales } from '../saleQueue/useUncountedSales';
import { DayHeading } from './DayHeading';
import { matches } from './matches';
import { TransactionRow } from './TransactionRow';
import { withLocalSales } from './withLocalSales';

type Props = { query: TransactionQuery; today: string; whenEmpty: ReactElement };

export function TransactionList({ query, today, whenEmpty }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A tab stays mounted, and would otherwise fetch all its pages again at every sale.
  const list = usePagedList(
    listTransactionsRoute,
    { query },
    { enabled: useIsFocused(), isSaved: query.search === undefined },
  );
  // Few filters have a saved page of their own, so offline they are applied to the saved whole list.
  const wholeList = usePagedList(listTransactionsRoute, { query: {} }, { enabled: false });
  const listed = list.data ?? wholeList.data?.filter((transaction) => matches(transaction, query)) ?? [];
  const localSales = useUncountedSales();
  const items = withLocalSales({ listed, hasMore: list.hasNextPage, query }, localSales);
  const isOnlyLocal = list.isLoadingError && items.length > 0;

  function renderItem(transaction: Transaction, previous: Transaction | undefined): ReactElement {
    return (
      <>
        <DayHeading time={transaction.createdAt} previousTime={previous?.createdAt} today={today} />
        <TransactionRow
          transaction={transaction}
          showsDay={false}
          onPress={() => navigation.navigate('Transaction', { transaction })}
        />
      </>
    );
  }

  return (
    <PagedList
      list={list}
      items={list.isPending ? undefined : items}
      head={isOnlyLocal && <Banner tone="waiting" message={`${errorText(t, list.error)}\n${t('history.onlyLocal')}`} />}
      renderItem={renderItem}
      whenEmpty={whenEmpty}
    />
  );
}
