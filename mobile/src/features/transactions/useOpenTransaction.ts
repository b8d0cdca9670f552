import { INCOME_TYPES, type Transaction } from '@qris/core/api/transactions';
import { useNavigation } from '@react-navigation/native';
import { useMember } from '../../session/useMember';
import { useOpenReceipt } from '../receipt/useOpenReceipt';

/** Income opens as its receipt. Money out, and its fee, open as the top-up, refund or withdrawal that they were for. */
export function useOpenTransaction(): (transaction: Transaction) => void {
  const navigation = useNavigation();
  const openReceipt = useOpenReceipt();
  const { role } = useMember();
  return (transaction) => {
    const { type, sourceId } = transaction;
    if (INCOME_TYPES.includes(type) || sourceId === null) openReceipt(transaction);
    else if (type === 'topup') navigation.navigate('TopupStatus', { id: sourceId });
    else if (type === 'refund' && role === 'owner') navigation.navigate('Refund', { id: sourceId });
    else if (type === 'refund') navigation.navigate('Transaction', { transaction });
    else navigation.navigate('Withdrawal', { id: sourceId });
  };
}
