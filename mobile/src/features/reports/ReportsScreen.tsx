import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../api/errorText';
import { LastUpdated } from '../../api/LastUpdated';
import type { StackParams } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { ChipRow } from '../../ui/ChipRow';
import { ErrorState } from '../../ui/ErrorState';
import { LinkRow } from '../../ui/LinkRow';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { FilterBar } from '../filters/FilterBar';
import { useFilter } from '../filters/useFilter';
import { useUnsyncedSummary } from '../saleQueue/useUnsyncedSummary';
import { BestSellers } from './BestSellers';
import { ExportButton } from './ExportButton';
import { IncomeByPeriod } from './IncomeByPeriod';
import { IncomeByMethod, IncomeTotals, MoneyOut, Refunds } from './ReportTotals';
import { useReport } from './useReport';

export function ReportsScreen({ navigation, route }: NativeStackScreenProps<StackParams, 'Reports'>): ReactElement {
  const { t } = useTranslation();
  const listedPeriod = route.params?.period ?? 'any';
  const filter = useFilter(listedPeriod === 'any' ? 'thisMonth' : listedPeriod, route.params);
  const { query, periods, lengths, by, chooseBy } = useReport(filter);
  const report = query.data;
  const hasUnsyncedSales = useUnsyncedSummary() !== null;

  return (
    <Screen footer={<ExportButton filter={filter.query} />}>
      <FilterBar filter={filter} />
      {query.isPending && <LoadingState />}
      {query.isLoadingError && <ErrorState message={errorText(t, query.error)} onRetry={query.refetch} />}
      {report && (
        <>
          <LastUpdated query={query} />
          {hasUnsyncedSales && <Banner tone="waiting" message={t('reports.unsyncedLeftOut')} />}
          <IncomeTotals report={report} />
          <Refunds report={report} />
          <View>
            <View style={styles.edgeToEdge}>
              <ChipRow
                choices={lengths.map((value) => ({ value, label: t(`reports.by.${value}`) }))}
                value={by}
                onChange={chooseBy}
              />
            </View>
            <IncomeByPeriod periods={periods} />
          </View>
          <IncomeByMethod report={report} />
          <BestSellers filter={filter.query} />
          <MoneyOut report={report} />
          <LinkRow icon={ScrollText} title={t('history.statement')} onPress={() => navigation.navigate('Statement')} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.margin },
});
