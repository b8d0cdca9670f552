import type { QrOrder } from '@qris/core/api/qrOrders';
import CircleX from 'lucide-react-native/icons/circle-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../api/useAttempt';
import { Amount } from '../../ui/Amount';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { PartPayment } from './PartPayment';
import { useOrderActions } from './useQrOrder';

type Props = { order: QrOrder; onNewCode: () => void; onDone: () => void };

/** An order that expired or was cancelled. It is called unpaid only once the acquirer has said so. */
export function ClosedOrder({ order, onNewCode, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { attempt, failure } = useAttempt();
  const { check } = useOrderActions(order.id);
  const isExpired = order.status === 'expired';

  return (
    <Screen
      footer={
        <>
          {!order.confirmedUnpaid && failure !== null && <Banner tone="failed" message={failure} />}
          <ButtonRow>
            <Button variant="secondary" label={t('common.close')} onPress={onDone} />
            {!order.confirmedUnpaid && (
              <Button variant="secondary" label={t('qr.check')} onPress={() => attempt(check)} />
            )}
          </ButtonRow>
          <Button label={t('qr.newCode')} onPress={onNewCode} />
        </>
      }
    >
      <View aria-live="polite" style={styles.outcome}>
        <Icon icon={isExpired ? TimerOff : CircleX} color="failed" size={64} />
        <Text variant="title" color="failed" role="heading">
          {isExpired ? t('qr.expired') : t('qr.cancelled')}
        </Text>
        <Amount value={order.amount} color="muted" />
        {order.confirmedUnpaid && order.payments.length === 0 && <Text centered>{t('qr.notPaid')}</Text>}
      </View>
      {order.refusalMessage !== null && <Banner tone="failed" message={order.refusalMessage} />}
      <PartPayment order={order} />
      {!order.confirmedUnpaid && <Banner tone="waiting" message={t('qr.unconfirmed')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
