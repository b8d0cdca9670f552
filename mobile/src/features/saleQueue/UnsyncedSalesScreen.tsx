import { totalOf } from '@qris/core/rules/cart';
import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueuedSale } from '../../offline/queuedSales';
import { useAppSelector } from '../../store/store';
import { Amount } from '../../ui/Amount';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useOpenReceipt } from '../receipt/useOpenReceipt';
import { TransactionRow } from '../transactions/TransactionRow';
import { RefusedSale } from './RefusedSale';
import { selectRefusedSales, selectWaitingSales } from './selectors';
import { transactionOf } from './transactionOf';

export function UnsyncedSalesScreen(): ReactElement {
  const { t } = useTranslation();
  const refused = useAppSelector(selectRefusedSales);
  const waiting = useAppSelector(selectWaitingSales);
  const sales = [...refused, ...waiting];

  if (sales.length === 0) {
    return (
      <Screen>
        <EmptyState icon={CloudCheck} title={t('saleQueue.allSynced')} />
      </Screen>
    );
  }
  return (
    <Screen scrolls={false}>
      <FlashList
        data={sales}
        keyExtractor={(sale) => sale.request.id}
        getItemType={(sale) => sale.status}
        renderItem={({ item }) => <UnsyncedSale sale={item} />}
        ListHeaderComponent={
          <View style={styles.head}>
            <Amount value={sales.reduce((sum, sale) => sum + totalOf(sale.request), 0)} />
            <Text color="muted">{t('saleQueue.explanation')}</Text>
          </View>
        }
      />
    </Screen>
  );
}

function UnsyncedSale({ sale }: { sale: QueuedSale }): ReactElement {
  const openReceipt = useOpenReceipt();
  const transaction = transactionOf(sale);
  return (
    <View style={styles.sale}>
      <TransactionRow transaction={transaction} onPress={() => openReceipt(transaction)} />
      {sale.refusal && <RefusedSale key={sale.request.id} sale={sale} refusal={sale.refusal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.xs, paddingHorizontal: space.margin, paddingVertical: space.md },
  sale: { paddingHorizontal: space.margin },
});
