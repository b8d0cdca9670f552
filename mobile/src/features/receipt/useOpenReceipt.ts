import { getTransactionRoute, type Transaction } from '@qris/core/api/transactions';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeyOf } from '../../api/useRouteQuery';

/** Opens the receipt of a transaction that is already at hand, so that it shows at once, even offline. */
export function useOpenReceipt(): (transaction: Transaction, options?: { closesSale: boolean }) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (transaction, options) => {
    queryClient.setQueryData(queryKeyOf(getTransactionRoute, { params: { id: transaction.id } }), transaction);
    navigation.navigate('Receipt', { transactionId: transaction.id, closesSale: options?.closesSale });
  };
}
