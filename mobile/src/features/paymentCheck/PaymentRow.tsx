import type { Transaction } from '@qris/core/api/transactions';
import { referenceOf } from '@qris/core/rules/reference';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../api/useTimeText';
import { Amount } from '../../ui/Amount';
import { ListRow } from '../../ui/ListRow';

/** Leads with what tells two payments of one amount apart: the time, the payer's app and the reference. */
export function PaymentRow({ payment, onPress }: { payment: Transaction; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const timeText = useTimeText();
  const title = [timeText(payment.createdAt), payment.payerIssuer];
  const details = [
    referenceOf(payment),
    payment.saleId && t('paymentCheck.verdict.used'),
    payment.refund && t('paymentCheck.verdict.refunded'),
  ];

  return (
    <ListRow
      title={title.filter(Boolean).join(' · ')}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={<Amount size="row" value={payment.gross} />}
      onPress={onPress}
    />
  );
}
