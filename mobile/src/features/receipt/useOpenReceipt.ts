import { getTransactionRoute, type Transaction } from '@qris/core/api/transactions';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeyOf } from '../../api/useRouteQuery';
import { useAppStore } from '../../store/store';
import { selectQueuedSale } from '../saleQueue/selectors';

/** Opens the receipt of a transaction that is already at hand, so that it shows at once, even offline. */
export function useOpenReceipt(): (transaction: Transaction, options?: { closesSale: boolean }) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const store = useAppStore();
  return (transaction, options) => {
    const queued = selectQueuedSale(store.getState(), transaction.id);
    // The stand-in for an unsent sale must not pass for the server's reply.
    if (queued === undefined || queued.status === 'synced') {
      queryClient.setQueryData(queryKeyOf(getTransactionRoute, { params: { id: transaction.id } }), transaction);
    }
    navigation.navigate('Receipt', { transactionId: transaction.id, closesSale: options?.closesSale });
  };
}
