import { INCOME_TYPES, type Transaction } from '@qris/core/api/transactions';
import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../session/useMember';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { refundMethodOf } from './refundMethodOf';

/** `isSynced` is false for a cash sale that only this phone knows. */
type Props = { transaction: Transaction; isSynced: boolean };

/** Leads the owner to a payment's refund, or to making one. */
export function RefundButton({ transaction, isSynced }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMember();
  const { type, refund } = transaction;
  if (role !== 'owner' || !INCOME_TYPES.includes(type)) return null;
  if (!isSynced) {
    return (
      <Text variant="caption" color="muted" centered>
        {t('refunds.notSynced')}
      </Text>
    );
  }

  function open(): void {
    if (refund) navigation.navigate('Refund', { id: refund.id });
    else navigation.navigate('NewRefund', { transaction });
  }

  const label = t(`refunds.${refundMethodOf(transaction)}.${refund ? 'view' : 'start'}`);
  return <Button variant="secondary" icon={Undo2} label={label} onPress={open} />;
}
