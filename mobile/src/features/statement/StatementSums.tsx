import type { Statement } from '@qris/core/api/reports';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../ui/Amount';
import { Fact } from '../../ui/Fact';
import { Text } from '../../ui/Text';
import { formatChange } from './formatChange';

const KINDS = ['payments', 'withdrawals', 'fees', 'topups', 'refunds', 'returns'] as const;

/** From the opening balance to the closing one, by kind. */
export function StatementSums({
  statement: { openingBalance, changes, closingBalance },
}: {
  statement: Statement;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <Fact label={t('history.opening')} value={formatRupiah(openingBalance)} />
        {KINDS.filter((kind) => changes[kind] !== 0).map((kind) => (
          <Fact key={kind} label={t(`history.changes.${kind}`)} value={formatChange(changes[kind])} />
        ))}
      </View>
      <View accessible role="summary">
        <Text color="muted">{t('history.closing')}</Text>
        <Amount value={closingBalance} />
        <Text variant="caption" color="muted">
          {t('history.cashApart')}
        </Text>
      </View>
    </>
  );
}
