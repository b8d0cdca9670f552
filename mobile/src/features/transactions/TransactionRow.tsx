import { INCOME_TYPES, type Transaction, type TransactionType } from '@qris/core/api/transactions';
import { formatTime } from '@qris/core/rules/jakartaTime';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../api/useTimeText';
import { useLanguage } from '../../i18n/useLanguage';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { refundMarkOf } from '../refunds/refundMarkOf';
import { SyncBadge } from '../saleQueue/SyncBadge';
import { useQueuedSale } from '../saleQueue/useQueuedSale';
import { typeNameOf } from './typeNameOf';

const icons: Record<TransactionType, LucideIcon> = {
  qris_in: QrCode,
  invoice_in: FileText,
  cash_in: Banknote,
  topup: Smartphone,
  withdrawal: Landmark,
  fee: Percent,
  refund: Undo2,
};

type Props = { transaction: Transaction; showsDay?: boolean; onPress: () => void };

export function TransactionRow({ transaction, showsDay = true, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const timeText = useTimeText();
  const queued = useQueuedSale(transaction.id);
  const { type, gross, note, payerIssuer, createdAt, status, oddities } = transaction;

  const typeName = typeNameOf(t, transaction);
  const refundMark = refundMarkOf(t, transaction);
  const title = note ?? payerIssuer ?? typeName;
  const when = showsDay ? timeText(createdAt) : formatTime(createdAt, language);
  const details = [payerIssuer ?? typeName, when].filter((detail) => detail !== title);

  return (
    <ListRow
      icon={icons[type]}
      title={title}
      subtitle={details.join(' · ')}
      onPress={onPress}
      trailing={
        <>
          <Amount
            size="row"
            value={INCOME_TYPES.includes(type) ? gross : -gross}
            color={status === 'failed' ? 'muted' : 'ink'}
          />
          {queued && <SyncBadge status={queued.status} />}
          {status === 'pending' && <Badge tone="waiting" label={t('transactions.status.pending')} />}
          {status === 'failed' && <Badge tone="failed" label={t('transactions.status.failed')} />}
          {refundMark && <Badge {...refundMark} />}
          {oddities.map((oddity) => (
            <Badge key={oddity} tone="waiting" label={t(`transactions.oddity.${oddity}`)} />
          ))}
        </>
      }
    />
  );
}
