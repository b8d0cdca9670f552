import { getTransactionRoute, INCOME_TYPES, type Transaction } from '@qris/core/api/transactions';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRouteQuery } from '../../api/useRouteQuery';
import type { StackParams } from '../../navigation/routes';
import { useMember } from '../../session/useMember';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space, type Tone } from '../../ui/theme';
import { RefundButton } from '../refunds/RefundButton';
import { refundMarkOf } from '../refunds/refundMarkOf';
import { refundMethodOf } from '../refunds/refundMethodOf';
import { SyncBadge } from '../saleQueue/SyncBadge';
import { useQueuedSale } from '../saleQueue/useQueuedSale';
import { Oddities } from './Oddities';
import { TransactionFacts } from './TransactionFacts';
import { typeNameOf } from './typeNameOf';
import { useOpenTransaction } from './useOpenTransaction';

const tones: Record<Transaction['status'], Tone> = { pending: 'waiting', success: 'paid', failed: 'failed' };
/** A provider can reverse a success, so failure comes last. */
const progress: Record<Transaction['status'], number> = { pending: 0, success: 1, failed: 2 };

export function TransactionScreen({ route }: NativeStackScreenProps<StackParams, 'Transaction'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params.transaction;
  const queued = useQueuedSale(id);
  const isOnServer = queued === undefined || queued.status === 'synced';
  const detail = useRouteQuery(getTransactionRoute, { params: { id } }, { enabled: isOnServer });
  const isFresh = detail.isSuccess && detail.isFetchedAfterMount;
  const transaction = isFresh ? detail.data : furtherOf(detail.data, route.params.transaction);
  const { type, gross, status } = transaction;
  const label = t(status === 'success' ? 'history.completed' : `transactions.status.${status}`);

  return (
    <Screen
      footer={
        <>
          <RefundButton transaction={transaction} isSynced={queued === undefined || detail.data !== undefined} />
          <Links transaction={transaction} />
        </>
      }
    >
      <View>
        <View style={styles.kind}>
          <Text color="muted">{typeNameOf(t, transaction)}</Text>
          {queued && queued.status !== 'synced' ? (
            <SyncBadge status={queued.status} />
          ) : (
            <Badge {...(refundMarkOf(t, transaction) ?? { tone: tones[status], label })} />
          )}
        </View>
        <Amount size="hero" value={INCOME_TYPES.includes(type) ? gross : -gross} />
      </View>
      <Oddities transaction={transaction} />
      <TransactionFacts transaction={transaction} cashier={detail.data?.cashier} />
    </Screen>
  );
}

/** A saved detail may be older than the row that was tapped. The copy that has got further is the newer. */
function furtherOf(saved: Transaction | undefined, tapped: Transaction): Transaction {
  if (saved === undefined || tapped.refund !== undefined) return tapped;
  return progress[saved.status] >= progress[tapped.status] ? saved : tapped;
}

function Links({ transaction }: { transaction: Transaction }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenTransaction();
  const { role } = useMember();
  const { type, sourceId } = transaction;
  const moneyOut = type === 'topup' ? 'topup' : 'withdrawal';

  if (type === 'refund') {
    return role === 'owner' ? (
      <Button label={t(`refunds.${refundMethodOf(transaction)}.view`)} onPress={() => open(transaction)} />
    ) : null;
  }
  return (
    <>
      {type === 'invoice_in' && sourceId !== null && role === 'owner' && (
        <Button
          variant="secondary"
          label={t('history.open.invoice')}
          onPress={() => navigation.navigate('Invoice', { invoiceId: sourceId })}
        />
      )}
      <Button
        label={t(`history.open.${INCOME_TYPES.includes(type) ? 'receipt' : moneyOut}`)}
        onPress={() => open(transaction)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  kind: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
