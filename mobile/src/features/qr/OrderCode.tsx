import type { QrOrder } from '@qris/core/api/qrOrders';
import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCountdown } from '../../i18n/formatCountdown';
import { useLanguage } from '../../i18n/useLanguage';
import { Amount } from '../../ui/Amount';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { CodeCard } from './CodeCard';

type Props = { order: QrOrder; secondsLeft: number; ref: Ref<View> };

export function OrderCode({ order, secondsLeft, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  if (order.payload === null) {
    const detail = t('qr.preparingDetail', { amount: formatRupiah(order.amount) });
    return <EmptyState icon={Hourglass} title={t('qr.preparing')} message={detail} />;
  }

  return (
    <>
      <View style={styles.status}>
        <Badge tone="waiting" label={t('qr.waiting')} />
        <Text variant="label" role="timer" style={styles.countdown}>
          {t('qr.timeLeft', { time: formatCountdown(secondsLeft) })}
        </Text>
      </View>
      <CodeCard ref={ref} payload={order.payload}>
        <Amount value={order.amount} centered />
        {order.note !== null && <Text centered>{order.note}</Text>}
        <Text variant="caption" color="muted" centered>
          {t('qr.payBefore', { time: formatDayAndTime(order.expiresAt, language) })}
        </Text>
      </CodeCard>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  countdown: { fontVariant: ['tabular-nums'] },
});
