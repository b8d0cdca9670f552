import { getStatementRoute, type Movement } from '@qris/core/api/reports';
import { formatRupiah } from '@qris/core/rules/rupiah';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../api/PagedList';
import { useFirstPage, usePagedList } from '../../api/usePagedList';
import { Amount } from '../../ui/Amount';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { DatesPill } from '../filters/DatesPill';
import { useFilter } from '../filters/useFilter';
import { DayHeading } from '../transactions/DayHeading';
import { MovementRow } from './MovementRow';

export function StatementScreen(): ReactElement {
  const { t } = useTranslation();
  const filter = useFilter('last7Days');
  const request = { query: { ...filter.range } };
  const movements = usePagedList(getStatementRoute, request);
  const statement = useFirstPage(getStatementRoute, request);

  const balances = statement && (
    <>
      <View accessible role="summary">
        <Text color="muted">{t('history.closing')}</Text>
        <Amount value={statement.closingBalance} />
        <Text variant="caption" color="muted">
          {t('history.cashApart')}
        </Text>
      </View>
      <Fact label={t('history.opening')} value={formatRupiah(statement.openingBalance)} />
    </>
  );

  function renderItem(movement: Movement, previous: Movement | undefined): ReactElement {
    return (
      <>
        <DayHeading time={movement.createdAt} previousTime={previous?.createdAt} today={filter.today} />
        <MovementRow movement={movement} />
      </>
    );
  }

  return (
    <Screen scrolls={false}>
      <View style={styles.dates}>
        <DatesPill filter={filter} />
      </View>
      <PagedList
        key={JSON.stringify(request)}
        list={movements}
        head={balances}
        renderItem={renderItem}
        whenEmpty={<EmptyState icon={Wallet} title={t('history.noMovements')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', paddingHorizontal: space.margin },
});
