import type { Report } from '@qris/core/api/reports';
import { methodSchema } from '@qris/core/api/transactions';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../ui/Amount';
import { Fact } from '../../ui/Fact';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function IncomeTotals({ report: { income } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View accessible role="summary">
        <Text color="muted">
          {t('reports.series.gross')} · {t('home.count', { count: income.count })}
        </Text>
        <Amount value={income.gross} />
      </View>
      <Fact label={t('reports.series.fee')} value={formatRupiah(income.fee)} />
      <Fact label={t('reports.series.net')} value={formatRupiah(income.net)} />
    </View>
  );
}

export function Refunds({ report: { refunds, incomeAfterRefunds } }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  if (refunds.count === 0) return null;

  return (
    <Section title={t('reports.refunds')}>
      <Fact label={t('home.count', { count: refunds.count })} value={formatRupiah(-refunds.gross)} />
      <Fact label={t('reports.grossAfterRefunds')} value={formatRupiah(incomeAfterRefunds.gross)} />
      <Fact label={t('reports.netAfterRefunds')} value={formatRupiah(incomeAfterRefunds.net)} />
    </Section>
  );
}

export function IncomeByMethod({ report: { incomeByMethod } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('reports.byMethod')}>
      {methodSchema.options.map((method) => (
        <View key={method} accessible role="summary">
          <ListRow
            title={t(`filters.methods.${method}`)}
            subtitle={t('home.count', { count: incomeByMethod[method].count })}
            trailing={<Amount size="row" value={incomeByMethod[method].gross} />}
          />
        </View>
      ))}
    </Section>
  );
}

/** None of this is counted in the income above. */
export function MoneyOut({ report: { moneyOut, topupProfit } }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const { withdrawals, fees, topups } = moneyOut;
  if (withdrawals.count + fees.count + topups.count === 0) return null;

  return (
    <>
      <Section title={t('reports.moneyOut')}>
        <Fact label={t('reports.withdrawals')} value={formatRupiah(withdrawals.gross)} />
        <Fact label={t('reports.withdrawalFees')} value={formatRupiah(fees.gross)} />
        <Fact label={t('reports.topupCost')} value={formatRupiah(topups.gross)} />
      </Section>
      {topups.count > 0 && (
        <Section title={t('reports.topupProfit')}>
          <Fact label={t('home.count', { count: topups.count })} value={formatRupiah(topupProfit)} />
        </Section>
      )}
    </>
  );
}
