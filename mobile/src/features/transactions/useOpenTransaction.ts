import { INCOME_TYPES, type Transaction } from '@qris/core/api/transactions';
import { useNavigation } from '@react-navigation/native';
import { useOpenReceipt } from '../receipt/useOpenReceipt';

/** Income opens as its receipt. Money out, and its fee, open as the top-up or the withdrawal that they were for. */
export function useOpenTransaction(): (transaction: Transaction) => void {
  const navigation = useNavigation();
  const openReceipt = useOpenReceipt();
  return (transaction) => {
    const { type, sourceId } = transaction;
    if (INCOME_TYPES.includes(type) || sourceId === null) openReceipt(transaction);
    else if (type === 'topup') navigation.navigate('TopupStatus', { id: sourceId });
    else navigation.navigate('Withdrawal', { id: sourceId });
  };
}
