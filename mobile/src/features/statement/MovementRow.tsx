import type { Movement } from '@qris/core/api/reports';
import { formatTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { Digits } from '../../ui/Digits';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { formatChange } from './formatChange';

export function MovementRow({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { transaction, amount, balanceAfter, isReturn, createdAt } = movement;
  const what = t(`transactions.type.${transaction.type}`);
  const details = [formatTime(createdAt, language)];
  if (transaction.fee) details.push(t('history.afterFee', { fee: formatRupiah(transaction.fee) }));

  return (
    <ListRow
      title={isReturn ? t('history.returned', { what }) : what}
      subtitle={details.join(' · ')}
      onPress={() => navigation.navigate('Transaction', { transaction })}
      trailing={
        <>
          <Digits text={formatChange(amount)} variant="figure" color={amount > 0 ? 'paid' : 'ink'} />
          <Text variant="caption" color="muted">
            {t('history.balanceAfter', { balance: formatRupiah(balanceAfter) })}
          </Text>
        </>
      }
    />
  );
}
