import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueuedSale } from '../../offline/queuedSales';
import { useAppSelector } from '../../store/store';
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

  if (refused.length + waiting.length === 0) {
    return (
      <Screen>
        <EmptyState icon={CloudCheck} title={t('saleQueue.allSynced')} />
      </Screen>
    );
  }
  return (
    <Screen scrolls={false}>
      <FlashList
        data={[...refused, ...waiting]}
        keyExtractor={(sale) => sale.request.id}
        getItemType={(sale) => sale.status}
        renderItem={({ item }) => <UnsyncedSale sale={item} />}
        ListHeaderComponent={
          <Text color="muted" style={styles.explanation}>
            {t('saleQueue.explanation')}
          </Text>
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
  explanation: { paddingHorizontal: space.margin, paddingVertical: space.md },
  sale: { paddingHorizontal: space.margin },
});
