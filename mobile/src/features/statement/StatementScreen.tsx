import { getStatementRoute, type Movement } from '@qris/core/api/reports';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../api/PagedList';
import { useFirstPage, usePagedList } from '../../api/usePagedList';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { DatesPill } from '../filters/DatesPill';
import { useFilter } from '../filters/useFilter';
import { DayHeading } from '../transactions/DayHeading';
import { MovementRow } from './MovementRow';
import { StatementSums } from './StatementSums';

export function StatementScreen(): ReactElement {
  const { t } = useTranslation();
  const filter = useFilter('last7Days');
  const request = { query: { ...filter.range } };
  const movements = usePagedList(getStatementRoute, request);
  const statement = useFirstPage(getStatementRoute, request);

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
        head={statement && <StatementSums statement={statement} />}
        renderItem={renderItem}
        whenEmpty={<EmptyState icon={Wallet} title={t('history.noMovements')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', paddingHorizontal: space.margin },
});
