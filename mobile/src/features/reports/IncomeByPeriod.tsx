import { formatRupiah } from '@qris/core/rules/rupiah';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { SERIES, seriesColors, type Period } from './periods';

const CHART_HEIGHT = 180;

const IncomeChart = lazy(() => import('./IncomeChart'));

/** The chart, and one bar's exact figures. The arrows reach every bar, for a thumb or a screen reader. */
export function IncomeByPeriod({ periods }: { periods: Period[] }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * space.margin);
  const [chosenName, setChosenName] = useState<string>();
  const latestWithIncome = periods.filter(({ gross }) => gross > 0).at(-1);
  if (latestWithIncome === undefined) {
    return (
      <Text color="muted" centered style={styles.empty}>
        {t('reports.noIncome')}
      </Text>
    );
  }

  const chosen = periods.find(({ name }) => name === chosenName) ?? latestWithIncome;
  const chosenIndex = periods.indexOf(chosen);
  const choose = (index: number): void => setChosenName((periods[index] ?? chosen).name);

  return (
    <View>
      <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Suspense fallback={<LoadingState />}>
          <IncomeChart
            periods={periods}
            size={{ width, height: CHART_HEIGHT }}
            chosenIndex={chosenIndex}
            onChoose={choose}
          />
        </Suspense>
      </View>
      <View style={styles.stepper}>
        <IconButton icon={ChevronLeft} label={t('reports.earlier')} onPress={() => choose(chosenIndex - 1)} />
        <Text variant="label" centered aria-live="polite" style={styles.name}>
          {chosen.name}
        </Text>
        <IconButton icon={ChevronRight} label={t('reports.later')} onPress={() => choose(chosenIndex + 1)} />
      </View>
      <Legend period={chosen} />
    </View>
  );
}

function Legend({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.legend}>
      {SERIES.map((series) => (
        <View
          key={series}
          accessible
          role="summary"
          style={[styles.series, { borderLeftColor: colors[seriesColors[series]] }]}
        >
          <Text variant="caption" color="muted">
            {t(`reports.short.${series}`)}
          </Text>
          <Text>{formatRupiah(period[series])}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { padding: space.xxl },
  chart: { height: CHART_HEIGHT },
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.md },
  name: { flex: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
  series: { borderLeftWidth: space.xs, paddingLeft: space.xs },
});
