import { Rect, useFont } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Bar, CartesianChart, Scatter, type ChartBounds } from 'victory-native';
import serif from '../../../assets/fonts/IBMPlexSerif-SemiBold.ttf';
import { useLanguage } from '../../i18n/useLanguage';
import { useColors } from '../../ui/theme';
import { seriesColors, type Period } from './periods';
import { shortAmount } from './shortAmount';

const LABEL_SIZE = 12;
const MOST_LABELS = 7;
const WIDEST_BAR = 40;
const FEE_DOT_RADIUS = 2.5;
/** Keeps the axis in whole rupiah when there is little or no income. */
const LOWEST_TOP = 10_000;
const HEADROOM = 1.1;

type Props = {
  periods: Period[];
  size: { width: number; height: number };
  chosenIndex: number;
  onChoose: (index: number) => void;
};

/**
 * Net stands inside gross. Fees are dots, since under 1% of a bar would be too thin to see.
 * Import this file lazily: it brings Skia and Reanimated with it.
 */
export default function IncomeChart({ periods, size, chosenIndex, onChoose }: Props): ReactElement {
  const colors = useColors();
  const language = useLanguage();
  const font = useFont(serif, LABEL_SIZE);
  const [bounds, setBounds] = useState<ChartBounds | null>(null);

  const data = periods.map(({ gross, fee, net }, index) => ({ index, gross, fee, net }));
  const top = HEADROOM * Math.max(LOWEST_TOP, ...periods.map(({ gross }) => gross));
  const labelStep = Math.ceil(periods.length / MOST_LABELS);
  const labelled = data.map(({ index }) => index).filter((index) => index % labelStep === 0);
  const axis = { font, labelColor: colors.muted, lineColor: colors.line };

  return (
    <View aria-hidden style={size}>
      <CartesianChart
        data={data}
        xKey="index"
        yKeys={['gross', 'net', 'fee']}
        explicitSize={size}
        domain={{ x: [-0.5, periods.length - 0.5], y: [0, top] }}
        domainPadding={{ bottom: FEE_DOT_RADIUS }}
        xAxis={{
          ...axis,
          lineWidth: 0,
          tickValues: labelled,
          tickCount: labelled.length,
          formatXLabel: (index) => periods[index]?.axisLabel ?? '',
        }}
        yAxis={[{ ...axis, tickCount: 4, formatYLabel: (amount) => shortAmount(amount, language) }]}
        onChartBoundsChange={setBounds}
      >
        {({ points, chartBounds }) => {
          const slot = (chartBounds.right - chartBounds.left) / periods.length;
          const barWidth = Math.min(slot * 0.8, WIDEST_BAR);
          return (
            <>
              <Rect
                x={chartBounds.left + (chosenIndex + 0.5) * slot}
                y={0}
                width={1}
                height={chartBounds.bottom}
                color={colors.outline}
              />
              <Bar
                points={points.gross}
                chartBounds={chartBounds}
                barWidth={barWidth}
                color={colors[seriesColors.gross]}
              />
              <Bar
                points={points.net}
                chartBounds={chartBounds}
                barWidth={barWidth * 0.55}
                color={colors[seriesColors.net]}
              />
              <Scatter
                points={points.fee.filter(({ yValue }) => yValue !== 0)}
                radius={FEE_DOT_RADIUS}
                color={colors[seriesColors.fee]}
              />
            </>
          );
        }}
      </CartesianChart>
      {bounds && (
        <View style={[styles.slots, { left: bounds.left, width: bounds.right - bounds.left }]}>
          {periods.map(({ name }, index) => (
            <Pressable key={name} focusable={false} onPress={() => onChoose(index)} style={styles.slot} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  slot: { flex: 1 },
});
